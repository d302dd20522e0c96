import fc from 'fast-check';
import * as v from 'valibot';
import { addDays, countDays } from '@/lib/dates/calendar';
import { Decimal, add, multiply, round, roundMoney, subtract, sum } from '@/lib/decimal';
import { sourceSchema } from '@/lib/source';
import { listRateTables } from '@/lib/tax';
import { createTranslator } from '@/lib/translator';
import { TRANSLATION_LOADERS } from '@/locales/index.generated';
import { createToolContext } from '@/test-support/tools';
import { flattenFields, readForm } from './framework/form';
import { fillExample, runTool } from './framework/run';
import { ALL_TOOLS } from './registry';

const RUN_COUNT = 60;
/** Longer lists repeat the same item fields, and each field costs one more reading of the form. */
const MAX_ITEM_COUNT = 4;
const TABLE_COUNTRIES = [...new Set(listRateTables().map(({ country }) => country))];
const translate = createTranslator(
  { language: 'en', region: 'US', digitStyle: 'latin' },
  TRANSLATION_LOADERS.en(),
);

/** An in-range number: a bound, the example, or a point on a logarithmic scale between the bounds. */
function generateNumber(field, generate) {
  const exponent = generate(fc.integer, { min: -10, max: 0 });
  const share = multiply(generate(fc.integer, { min: 0, max: 1000 }), `1e${exponent - 3}`);
  const value = add(field.min, multiply(subtract(field.max, field.min), share));
  const text = Decimal.max(field.min, round(value, field.decimals ?? 8)).toFixed();
  const usualText = field.example ?? field.default ?? text;
  return generate(fc.constantFrom, text, text, usualText, usualText, field.min, field.max);
}

function generateText(field, generate) {
  switch (field.type) {
    case 'number':
      return generateNumber(field, generate);
    case 'choice':
      return field.options[generate(fc.nat, field.options.length - 1)].id;
    case 'toggle':
      return String(generate(fc.boolean));
    case 'date':
      return addDays(field.min, generate(fc.nat, countDays(field.min, field.max)));
    case 'text':
      return generate(fc.constantFrom, '', 'A', '__proto__');
    case 'list': {
      const max = Math.max(field.minCount, Math.min(field.maxCount, MAX_ITEM_COUNT));
      return String(generate(fc.integer, { min: field.minCount, max }));
    }
  }
}

/** Fills choices first and reads the form again after each, since they decide the other fields. */
function generateContext(tool, generate) {
  const region = tool.country ?? generate(fc.constantFrom, 'US', ...TABLE_COUNTRIES);
  const context = createToolContext(
    {},
    { region, isSubscriber: tool.isSubscriberOnly || generate(fc.boolean) },
  );
  for (;;) {
    const { fields } = readForm(tool.load().getFields(context), context.entered);
    const unfilled = flattenFields(fields).filter(({ path }) => !(path in context.entered));
    const next =
      unfilled.find(({ field }) => ['choice', 'toggle', 'list'].includes(field.type)) ??
      unfilled[0];
    if (!next) return context;
    context.entered[next.path] = generateText(next.field, generate);
  }
}

/** The seeded runs that a tool's property tests share. */
function generateRuns(tool) {
  return fc.sample(fc.gen(), { seed: 2027, numRuns: RUN_COUNT }).map((generate) => {
    const context = generateContext(tool, generate);
    try {
      return { context, run: runTool(tool.load(), context) };
    } catch (cause) {
      throw new Error(`runTool threw for context ${JSON.stringify(context)}`, { cause });
    }
  });
}

const DISPLAYED_PROPERTIES = new Set(
  'label title value caption detail text hint unit error placeholder addLabel lockedLabel valueLabel range columns values'.split(
    ' ',
  ),
);

/** Every text and number that the screen would draw from `node`. */
function listDisplayedTexts(node) {
  if (Decimal.isBigNumber(node) || typeof node === 'number') return [node.toString()];
  if (typeof node !== 'object' || node === null) return [];
  if (node.listRows)
    return [node.label, ...node.columns, ...(node.listRows().at(-1) ?? [])].map((cell) =>
      translate(cell),
    );
  return Object.entries(node).flatMap(([property, child]) =>
    DISPLAYED_PROPERTIES.has(property) && child !== undefined && !Decimal.isBigNumber(child)
      ? [child].flat().map((text) => translate(text))
      : listDisplayedTexts(child),
  );
}

