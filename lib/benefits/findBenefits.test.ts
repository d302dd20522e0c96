import fc from 'fast-check';
import { toDecimal } from '@/lib/decimal';
import { MAX_AGE, MAX_HOUSEHOLD_SIZE, findBenefits, listStates, sumLikelyAnnualValue } from '.';
import { buildHousehold, findBenefit } from './fixtures/findBenefit';

const TODAY = '2027-01-10';
const getValue = (id, answers, date?) => findBenefit(id, answers, date).annualValue?.toNumber();
const getStatus = (id, answers) => findBenefit(id, answers).status;

describe('results from the tests of PolicyEngine US', () => {
  // prettier-ignore
  test.each([
    ['ssi', 'an aged person with a pension', { ages: [70], monthlyOtherIncome: 900 }, 1368],
    ['ssi', 'an aged person with earnings', { ages: [70], monthlyEarnedIncome: 1000 }, 6438],
    ['ssi', 'an aged couple', { ages: [70, 70], isMarried: true, monthlyOtherIncome: 500 }, 12132],
    ['ssi', "a spouse's deemed earnings", { ages: [70, 45], isMarried: true, monthlyEarnedIncome: 2000, monthlyEarnedIncomeOfSpouse: 2000 }, 6402],
    ['ssi', 'a pension and deemed earnings', { ages: [70, 60], isMarried: true, monthlyOtherIncome: 500, monthlyEarnedIncome: 1500, monthlyEarnedIncomeOfSpouse: 1500 }, 12 * 293.5],
    ['snap', 'net income of 800', { state: 'FL', ages: [37], monthlyEarnedIncome: 1271.25 }, 12 * 66],
    ['cdcc', 'a child of 13 who does not count', { ages: [36, 5, 13], monthlyEarnedIncome: 5000, monthlyChildcareCost: 500 }, 1050],
    ['eitc', 'a couple without children', { ages: [40, 38], isMarried: true, monthlyEarnedIncome: 1500, monthlyEarnedIncomeOfSpouse: 750 }, 664],
  ])('%s for %s', (id, _, answers, expected) => {
    expect(getValue(id, answers, '2026-12-15')).toBe(expected);
  });
});

describe('estimates', () => {
  test('SNAP adds 225 for each person beyond eight', () => {
    expect(getValue('snap', { ages: [40, 12, 11, 10, 9, 8, 7, 6, 5, 4] })).toBe(12 * (1841 + 450));
  });

  test('New Jersey raises SNAP to its own minimum', () => {
    expect(getValue('snap', { state: 'NJ', monthlyEarnedIncome: 2000 })).toBe(12 * 95);
  });

  test('a dependent of 17 brings the 500 credit', () => {
    expect(getValue('ctc', { ages: [45, 17], monthlyEarnedIncome: 5000 })).toBe(500);
  });

  test("Minnesota's credit follows its own formula", () => {
    // 4% of 9,690, plus 1,800, less 12% of (36,000 − 32,680).
    const answers = { state: 'MN', ages: [30, 8], monthlyEarnedIncome: 3000 };
    expect(getValue('stateEitc', answers)).toBe(1789.2);
  });

  test.each([
    [2345, 775.8],
    [2346, 703.8],
  ])('school lunches at %d a month are worth %d, free up to 130%%', (income, expected) => {
    const answers = { state: 'TN', ages: [30, 8], monthlyEarnedIncome: income };
    expect(getValue('schoolMeals', answers)).toBe(expected);
  });

  test('a program without an estimate has a null value', () => {
    expect(findBenefit('medicaid', { monthlyEarnedIncome: 1000 }).annualValue).toBeNull();
  });

  test('an unlikely program is worth zero', () => {
    expect(getValue('lifeline', { monthlyEarnedIncome: 9000 })).toBe(0);
  });
});

describe('unasked facts', () => {
  test('SNAP is possible for an adult who shows no work', () => {
    expect(getStatus('snap', { monthlyEarnedIncome: 500 })).toBe('possible');
  });

  test('SNAP is likely when the hours meet the work rule', () => {
    expect(getStatus('snap', { monthlyEarnedIncome: 700, weeklyWorkHours: 20 })).toBe('likely');
  });

  test('the EITC is possible with a child who may be a student', () => {
    expect(getStatus('eitc', { ages: [45, 20], monthlyEarnedIncome: 3000 })).toBe('possible');
  });

  test('the EITC is possible when other income may be investment income above the limit', () => {
    const answers = { ages: [30, 8], monthlyEarnedIncome: 1000, monthlyOtherIncome: 1100 };
    expect(getStatus('eitc', answers)).toBe('possible');
  });

  test('SSI is possible for an aged relative, whose own income is unknown', () => {
    expect(getStatus('ssi', { ages: [45, 75], monthlyEarnedIncome: 8000 })).toBe('possible');
  });
});

