import data from '@/data/national/pe/gratificacion.json';
import { add, fromPercent, multiply, type Decimal } from '@/lib/decimal';
import {
  choiceField,
  integerField,
  toggleField,
  type NumberField,
  type ToolResult,
} from '@/tools/framework';
import { createMonthlySalaryField } from '@/tools/national/shared/payslip';

const REGIMES = ['general', 'small', 'micro'] as const;

export const REGULAR_PAY_FIELDS = {
  salary: createMonthlySalaryField('3000'),
  hasFamilyAllowance: toggleField({ label: 'latinAmerica.pe.hasFamilyAllowance', default: false }),
  regime: choiceField({
    label: 'latinAmerica.pe.regime.label',
    options: REGIMES.map((id) => ({ id, label: `latinAmerica.pe.regime.${id}` })),
    default: 'general',
  }),
};

export const MICRO_FIRM_RESULT: ToolResult = {
  headline: {
    label: 'result.youReceive',
    value: 'result.notEligible',
    caption: 'latinAmerica.pe.microFirm',
  },
  blocks: [],
};

export function createMonthsField(monthsInPeriod: number): NumberField {
  return integerField({
    label: 'latinAmerica.pe.months',
    hint: 'latinAmerica.pe.monthsHint',
    min: '1',
    max: String(monthsInPeriod),
    default: String(monthsInPeriod),
    hasStepper: true,
  });
}

export function getRegularPay(inputs: { salary: Decimal; hasFamilyAllowance: boolean }): Decimal {
  const familyAllowance = multiply(data.minimumWage, fromPercent(data.familyAllowancePercent));
  return inputs.hasFamilyAllowance ? add(inputs.salary, familyAllowance) : inputs.salary;
}
