/** Amounts of pay, and how often they are paid. */
import { divide, multiply, round, type Decimal, type DecimalValue } from '@/lib/decimal';
import type { Displayable } from '@/lib/quantity';
import type { RateTable } from '@/lib/tax';
import {
  choiceField,
  moneyField,
  numberField,
  type ChoiceField,
  type EnteredValues,
  type NumberField,
} from '@/tools/framework';
import { describeAssumption } from './taxText';

export const PAYCHECK_COUNTS = { weekly: 52, everyTwoWeeks: 26, twiceAMonth: 24, monthly: 12 };

export const HOURS_IN_WEEK = 168;

type Frequency = keyof typeof PAYCHECK_COUNTS;
type PayUnit = 'year' | 'paycheck';

const FREQUENCIES = Object.keys(PAYCHECK_COUNTS) as Frequency[];
const FORTNIGHTLY_COUNTRIES = ['AU', 'CA', 'NZ', 'US'];

/** Pay above this multiple of the table's example salary is refused as a typing error. */
const MAX_SALARY_MULTIPLE = 1000;

function getDefaultFrequency({ country }: RateTable): Frequency {
  return FORTNIGHTLY_COUNTRIES.includes(country) ? 'everyTwoWeeks' : 'monthly';
}

export function createFrequencyField(table: RateTable): ChoiceField<Frequency> {
  return choiceField({
    label: 'pay.field.frequency',
    options: FREQUENCIES.map((id) => ({ id, label: `period.${id}` })),
    default: getDefaultFrequency(table),
    isHalfWidth: true,
  });
}

/** `share` of the table's example salary, to two significant digits. */
export function getExampleAmount(table: RateTable, share: DecimalValue): string {
  return multiply(table.exampleGross, share).precision(2).toFixed();
}

/** An amount paid `periodCount` times a year, with bounds and an example that suit the currency. */
export function createPayField(
  table: RateTable,
  settings: Partial<NumberField> & { label: Displayable },
  periodCount = 1,
): NumberField {
  const maxAmount = divide(multiply(table.exampleGross, MAX_SALARY_MULTIPLE), periodCount);
  return moneyField({
    min: periodCount === 1 ? '1' : '0.01',
    max: round(maxAmount).precision(2).toFixed(),
    example: getExampleAmount(table, divide(1, periodCount)),
    ...settings,
  });
}

/** Says what to count as gross pay, where a country has extra payments. */
export function getGrossHint(table: RateTable): Displayable | undefined {
  if (table.grossHint) return describeAssumption(table.grossHint);
  return table.paymentCount ? 'pay.field.extraPaymentsHint' : undefined;
}

/** `pay`, with `payUnit` as its unit. The form must also have a `frequency` field. */
export function createPayWithUnitFields(
  table: RateTable,
  entered: EnteredValues,
  settings: Partial<NumberField> & { label: Displayable },
): { pay: NumberField; payUnit: ChoiceField<PayUnit> } {
  const frequency =
    FREQUENCIES.find((id) => id === entered.frequency) ?? getDefaultFrequency(table);
  const payUnit = entered.payUnit === 'paycheck' ? 'paycheck' : 'year';
  return {
    pay: createPayField(table, settings, getPeriodCount({ payUnit, frequency })),
    payUnit: choiceField({
      label: 'field.unit',
      unitOf: 'pay',
      options: [
        { id: 'year', label: 'period.perYear' },
        { id: 'paycheck', label: 'pay.field.perPaycheck' },
      ],
      default: 'year',
    }),
  };
}

/** How many times a year the entered amount is paid. */
export function getPeriodCount(inputs: { payUnit: PayUnit; frequency: Frequency }): number {
  return inputs.payUnit === 'year' ? 1 : PAYCHECK_COUNTS[inputs.frequency];
}

export function toAnnualPay(inputs: {
  pay: Decimal;
  payUnit: PayUnit;
  frequency: Frequency;
}): Decimal {
  return multiply(inputs.pay, getPeriodCount(inputs));
}

export function createWeeklyHoursField(label = 'field.hoursPerWeek'): NumberField {
  return numberField({
    label,
    min: '1',
    max: String(HOURS_IN_WEEK),
    default: '40',
    isHalfWidth: true,
  });
}
