import { addDays, getCalendarSpan, type CalendarSpan } from '@/lib/dates/calendar';
import { dateField, type DateField, type FieldConflict } from '@/tools/framework';

export const END_BEFORE_START: FieldConflict = {
  fieldId: 'endDate',
  message: 'form.error.endBeforeStart',
};

/** The first and last day of a job. The last day defaults to `today`. */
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

/** Both `startDate` and `endDate` count as days of service. */
export function getServiceSpan(startDate: string, endDate: string): CalendarSpan {
  return getCalendarSpan(startDate, addDays(endDate, 1));
}

export function countWholeMonths({ years, months }: CalendarSpan): number {
  return years * 12 + months;
}
