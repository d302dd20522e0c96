/** End-of-service pay that accrues at a rate per year of service, as in the Gulf states. */
import { addDays, type CalendarSpan } from '@/lib/dates/calendar';
import { multiply, round, roundMoney, type Decimal } from '@/lib/decimal';
import { asCount, asMessage } from '@/lib/quantity';
import { sliceByBrackets } from '@/lib/rules/brackets';
import type { Bracket } from '@/lib/rules/rule';
import { integerField, type BreakdownRow, type FieldConflict } from '@/tools/framework';
import {
  END_BEFORE_START,
  getServiceSpan,
  getServiceYears,
  type EmploymentDates,
} from './employment';

export interface Service {
  span: CalendarSpan;
  exactYears: Decimal;
}

export const UNPAID_DAYS_FIELD = integerField({
  label: 'asia.endOfService.unpaidDays',
  max: '3650',
  isOptional: true,
  isAdvanced: true,
});

export function measurePaidService(
  inputs: EmploymentDates & { unpaidDays: Decimal },
): Service | FieldConflict {
  const { startDate } = inputs;
  if (inputs.endDate < startDate) return END_BEFORE_START;
  const endDate = addDays(inputs.endDate, -inputs.unpaidDays.toNumber());
  if (endDate < startDate) {
    return { fieldId: 'unpaidDays', message: 'asia.endOfService.tooManyUnpaidDays' };
  }
  return {
    span: getServiceSpan(startDate, endDate),
    exactYears: getServiceYears({ startDate, endDate }),
  };
}

/** One row per bracket of years. A bracket's `rate` is the number of `unitPay` earned each year. */
export function listAccrualRows(
  { exactYears }: Service,
  brackets: readonly Bracket[],
  unitPay: Decimal,
): BreakdownRow[] {
  return sliceByBrackets(exactYears, brackets).map(({ from, upTo, portion, amount }) => ({
    label: upTo
      ? asMessage('result.upTo', { value: asCount('common.years', upTo) })
      : asMessage('result.above', { value: asCount('common.years', from) }),
    detail: asCount('common.years', round(portion, 2)),
    amount: roundMoney(multiply(amount, unitPay)),
  }));
}
