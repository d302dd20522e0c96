/** The days and months that a terminated contract is paid for. Both dates are days of work. */
import holidayRules from '@/data/national/br/holidayPay.json';
import data from '@/data/national/br/terminationPay.json';
import thirteenthRules from '@/data/national/br/thirteenthSalary.json';
import { addDays, addMonths, countDays, getCalendarSpan } from '@/lib/dates/calendar';
import { ZERO, floor, fromPercent, multiply, toDecimal, type Decimal } from '@/lib/decimal';
import { getServiceSpan } from '@/tools/national/shared/employment';

export const TERMINATION_REASONS = ['dismissal', 'resignation', 'agreement', 'justCause'] as const;

export interface Termination {
  startDate: string;
  endDate: string;
  reason: (typeof TERMINATION_REASONS)[number];
  isNoticeWorked: boolean;
}

interface PaidPeriods {
  salaryDays: number;
  noticeDays: Decimal;
  thirteenthMonths: number;
  holidayMonths: number;
}

function countOverlapDays(startDate: string, endDate: string, monthStart: string): number {
  const monthEnd = addDays(addMonths(monthStart, 1), -1);
  return (
    countDays(
      startDate > monthStart ? startDate : monthStart,
      endDate < monthEnd ? endDate : monthEnd,
    ) + 1
  );
}

/** A whole month counts as `daysInMonth`, whatever its length. */
function countSalaryDays({ startDate, endDate }: Termination): number {
  const monthStart = `${endDate.slice(0, 7)}-01`;
  const isWholeMonth = startDate <= monthStart && addDays(endDate, 1) === addMonths(monthStart, 1);
  return isWholeMonth ? holidayRules.daysInMonth : countOverlapDays(startDate, endDate, monthStart);
}

function countNoticeDays({ startDate, endDate, reason, isNoticeWorked }: Termination): Decimal {
  if (reason === 'resignation' || reason === 'justCause') return ZERO;
  const { baseDays, daysPerYear, maxDays } = data.notice;
  const { years } = getServiceSpan(startDate, endDate);
  const unworkedDays =
    Math.min(baseDays + daysPerYear * years, maxDays) - (isNoticeWorked ? baseDays : 0);
  return reason === 'agreement'
    ? multiply(unworkedDays, fromPercent(data.agreement.noticePercent))
    : toDecimal(unworkedDays);
}

/** Calendar months from January of the year of `endDate`, into the next year if notice runs into it. */
function countThirteenthMonths({ startDate, endDate }: Termination, contractEnd: string): number {
  let monthCount = 0;
  for (
    let monthStart = `${endDate.slice(0, 4)}-01-01`;
    monthStart <= contractEnd;
    monthStart = addMonths(monthStart, 1)
  ) {
    if (countOverlapDays(startDate, contractEnd, monthStart) >= thirteenthRules.minDaysInMonth)
      monthCount += 1;
  }
  return monthCount;
}

/** Months from the last work anniversary. Dismissal for cause keeps only a completed year. */
function countHolidayMonths(
  { startDate, endDate, reason }: Termination,
  contractEnd: string,
): number {
  const { years, months, days } = getServiceSpan(startDate, contractEnd);
  const completedYearMonths = (years - getCalendarSpan(startDate, endDate).years) * 12;
  if (reason === 'justCause') return completedYearMonths;
  return completedYearMonths + months + (days >= thirteenthRules.minDaysInMonth ? 1 : 0);
}

export function getPaidPeriods(termination: Termination): PaidPeriods {
  const noticeDays = countNoticeDays(termination);
  // Notice paid in lieu counts as service.
  const contractEnd = addDays(termination.endDate, floor(noticeDays).toNumber());
  return {
    salaryDays: countSalaryDays(termination),
    noticeDays,
    thirteenthMonths:
      termination.reason === 'justCause' ? 0 : countThirteenthMonths(termination, contractEnd),
    holidayMonths: countHolidayMonths(termination, contractEnd),
  };
}
