import { ZERO, roundMoney, subtract, type Decimal } from '@/lib/decimal';
import type { SavingsPoint } from '@/lib/finance/savings';
import { asMoney, asNumber } from '@/lib/quantity';
import type { Figure, ResultBlock } from '@/tools/framework';
import { formatElapsedMonths, toMonthlySeries } from '@/tools/shared/charts';

interface AccountSummary {
  balance: Decimal;
  figures: Figure[];
  blocks: ResultBlock[];
}

function roundPoint(point: SavingsPoint): SavingsPoint & { growth: Decimal } {
  const balance = roundMoney(point.balance);
  const paidIn = roundMoney(point.paidIn);
  return { balance, paidIn, growth: subtract(balance, paidIn) };
}

/** `yearlyPoints[i]` is the account after `i` years. */
export function summarizeAccount(
  yearlyPoints: readonly SavingsPoint[],
  growthLabel = 'result.interest',
): AccountSummary {
  const { balance, paidIn, growth } = roundPoint(
    yearlyPoints.at(-1) ?? { balance: ZERO, paidIn: ZERO },
  );
  return {
    balance,
    figures: [
      { label: 'result.paidIn', value: asMoney(paidIn) },
      { label: growthLabel, value: asMoney(growth) },
    ],
    blocks: [
      {
        type: 'chart',
        title: 'result.growth',
        series: (['balance', 'paidIn'] as const).map((name) =>
          toMonthlySeries(
            `result.${name}`,
            yearlyPoints.map((point) => point[name]),
            12,
          ),
        ),
        formatX: formatElapsedMonths,
      },
      {
        type: 'schedule',
        title: 'result.yearByYear',
        views: [
          {
            label: 'period.yearly',
            columns: ['result.year', 'result.paidIn', growthLabel, 'result.balance'],
            listRows: () =>
              yearlyPoints
                .slice(1)
                .map(roundPoint)
                .map((point, index) => [
                  asNumber(index + 1),
                  asMoney(point.paidIn),
                  asMoney(point.growth),
                  asMoney(point.balance),
                ]),
          },
        ],
      },
    ],
  };
}
