import { readAnswers } from './questions';

const COUPLE = {
  state: 'NC',
  isMarried: 'true',
  age0: '36',
  age1: '34',
  earnings: '3510',
  spouseEarnings: '2000',
};

test('monthlyEarnedIncome includes the earnings of the spouse', () => {
  const { household } = readAnswers(COUPLE);

  expect(household.monthlyEarnedIncome.toFixed()).toBe('5510');
  expect(household.monthlyEarnedIncomeOfSpouse.toFixed()).toBe('2000');
});

test('stored earnings of a spouse are ignored once unmarried', () => {
  const { household } = readAnswers({ ...COUPLE, isMarried: 'false' });

  expect(household.monthlyEarnedIncome.toFixed()).toBe('3510');
});

test('stored ages beyond the household size are ignored', () => {
  expect(readAnswers({ ...COUPLE, age2: '7' }).household.ages).toEqual([36, 34]);
});

test('12 ages keep their order', () => {
  const ages = [40, 39, 0, 1, 2, 3, 4, 5, 6, 7, 8, 120];
  const entered = Object.fromEntries(ages.map((age, index) => [`age${index}`, String(age)]));

  expect(readAnswers({ ...COUPLE, size: '12', ...entered }).household.ages).toEqual(ages);
});

test('the optional answers reach the household', () => {
  const { household } = readAnswers({
    ...COUPLE,
    ...{ socialSecurity: '900', otherIncome: '150' },
    ...{ paysHeatingOrCooling: 'true', isPregnant: 'true', isDisabled: 'true' },
  });

  expect(JSON.parse(JSON.stringify(household))).toMatchObject({
    ...{ monthlySocialSecurity: '900', monthlyOtherIncome: '150' },
    ...{ paysHeatingOrCooling: true, isPregnant: true, isDisabled: true },
  });
});

test.each([
  [{ state: 'XX' }, 'state'],
  [{ size: '1' }, 'household'],
  [{ size: '' }, 'household'],
  [{ age0: '121' }, 'household'],
  [{ age0: '30.5' }, 'household'],
  [{ age1: '17' }, 'household'],
  [{ earnings: '' }, 'income'],
  [{ spouseEarnings: '-1' }, 'income'],
  [{ rent: '1/0' }, 'expenses'],
])('%j leaves the %s step incomplete', (change, expected) => {
  expect(readAnswers({ ...COUPLE, ...change }).incompleteStep).toBe(expected);
});
