import * as v from 'valibot';
import { ZERO, multiply, round, subtract, sum } from '@/lib/decimal';
import { calculateTakeHomePay, listRateTables, loadRateTable } from '@/lib/tax';
import { findEnglishMessage } from '@/test-support/messages';
import { listRuleReferences } from '@/test-support/ruleReferences';
import { listLines } from './lines';
import { rateTableFileSchema, regionSchema } from './schema';

/** Statutory rounding of a base or a tax can cost this fraction of the example salary. */
const ROUNDING_TOLERANCE = '0.00005';

/** A geometric series from 1/200 to 50 times the table's example salary. */
function listGrossAmounts(table, ratio) {
  const amounts = [ZERO];
  const upperBound = multiply(table.exampleGross, 50);
  for (let gross = multiply(table.exampleGross, '0.005'); gross.lt(upperBound);) {
    amounts.push(round(gross));
    gross = multiply(gross, ratio);
  }
  return amounts;
}

function listOptionValues(option) {
  if (option.type === 'choice') return option.choices.map((choice) => choice.id);
  if (option.type === 'boolean') return [!option.default];
  return [Math.min(option.max, { count: option.default + 3, percent: 5 }[option.type] ?? Infinity)];
}

/** Inputs that each differ from the defaults in one region, local area or option. */
function listInputVariants(table) {
  const listOptionVariants = (options = []) =>
    options.flatMap((option) =>
      listOptionValues(option).map((value) => ({ options: { [option.id]: value } })),
    );
  return [
    ...listOptionVariants(table.options),
    ...table.regions.flatMap((region) =>
      [{}, ...listOptionVariants(region.options)].map((input) => ({ ...input, region: region.id })),
    ),
    ...table.localTaxes
      .filter((localTax) => localTax.lines)
      .map(({ region, areaId }) => ({ region, localArea: areaId })),
  ];
}

function calculateSeries(table) {
  const calculate = (input, ratio) => ({
    input,
    points: listGrossAmounts(table, ratio).map((grossAnnual) => ({
      grossAnnual,
      pay: calculateTakeHomePay(table, { ...input, grossAnnual }),
    })),
  });
  return [
    calculate({}, '1.02'),
    ...listInputVariants(table).map((input) => calculate(input, '1.3')),
  ];
}

function listUndefinedReferences(table, selection) {
  const lines = listLines(table, selection);
  const options = [
    ...(table.options ?? []),
    ...(selection.region?.options ?? []),
    ...((selection.isSelfEmployed && table.selfEmployment.options) || []),
  ];
  const definedNames = new Set([
    ...['gross', 'revenue', 'profit'],
    ...lines.map((line) => line.id),
    ...table.regions.map((region) => `region.${region.id}`),
    ...options.flatMap(({ id, choices }) => choices?.map((choice) => `${id}.${choice.id}`) ?? id),
  ]);
  return [
    ...lines.flatMap((line) => [line.value, line.when]),
    ...options.map((option) => option.when),
    { base: 'gross', brackets: table.brackets },
  ]
    .flatMap(listRuleReferences)
    .filter((name) => !definedNames.has(name));
}

describe.each(listRateTables())('[$country] $year', ({ country, year }) => {
  let table;
  let series;
  const listViolations = (isViolation) =>
    series.flatMap(({ input, points }) =>
      points
        .filter((point, index) => isViolation(point, points[index - 1], input))
        .map(({ grossAnnual }) => `${JSON.stringify(input)} at ${grossAnnual}`),
    );

  beforeAll(() => {
    table = loadRateTable(country, year);
    series = calculateSeries(table);
  });

  test('matches the schema, which requires an official https source', () => {
    const { regions, localTaxes, ...file } = table;
    const issues = [
      v.safeParse(rateTableFileSchema, file),
      ...regions.map((region) => v.safeParse(regionSchema, region)),
    ].flatMap((result) => result.issues ?? []);
    expect(issues.map((issue) => `${v.getDotPath(issue)}: ${issue.message}`)).toEqual([]);
  });

  test('names the country and year of its path', () => {
    expect(table).toMatchObject({ country, year });
  });

  test('defines every name that a formula reads', () => {
    const selections = (table.regions.length > 0 ? table.regions : [undefined]).flatMap((region) =>
      [undefined, ...(region?.localTaxes ?? [])].flatMap((localTax) => [
        { region, localTax },
        { region, localTax, isSelfEmployed: table.selfEmployment !== undefined },
      ]),
    );
    const names = selections.flatMap((selection) => listUndefinedReferences(table, selection));
    expect([...new Set(names)]).toEqual([]);
  });

  test('uses only translation keys that exist', () => {
    const keys = JSON.stringify(table).match(
      /(?<=")tax[A-Za-z]*\.(line|region|option|choice|assumption)\.\w+(?=")/g,
    );
    expect(keys.filter((key) => findEnglishMessage(key) === undefined)).toEqual([]);
  });

  test('has each region in the place names', () => {
    const isUnnamed = ({ id, name }) => findEnglishMessage(`places.${country}.${id}`) !== name;
    expect(table.regions.filter(isUnnamed).map(({ id }) => id)).toEqual([]);
  });

  test('gives every deduction a label', () => {
    expect(listViolations(({ pay }) => pay.lines.some((line) => !line.label))).toEqual([]);
  });

  test('has lines that sum to gross with net', () => {
    const isUnbalanced = ({ grossAnnual, pay }) => {
      const amounts = pay.lines.map(({ kind, amount }) =>
        kind === 'cashCredit' ? amount.negated() : amount,
      );
      return !sum([...amounts, pay.netAnnual]).eq(grossAnnual);
    };
    expect(listViolations(isUnbalanced)).toEqual([]);
  });

  test('has no negative deduction', () => {
    expect(listViolations(({ pay }) => pay.lines.some(({ amount }) => amount.lt(0)))).toEqual([]);
  });

  test('never gives a negative net', () => {
    expect(listViolations(({ pay }) => pay.netAnnual.lt(0))).toEqual([]);
  });

  test('never lowers net as gross rises, except at a declared step', () => {
    const tolerance = multiply(table.exampleGross, ROUNDING_TOLERANCE);
    const isUndeclaredFall = (point, previous, input) => {
      if (!previous || subtract(previous.pay.netAnnual, point.pay.netAnnual).lte(tolerance)) {
        return false;
      }
      const region = table.regions.find(({ id }) => id === (input.region ?? table.defaultRegion));
      return ![...(table.netPaySteps ?? []), ...(region?.netPaySteps ?? [])].some(
        ({ gross, upTo = gross }) => previous.grossAnnual.lte(upTo) && point.grossAnnual.gte(gross),
      );
    };
    expect(listViolations(isUndeclaredFall)).toEqual([]);
  });
});
