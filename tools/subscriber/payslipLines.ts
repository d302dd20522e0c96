/** The lines that a payslip is expected to have, and how an entered amount compares with each. */
import { divide, multiply, roundMoney, subtract, type Decimal } from '@/lib/decimal';
import type { Displayable } from '@/lib/quantity';
import type { TaxLineKind } from '@/lib/tax/schema';
import type { PayLine } from '@/lib/tax/takeHomePay';
import { sumAmounts } from '@/tools/shared/breakdowns';
import { calculatePay, type Jurisdiction } from '@/tools/shared/jurisdiction';
import { describeOption } from '@/tools/shared/taxText';

export const RELATIVE_TOLERANCE = '0.01';
export const ABSOLUTE_TOLERANCE = '1';

/** In display order. */
const TOTAL_LABELS: Record<TaxLineKind, string> = {
  incomeTax: 'tax.line.incomeTax',
  socialContribution: 'proTools.contributions',
  localTax: 'tax.line.localTax',
  otherDeduction: 'proTools.plansAndLoans',
  cashCredit: 'tax.line.cashCredit',
};
const KINDS = Object.keys(TOTAL_LABELS) as TaxLineKind[];

export type Grouping = 'lines' | 'totals';
export type Verdict = 'matches' | 'smallDifference' | 'differs';

export interface PayslipPeriod {
  gross: Decimal;
  grossAnnual: Decimal;
  periodCount: number;
}

export interface ExpectedLine {
  /** Holds the country, so that one country's amount is never read as another's. */
  fieldId: string;
  label: Displayable;
  /** True for an amount that is added to pay. */
  isCredit: boolean;
  /** The annual amount in proportion to this payslip's share of annual pay. */
  proportionalAmount: Decimal;
  /** The annual amount split over the regular payslips. It differs only with extra payments. */
  regularAmount: Decimal;
}

export function classifyDifference(actual: Decimal, expected: Decimal): Verdict {
  const difference = subtract(actual, expected).abs();
  const exceedsRelative = difference.gt(multiply(expected.abs(), RELATIVE_TOLERANCE));
  const exceedsAbsolute = difference.gt(ABSOLUTE_TOLERANCE);
  if (exceedsRelative && exceedsAbsolute) return 'differs';
  return exceedsRelative || exceedsAbsolute ? 'smallDifference' : 'matches';
}

/** Tables do not say which lines apply to extra payments, so either spread counts as expected. */
export function getNearestEstimate(line: ExpectedLine, actual: Decimal): Decimal {
  const { proportionalAmount, regularAmount } = line;
  const getDistance = (amount: Decimal): Decimal => subtract(amount, actual).abs();
  return getDistance(regularAmount).lt(getDistance(proportionalAmount))
    ? regularAmount
    : proportionalAmount;
}

function listRegularLines(jurisdiction: Jurisdiction, grossAnnual: Decimal): PayLine[] {
  const { lines } = calculatePay(jurisdiction, grossAnnual);
  return lines.filter(({ label }) => label !== 'tax.line.taxOnExtraPayments');
}

/**
 * Lines that are due on `typicalGrossAnnual` are listed even where their estimate is zero, so that
 * a deduction that should not have been made can be entered.
 */
export function listExpectedLines(
  jurisdiction: Jurisdiction,
  { gross, grossAnnual, periodCount }: PayslipPeriod,
  { grouping, typicalGrossAnnual }: { grouping: Grouping; typicalGrossAnnual: Decimal },
): ExpectedLine[] {
  const dueLines = listRegularLines(jurisdiction, grossAnnual);
  const typicalLines = listRegularLines(jurisdiction, typicalGrossAnnual);
  const allLines = [
    ...new Map([...typicalLines, ...dueLines].map((line) => [line.id, line])).values(),
  ];
  const createLine = (id: string, label: Displayable, members: PayLine[]): ExpectedLine => {
    const annual = sumAmounts(dueLines.filter((line) => members.includes(line)));
    return {
      fieldId: `${grouping}_${jurisdiction.table.country}_${id}`,
      label,
      isCredit: members.some(({ kind }) => kind === 'cashCredit'),
      proportionalAmount: roundMoney(divide(multiply(annual, gross), grossAnnual)),
      regularAmount: roundMoney(divide(annual, periodCount)),
    };
  };
  return KINDS.flatMap((kind) => {
    const members = allLines.filter((line) => line.kind === kind);
    if (grouping === 'totals' && members.length > 0) {
      return createLine(kind, TOTAL_LABELS[kind], members);
    }
    return members.map((line) => createLine(line.id, describeOption(line), [line]));
  });
}
