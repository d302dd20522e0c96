/** Collects the rules of all programs for one date, since programs read each other's results. */
import type { Rule } from '@/lib/rules/rule';
import type { NamedRule } from '@/lib/rules/scope';
import type { Household } from './household';
import { loadCommonRules, loadPrograms } from './programs';
import type { BenefitProgram, BenefitStatus } from './schema';

interface Revision {
  effectiveFrom: string;
  rules: Record<string, Rule>;
}

/** The revisions in force on `date`, oldest first. */
export function filterRevisions<T extends Revision>(revisions: T[] = [], date: string): T[] {
  return revisions.filter(({ effectiveFrom }) => effectiveFrom <= date);
}

function listDatedRules(
  file: { rules: Record<string, Rule>; revisions?: Revision[] },
  date: string,
): NamedRule[] {
  return [file, ...filterRevisions(file.revisions, date)].flatMap(({ rules }) =>
    Object.entries(rules).map(([id, value]) => ({ id, value })),
  );
}

/** A formula that is 1 when the first matching outcome has `status`, and 0 otherwise. */
function buildStatusFormula({ outcomes }: BenefitProgram, status: BenefitStatus): string {
  return outcomes.reduceRight((fallback, outcome) => {
    const flag = outcome.status === status ? '1' : '0';
    return outcome.when ? `if(${outcome.when}, ${flag}, ${fallback})` : flag;
  }, '0');
}

function listDerivedRules(program: BenefitProgram, household: Household): NamedRule[] {
  const limits = program.stateIncomeLimits?.[household.state] ?? program.incomeLimitByHousehold;
  const unbornCount = program.countsUnbornChild && household.isPregnant ? 1 : 0;
  const incomeLimit = limits[household.ages.length + unbornCount - 1];
  return [
    { id: `${program.id}.isLikely`, value: buildStatusFormula(program, 'likely') },
    { id: `${program.id}.isPossible`, value: buildStatusFormula(program, 'possible') },
    ...(incomeLimit === undefined ? [] : [{ id: `${program.id}.incomeLimit`, value: incomeLimit }]),
  ];
}

export function listBenefitRules(household: Household, date: string): NamedRule[] {
  return [
    ...listDatedRules(loadCommonRules(), date),
    ...loadPrograms().flatMap((program) => [
      ...listDatedRules(program, date),
      ...listDerivedRules(program, household),
    ]),
  ];
}
