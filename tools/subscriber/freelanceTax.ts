import {
  add,
  divide,
  fromPercent,
  max,
  multiply,
  roundMoney,
  subtract,
  type Decimal,
} from '@/lib/decimal';
import { asCount, asLiteral, asMessage, asMoney, type Displayable } from '@/lib/quantity';
import { calculateTakeHomePay, type RateTable } from '@/lib/tax';
import { estimateSelfEmployedPay, getBusinessTerms } from '@/lib/tax/selfEmployment';
import {
  integerField,
  percentField,
  type BreakdownBlock,
  type ComparisonBlock,
  type Figure,
  type NumberField,
} from '@/tools/framework';
import { createSumBreakdown } from '@/tools/shared/breakdowns';
import { calculatePay, type Jurisdiction, type Pay } from '@/tools/shared/jurisdiction';
import { createPayBreakdown, describeShare, listWorkingFigures } from '@/tools/shared/payBlocks';
import { createPayField, getExampleAmount, getGrossHint } from '@/tools/shared/payFields';
import { definePayTool } from '@/tools/shared/payTool';

function createOptionalField(table: RateTable, label: string, exampleShare: string): NumberField {
  const example = getExampleAmount(table, exampleShare);
  return createPayField(table, { label, example, min: '0', isOptional: true, isHalfWidth: true });
}

/** What a table without self-employment rules cannot supply. */
function createOwnTermsFields(): { contributionRate: NumberField; instalmentCount: NumberField } {
  return {
    contributionRate: percentField({
      label: 'proTools.freelanceTax.contributionRate',
      hint: 'proTools.freelanceTax.contributionRateHint',
      example: '15',
    }),
    instalmentCount: integerField({
      label: 'proTools.freelanceTax.instalmentCount',
      min: '1',
      max: '12',
      default: '4',
      hasStepper: true,
    }),
  };
}

function describeSetAside(setAside: Decimal, revenue: Decimal, profit: Decimal): Displayable {
  if (setAside.isZero()) return 'proTools.freelanceTax.nothingDue';
  if (setAside.gt(profit)) {
    const amount = asMoney(subtract(setAside, profit));
    return asMessage('proTools.freelanceTax.shortfallCaption', { amount });
  }
  return asMessage('proTools.freelanceTax.caption', { share: describeShare(setAside, revenue) });
}

/** Where deductions exceed income there is no net to show, so they are only added up. */
function createYearBreakdown(
  jurisdiction: Jurisdiction,
  pay: Pay,
  hasSalary: boolean,
): BreakdownBlock {
  const breakdown = createPayBreakdown(jurisdiction, pay, {
    title: 'pay.result.eachYear',
    grossLabel: `proTools.freelanceTax.${hasSalary ? 'salaryAndProfit' : 'profit'}`,
    netLabel: 'proTools.freelanceTax.netIncome',
  });
  return pay.netAnnual.lt(0) ? createSumBreakdown('result.total', breakdown.rows) : breakdown;
}

function createSourceComparison(salaryPay: Pay, pay: Pay): ComparisonBlock {
  const split = (getAmount: (pay: Pay) => Decimal): Displayable[] => [
    asMoney(getAmount(salaryPay)),
    asMoney(subtract(getAmount(pay), getAmount(salaryPay))),
  ];
  const rows: [string, (pay: Pay) => Decimal][] = [
    ['result.beforeTax', ({ grossAnnual }) => grossAnnual],
    ['result.tax', ({ incomeTax, localTax }) => add(incomeTax, localTax)],
    ['proTools.contributions', ({ socialContributions }) => socialContributions],
    ['proTools.plansAndLoans', ({ otherDeductions }) => otherDeductions],
    ['proTools.freelanceTax.netIncome', ({ netAnnual }) => netAnnual],
  ];
  return {
    type: 'comparison',
    title: 'proTools.freelanceTax.bySource',
    columns: ['proTools.freelanceTax.onSalary', 'proTools.freelanceTax.onProfit'],
    rows: rows
      .filter(([, getAmount]) => !getAmount(pay).isZero() || !getAmount(salaryPay).isZero())
      .map(([label, getAmount]) => ({ label, values: split(getAmount) })),
  };
}

