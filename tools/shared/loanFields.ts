import { divide, multiply, round, type Decimal } from '@/lib/decimal';
import {
  choiceField,
  numberField,
  type ChoiceField,
  type NumberField,
  type ToolContext,
} from '@/tools/framework';

type TermUnit = 'years' | 'months';

const MAX_TERM_YEARS = 100;

/** A term of up to 100 years, with a unit that converts it when switched. */
export function createTermFields(
  { entered }: ToolContext,
  settings: { exampleYears: number; presetYears?: number[] },
): { term: NumberField; termUnit: ChoiceField<TermUnit> } {
  const isInMonths = entered.termUnit === 'months';
  const toUnit = (years: number): string => String(isInMonths ? years * 12 : years);
  return {
    term: numberField({
      label: 'field.term',
      min: isInMonths ? '1' : '0.08',
      max: toUnit(MAX_TERM_YEARS),
      decimals: isInMonths ? 0 : undefined,
      presets: settings.presetYears?.map(toUnit),
      example: toUnit(settings.exampleYears),
    }),
    termUnit: choiceField({
      label: 'field.unit',
      unitOf: 'term',
      options: [
        { id: 'years', label: 'unit.years' },
        { id: 'months', label: 'unit.months' },
      ],
      default: 'years',
      conversions: {
        term: (term, _, toId) => (toId === 'months' ? round(multiply(term, 12)) : divide(term, 12)),
      },
    }),
  };
}

/** A term in years is taken to the nearest month. */
export function toMonthCount({ term, termUnit }: { term: Decimal; termUnit: TermUnit }): number {
  return round(termUnit === 'years' ? multiply(term, 12) : term).toNumber();
}
