import type { Decimal } from '@/lib/decimal';
import type { LoanPeriod } from '@/lib/finance/incomeContingentLoan';
import type { Displayable } from '@/lib/quantity';
import type { ResultBlock } from '@/tools/framework';
import { formatElapsedMonths, toMonthlySeries } from '@/tools/shared/charts';
import { createYearlySchedule, listPeriodRows } from '@/tools/shared/schedules';

/** The balance chart and the yearly schedule. */
export function createStudentLoanBlocks(
  openingBalance: Decimal,
  periods: readonly LoanPeriod[],
  { periodsPerYear, interestLabel }: { periodsPerYear: number; interestLabel: Displayable },
): ResultBlock[] {
  const balances = [openingBalance, ...periods.map(({ balance }) => balance)];
  return [
    {
      type: 'chart',
      title: 'result.balance',
      series: [toMonthlySeries('result.balance', balances, 12 / periodsPerYear)],
      formatX: formatElapsedMonths,
    },
    createYearlySchedule(
      ['result.year', interestLabel, 'anglosphere.common.repaid', 'result.balance'],
      () => listPeriodRows(periods, periodsPerYear, ['interest', 'repayment']),
    ),
  ];
}
