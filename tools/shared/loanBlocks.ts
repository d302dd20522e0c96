import { sum, type Decimal } from '@/lib/decimal';
import type { Instalment } from '@/lib/finance/amortization';
import { asMoney, asNumber, type Displayable } from '@/lib/quantity';
import type { ChartSeries, ScheduleBlock } from '@/tools/framework';
import { toMonthlySeries } from './charts';

export function toBalanceSeries(
  label: Displayable,
  principal: Decimal,
  instalments: readonly Instalment[],
): ChartSeries {
  return toMonthlySeries(label, [principal, ...instalments.map(({ balance }) => balance)]);
}

function listScheduleRows(
  instalments: readonly Instalment[],
  monthsPerRow: number,
): Displayable[][] {
  return Array.from({ length: Math.ceil(instalments.length / monthsPerRow) }, (_, index) => {
    const period = instalments.slice(index * monthsPerRow, (index + 1) * monthsPerRow);
    return [
      asNumber(index + 1),
      asMoney(sum(period.map(({ principal }) => principal))),
      asMoney(sum(period.map(({ interest }) => interest))),
      asMoney(period.at(-1)?.balance ?? 0),
    ];
  });
}

export function createLoanSchedule(instalments: readonly Instalment[]): ScheduleBlock {
  const amountColumns = ['result.principal', 'result.interest', 'result.balance'];
  return {
    type: 'schedule',
    title: 'result.schedule',
    views: [
      {
        label: 'period.yearly',
        columns: ['result.year', ...amountColumns],
        listRows: () => listScheduleRows(instalments, 12),
      },
      {
        label: 'period.monthly',
        columns: ['result.month', ...amountColumns],
        listRows: () => listScheduleRows(instalments, 1),
      },
    ],
  };
}
