import { add, type Decimal } from '@/lib/decimal';
import type { Instalment } from '@/lib/finance/amortization';
import type { Displayable } from '@/lib/quantity';
import type { ChartSeries, ScheduleBlock } from '@/tools/framework';
import { toMonthlySeries } from './charts';
import { listPeriodRows } from './schedules';

export function toBalanceSeries(
  label: Displayable,
  principal: Decimal,
  instalments: readonly Instalment[],
): ChartSeries {
  return toMonthlySeries(label, [principal, ...instalments.map(({ balance }) => balance)]);
}

function combineInstalments(
  left: readonly Instalment[],
  right: readonly Instalment[],
): Instalment[] {
  const [longer, shorter] = left.length >= right.length ? [left, right] : [right, left];
  return longer.map((instalment, index) => {
    const other = shorter[index];
    if (!other) return instalment;
    return {
      interest: add(instalment.interest, other.interest),
      principal: add(instalment.principal, other.principal),
      balance: add(instalment.balance, other.balance),
    };
  });
}

/** Several `loans` are shown as one, month by month. */
export function createLoanSchedule(...loans: (readonly Instalment[])[]): ScheduleBlock {
  const listRows = (monthsPerRow: number): Displayable[][] =>
    listPeriodRows(loans.reduce(combineInstalments), monthsPerRow, ['principal', 'interest']);
  const amountColumns = ['result.principal', 'result.interest', 'result.balance'];
  return {
    type: 'schedule',
    title: 'result.schedule',
    views: [
      {
        label: 'period.yearly',
        columns: ['result.year', ...amountColumns],
        listRows: () => listRows(12),
      },
      {
        label: 'period.monthly',
        columns: ['result.month', ...amountColumns],
        listRows: () => listRows(1),
      },
    ],
  };
}
