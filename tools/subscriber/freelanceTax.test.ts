import { listRateTables } from '@/lib/tax';
import {
  calculate,
  createToolContext,
  findBlock,
  getFieldErrors,
  getFigure,
} from '@/test-support/tools';
import { fillExample } from '@/tools/framework/run';
import freelanceTax from './freelanceTax';

const SET_ASIDE = 'proTools.freelanceTax.setAside';
const COUNTRIES = [...new Set(listRateTables().map(({ country }) => country))];

const listNoticeKeys = (entered) =>
  calculate(freelanceTax, entered)
    .blocks.filter((block) => block?.type === 'notice')
    .map(({ text }) => text.key ?? text);

// Worked by hand: 20% income tax and 6% Class 4 on (40,000 − 12,570).
describe('a sole trader in England', () => {
  const entered = { country: 'GB', revenue: '50000', expenses: '10000', invoice: '1000' };

  test.each([
    [SET_ASIDE, '7131.80'],
    ['proTools.freelanceTax.fromInvoice', '142.64'],
    ['proTools.freelanceTax.instalments', '3565.90'],
    ['proTools.freelanceTax.netIncome', '32868.20'],
  ])('%s is %s', (label, expected) => {
    expect(getFigure(calculate(freelanceTax, entered), label)).toBe(expected);
  });

  test('beside a salary, sets aside only what the profit adds', () => {
    const result = calculate(freelanceTax, { ...entered, revenue: '20000', salary: '36000' });
    expect(getFigure(result, SET_ASIDE)).toBe('2000.00');
  });
});

describe('a country without self-employment rules', () => {
  const entered = { country: 'IE', revenue: '40000', contributionRate: '4' };

  test('asks for the contribution rate', () => {
    expect(getFieldErrors(freelanceTax, { ...entered, contributionRate: '' })).toEqual({
      contributionRate: 'missing',
    });
  });

  test('adds the entered rate to the income tax table, without employee contributions', () => {
    // By hand: income tax 4,000, USC 732.82, and 4% of 40,000.
    expect(getFigure(calculate(freelanceTax, entered), SET_ASIDE)).toBe('6332.82');
  });

  test('says that it has no rules', () => {
    expect(listNoticeKeys(entered)).toContain('proTools.freelanceTax.noRules');
  });
});

describe.each([
  ['FR', 83600, {}],
  ['FR', 203100, { FR_businessActivity: 'trade' }],
  ['PT', 200000, {}],
  ['PL', 8517200, { PL_taxRegime: 'lumpSum' }],
])('the %s ceiling of %d', (country, limit, options) => {
  const getErrors = (revenue) =>
    getFieldErrors(freelanceTax, { country, ...options, revenue: String(revenue) });

  test('is accepted', () => {
    expect(getErrors(limit)).toEqual({});
  });

  test('refuses a higher turnover', () => {
    expect(getErrors(limit + 1)).toEqual({ revenue: 'proTools.freelanceTax.aboveLimit' });
  });
});

test('the Polish tax scale has no ceiling', () => {
  expect(getFieldErrors(freelanceTax, { country: 'PL', revenue: '9000000' })).toEqual({});
});

describe.each([
  ['IT', 85000, {}],
  ['IN', 7500000, {}],
  ['BR', 81000, { BR_businessRegime: 'simplified' }],
  ['MX', 3500000, { MX_businessRegime: 'simplified' }],
  ['ID', 4800000000, { ID_businessActivity: 'trade' }],
])('the %s simplified regime', (country, limit, options) => {
  const listNotices = (revenue) =>
    listNoticeKeys({ country, ...options, revenue: String(revenue) });

  test(`applies at ${limit}`, () => {
    expect(listNotices(limit)).not.toContain('proTools.freelanceTax.fallback');
  });

  test('gives way to the standard rules above its ceiling', () => {
    expect(listNotices(limit + 1)).toContain('proTools.freelanceTax.fallback');
  });
});

test.each([
  ['presumptive income', { revenue: '4000000' }, 1],
  ['actual profit', { revenue: '4000000', IN_businessRegime: 'standardRegime' }, 4],
  ['turnover above the presumptive limit', { revenue: '8000000' }, 4],
])('instalments in India for %s', (_, entered, expectedCount) => {
  const [instalment] = calculate(freelanceTax, { country: 'IN', ...entered }).headline.figures;
  expect(instalment.label.params.count.value.toNumber()).toBe(expectedCount);
});

describe('fixed contributions above a small profit', () => {
  const entered = { country: 'ES', revenue: '1000' };

  test('are charged in full', () => {
    // By hand: 31.5% of the lowest monthly base of 653.59, for 12 months.
    expect(getFigure(calculate(freelanceTax, entered), SET_ASIDE)).toBe('2470.57');
  });

  test('are explained', () => {
    expect(listNoticeKeys(entered)).toContain('proTools.freelanceTax.shortfall');
  });

  test.each(['BR', 'DE', 'ES', 'FR', 'IT', 'PL', 'PT', 'TR'])(
    'show no negative amount in %s',
    (country) => {
      const result = calculate(freelanceTax, { country, revenue: '100', expenses: '90' });
      const { rows, total } = findBlock(result, 'breakdown');
      expect([...rows, total].filter(({ amount }) => amount.lt(0))).toEqual([]);
    },
  );
});

test('refuses costs above turnover', () => {
  expect(getFieldErrors(freelanceTax, { revenue: '100', expenses: '101' })).toEqual({
    expenses: 'proTools.freelanceTax.expensesTooHigh',
  });
});

test('the example gives a share of each invoice in every country', () => {
  const countriesWithoutShare = COUNTRIES.filter((region) => {
    const entered = fillExample(freelanceTax, createToolContext({}, { region }));
    return (
      calculate(freelanceTax, entered, { region }).headline.caption.key !==
      'proTools.freelanceTax.caption'
    );
  });
  expect(countriesWithoutShare).toEqual([]);
});
