import { readFileSync, readdirSync } from 'node:fs';
import * as v from 'valibot';
import { dataSetSchema } from '@/lib/dataSet';
import { multiply, sum, toDecimal } from '@/lib/decimal';
import { createLineScope, requireRateTable } from '@/tools/national/shared/rateTable';

const ROOT = 'data/national';
const VERY_HIGH_PAY = '1e12';

const readDataSet = (name) => JSON.parse(readFileSync(`${ROOT}/${name}.json`, 'utf8'));

const DATA_SET_NAMES = readdirSync(ROOT).flatMap((directory) =>
  readdirSync(`${ROOT}/${directory}`).map((file) => `${directory}/${file.replace('.json', '')}`),
);

test.each(DATA_SET_NAMES)('%s has a year, a version, sources and a provenance', (name) => {
  expect(v.safeParse(dataSetSchema, readDataSet(name)).issues).toBeUndefined();
});

/** A data set, and the lines of the rate table that is in force on its last day. */
function loadWithTable(name) {
  const data = readDataSet(name);
  const country = name.slice(0, 2).toUpperCase();
  const table = requireRateTable(country, data.validTo ?? `${data.year}-12-31`);
  const getLine = (id, fixedValues = {}, options = {}) => {
    const entries = Object.entries(fixedValues).map(([key, value]) => [key, toDecimal(value)]);
    return createLineScope(table, Object.fromEntries(entries), options).getValue(id).toNumber();
  };
  const getContribution = (id) => table.contributions.find((item) => item.id === id);
  return { data, table, getLine, getContribution };
}

const sumPercents = (contributions) =>
  multiply(sum(contributions.map(({ rate }) => rate)), 100).toNumber();

describe('a figure that the rate table also has is the same in both', () => {
  test('India: the cess rate', () => {
    const { data, getLine } = loadWithTable('in/capitalGains');

    expect(getLine('cess', { taxBeforeCess: 100 })).toBe(data.cessPercent);
  });

  test('India: the EPF rate', () => {
    const { data, getLine } = loadWithTable('in/epf');

    expect(getLine('providentFund', { gross: 10000 }, { epf: true })).toBe(
      data.contributionPercent * 100,
    );
  });

  test('India: the EPF wage ceiling', () => {
    const { data, getLine } = loadWithTable('in/epf');
    const values = { gross: VERY_HIGH_PAY, monthsAtOldCeiling: 0 };

    expect(getLine('providentFund', values, { epf: true })).toBe(
      (12 * data.wageCeiling * data.contributionPercent) / 100,
    );
  });

  test('China: the basic deduction', () => {
    const { data, getLine } = loadWithTable('cn/yearEndBonus');

    expect(getLine('standardDeduction')).toBe(12 * data.monthlyBasicDeduction);
  });

  test('Bangladesh: the minimum tax', () => {
    const { data, getLine } = loadWithTable('bd/investmentRebate');

    expect(getLine('minimumTax', { taxableIncome: VERY_HIGH_PAY, taxAtSlabs: 0 })).toBe(
      data.minimumTax,
    );
  });

  test('the Philippines: the tax-free limit on bonuses', () => {
    const { data, getLine } = loadWithTable('ph/thirteenthMonth');

    expect(getLine('exemptIncome', { monthlyPay: VERY_HIGH_PAY })).toBe(data.taxFreeLimit);
  });

  test('Germany: the solidarity surcharge rate', () => {
    const { data, getLine } = loadWithTable('de/investmentTax');

    expect(getLine('solidaritySurcharge', { surchargeBase: 1000000 })).toBe(
      data.solidarityPercent * 10000,
    );
  });

  test('Poland: the social insurance rate', () => {
    const { data, getContribution } = loadWithTable('pl/sickPay');
    const ids = ['pension', 'disabilityInsurance', 'sicknessInsurance'];

    expect(sumPercents(ids.map(getContribution))).toBe(data.contributionPercent);
  });

  test('Spain: the contribution rate', () => {
    const { data, getContribution } = loadWithTable('es/unemploymentBenefit');

    expect(sumPercents(['socialSecurity', 'pensionReserve'].map(getContribution))).toBe(
      data.contributionPercent,
    );
  });

  test('Spain: the contribution ceiling', () => {
    const { data, getContribution } = loadWithTable('es/unemploymentBenefit');

    expect(getContribution('socialSecurity').cap).toBe(
      multiply(data.maxContributionBase, 12).toNumber(),
    );
  });

  test('Italy: the contribution ceiling', () => {
    const { data, table } = loadWithTable('it/tfr');
    const { value } = table.lines.find(({ id }) => id === 'socialSecurity');

    expect(value.base).toContain(`min(gross, ${data.contributionCeiling})`);
  });

  test('Colombia: the minimum wage', () => {
    const { data, getLine } = loadWithTable('co/primaAndCesantias');

    expect(getLine('minimumWages', { gross: 13 * data.minimumWage })).toBe(1);
  });

  test.each(['tr/severance', 'tr/noticePay'])('Turkey: the stamp tax rate of %s', (name) => {
    const { data, getLine } = loadWithTable(name);

    expect(getLine('stampTax', { gross: 100, minimumWage: 0 })).toBe(data.stampTaxPercent);
  });
});
