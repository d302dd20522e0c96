import { sum, type Decimal } from '@/lib/decimal';
import type { LoanPeriod } from '@/lib/finance/incomeContingentLoan';
import { asMoney, asNumber, type Displayable } from '@/lib/quantity';
import type { ResultBlock } from '@/tools/framework';
import { formatElapsedMonths, toMonthlySeries } from './charts';

function listYearRows(periods: readonly LoanPeriod[], periodsPerYear: number): Displayable[][] {
  return Array.from({ length: Math.ceil(periods.length / periodsPerYear) }, (_, index) => {
    const year = periods.slice(index * periodsPerYear, (index + 1) * periodsPerYear);
    return [
      asNumber(index + 1),
      asMoney(sum(year.map(({ interest }) => interest))),
      asMoney(sum(year.map(({ repayment }) => repayment))),
      asMoney(year.at(-1)?.balance ?? 0),
    ];
  });
}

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
    {
      type: 'schedule',
      title: 'result.yearByYear',
      views: [
        {
          label: 'period.yearly',
          columns: ['result.year', interestLabel, 'anglosphere.common.repaid', 'result.balance'],
          listRows: () => listYearRows(periods, periodsPerYear),
        },
      ],
    },
  ];
}
