import { findBenefit } from './fixtures/findBenefit';
import { cases, date } from './fixtures/households.json';

function getEligibility(expected) {
  return {
    snap: expected.snapEligible,
    wic: expected.wicEligible.includes(true),
    eitc: expected.eitc > 0,
    stateEitc: expected.stateEitc > 0,
    ctc: expected.ctc > 0,
    cdcc: expected.cdcc > 0,
    medicaid: expected.medicaidEligible.includes(true),
    chip: expected.chipEligible.includes(true),
    acaPremiumCredit: expected.acaPremiumCreditEligible2027.includes(true),
    schoolMeals: ['free', 'reduced'].includes(expected.schoolMeals?.tier),
    lifeline: expected.lifelineEligible,
    ssi: expected.ssiMonthly.some((amount) => amount > 0),
  };
}

const getValue = (id, household) => findBenefit(id, household, date).annualValue?.toNumber() ?? 0;

/** The wizard asks for marriage instead of filing status, and not for hours. */
function toWizardAnswers({ filingStatus, weeklyWorkHours, ...answers }) {
  return { ...answers, isMarried: filingStatus === 'married_filing_jointly' };
}

describe.each(cases)('$id', ({ household, expected }) => {
  test.each([
    ['all fields', household],
    ['wizard answers', toWizardAnswers(household)],
  ])('no status contradicts the reference with %s', (_, answers) => {
    const contradictions = Object.entries(getEligibility(expected)).filter(
      ([id, isEligible]) =>
        findBenefit(id, answers, date).status === (isEligible ? 'unlikely' : 'likely'),
    );
    expect(contradictions).toEqual([]);
  });

  test.each([
    ['eitc', expected.eitc],
    ['ctc', expected.ctc],
    ['cdcc', expected.cdcc],
    ['ssi', 12 * expected.ssiMonthly.reduce((total, amount) => total + amount)],
  ])('%s equals the reference to the cent', (id, amount) => {
    expect(getValue(id, household)).toBeCloseTo(amount, 2);
  });
});

// The reference treats the three-month time limit as exhausted, which a new applicant's is not.
test.each(cases.filter(({ id }) => id !== 'ky-1-no-work'))(
  '$id: SNAP equals the reference',
  ({ household, expected }) => {
    expect(getValue('snap', household) / 12).toBe(expected.snapMonthly);
  },
);

// Maryland's reference includes a non-refundable part, and Missouri's credit has no other.
test.each(cases.filter(({ household }) => !['MD', 'MO'].includes(household.state)))(
  '$id: the state EITC equals the reference',
  ({ household, expected }) => {
    expect(getValue('stateEitc', household)).toBeCloseTo(expected.stateEitc, 1);
  },
);
