export { findBenefits, sumLikelyAnnualValue, type BenefitResult } from './findBenefits';
export { MAX_AGE, MAX_HOUSEHOLD_SIZE, type Household } from './household';
export { listBenefitSources, listStates } from './programs';
export type { BenefitStatus } from './schema';
