/** The payslip form: the place and pay first, then the lines that follow from them. */
import {
  add,
  divide,
  multiply,
  roundMoney,
  subtract,
  sum,
  toDecimal,
  type Decimal,
} from '@/lib/decimal';
import type { RateTable } from '@/lib/tax';
import { choiceField, moneyField, type Fields, type ToolContext } from '@/tools/framework';
import { readForm } from '@/tools/framework/form';
import { readJurisdiction } from '@/tools/shared/jurisdiction';
import { createAreaFields, createOptionFields } from '@/tools/shared/jurisdictionFields';
import {
  PAYCHECK_COUNTS,
  createFrequencyField,
  createPayField,
  getExampleAmount,
  getGrossHint,
} from '@/tools/shared/payFields';
import {
  listExpectedLines,
  type ExpectedLine,
  type Grouping,
  type PayslipPeriod,
} from './payslipLines';

/** The example withholds this much more on its first line, so that it shows a flagged line. */
const EXAMPLE_EXCESS = '0.08';

export interface PayslipInputs extends Record<string, unknown> {
  gross: Decimal;
  frequency: keyof typeof PAYCHECK_COUNTS;
  /** Asked only where the table has extra payments. */
  yearlyGross?: Decimal;
  grouping: Grouping;
  otherDeductions: Decimal;
  otherPayments: Decimal;
  net: Decimal;
}

export function readPeriod({ gross, frequency, yearlyGross }: PayslipInputs): PayslipPeriod {
  const periodCount = PAYCHECK_COUNTS[frequency];
  return { gross, periodCount, grossAnnual: yearlyGross ?? multiply(gross, periodCount) };
}

export function readExpectedLines(
  table: RateTable,
  inputs: PayslipInputs,
  context: ToolContext,
): ExpectedLine[] {
  const typicalGrossAnnual = toDecimal(table.exampleGross);
  const period = readPeriod(inputs);
  const hasPay = period.grossAnnual.gt(0);
  return listExpectedLines(
    readJurisdiction(table, inputs, context),
    hasPay ? period : { ...period, grossAnnual: typicalGrossAnnual },
    { grouping: inputs.grouping, typicalGrossAnnual },
  );
}

function createPayFields(table: RateTable, context: ToolContext): Fields {
  const frequency = createFrequencyField(table);
  const { inputs } = readForm({ frequency }, context.entered);
  const periodCount = PAYCHECK_COUNTS[inputs.frequency as PayslipInputs['frequency']];
  const exampleGross = getExampleAmount(table, divide(1, periodCount));
  const yearlyGross = table.paymentCount && {
    yearlyGross: createPayField(table, {
      label: 'proTools.payslipCheck.yearlyGross',
      hint: getGrossHint(table),
      example: roundMoney(
        divide(multiply(exampleGross, periodCount * table.paymentCount), 12),
      ).toFixed(),
    }),
  };
  return {
    ...createAreaFields(table, context.entered, context),
    gross: createPayField(table, { label: 'proTools.payslipCheck.gross' }, periodCount),
    ...yearlyGross,
    frequency,
    ...createOptionFields(table, context.entered),
    grouping: choiceField({
      label: 'proTools.payslipCheck.grouping',
      hint: 'proTools.payslipCheck.groupingHint',
      options: [
        { id: 'lines', label: 'proTools.payslipCheck.eachLine' },
        { id: 'totals', label: 'proTools.payslipCheck.totals' },
      ],
      default: 'lines',
    }),
  };
}

/** What `gross` leaves after `amounts`, which are in the order of `lines`. */
export function subtractLines(gross: Decimal, lines: ExpectedLine[], amounts: Decimal[]): Decimal {
  const deductions = amounts.map((amount, index) =>
    lines[index]?.isCredit ? amount.negated() : amount,
  );
  return subtract(gross, sum(deductions));
}

export function createPayslipFields(table: RateTable, context: ToolContext): Fields {
  const payFields = createPayFields(table, context);
  const form = readForm(payFields, context.entered);
  // The engine accepts only values in range, so an invalid field counts as its default here.
  const validEntries = form.fields
    .filter(({ error }) => !error)
    .map((field) => [field.path, field.text]);
  const inputs = readForm(payFields, Object.fromEntries(validEntries)).inputs as PayslipInputs;
  const lines = readExpectedLines(table, inputs, context);
  const examples = lines.map(({ proportionalAmount: amount }, index) =>
    index === 0 ? roundMoney(add(amount, multiply(amount, EXAMPLE_EXCESS))) : amount,
  );
  const lineFields = lines.map(({ fieldId, label }, index) => [
    fieldId,
    moneyField({ label, isOptional: true, example: examples[index]?.toFixed() }),
  ]);
  return {
    ...payFields,
    ...Object.fromEntries(lineFields),
    otherDeductions: moneyField({
      label: 'proTools.payslipCheck.otherDeductions',
      isOptional: true,
      isHalfWidth: true,
    }),
    otherPayments: moneyField({
      label: 'proTools.payslipCheck.otherPayments',
      isOptional: true,
      isHalfWidth: true,
    }),
    net: moneyField({
      label: 'proTools.payslipCheck.net',
      example: subtractLines(inputs.gross, lines, examples).toFixed(),
    }),
  };
}
