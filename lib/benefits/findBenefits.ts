import * as v from 'valibot';
import { ZERO, max, round, roundMoney, sum, type Decimal } from '@/lib/decimal';
import { asMessage, asMoney, asNumber, type Message } from '@/lib/quantity';
import { createScope, type Scope } from '@/lib/rules/scope';
import { dateSchema } from '@/lib/schemas';
import { getHouseholdInputs, type Household } from './household';
import { loadPrograms } from './programs';
import { filterRevisions, listBenefitRules } from './rules';
import type { BenefitProgram, BenefitStatus, Outcome } from './schema';

export interface BenefitResult {
  programId: string;
  status: BenefitStatus;
  /** Dollars a year. Zero when `status` is `unlikely`; null when no estimate is possible. */
  annualValue: Decimal | null;
  nameKey: string;
  reason: Message;
  /** The first and last day that the figures cover, as YYYY-MM-DD. */
  validFrom: string;
  validTo: string;
  sourceUrl: string;
  exclusiveGroup?: string;
}

function selectOutcome(program: BenefitProgram, scope: Scope): Outcome {
  const outcome = program.outcomes.find(
    ({ when }) => !when || !scope.evaluateScalar(when).isZero(),
  );
  if (!outcome) throw new Error(`Program "${program.id}" has no outcome without "when"`);
  return outcome;
}

function buildReason({ reason, params }: Outcome, scope: Scope): Message {
  const quantities = Object.entries(params ?? {}).map(([name, value]) => [
    name,
    typeof value === 'number'
      ? asNumber(value)
      : asMoney(round(scope.evaluateScalar(value)), { currency: 'USD', decimals: 0 }),
  ]);
  return asMessage(`benefitPrograms.reason.${reason}`, params && Object.fromEntries(quantities));
}

/** An estimate of zero for a household that may qualify means that the amount is unknown. */
function estimateAnnualValue({ estimateFormula }: BenefitProgram, scope: Scope): Decimal | null {
  if (estimateFormula === null) return null;
  const value = roundMoney(scope.evaluateScalar(estimateFormula));
  return value.isZero() ? null : value;
}

/**
 * Returns one result per program, with the figures in force on `date` (YYYY-MM-DD).
 * Throws RangeError when `household` or `date` is invalid.
 */
export function findBenefits(household: Household, date: string): BenefitResult[] {
  if (!v.is(dateSchema, date)) throw new RangeError(`date "${date}" is not in YYYY-MM-DD form`);
  const inputs = getHouseholdInputs(household);
  const scope = createScope({ ...inputs, rules: listBenefitRules(household, date) });

  return loadPrograms().map((program) => {
    const outcome = selectOutcome(program, scope);
    const { validFrom, validTo } = filterRevisions(program.revisions, date).pop() ?? program;
    return {
      programId: program.id,
      status: outcome.status,
      annualValue: outcome.status === 'unlikely' ? ZERO : estimateAnnualValue(program, scope),
      nameKey: `benefitPrograms.name.${program.id}`,
      reason: buildReason(outcome, scope),
      validFrom,
      validTo,
      sourceUrl: program.stateSources?.[household.state]?.url ?? program.sourceUrl,
      exclusiveGroup: program.exclusiveGroup,
    };
  });
}

/** Sums the likely estimates, counting only the largest of each exclusive group. */
export function sumLikelyAnnualValue(results: readonly BenefitResult[]): Decimal {
  const valueByGroup = new Map<string, Decimal>();
  for (const { programId, status, annualValue, exclusiveGroup } of results) {
    if (status !== 'likely' || annualValue === null) continue;
    const group = exclusiveGroup ?? programId;
    valueByGroup.set(group, max(valueByGroup.get(group) ?? ZERO, annualValue));
  }
  return sum([...valueByGroup.values()]);
}
