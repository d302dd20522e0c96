/** The first and last day of a job. Both days count as service. */
import {
  addDays,
  addMonths,
  countDays,
  getCalendarSpan,
  type CalendarSpan,
} from '@/lib/dates/calendar';
import { add, divide, type Decimal } from '@/lib/decimal';
import { asDuration, asMessage } from '@/lib/quantity';
import { dateField, type DateField, type FieldConflict, type ToolResult } from '@/tools/framework';

export interface EmploymentDates {
  startDate: string;
  endDate: string;
}

export const END_BEFORE_START: FieldConflict = {
  fieldId: 'endDate',
  message: 'form.error.endBeforeStart',
};

/** `endDate` defaults to `today`. */
export function createEmploymentFields(
  today: string,
  earliestEndDate: string,
): { startDate: DateField; endDate: DateField } {
  const settings = { max: '2060-12-31', isHalfWidth: true };
  return {
    startDate: dateField({
      ...settings,
      label: 'field.startDate',
      min: '1960-01-01',
      example: '2019-03-15',
    }),
    endDate: dateField({
      ...settings,
      label: 'field.endDate',
      min: earliestEndDate,
      default: today,
    }),
  };
}

/** `endDate` must not be before `startDate`. */
export function getServiceSpan(startDate: string, endDate: string): CalendarSpan {
  return getCalendarSpan(startDate, addDays(endDate, 1));
}

export function countWholeMonths({ years, months }: CalendarSpan): number {
  return years * 12 + months;
}

/** Whole years, plus the remaining days over 365. */
export function getServiceYears({ startDate, endDate }: EmploymentDates): Decimal {
  const { years } = getServiceSpan(startDate, endDate);
  const remainingDayCount = countDays(addMonths(startDate, years * 12), endDate) + 1;
  return add(years, divide(remainingDayCount, 365));
}

export function describeShortService(minMonthCount: number): ToolResult {
  const caption = asMessage('result.serviceTooShort', { duration: asDuration(minMonthCount) });
  return {
    headline: { label: 'result.severancePay', value: 'result.notEligible', caption },
    blocks: [],
  };
}
