import {
  calculate,
  findBlock,
  getFieldErrors,
  getFigure,
  toDisplayedNumber,
} from '@/test-support/tools';
import takeHomePay from './takeHomePay';

// Expected values are calculated by hand from the UK rules for 2026–27: an allowance of 12,570,
// then 20% tax and 8% National Insurance up to 50,270, and 40% and 2% above it.
const UK = { region: 'GB', today: '2027-01-10' };

function listNoticeKeys({ blocks }) {
  return blocks.filter((block) => block?.type === 'notice').map(({ text }) => text.key ?? text);
}

test('gives net pay for a month', () => {
  expect(getFigure(calculate(takeHomePay, { pay: '60000' }, UK), 'field.netPay')).toBe('3779.78');
});

test('gives net pay for the year', () => {
  const result = calculate(takeHomePay, { pay: '60000' }, UK);
  expect(getFigure(result, 'pay.result.eachYear')).toBe('45357.40');
});

test('multiplies a paycheck by its frequency', () => {
  const entered = { pay: '500', payUnit: 'paycheck', frequency: 'weekly' };
  expect(getFigure(calculate(takeHomePay, entered, UK), 'pay.result.eachYear')).toBe('22239.60');
});

test.each([
  ['30000', '28'],
  ['60000', '42'],
  ['110000', '62'],
])('has a marginal rate at %s of %s%', (pay, expectedRate) => {
  const result = calculate(takeHomePay, { pay }, UK);
  expect(getFigure(result, 'pay.takeHomePay.marginalRate')).toBe(expectedRate);
});

test('does not take the jump between two pay bands for the marginal rate', () => {
  // Malaysia, from 60,000 to 72,000: 11% EPF, about 0.7% SOCSO and EIS, and 6% to 11% tax.
  const result = calculate(takeHomePay, { pay: '60000' }, { region: 'MY' });
  const rate = Number(getFigure(result, 'pay.takeHomePay.marginalRate'));
  expect(rate).toBeGreaterThan(17);
  expect(rate).toBeLessThan(24);
});

test('leaves a student loan out of the effective rate', () => {
  const result = calculate(takeHomePay, { pay: '60000', GB_studentLoan: 'plan2' }, UK);
  expect(getFigure(result, 'result.effectiveTaxRate')).toBe('24.4');
});

test('shows the tax of each bracket in the working', () => {
  const { figures } = findBlock(calculate(takeHomePay, { pay: '60000' }, UK), 'figures');
  const bracketAmounts = figures
    .filter(({ label }) => label.key === 'result.rateOnAmount')
    .map(({ value }) => toDisplayedNumber(value));
  expect(bracketAmounts).toEqual(expect.arrayContaining(['7540.00', '3892.00']));
});

test.each([
  ['', 'missing'],
  ['-1', 'form.error.range'],
  ['999999999999', 'form.error.range'],
])('refuses a pay of "%s"', (pay, expectedError) => {
  expect(getFieldErrors(takeHomePay, { pay }, UK)).toEqual({ pay: expectedError });
});

test('says that a paycheck is an average where there are extra payments', () => {
  const result = calculate(takeHomePay, { pay: '30000' }, { region: 'ES' });
  expect(listNoticeKeys(result)).toContain('pay.notice.extraPaymentsAverage');
});

test('leaves the year of a lapsed table to the result card', () => {
  const result = calculate(takeHomePay, { pay: '30000' }, { ...UK, today: '2099-01-01' });
  expect(listNoticeKeys(result)).not.toContain('pay.notice.olderTable');
});

test('names the year of a state older than the federal table on the result card', () => {
  const { headline } = calculate(takeHomePay, { pay: '30000', region: 'AR' });
  expect(headline.caption.params.second.key).toBe('pay.notice.olderRegion');
});

test('shows income tax as zero when none is due', () => {
  const result = calculate(takeHomePay, { pay: '10000' }, UK);
  expect(getFigure(result, 'tax.line.incomeTax')).toBe('0.00');
});

describe('in a country without a table', () => {
  test('says so', () => {
    expect(calculate(takeHomePay, {}, { region: 'VA' }).headline.value).toBe('pay.noTable.title');
  });

  test('calculates for a chosen country', () => {
    const result = calculate(takeHomePay, { country: 'GB', pay: '60000' }, { region: 'VA' });
    expect(getFigure(result, 'field.netPay')).toBe('3779.78');
  });
});

describe('local tax', () => {
  const karnataka = { country: 'IN', region: 'KA', pay: '1200000', IN_epf: 'false' };
  const calculateAsFreeUser = (entered) => calculate(takeHomePay, entered, { isSubscriber: false });

  test('is deducted for a subscriber', () => {
    expect(getFigure(calculate(takeHomePay, karnataka), 'pay.result.eachYear')).toBe('1197500.00');
  });

  test('is left out for a free user, even where the whole region levies it', () => {
    const result = calculateAsFreeUser(karnataka);
    expect(getFigure(result, 'pay.result.netPayBeforeLocalTax')).toBe('100000.00');
  });

  test('is a locked row where it could apply', () => {
    const result = calculateAsFreeUser({ region: 'PA', pay: '85000' });
    expect(findBlock(result, 'breakdown').lockedLabel).toBe('tax.line.localTax');
  });

  test.each(['AL', 'IA', 'WV'])(
    'is said to be left out in %s, whose areas are not listed',
    (region) => {
      const result = calculateAsFreeUser({ region, pay: '85000' });
      expect(result.headline.label).toBe('pay.result.netPayBeforeLocalTax');
    },
  );

  test('is not mentioned where there is none', () => {
    expect(calculateAsFreeUser({ region: 'TX', pay: '85000' }).headline.label).toBe('field.netPay');
  });

  test('is said to be left out when a free user enters a rate', () => {
    const result = calculateAsFreeUser({ region: 'TX', pay: '85000', US_localTaxRate: '1' });
    expect(result.headline.label).toBe('pay.result.netPayBeforeLocalTax');
  });
});