describe('result details', () => {
  test.each([
    ['eitc', '2027-04-15', 4427, '2026-01-01'],
    ['eitc', '2027-04-16', 4573, '2027-01-01'],
    ['ctc', '2027-04-16', 1800, '2027-01-01'],
  ])('%s on %s is %d, for the year from %s', (id, date, expected, validFrom) => {
    const result = findBenefit(id, { ages: [30, 8], monthlyEarnedIncome: 1500 }, date);
    expect([result.annualValue.toNumber(), result.validFrom]).toEqual([expected, validFrom]);
  });

  test('a reason names the limit in whole dollars', () => {
    expect(findBenefit('snap', { monthlyEarnedIncome: 2000 }).reason).toEqual({
      key: 'benefitPrograms.reason.withinLimit',
      params: { limit: { type: 'money', value: toDecimal(2660), currency: 'USD', decimals: 0 } },
    });
  });

  test("the state EITC links to the household's state", () => {
    expect(findBenefit('stateEitc', { state: 'IL' }).sourceUrl).toContain('tax.illinois.gov');
  });

  test('the spouse is the next adult, in any position', () => {
    const answers = { isMarried: true, monthlyEarnedIncome: 3000 };
    expect(getValue('eitc', { ...answers, ages: [34, 6, 32, 3] })).toBe(6296.7);
  });
});

describe('sumLikelyAnnualValue', () => {
  const buildResult = (programId, status, value, exclusiveGroup?) => ({
    programId,
    status,
    annualValue: value === null ? null : toDecimal(value),
    exclusiveGroup,
  });

  test('adds only likely estimates', () => {
    const total = sumLikelyAnnualValue([
      buildResult('snap', 'likely', 1200),
      buildResult('lifeline', 'likely', 111),
      buildResult('wic', 'likely', null),
      buildResult('eitc', 'possible', 600),
    ]);
    expect(total.toNumber()).toBe(1311);
  });

  test('counts the largest of programs that exclude each other', () => {
    const total = sumLikelyAnnualValue([
      buildResult('ssi', 'likely', 9000, 'cashAid'),
      buildResult('tanf', 'likely', 4000, 'cashAid'),
    ]);
    expect(total.toNumber()).toBe(9000);
  });
});

describe('invalid input', () => {
  test.each([
    [{ state: 'PR' }, 'state "PR"'],
    [{ ages: [] }, 'ages has 0 entries'],
    [{ ages: Array(13).fill(30) }, 'ages has 13 entries'],
    [{ ages: [121] }, 'ages [121]'],
    [{ ages: [30.5] }, 'ages [30.5]'],
    [{ monthlyRent: -1 }, 'monthlyRent is -1'],
    [{ monthlyEarnedIncomeOfSpouse: 1 }, 'exceeds monthlyEarnedIncome'],
  ])('%j is refused', (answers, message) => {
    expect(() => findBenefits(buildHousehold(answers), TODAY)).toThrow(message);
  });

  test('a date in another form is refused', () => {
    expect(() => findBenefits(buildHousehold({}), '1/10/2027')).toThrow('date "1/10/2027"');
  });
});

test('no valid household throws or gives a negative value', () => {
  const cents = fc.oneof(fc.constant(0), fc.nat(300_000), fc.nat(1_000_000), fc.nat(2 ** 31 - 1));
  const amount = cents.map((value) => toDecimal(value).shiftedBy(-2));
  const household = fc
    .record({
      state: fc.constantFrom(...listStates().map(({ id }) => id)),
      ages: fc.array(fc.oneof(fc.nat(24), fc.nat(MAX_AGE)), {
        minLength: 1,
        maxLength: MAX_HOUSEHOLD_SIZE,
        size: 'max',
      }),
      monthlyEarnedIncome: amount,
      monthlyEarnedIncomeOfSpouse: amount,
      monthlySocialSecurity: amount,
      monthlyOtherIncome: amount,
      monthlyRent: amount,
      monthlyChildcareCost: amount,
      paysHeatingOrCooling: fc.boolean(),
      isMarried: fc.boolean(),
      isPregnant: fc.boolean(),
      isDisabled: fc.boolean(),
    })
    .filter((fields) => fields.monthlyEarnedIncomeOfSpouse.lte(fields.monthlyEarnedIncome));
  const date = fc.constantFrom('2026-11-01', TODAY, '2027-08-01');

  fc.assert(
    fc.property(household, date, (fields, day) => {
      const results = findBenefits(fields, day);
      expect(results.filter(({ annualValue }) => annualValue?.isNegative())).toEqual([]);
    }),
    { seed: 2027, numRuns: 1500 },
  );
});
