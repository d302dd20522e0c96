/** Validates a household and converts it to the inputs that formulas read. */
import { ZERO, toDecimal, type Decimal } from '@/lib/decimal';
import type { ScopeDefinition } from '@/lib/rules/scope';
import { listStates } from './programs';

export const MAX_HOUSEHOLD_SIZE = 12;
export const MAX_AGE = 120;

const MIN_SPOUSE_AGE = 18;
/** For each age N, formulas can read `membersUnderN` and `dependentsUnderN`. */
const AGE_THRESHOLDS = [1, 2, 3, 5, 6, 13, 14, 17, 18, 19, 21, 24, 60, 65];

type FilingStatus = 'single' | 'head_of_household' | 'married_filing_jointly';

/** Amounts are dollars a month before tax. An omitted amount is zero and an omitted flag false. */
export interface Household {
  /** A postal code from `listStates`. */
  state: string;
  /** The applicant comes first. If married, the next adult is the spouse. */
  ages: readonly number[];
  /** Earnings of the applicant and spouse together. */
  monthlyEarnedIncome: Decimal;
  /** The part of `monthlyEarnedIncome` that the spouse earns. */
  monthlyEarnedIncomeOfSpouse?: Decimal;
  monthlySocialSecurity?: Decimal;
  /** Pensions, unemployment benefits and other unearned income, excluding SSI. */
  monthlyOtherIncome?: Decimal;
  /** Rent or mortgage. */
  monthlyRent?: Decimal;
  monthlyChildcareCost?: Decimal;
  paysHeatingOrCooling?: boolean;
  isMarried?: boolean;
  /** Overrides the status that follows from `isMarried` and `ages`. */
  filingStatus?: FilingStatus;
  /** Describes the applicant. */
  isPregnant?: boolean;
  /** Describes the applicant. */
  isDisabled?: boolean;
  /** The applicant's hours. When omitted, only income can show that a work rule is met. */
  weeklyWorkHours?: number;
}

function assertValidMembers({ state, ages }: Household): void {
  if (!listStates().some(({ id }) => id === state)) {
    throw new RangeError(`state "${state}" is not the postal code of a US state or DC`);
  }
  if (ages.length < 1 || ages.length > MAX_HOUSEHOLD_SIZE) {
    throw new RangeError(`ages has ${ages.length} entries; expected 1 to ${MAX_HOUSEHOLD_SIZE}`);
  }
  if (!ages.every((age) => Number.isInteger(age) && age >= 0 && age <= MAX_AGE)) {
    throw new RangeError(`ages [${ages.join(', ')}] must be integers from 0 to ${MAX_AGE}`);
  }
}

function readAmount(household: Household, field: keyof Household & `monthly${string}`): Decimal {
  const amount = household[field] ?? ZERO;
  if (!amount.isFinite() || amount.lt(ZERO)) {
    throw new RangeError(`${field} is ${amount.toString()}; expected a finite amount of 0 or more`);
  }
  return amount;
}

function readAmounts(household: Household): Record<string, Decimal> {
  const earnings = readAmount(household, 'monthlyEarnedIncome');
  const spouseEarnings = readAmount(household, 'monthlyEarnedIncomeOfSpouse');
  if (spouseEarnings.gt(earnings)) {
    throw new RangeError(
      'monthlyEarnedIncomeOfSpouse exceeds monthlyEarnedIncome, which includes it',
    );
  }
  return {
    earnings,
    spouseEarnings,
    socialSecurity: readAmount(household, 'monthlySocialSecurity'),
    otherIncome: readAmount(household, 'monthlyOtherIncome'),
    housingCost: readAmount(household, 'monthlyRent'),
    childcareCost: readAmount(household, 'monthlyChildcareCost'),
  };
}

/** Returns -1 when the applicant is unmarried or lives with no other adult. */
function findSpouseIndex({ ages, filingStatus, isMarried }: Household): number {
  const filesJointly = filingStatus ? filingStatus === 'married_filing_jointly' : isMarried;
  return filesJointly ? ages.findIndex((age, index) => index > 0 && age >= MIN_SPOUSE_AGE) : -1;
}

function getUnmarriedStatus(household: Household, dependentAges: number[]): FilingStatus {
  if (household.filingStatus === 'single' || household.filingStatus === 'head_of_household') {
    return household.filingStatus;
  }
  return countUnder(dependentAges, 19) > 0 ? 'head_of_household' : 'single';
}

function countUnder(ages: readonly number[], threshold: number): number {
  return ages.filter((age) => age < threshold).length;
}

/** Throws RangeError when `household` is invalid. */
export function getHouseholdInputs(
  household: Household,
): Pick<ScopeDefinition, 'amounts' | 'choices'> {
  assertValidMembers(household);
  const { ages } = household;
  const spouseIndex = findSpouseIndex(household);
  const hasSpouse = spouseIndex !== -1;
  const dependentAges = ages.filter((_, index) => index > 0 && index !== spouseIndex);
  const facts = {
    householdSize: ages.length,
    age: ages[0],
    spouseAge: ages[spouseIndex],
    weeklyWorkHours: household.weeklyWorkHours,
    paysHeatingOrCooling: household.paysHeatingOrCooling,
    isPregnant: household.isPregnant,
    isDisabled: household.isDisabled,
  };

  const amounts = new Map(Object.entries(readAmounts(household)));
  for (const [name, value] of Object.entries(facts)) {
    amounts.set(name, toDecimal(Number(value ?? 0)));
  }
  for (const threshold of AGE_THRESHOLDS) {
    amounts.set(`membersUnder${threshold}`, toDecimal(countUnder(ages, threshold)));
    amounts.set(`dependentsUnder${threshold}`, toDecimal(countUnder(dependentAges, threshold)));
  }
  if (!hasSpouse) amounts.set('spouseEarnings', ZERO);

  const filingStatus = hasSpouse
    ? 'married_filing_jointly'
    : getUnmarriedStatus(household, dependentAges);
  const choices = new Map(Object.entries({ state: household.state, filingStatus }));
  return { amounts, choices };
}
