/** Result blocks that show where pay goes. */
import { ZERO, divide, roundMoney, subtract, toPercent, type Decimal } from '@/lib/decimal';
import { allocateMoney } from '@/lib/finance/allocation';
import { asMessage, asMoney, asPercent, type Displayable } from '@/lib/quantity';
import type { BracketSlice } from '@/lib/rules/brackets';
import type { RateTable } from '@/lib/tax';
import type { TaxLineKind } from '@/lib/tax/schema';
import type { PayLine } from '@/lib/tax/takeHomePay';
import type { BreakdownBlock, ComparisonBlock, Figure, NoticeBlock } from '@/tools/framework';
import { sumAmounts } from './breakdowns';
import type { Jurisdiction, Pay } from './jurisdiction';
import { describeLine } from './taxText';

const ROW_ORDER: (TaxLineKind | undefined)[] = [
  'incomeTax',
  'cashCredit',
  'socialContribution',
  'otherDeduction',
  'localTax',
];

interface BreakdownSettings {
  title: Displayable;
  /** Annual amounts are divided by this; 1 when omitted. */
  periodCount?: number;
  /** With it, the breakdown is of the difference between this pay and the other. */
  baseline?: Pay;
  grossLabel?: Displayable;
  netLabel?: Displayable;
}

/** A cash credit is a negative deduction. */
function getDeduction(pay: Pay | undefined, lineId: string): Decimal {
  const line = pay?.lines.find(({ id }) => id === lineId);
  if (!line) return ZERO;
  return line.kind === 'cashCredit' ? line.amount.negated() : line.amount;
}

export function getNetPayLabel(isLocalTaxLocked: boolean): Displayable {
  return isLocalTaxLocked ? 'pay.result.netPayBeforeLocalTax' : 'field.netPay';
}

/** Gross pay and each deduction are rounded to cents, and net pay is what they leave. */
export function createPayBreakdown(
  { isLocalTaxLocked }: Jurisdiction,
  pay: Pay,
  settings: BreakdownSettings,
): BreakdownBlock & Required<Pick<BreakdownBlock, 'start'>> {
  const { title, periodCount = 1, baseline, grossLabel, netLabel } = settings;
  const toPeriodAmount = (annual: Decimal, baselineAnnual: Decimal): Decimal =>
    roundMoney(divide(subtract(annual, baselineAnnual), periodCount));
  const linesById = new Map(
    [...pay.lines, ...(baseline?.lines ?? [])].map((line) => [line.id, line]),
  );
  const rows = [...linesById.values()]
    .sort((left, right) => ROW_ORDER.indexOf(left.kind) - ROW_ORDER.indexOf(right.kind))
    .map((line) => ({
      ...describeLine(line),
      amount: toPeriodAmount(getDeduction(pay, line.id), getDeduction(baseline, line.id)),
    }))
    .filter(({ amount }) => !amount.isZero());
  const owesIncomeTax = [...linesById.values()].some(({ kind }) => kind === 'incomeTax');
  const gross = toPeriodAmount(pay.grossAnnual, baseline?.grossAnnual ?? ZERO);
  const net = subtract(gross, sumAmounts(rows));
  return {
    type: 'breakdown',
    title,
    start: { label: grossLabel ?? 'field.grossPay', amount: gross },
    rows: owesIncomeTax ? rows : [{ label: 'tax.line.incomeTax', amount: ZERO }, ...rows],
    lockedLabel: isLocalTaxLocked ? 'tax.line.localTax' : undefined,
    total: { label: netLabel ?? 'field.netPay', amount: net },
  };
}

export function createPayComparison(
  { isLocalTaxLocked }: Jurisdiction,
  columns: Displayable[],
  pays: Pay[],
): ComparisonBlock {
  return {
    type: 'comparison',
    title: 'pay.result.eachYear',
    columns,
    rows: [
      { label: 'field.grossPay', values: pays.map((pay) => asMoney(pay.grossAnnual)) },
      {
        label: 'pay.result.deductions',
        values: pays.map((pay) => asMoney(subtract(pay.grossAnnual, pay.netAnnual))),
      },
      {
        label: getNetPayLabel(isLocalTaxLocked),
        values: pays.map((pay) => asMoney(pay.netAnnual)),
      },
    ],
  };
}

export function describeShare(part: Decimal, whole: Decimal): Displayable {
  return asPercent(whole.isZero() ? 0 : toPercent(divide(part, whole)), 1);
}

/** Says that a paycheck is an average, where paychecks differ through the year. */
export function createAverageNotice(table: RateTable): NoticeBlock | undefined {
  if (table.paymentCount) {
    return { type: 'notice', tone: 'info', text: 'pay.notice.extraPaymentsAverage' };
  }
  if (!table.hasCumulativeWithholding) return undefined;
  return { type: 'notice', tone: 'info', text: 'pay.notice.cumulativeAverage' };
}

function describeBracketRange({ from, upTo }: BracketSlice): Displayable | undefined {
  const asBound = (bound: Decimal): Displayable =>
    asMoney(bound, { decimals: bound.isInteger() ? 0 : 2 });
  if (!upTo) return from.isZero() ? undefined : asMessage('result.above', { value: asBound(from) });
  if (from.isZero()) return asMessage('result.upTo', { value: asBound(upTo) });
  return asMessage('result.range', { from: asBound(from), to: asBound(upTo) });
}

/** A statutory rate has at most four places. A longer one is derived from a formula, and rounded. */
function describeRate(rate: Decimal): Displayable {
  const percent = toPercent(rate);
  return asPercent(percent, (percent.decimalPlaces() ?? 0) > 4 ? 2 : 4);
}

function listSliceFigures({ amount, slices }: PayLine): Figure[] {
  if (slices.length === 0) return [];
  const roundedAmounts = allocateMoney(
    amount,
    slices.map((slice) => slice.amount),
  );
  return slices.map((slice, index) => ({
    label: asMessage('result.rateOnAmount', {
      rate: describeRate(slice.rate),
      amount: asMoney(slice.portion),
    }),
    detail: describeBracketRange(slice),
    value: asMoney(roundedAmounts[index] ?? ZERO),
  }));
}

/** Every step of the calculation. A schedule's brackets precede the line that they add up to. */
export function listWorkingFigures({ working }: Pick<Pay, 'working'>): Figure[] {
  return working.flatMap((line) => [
    ...listSliceFigures(line),
    { ...describeLine(line), value: asMoney(line.amount) },
  ]);
}
