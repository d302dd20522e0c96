/** The first and last day of a job. Both days count as service. */
import {
  addDays,
  addMonths,
  countDays,
  getCalendarSpan,
  type CalendarSpan,
} from '@/lib/dates/calendar';
import { add, divide, type Decimal } from '@/lib/decimal';
import { dateField, type DateField, type FieldConflict } from '@/tools/framework';

export interface ServiceDates {
  startDate: string;
  endDate: string;
}

export interface Service {
  span: CalendarSpan;
  /** Whole years, plus the remaining days over 365. */
  exactYears: Decimal;
}

export const END_BEFORE_START: FieldConflict = {
  fieldId: 'endDate',
  message: 'form.error.endBeforeStart',
};

export function createServiceDateFields(today: string): Record<keyof ServiceDates, DateField> {
  const bounds = { min: '1960-01-01', max: '2099-12-31' };
  return {
    startDate: dateField({ label: 'field.startDate', example: '2019-04-01', ...bounds }),
    endDate: dateField({ label: 'asia.field.lastWorkingDay', default: today, ...bounds }),
  };
}

/** `endDate` must not be before `startDate`. */
export function measureService({ startDate, endDate }: ServiceDates): Service {
  const dayAfterEnd = addDays(endDate, 1);
  const span = getCalendarSpan(startDate, dayAfterEnd);
  const remainingDayCount = countDays(addMonths(startDate, span.years * 12), dayAfterEnd);
  return { span, exactYears: add(span.years, divide(remainingDayCount, 365)) };
}