export default definePayTool({
  isSelfEmployed: true,

  getFields: (table) => ({
    revenue: createPayField(table, {
      label: 'proTools.freelanceTax.revenue',
      hint: 'proTools.freelanceTax.revenueHint',
      unit: 'period.perYear',
      example: getExampleAmount(table, '0.5'),
    }),
    expenses: createOptionalField(table, 'proTools.freelanceTax.expenses', '0.08'),
    invoice: createOptionalField(table, 'proTools.freelanceTax.invoice', '0.04'),
    salary: {
      ...createOptionalField(table, 'proTools.freelanceTax.salary', '1'),
      hint: getGrossHint(table),
      unit: 'period.perYear',
      isHalfWidth: false,
    },
    // The result reads these two only for a table without rules.
    ...((table.selfEmployment ? {} : createOwnTermsFields()) as ReturnType<
      typeof createOwnTermsFields
    >),
  }),

  calculateResult(inputs, jurisdiction) {
    const { revenue, expenses, invoice, salary } = inputs;
    if (expenses.gt(revenue)) {
      return { fieldId: 'expenses', message: 'proTools.freelanceTax.expensesTooHigh' };
    }
    const { table } = jurisdiction;
    const input = { ...jurisdiction.input, grossAnnual: salary, business: { revenue, expenses } };
    const terms = getBusinessTerms(table, input);
    if (terms?.exceededLimit) {
      const message = asMessage('proTools.freelanceTax.aboveLimit', {
        name: asLiteral(terms.exceededLimit.regimeName),
        limit: asMoney(terms.exceededLimit.maxRevenue, { decimals: 0 }),
      });
      return { fieldId: 'revenue', message };
    }

    const profit = subtract(revenue, expenses);
    const pay: Pay = {
      ...(terms
        ? calculateTakeHomePay(table, input)
        : estimateSelfEmployedPay(table, input, fromPercent(inputs.contributionRate))),
      grossAnnual: add(salary, profit),
    };
    const salaryPay = calculatePay(jurisdiction, salary);
    const netProfit = subtract(pay.netAnnual, salaryPay.netAnnual);
    const setAside = max(0, subtract(profit, netProfit));
    const hasShortfall = setAside.gt(profit);
    const instalmentCount = terms?.instalmentCount ?? inputs.instalmentCount;
    const figures: (Figure | false)[] = [
      invoice.gt(0) &&
        !hasShortfall && {
          label: asMessage('proTools.freelanceTax.fromInvoice', { amount: asMoney(invoice) }),
          value: asMoney(roundMoney(divide(multiply(invoice, setAside), revenue))),
        },
      {
        label: asCount('proTools.freelanceTax.instalments', instalmentCount),
        value: asMoney(roundMoney(divide(setAside, instalmentCount))),
      },
      pay.netAnnual.gte(0) && {
        label: 'proTools.freelanceTax.netIncome',
        value: asMoney(pay.netAnnual),
      },
    ];

    return {
      headline: {
        label: 'proTools.freelanceTax.setAside',
        value: asMoney(setAside),
        caption: describeSetAside(setAside, revenue, profit),
        figures: figures.filter((figure) => figure !== false),
      },
      blocks: [
        !terms && { type: 'notice', tone: 'warning', text: 'proTools.freelanceTax.noRules' },
        terms?.replacedRegimeName !== undefined && {
          type: 'notice',
          tone: 'warning',
          text: asMessage('proTools.freelanceTax.fallback', {
            name: asLiteral(terms.replacedRegimeName),
          }),
        },
        hasShortfall && {
          type: 'notice',
          tone: 'warning',
          text: 'proTools.freelanceTax.shortfall',
        },
        createYearBreakdown(jurisdiction, pay, salary.gt(0)),
        salary.gt(0) && !hasShortfall && createSourceComparison(salaryPay, pay),
        terms && {
          type: 'figures',
          title: 'pay.takeHomePay.working',
          isCollapsed: true,
          figures: [
            { label: 'proTools.freelanceTax.profit', value: asMoney(profit) },
            ...listWorkingFigures(pay),
          ],
        },
      ],
    };
  },

  assumptions: [
    'proTools.freelanceTax.assumption.setAside',
    'proTools.freelanceTax.assumption.instalments',
    'proTools.freelanceTax.assumption.steadyIncome',
  ],
});
