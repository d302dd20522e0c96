import { ZERO, add, roundMoney, subtract, sum, type Decimal } from '@/lib/decimal';
import type { BracketSlice } from '@/lib/rules/brackets';
import { createScope, type Scope } from '@/lib/rules/scope';
import { findLocalTax, findRegion, resolveOptions, type PayInput } from './inputs';
import { listLines } from './lines';
import type { RateTable, TaxLine, TaxLineKind } from './schema';

export interface PayLine {
  id: string;
  /** Undefined for a step of the working, which is not deducted. */
  kind?: TaxLineKind;
  label?: string;
  name?: string;
  /** Annual, rounded to two decimal places. */
  amount: Decimal;
  slices: BracketSlice[];
}

export interface TakeHomePay {
  /** What is taken from pay (or added, for a `cashCredit`), without lines of zero. */
  lines: PayLine[];
  /** Every labelled line that is not zero, in the table's order. */
  working: PayLine[];
  /** After cash credits, so it is negative where they exceed the tax. */
  incomeTax: Decimal;
  socialContributions: Decimal;
  localTax: Decimal;
  /** Deductions that follow from an option, such as a pension plan or a student loan. */
  otherDeductions: Decimal;
  /** Gross pay plus any business profit, less everything above. */
  netAnnual: Decimal;
}

export function getProfit({ business }: Pick<PayInput, 'business'>): Decimal {
  return business ? subtract(business.revenue, business.expenses) : ZERO;
}

/** The lines that apply to `input`, and a scope that evaluates them. */
export function createPayScope(
  table: RateTable,
  input: PayInput,
): { rules: TaxLine[]; scope: Scope } {
  const { grossAnnual, business } = input;
  if (!grossAnnual.isFinite() || grossAnnual.lt(ZERO)) {
    throw new RangeError(`grossAnnual must be zero or more, received ${grossAnnual.toString()}`);
  }
  if (business && !table.selfEmployment) {
    throw new RangeError(`Table ${table.country} ${table.year} has no selfEmployment rules`);
  }
  const { amounts, choices } = resolveOptions(table, input);
  amounts.set('gross', grossAnnual);
  amounts.set('revenue', business?.revenue ?? ZERO);
  amounts.set('profit', getProfit(input));

  const rules = listLines(table, {
    region: findRegion(table, input.region),
    localTax: input.excludesLocalTax ? undefined : findLocalTax(table, input),
    excludesLocalTax: input.excludesLocalTax,
    isSelfEmployed: business !== undefined,
  });
  const scope = createScope({ rules, amounts, choices, defaultBrackets: table.brackets });
  return { rules, scope };
}

/** Totals the lines of `working` by kind, and takes them from `income`. */
export function summarizePay(income: Decimal, working: PayLine[]): TakeHomePay {
  const lines = working.filter((line) => line.kind);
  const sumKind = (kind: TaxLineKind): Decimal =>
    sum(lines.filter((line) => line.kind === kind).map((line) => line.amount));
  const totals = {
    incomeTax: subtract(sumKind('incomeTax'), sumKind('cashCredit')),
    socialContributions: sumKind('socialContribution'),
    localTax: sumKind('localTax'),
    otherDeductions: sumKind('otherDeduction'),
  };
  const netAnnual = subtract(income, sum(Object.values(totals)));
  return { lines, working, ...totals, netAnnual };
}

export function calculateTakeHomePay(table: RateTable, input: PayInput): TakeHomePay {
  const { rules, scope } = createPayScope(table, input);
  const working = rules
    .filter((line) => line.kind ?? line.label)
    .map(({ id, kind, label, name }): PayLine => {
      const amount = roundMoney(scope.getValue(id));
      return { id, kind, label, name, amount, slices: scope.getSlices(id) };
    })
    .filter((line) => !line.amount.isZero());
  return summarizePay(add(input.grossAnnual, getProfit(input)), working);
}
