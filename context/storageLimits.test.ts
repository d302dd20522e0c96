import { MAX_EXPRESSION_LENGTH } from '@/lib/expression';
import { completeExpression } from '@/lib/expression/atoms';
import { MAX_FORMULA_COUNT } from '@/lib/formulas/read';
import { MAX_NOTE_LENGTH, MAX_TAPE_ENTRIES } from '@/lib/tape';
import { createTestServices } from '@/test-support/services';
import { EVERY_RECORD } from '@/test-support/storedFormats';
import { createToolContext } from '@/test-support/tools';
import { MAX_TEXT_LENGTH } from '@/tools/framework';
import { flattenFields, readForm } from '@/tools/framework/form';
import { ALL_TOOLS } from '@/tools/registry';
import { openDatabase } from './database';
import { fitsScenarioLimits } from './records/tools';

const ANDROID_VALUE_BYTES = 2_000_000;
const ANDROID_TOTAL_BYTES = 6_000_000;
const MAX_CACHED_ITEM_COUNT = 100;

/** Three bytes in UTF-8, the most that one unit of a string's length takes. */
const WIDE_CHARACTER = 'क';

const repeatItem = (count, item) => Array.from({ length: count }, () => item);

/** Every list at its longest, and every number and name at its limit. */
function fillToolInputs(tool) {
  const context = createToolContext({}, { region: tool.country ?? 'US' });
  const listFields = () =>
    flattenFields(readForm(tool.load().getFields(context), context.entered).fields);
  for (const { path, field } of listFields()) {
    if (field.type === 'list') context.entered[path] = String(field.maxCount);
  }
  const longestTexts = {
    number: '1'.repeat(MAX_EXPRESSION_LENGTH),
    text: WIDE_CHARACTER.repeat(MAX_TEXT_LENGTH),
  };
  const fields = Object.fromEntries(
    listFields().map(({ path, field, text }) => [path, longestTexts[field.type] ?? text]),
  );
  return { ...EVERY_RECORD.toolInputs[0], toolId: tool.id, fields };
}

function createFullRecords() {
  const toolInputs = ALL_TOOLS.filter(({ load }) => load).map(fillToolInputs);
  const scenarios = [];
  const scenario = { ...EVERY_RECORD.scenarios[0], fields: toolInputs[4].fields };
  while (fitsScenarioLimits([...scenarios, scenario])) scenarios.push(scenario);
  const longestName = WIDE_CHARACTER.repeat(MAX_EXPRESSION_LENGTH);
  return {
    toolInputs,
    scenarios,
    tape: repeatItem(MAX_TAPE_ENTRIES, {
      ...EVERY_RECORD.tape[0],
      expression: completeExpression('√1'.repeat(MAX_EXPRESSION_LENGTH / 2)),
      note: WIDE_CHARACTER.repeat(MAX_NOTE_LENGTH),
    }),
    formulas: repeatItem(MAX_FORMULA_COUNT, {
      ...EVERY_RECORD.formulas[0],
      expression: longestName,
      variables: [longestName],
    }),
    fxRates: repeatItem(MAX_CACHED_ITEM_COUNT, EVERY_RECORD.fxRates[0]),
  };
}

describe('with every limit reached', () => {
  let database;
  let byteCounts;

  beforeAll(async () => {
    const services = createTestServices(EVERY_RECORD);
    database = await openDatabase(services);
    for (const [name, data] of Object.entries(createFullRecords())) database[name].setState(data);
    await new Promise((resolve) => setTimeout(resolve));
    byteCounts = [...services.storage.items.values()].map((text) => Buffer.byteLength(text));
  });

  test('every record is written', () => {
    expect(database.problem.getState()).toBeNull();
  });

  test("each value is within Android's limit", () => {
    expect(Math.max(...byteCounts)).toBeLessThan(ANDROID_VALUE_BYTES);
  });

  test("all values together are within Android's limit", () => {
    expect(byteCounts.reduce((total, byteCount) => total + byteCount)).toBeLessThan(
      ANDROID_TOTAL_BYTES,
    );
  });
});
