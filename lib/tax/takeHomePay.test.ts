import { Decimal } from '@/lib/decimal';
import { calculateTakeHomePay } from './takeHomePay';

const CITY = { areaId: 'city', name: 'Big City', rate: 0.01 };

const TABLE = {
  country: 'ZZ',
  year: 2026,
  defaultRegion: 'A',
  options: [
    {
      id: 'status',
      type: 'choice',
      choices: [{ id: 'single' }, { id: 'parent' }],
      default: 'single',
    },
    { id: 'children', type: 'count', when: 'status.parent', default: 0, max: 5 },
    { id: 'planRate', type: 'percent', default: 0, max: 10 },
  ],
  brackets: [
    { upTo: 10000, rate: 0.1 },
    { upTo: null, rate: 0.3 },
  ],
  contributions: [{ id: 'pension', rate: 0.05, cap: 20000 }],
  lines: [
    { id: 'allowance', label: 'tax.line.personalAllowance', value: 5000 },
    { id: 'tax', kind: 'incomeTax', value: { base: 'gross + profit - allowance' } },
    { id: 'childCredit', kind: 'cashCredit', value: '400 * children' },
    { id: 'plan', kind: 'otherDeduction', value: 'planRate * gross' },
  ],
  regions: [
    { id: 'A', lines: [], localTaxes: [CITY] },
    { id: 'B', lines: [{ id: 'allowance', value: 8000 }] },
    { id: 'C', lines: [{ id: 'levy', kind: 'localTax', value: 200 }] },
  ],
  localTaxes: [{ ...CITY, region: 'A' }],
};

function calculate(input = {}) {
  return calculateTakeHomePay(TABLE, { grossAnnual: new Decimal(30000), ...input });
}

test('net pay is gross less bracket tax and capped contributions', () => {
  // 30,000 − (1,000 + 4,500) − 1,000
  expect(calculate().netAnnual.toString()).toBe('23500');
});

test('lists deductions without lines of zero or intermediate values', () => {
  expect(calculate().lines.map(({ id }) => id)).toEqual(['pension', 'tax']);
});

test('shows labelled intermediate values in the working', () => {
  expect(calculate().working.map(({ id }) => id)).toEqual(['pension', 'allowance', 'tax']);
});

test('refuses a negative gross', () => {
  expect(() => calculate({ grossAnnual: new Decimal(-1) })).toThrow('grossAnnual must be zero');
});

test('refuses business income when the table has no rules for it', () => {
  const business = { revenue: new Decimal(100), expenses: new Decimal(0) };
  expect(() => calculate({ business })).toThrow('no selfEmployment rules');
});

describe('regions', () => {
  test('replace the national line with the same id', () => {
    expect(calculate({ region: 'B' }).incomeTax.toString()).toBe('4600');
  });

  test('must exist', () => {
    expect(() => calculate({ region: 'X' })).toThrow('has no region "X"');
  });
});

describe('local tax', () => {
  test.each(['city', 'Big City'])('is found by "%s"', (localArea) => {
    expect(calculate({ localArea }).localTax.toString()).toBe('300');
  });

  test('refuses an area of another region', () => {
    expect(() => calculate({ region: 'B', localArea: 'city' })).toThrow('no local area "city"');
  });

  test.each([{ localArea: 'city' }, { region: 'C' }])('can be excluded for %j', (input) => {
    expect(calculate({ ...input, excludesLocalTax: true }).netAnnual.toString()).toBe('23500');
  });
});

describe('options', () => {
  test('read a percent as a fraction', () => {
    expect(calculate({ options: { planRate: 4 } }).otherDeductions.toString()).toBe('1200');
  });

  test('can give a cash credit, which lowers income tax', () => {
    const options = { status: 'parent', children: 2 };
    expect(calculate({ options }).incomeTax.toString()).toBe('4700');
  });

  test('keep their default while hidden', () => {
    expect(calculate({ options: { children: 2 } }).incomeTax.toString()).toBe('5500');
  });

  test('refuse an unknown choice', () => {
    expect(() => calculate({ options: { status: 'other' } })).toThrow('no choice "other"');
  });
});
