import data from '@/data/national/fr/livretA.json';
import { ZERO, add, clamp, roundMoney, subtract, type Decimal } from '@/lib/decimal';
import { getSimpleInterest } from '@/lib/finance/interest';
import type { SavingsPoint } from '@/lib/finance/savings';
import { asCount, asMessage, asMoney, asNumber } from '@/lib/quantity';
import { defineTool, integerField, moneyField, percentField } from '@/tools/framework';
import { formatElapsedMonths, toMonthlySeries } from '@/tools/shared/charts';

interface Projection {
  /** Index 0 is the opening position; the rest are year ends. */
  points: SavingsPoint[];
  /** The month, counted from 1, of the first deposit that the ceiling cuts. */
  ceilingMonth?: number;
}

/** Interest accrues without compounding and is credited at each year end. */
function projectAccount(
  openingBalance: Decimal,
  monthlyDeposit: Decimal,
  yearlyPercent: Decimal,
  yearCount: number,
): Projection {
  let balance = openingBalance;
  let paidIn = openingBalance;
  let ceilingMonth: number | undefined;
  const points = [{ paidIn, balance }];
  for (let year = 0; year < yearCount; year += 1) {
    let balanceMonths = ZERO;
    for (let month = 1; month <= 12; month += 1) {
      balanceMonths = add(balanceMonths, balance);
      const deposit = clamp(subtract(data.depositCeiling, balance), ZERO, monthlyDeposit);
      if (deposit.lt(monthlyDeposit)) ceilingMonth ??= year * 12 + month;
      balance = add(balance, deposit);
      paidIn = add(paidIn, deposit);
    }
    balance = add(balance, roundMoney(getSimpleInterest(balanceMonths, yearlyPercent, 1)));
    points.push({ paidIn, balance });
  }
  return { points, ceilingMonth };
}

export default defineTool({
  getFields: () => ({
    openingBalance: moneyField({ label: 'field.currentBalance', max: '100000', example: '8000' }),
    monthlyDeposit: moneyField({
      label: 'field.monthlyDeposit',
      max: String(data.depositCeiling),
      isOptional: true,
      example: '200',
    }),
    years: integerField({
      label: 'field.years',
      min: '1',
      max: '40',
      default: '1',
      presets: ['1', '3', '5', '10'],
      example: '5',
    }),
    rate: percentField({
      label: 'field.yearlyInterestRate',
      max: '15',
      default: String(data.ratePercent),
    }),
  }),

  calculateResult({ openingBalance, monthlyDeposit, years, rate }) {
    const { points, ceilingMonth } = projectAccount(
      openingBalance,
      monthlyDeposit,
      rate,
      years.toNumber(),
    );
    const { paidIn, balance } = points.at(-1) as SavingsPoint;

    return {
      headline: {
        label: 'result.finalBalance',
        value: asMoney(balance),
        caption: asMessage('result.afterDuration', { duration: asCount('common.years', years) }),
        figures: [
          { label: 'result.paidIn', value: asMoney(paidIn) },
          { label: 'europe.frLivretA.taxFreeInterest', value: asMoney(subtract(balance, paidIn)) },
        ],
      },
      blocks: [
        ceilingMonth !== undefined && {
          type: 'notice',
          tone: 'info',
          text: asMessage('europe.frLivretA.ceilingReached', {
            amount: asMoney(data.depositCeiling, { decimals: 0 }),
            month: asNumber(ceilingMonth),
          }),
        },
        {
          type: 'chart',
          title: 'result.growth',
          series: [
            toMonthlySeries(
              'result.balance',
              points.map((point) => point.balance),
              12,
            ),
            toMonthlySeries(
              'result.paidIn',
              points.map((point) => point.paidIn),
              12,
            ),
          ],
          formatX: formatElapsedMonths,
        },
      ],
    };
  },

  assumptions: ['europe.frLivretA.assumption', 'assumption.limitsUnchanged'],
  sources: [],
  getDataSet: () => data,
});
