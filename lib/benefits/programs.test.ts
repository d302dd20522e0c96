import * as v from 'valibot';
import messages from '@/locales/en/benefitPrograms.json';
import { listRuleReferences } from '@/test-support/ruleReferences';
import { MAX_HOUSEHOLD_SIZE, listBenefitSources, listStates } from '.';
import { buildHousehold } from './fixtures/findBenefit';
import { getHouseholdInputs } from './household';
import { loadCommonRules, loadPrograms } from './programs';
import { listBenefitRules } from './rules';
import { benefitProgramSchema, commonRulesSchema } from './schema';

const programs = loadPrograms();
const stateIds = listStates().map(({ id }) => id);
const household = buildHousehold({});
const rules = listBenefitRules(household, '2027-12-31');
const referencedNames = new Set(
  [
    ...rules.map(({ value }) => value),
    ...programs.flatMap(({ estimateFormula, outcomes }) => [
      estimateFormula,
      ...outcomes.flatMap(({ params = {} }) => Object.values(params)),
    ]),
  ].flatMap(listRuleReferences),
);
const ruleIds = [loadCommonRules(), ...programs].flatMap((file) => Object.keys(file.rules));

test('there are 15 programs and 51 states', () => {
  expect([programs.length, new Set(stateIds).size]).toEqual([15, 51]);
});

test('the common rules match their schema', () => {
  expect(v.safeParse(commonRulesSchema, loadCommonRules()).issues).toBeUndefined();
});

describe.each(programs)('$id', (program) => {
  test('matches the schema', () => {
    expect(v.safeParse(benefitProgramSchema, program).issues).toBeUndefined();
  });

  test('ends with its only unconditional outcome', () => {
    expect(program.outcomes.findIndex(({ when }) => !when)).toBe(program.outcomes.length - 1);
  });

  test('has a limit for every household size, or none', () => {
    const sizeCount = MAX_HOUSEHOLD_SIZE + (program.countsUnbornChild ? 1 : 0);
    const tables = Object.values(program.stateIncomeLimits ?? {});
    for (const limits of [program.incomeLimitByHousehold, ...tables]) {
      expect([0, sizeCount]).toContain(limits.length);
    }
  });

  test('supplies exactly the parameters of each reason', () => {
    for (const { reason, params = {} } of program.outcomes) {
      const placeholders = messages.reason[reason].match(/(?<=%{)\w+/g) ?? [];
      expect(Object.keys(params)).toEqual([...placeholders]);
    }
  });
});

test('the messages name exactly the programs', () => {
  expect(Object.keys(messages.name)).toEqual(programs.map(({ id }) => id));
});

test('every reason is used', () => {
  const usedReasons = programs.flatMap(({ outcomes }) => outcomes.map(({ reason }) => reason));
  expect(new Set(usedReasons)).toEqual(new Set(Object.keys(messages.reason)));
});

test('no two files define the same rule', () => {
  expect(ruleIds.filter((id, index) => ruleIds.indexOf(id) !== index)).toEqual([]);
});

test('every name in a formula is defined', () => {
  const definedNames = new Set([
    ...getHouseholdInputs(household).amounts.keys(),
    ...rules.map(({ id }) => id),
    ...stateIds.map((id) => `state.${id}`),
    'filingStatus.single',
    'filingStatus.head_of_household',
    'filingStatus.married_filing_jointly',
  ]);
  expect([...referencedNames].filter((name) => !definedNames.has(name))).toEqual([]);
});

test('every rule is read', () => {
  expect(ruleIds.filter((id) => !referencedNames.has(id))).toEqual([]);
});

test("the sources list each program's link once", () => {
  const urls = listBenefitSources().map(({ url }) => url);
  for (const { sourceUrl } of programs) {
    expect(urls.filter((url) => url === sourceUrl)).toHaveLength(1);
  }
});
