/** The projection of an account that an employee and an employer pay into until retirement. */
import {
  ONE,
  ZERO,
  add,
  divide,
  fromPercent,
  multiply,
  roundMoney,
  subtract,
  sum,
  type Decimal,
} from '@/lib/decimal';
import { projectSavings } from '@/lib/finance/savings';
import { createRisingAmount } from '@/lib/finance/yearlySavings';
import { asMessage, asMoney, asNumber, type Displayable } from '@/lib/quantity';
import {
  integerField,
  moneyField,
  percentField,
  type Figure,
  type Inputs,
  type NumberField,
  type ResultBlock,
  type ToolResult,
} from '@/tools/framework';
import { formatAge } from '@/tools/shared/ages';
import { sumAmounts } from '@/tools/shared/breakdowns';
import { createYearlySchedule } from '@/tools/shared/schedules';

type CareerFields = Record<
  'currentAge' | 'retirementAge' | 'balance' | 'yearlyReturn' | 'payRise' | 'inflation',
  NumberField
>;
type CareerInputs = Inputs<CareerFields> & { salary: Decimal };

export interface Contributions {
  own: Decimal;
  employer: Decimal;
}

/** Takes and returns today's money, so that statutory limits rise with inflation. */
type GetContributions = (salary: Decimal, age: number) => Contributions;

export function createAgeFields(): Pick<CareerFields, 'currentAge' | 'retirementAge'> {
  return {
    currentAge: integerField({
      label: 'field.currentAge',
      min: '16',
      max: '74',
      example: '35',
      isHalfWidth: true,
    }),
    retirementAge: integerField({
      label: 'field.retirementAge',
      min: '40',
      max: '75',
      default: '67',
      isHalfWidth: true,
    }),
  };
}

export function createReturnField(): NumberField {
  return percentField({
    label: 'field.yearlyReturn',
    max: '20',
    default: '6',
    presets: ['4', '6', '8'],
  });
}

export function createCareerFields(): CareerFields {
  return {
    ...createAgeFields(),
    balance: moneyField({ label: 'field.currentBalance', isOptional: true, example: '50000' }),
    yearlyReturn: createReturnField(),
    payRise: percentField({
      label: 'field.yearlyPayRise',
      max: '15',
      default: '3',
      isAdvanced: true,
    }),
    inflation: percentField({
      label: 'field.yearlyInflation',
      max: '15',
      default: '2.5',
      isAdvanced: true,
    }),
  };
}

function projectContributions(
  inputs: CareerInputs,
  getContributions: GetContributions,
): { years: Contributions[]; finalPriceIndex: Decimal } {
  const getSalary = createRisingAmount(inputs.salary, fromPercent(inputs.payRise));
  const getPriceIndex = createRisingAmount(ONE, fromPercent(inputs.inflation));
  const currentAge = inputs.currentAge.toNumber();
  const yearCount = inputs.retirementAge.toNumber() - currentAge;
  const years = Array.from({ length: yearCount }, (_, yearIndex) => {
    const priceIndex = getPriceIndex(yearIndex);
    const realSalary = divide(getSalary(yearIndex), priceIndex);
    const { own, employer } = getContributions(realSalary, currentAge + yearIndex);
    return {
      own: roundMoney(multiply(own, priceIndex)),
      employer: roundMoney(multiply(employer, priceIndex)),
    };
  });
  return { years, finalPriceIndex: getPriceIndex(yearCount) };
}

/** `leadingBlocks` precede the breakdown, the chart and the schedule. */
export function describeWorkplacePension(
  inputs: CareerInputs,
  getContributions: GetContributions,
  { figure, leadingBlocks }: { figure: Figure; leadingBlocks: ToolResult['blocks'] },
): ToolResult {
  const { years, finalPriceIndex } = projectContributions(inputs, getContributions);
  const deposits = years.map(({ own, employer }) => add(own, employer));
  const points = projectSavings({
    openingBalance: inputs.balance,
    rate: fromPercent(inputs.yearlyReturn),
    periodCount: years.length,
    getDeposit: (year) => deposits[year - 1] ?? ZERO,
  }).map((point, index) => ({ ...point, age: inputs.currentAge.toNumber() + index }));
  const finalBalance = roundMoney(points.at(-1)?.balance ?? ZERO);
  const paidInRows = [
    { label: 'field.currentBalance', amount: inputs.balance },
    { label: 'field.yourContribution', amount: sum(years.map(({ own }) => own)) },
    { label: 'field.employerContribution', amount: sum(years.map(({ employer }) => employer)) },
  ].filter(({ amount }) => !amount.isZero());
  const growth = subtract(finalBalance, sumAmounts(paidInRows));
  const listRows = (): Displayable[][] =>
    points.map(({ age, paidIn, balance }) => [asNumber(age), asMoney(paidIn), asMoney(balance)]);

  const blocks: ResultBlock[] = [
    {
      type: 'breakdown',
      title: 'anglosphere.common.whereItComesFrom',
      rows: [...paidInRows, { label: 'result.growth', amount: growth }],
      total: { label: 'result.finalBalance', amount: finalBalance },
    },
    {
      type: 'chart',
      title: 'result.balance',
      series: [
        {
          label: 'result.balance',
          points: points.map(({ age, balance }) => ({ x: age, y: balance })),
        },
        {
          label: 'result.paidIn',
          points: points.map(({ age, paidIn }) => ({ x: age, y: paidIn })),
        },
      ],
      formatX: formatAge,
    },
    createYearlySchedule(['field.age', 'result.paidIn', 'result.balance'], listRows),
  ];
  return {
    headline: {
      label: asMessage('anglosphere.common.balanceAtAge', { age: asNumber(inputs.retirementAge) }),
      value: asMoney(finalBalance),
      figures: [
        { label: 'result.inTodaysMoney', value: asMoney(divide(finalBalance, finalPriceIndex)) },
        figure,
      ],
    },
    blocks: [...leadingBlocks, ...blocks],
  };
}
