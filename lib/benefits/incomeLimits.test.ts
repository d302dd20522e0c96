import { findBenefit } from './fixtures/findBenefit';

const ONE_ADULT = { ages: [35] };
const ONE_CHILD = { ages: [30, 8] };
const TWO_CHILDREN = { ages: [30, 8, 3] };
const HIGH_COSTS = { ...TWO_CHILDREN, monthlyRent: 2500, monthlyChildcareCost: 1500 };

// Each limit is the last whole dollar of monthly earnings within it, calculated from the 2026
// poverty guideline (15,960 + 5,680; Alaska 19,950; Hawaii 18,360) or the 2026 tax figures.
// The outcome is `status:reason`.
// prettier-ignore
const LIMITS = [
  ['snap', 'federal 130%', 'MO', HIGH_COSTS, 2960, 'possible:savingsLimit', 'possible:nearLimit'],
  ['snap', 'federal net 100%', 'MO', { ages: [62] }, 1934, 'possible:savingsLimit', 'possible:otherCosts'],
  ['snap', '160%', 'IA', HIGH_COSTS, 3642, 'possible:savingsLimit', 'possible:nearLimit'],
  ['snap', '165%', 'IL', HIGH_COSTS, 3756, 'likely:withinLimit', 'possible:nearLimit'],
  ['snap', '185%', 'NJ', HIGH_COSTS, 4211, 'likely:withinLimit', 'possible:nearLimit'],
  ['snap', '200%', 'NC', ONE_ADULT, 2660, 'likely:withinLimit', 'possible:nearLimit'],
  ['snap', '200% with a margin of 3%', 'NC', ONE_ADULT, 2739, 'possible:nearLimit', 'unlikely:aboveLimit'],
  ['snap', '200%', 'AK', ONE_ADULT, 3325, 'likely:withinLimit', 'possible:nearLimit'],
  ['snap', '200%', 'HI', ONE_ADULT, 3060, 'likely:withinLimit', 'possible:nearLimit'],
  ['snap', '150% with earnings', 'NY', ONE_ADULT, 1995, 'likely:withinLimit', 'possible:nearLimit'],
  ['snap', '200% with care costs', 'NY', HIGH_COSTS, 4553, 'likely:withinLimit', 'possible:nearLimit'],
  ['snap', '200% at 60', 'IL', { ages: [60] }, 2660, 'likely:withinLimit', 'possible:nearLimit'],
  ['wic', '185%', 'GA', TWO_CHILDREN, 4212, 'likely:withinLimit', 'unlikely:aboveLimit'],
  ['wic', '185% with an unborn child', 'ID', { ages: [27], isPregnant: true }, 3337, 'likely:withinLimit', 'unlikely:aboveLimit'],
  ['eitc', '19,540 without children', 'OH', ONE_ADULT, 1628, 'likely:withinLimit', 'unlikely:aboveLimit'],
  ['eitc', '51,593 with one child', 'OH', ONE_CHILD, 4299, 'likely:withinLimit', 'unlikely:aboveLimit'],
  ['eitc', '58,629 with two children', 'OH', TWO_CHILDREN, 4885, 'likely:withinLimit', 'unlikely:aboveLimit'],
  ['eitc', '70,244 jointly with three', 'OH', { ages: [35, 35, 9, 7, 5], isMarried: true }, 5853, 'likely:withinLimit', 'unlikely:aboveLimit'],
  ['stateEitc', 'federal', 'MI', ONE_CHILD, 4299, 'likely:stateCredit', 'unlikely:outsideStateRules'],
  ['stateEitc', '34,051', 'CA', ONE_CHILD, 2837, 'likely:stateCredit', 'unlikely:outsideStateRules'],
  ['ctc', '2,500 earnings floor', 'OH', ONE_CHILD, 208, 'unlikely:belowMinimumEarnings', 'likely:childCredit'],
  ['ctc', '243,000 phase-out', 'OH', ONE_CHILD, 20250, 'likely:childCredit', 'unlikely:incomeTooHigh'],
  ['cdcc', '24,150 standard deduction', 'OH', HIGH_COSTS, 2012, 'unlikely:noTax', 'likely:careCredit'],
  ['medicaid', 'adult 138%', 'OH', ONE_ADULT, 1835, 'likely:withinLimit', 'possible:nearLimit'],
  ['medicaid', 'adult 138% with a margin of 3%', 'OH', ONE_ADULT, 1890, 'possible:nearLimit', 'unlikely:aboveLimit'],
  ['medicaid', 'adult 138%', 'AK', ONE_ADULT, 2294, 'likely:withinLimit', 'possible:nearLimit'],
  ['medicaid', 'adult 100%', 'WI', ONE_ADULT, 1330, 'likely:withinLimit', 'possible:nearLimit'],
  ['medicaid', 'work rule', 'OH', ONE_ADULT, 579, 'possible:workRule', 'likely:withinLimit'],
  ['medicaid', 'infant 203%', 'TX', { ages: [30, 0] }, 3660, 'likely:memberWithinLimit', 'possible:nearLimit'],
  ['medicaid', 'young child 149%', 'TX', { ages: [30, 5] }, 2686, 'likely:memberWithinLimit', 'possible:nearLimit'],
  ['medicaid', 'older child 138%', 'TX', { ages: [30, 6] }, 2488, 'likely:memberWithinLimit', 'possible:nearLimit'],
  ['medicaid', 'pregnancy 203%', 'TX', { ages: [27], isPregnant: true }, 3660, 'likely:memberWithinLimit', 'possible:nearLimit'],
  ['chip', 'Medicaid 138%', 'TX', ONE_CHILD, 2488, 'unlikely:coveredByMedicaid', 'possible:noOtherInsurance'],
  ['chip', '206%', 'TX', ONE_CHILD, 3714, 'possible:noOtherInsurance', 'possible:nearLimit'],
  ['acaPremiumCredit', '100%', 'TX', ONE_ADULT, 1329, 'unlikely:belowMinimum', 'possible:noOtherInsurance'],
  ['acaPremiumCredit', 'Medicaid 138%', 'OH', ONE_ADULT, 1835, 'unlikely:coveredByMedicaid', 'possible:noOtherInsurance'],
  ['acaPremiumCredit', 'Basic Health Program 200%', 'MN', ONE_ADULT, 2660, 'possible:basicHealthProgram', 'possible:noOtherInsurance'],
  ['acaPremiumCredit', '400%', 'FL', ONE_ADULT, 5320, 'possible:noOtherInsurance', 'possible:nearLimit'],
  ['schoolMeals', '185%', 'TN', ONE_CHILD, 3337, 'likely:withinLimit', 'possible:schoolDecides'],
  ['schoolMeals', '300%', 'OR', TWO_CHILDREN, 6830, 'likely:withinLimit', 'possible:schoolDecides'],
  ['lifeline', '135%', 'KS', ONE_ADULT, 1795, 'likely:withinLimit', 'possible:nearLimit'],
  ['lifeline', '150%', 'TX', ONE_ADULT, 1995, 'likely:withinLimit', 'possible:ifOtherProgram'],
  ['liheap', '60% of state median income', 'KS', ONE_ADULT, 3061, 'possible:limitedFunding', 'unlikely:aboveLimit'],
  ['ssi', '1,029 of countable income', 'OH', { ages: [70] }, 2142, 'possible:savingsLimit', 'unlikely:incomeTooHigh'],
  ['ssi', '1,544 for a couple', 'OH', { ages: [70, 68], isMarried: true }, 3172, 'possible:savingsLimit', 'unlikely:incomeTooHigh'],
  ['ssi', '1,770 of earnings with a disability', 'OH', { ages: [40], isDisabled: true }, 1770, 'possible:savingsLimit', 'possible:otherCosts'],
  ['headStart', '130% after housing costs', 'KS', { ages: [30, 3], monthlyRent: 1500 }, 2957, 'possible:limitedFunding', 'unlikely:aboveLimit'],
  ['tanf', '130% screening', 'OH', ONE_CHILD, 2344, 'possible:stateRules', 'unlikely:incomeTooHigh'],
];

describe.each(LIMITS)('%s, %s limit in %s', (id, _, state, answers, limit, within, above) => {
  function getOutcome(monthlyEarnedIncome) {
    const { status, reason } = findBenefit(id, { ...answers, state, monthlyEarnedIncome });
    return `${status}:${reason.key.split('.').pop()}`;
  }

  test(`is ${within} at ${limit}`, () => {
    expect(getOutcome(limit)).toBe(within);
  });

  test(`is ${above} one dollar higher`, () => {
    expect(getOutcome(limit + 1)).toBe(above);
  });
});
