import { ZERO, divide, subtract, sum, toPercent, type Decimal } from '@/lib/decimal';
import { allocateMoney } from '@/lib/finance/allocation';
import {
  asLiteral,
  asMessage,
  asMoney,
  asNumber,
  asPercent,
  type Displayable,
} from '@/lib/quantity';
import {
  choiceField,
  defineTool,
  listField,
  moneyField,
  textField,
  type ComparisonRow,
} from '@/tools/framework';
import { sumAmounts } from '@/tools/shared/breakdowns';

/** The 50/30/20 guide. */
const GROUPS = [
  { id: 'needs', guidePercent: 50 },
  { id: 'wants', guidePercent: 30 },
  { id: 'savings', guidePercent: 20 },
] as const;

type GroupId = (typeof GROUPS)[number]['id'];

/** Those with an example are the rows of a new budget, and come first. */
const CATEGORIES: { id: string; group: GroupId; example?: string }[] = [
  { id: 'housing', group: 'needs', example: '1300' },
  { id: 'groceries', group: 'needs', example: '450' },
  { id: 'bills', group: 'needs', example: '220' },
  { id: 'transport', group: 'needs', example: '180' },
  { id: 'leisure', group: 'wants', example: '650' },
  { id: 'savings', group: 'savings', example: '800' },
  { id: 'health', group: 'needs' },
  { id: 'education', group: 'needs' },
  { id: 'loans', group: 'needs' },
  { id: 'eatingOut', group: 'wants' },
  { id: 'shopping', group: 'wants' },
  { id: 'subscriptions', group: 'wants' },
];
const DEFAULT_CATEGORIES = CATEGORIES.filter(({ example }) => example);
const CUSTOM_ID = 'custom';

interface Expense {
  category: string;
  name: string;
  /** Chosen only for a custom category. */
  group: GroupId;
  amount: Decimal;
}

function getCategoryLabel(id: string): Displayable {
  return `everydayMoney.budget.category.${id}`;
}

function getGroupLabel(id: GroupId): Displayable {
  return `everydayMoney.budget.group.${id}`;
}

function sumGroup(expenses: readonly Expense[], groupId: GroupId): Decimal {
  const getGroup = ({ category, group }: Expense): GroupId =>
    CATEGORIES.find(({ id }) => id === category)?.group ?? group;
  return sum(
    expenses.filter((expense) => getGroup(expense) === groupId).map(({ amount }) => amount),
  );
}

/** Spending should stay at or below its guide amount, and savings at or above. */
function getGuideStatus(
  groupId: GroupId,
  actual: Decimal,
  guide: Decimal,
): ComparisonRow['status'] {
  const isSavings = groupId === 'savings';
  const gap = isSavings ? subtract(guide, actual) : subtract(actual, guide);
  if (gap.lte(0)) return { tone: 'success', text: 'everydayMoney.budget.onTrack' };
  const key = isSavings ? 'everydayMoney.budget.belowGuide' : 'everydayMoney.budget.aboveGuide';
  return { tone: 'warning', text: asMessage(key, { amount: asMoney(gap) }) };
}

function compareWithGuide(income: Decimal, expenses: readonly Expense[]): ComparisonRow[] {
  const guideAmounts = allocateMoney(
    income,
    GROUPS.map(({ guidePercent }) => guidePercent),
  );
  return GROUPS.map(({ id }, index) => {
    const actual = sumGroup(expenses, id);
    const guide = guideAmounts[index] ?? ZERO;
    return {
      label: getGroupLabel(id),
      values: [asMoney(actual), asMoney(guide)],
      status: getGuideStatus(id, actual, guide),
    };
  });
}

const GUIDE_NUMBERS = Object.fromEntries(
  GROUPS.map(({ id, guidePercent }) => [id, asNumber(guidePercent)]),
);
const GUIDE_SHARES = Object.fromEntries(
  GROUPS.map(({ id, guidePercent }) => [id, asPercent(guidePercent)]),
);

export default defineTool({
  getFields: () => ({
    income: moneyField({
      label: 'field.monthlyIncome',
      hint: 'result.afterTax',
      min: '1',
      example: '4000',
    }),
    expenses: listField({
      label: 'field.monthlyExpenses',
      addLabel: 'everydayMoney.budget.addCategory',
      getItemFields: (index) => ({
        category: choiceField({
          label: 'everydayMoney.budget.categoryLabel',
          options: [...CATEGORIES, { id: CUSTOM_ID }].map(({ id }) => ({
            id,
            label: getCategoryLabel(id),
          })),
          default: DEFAULT_CATEGORIES[index]?.id ?? CUSTOM_ID,
          isHalfWidth: true,
        }),
        amount: moneyField({
          label: 'field.amount',
          example: DEFAULT_CATEGORIES[index]?.example,
          isOptional: true,
          isHalfWidth: true,
        }),
        name: textField({
          label: 'field.name',
          placeholder: getCategoryLabel(CUSTOM_ID),
          when: { category: CUSTOM_ID },
        }),
        group: choiceField({
          label: 'everydayMoney.budget.countsAs',
          options: GROUPS.map(({ id }) => ({ id, label: getGroupLabel(id) })),
          default: 'wants',
          when: { category: CUSTOM_ID },
        }),
      }),
      minCount: 1,
      maxCount: 20,
      defaultCount: DEFAULT_CATEGORIES.length,
    }),
  }),

  calculateResult({ income, expenses }) {
    const remainder = subtract(income, sumAmounts(expenses));
    const rows = expenses
      .filter(({ amount }) => amount.gt(0))
      .map(({ category, name, amount }) => ({
        label: name ? asLiteral(name) : getCategoryLabel(category),
        amount,
      }));

    return {
      headline: {
        label: remainder.lt(0) ? 'everydayMoney.budget.overBudget' : 'everydayMoney.budget.left',
        value: asMoney(remainder.abs()),
        figures: GROUPS.map(({ id }) => ({
          label: getGroupLabel(id),
          value: asPercent(toPercent(divide(sumGroup(expenses, id), income)), 1),
        })),
      },
      blocks: [
        {
          type: 'comparison',
          title: asMessage('everydayMoney.budget.guideTitle', GUIDE_NUMBERS),
          columns: ['everydayMoney.budget.yours', 'everydayMoney.budget.guide'],
          rows: compareWithGuide(income, expenses),
        },
        rows.length > 0 && {
          type: 'breakdown',
          title: 'result.whereItGoes',
          start: { label: 'field.monthlyIncome', amount: income },
          rows,
          total: { label: 'everydayMoney.budget.left', amount: remainder },
        },
      ],
    };
  },

  assumptions: [
    asMessage('everydayMoney.budget.guideAssumption', GUIDE_SHARES),
    'everydayMoney.budget.groupAssumption',
  ],
  sources: [{ title: 'Consumer.gov', url: 'https://consumer.gov/your-money/making-budget' }],
});