function listDefects({ fields, result }) {
  const fieldTexts = flattenFields(fields).map(({ field, error }) => ({ field, error }));
  return listDisplayedTexts([fieldTexts, result]).filter((text) =>
    /NaN|Infinity|undefined|\[missing|%\{/.test(text),
  );
}

function listUnbalancedBreakdowns({ result }) {
  return (result?.blocks ?? [])
    .filter((block) => block?.type === 'breakdown' && block.total.amount.abs().lt('1e15'))
    .filter(({ start, rows, total }) => {
      const rowTotal = sum(rows.map(({ amount }) => roundMoney(amount)));
      return !(start ? subtract(roundMoney(start.amount), rowTotal) : rowTotal).eq(
        roundMoney(total.amount),
      );
    })
    .map(({ title }) => title);
}

test('tool ids are unique', () => {
  expect(new Set(ALL_TOOLS.map(({ id }) => id)).size).toBe(ALL_TOOLS.length);
});

describe.each(ALL_TOOLS)('[$id]', (tool) => {
  test('has a title, a summary and search keywords', () => {
    const texts = ['title', 'summary', 'keywords'].map((name) =>
      translate(`${tool.textKey}.${name}`),
    );
    expect(texts.filter((text) => text.startsWith('[missing'))).toEqual([]);
  });

  test('links only to registered tools', () => {
    const isUnknown = (relatedId) => !ALL_TOOLS.some(({ id }) => id === relatedId);
    expect((tool.relatedIds ?? []).filter(isUnknown)).toEqual([]);
  });
});

describe.each(ALL_TOOLS.filter((tool) => tool.load))('[$id]', (tool) => {
  const context = createToolContext({}, { region: tool.country ?? 'US' });
  const listReferences = (kind) => [
    ...tool.load()[kind],
    ...(tool.load().getDataSet?.(context)?.[kind] ?? []),
  ];
  let cachedRuns;
  const listViolations = (listRunViolations) => {
    cachedRuns ??= generateRuns(tool);
    return cachedRuns
      .map(({ context, run }) => ({ context, violations: listRunViolations(run) }))
      .filter(({ violations }) => violations.length > 0)
      .slice(0, 1);
  };
  afterAll(() => {
    cachedRuns = undefined;
  });

  test('states its assumptions', () => {
    const texts = listReferences('assumptions').map((assumption) => translate(assumption));
    expect(texts.join(' ')).toMatch(/^(?!.*(\[missing|%\{)).+$/);
  });

  test('names an https source', () => {
    expect(v.is(v.pipe(v.array(sourceSchema), v.nonEmpty()), listReferences('sources'))).toBe(true);
  });

  test('gives a result for its example', () => {
    const entered = fillExample(tool.load(), context);
    expect(runTool(tool.load(), { ...context, entered }).result).toBeDefined();
  });

  test('shows no NaN, Infinity or missing text for any input in range', () => {
    expect(listViolations(listDefects)).toEqual([]);
  });

  test('shows parts that add up to their total for any input in range', () => {
    expect(listViolations(listUnbalancedBreakdowns)).toEqual([]);
  });
});

describe.each(ALL_TOOLS.filter((tool) => tool.load && !tool.country && !tool.usesRateTable))(
  '[$id]',
  (tool) => {
    const listChoices = (context) =>
      flattenFields(readForm(tool.load().getFields(context), context.entered).fields)
        .filter(({ field }) => field.type === 'choice')
        .map(({ path, text }) => `${path}: ${text}`);

    test('keeps the choices behind its numbers when the region changes', () => {
      const entered = fillExample(tool.load(), createToolContext({}, { region: 'IN' }));
      const listChoicesIn = (region) => listChoices(createToolContext(entered, { region }));
      expect(['US', 'GB', 'SA'].map(listChoicesIn)).toEqual(Array(3).fill(listChoicesIn('IN')));
    });
  },
);
