/** Groups the results, and builds the messages that describe them. */
import { sumLikelyAnnualValue, type BenefitResult, type BenefitStatus } from '@/lib/benefits';
import { ZERO, subtract, type Decimal } from '@/lib/decimal';
import {
  asCount,
  asDate,
  asMessage,
  asMoney,
  type Displayable,
  type Quantity,
} from '@/lib/quantity';

interface BenefitsHeadline {
  label: Displayable;
  value: Displayable;
  captions: Displayable[];
}

export function asDollars(amount: Decimal): Quantity {
  return asMoney(amount, { currency: 'USD', decimals: 0 });
}

/** The period that a program's figures cover: a calendar year, or a range of months. */
export function describePeriod({ validFrom, validTo }: BenefitResult): Displayable {
  const year = validFrom.slice(0, 4);
  if (validFrom === `${year}-01-01` && validTo === `${year}-12-31`) {
    return asMessage('benefits.periodOfYear', { year: asDate(validFrom, 'year') });
  }
  return asMessage('benefits.period', {
    from: asDate(validFrom, 'month'),
    to: asDate(validTo, 'month'),
  });
}

/** The results with `status`, the largest estimate first and those without one last. */
export function listByStatus(
  results: readonly BenefitResult[],
  status: BenefitStatus,
): BenefitResult[] {
  return results
    .filter((result) => result.status === status)
    .sort(
      (first, second) => (second.annualValue ?? ZERO).comparedTo(first.annualValue ?? ZERO) ?? 0,
    );
}

/** What the total would gain if every possible program were granted, exclusions respected. */
function sumPossibleGain(results: readonly BenefitResult[]): Decimal {
  const grantedResults = results.map((result): BenefitResult =>
    result.status === 'possible' ? { ...result, status: 'likely' } : result,
  );
  return subtract(sumLikelyAnnualValue(grantedResults), sumLikelyAnnualValue(results));
}

/** Undefined when every program is unlikely. Without a likely amount, it counts programs. */
export function getHeadline(results: readonly BenefitResult[]): BenefitsHeadline | undefined {
  const matches = results.filter(({ status }) => status !== 'unlikely');
  if (matches.length === 0) return undefined;
  const total = sumLikelyAnnualValue(results);
  const gain = sumPossibleGain(results);

  const captions: Displayable[] = [];
  if (gain.gt(0)) {
    const key = total.gt(0) ? 'benefits.headline.morePossible' : 'benefits.headline.possibleValue';
    captions.push(asMessage(key, { amount: asDollars(gain) }));
  }
  const showsAmount = total.gt(0) || gain.gt(0);
  if (showsAmount && matches.some(({ annualValue }) => annualValue === null)) {
    captions.push('benefits.headline.notCounted');
  }

  if (total.gt(0)) {
    return { label: 'benefits.headline.likelyTotal', value: asDollars(total), captions };
  }
  const likelyCount = listByStatus(results, 'likely').length;
  return {
    label: likelyCount ? 'benefits.headline.likelyPrograms' : 'benefits.headline.possiblePrograms',
    value: asCount('benefits.programCount', likelyCount || matches.length),
    captions,
  };
}
