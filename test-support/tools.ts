import { roundMoney } from '@/lib/decimal';
import { getNumericValue } from '@/lib/quantity';
import { flattenFields } from '@/tools/framework/form';
import { runTool } from '@/tools/framework/run';

export function createToolContext(entered = {}, overrides = {}) {
  return { region: 'US', today: '2027-01-10', isSubscriber: true, entered, ...overrides };
}

/** Runs a tool as the screen does, and throws when it gives no result. */
export function calculate(definition, entered, contextOverrides) {
  const { result } = runTool(definition, createToolContext(entered, contextOverrides));
  if (result) return result;
  const errors = JSON.stringify(getFieldErrors(definition, entered, contextOverrides));
  throw new Error(`No result for ${JSON.stringify(entered)}; field errors: ${errors}`);
}

/** The key of each field's message by path, or `missing` for an empty required field. */
export function getFieldErrors(definition, entered, contextOverrides) {
  const { fields } = runTool(definition, createToolContext(entered, contextOverrides));
  return Object.fromEntries(
    flattenFields(fields)
      .filter(({ error, isMissing }) => error || isMissing)
      .map(({ path, error = 'missing' }) => [path, error.key ?? error]),
  );
}

export function findBlock(result, type) {
  return result.blocks.find((block) => block && block.type === type);
}

/** A displayed number as a string: money to cents, anything else to its stated places. */
export function toDisplayedNumber(displayable) {
  const value = getNumericValue(displayable);
  if (displayable.type === 'money') return value.toFixed(displayable.decimals ?? 2);
  if (displayable.type === 'percent')
    return value.decimalPlaces(displayable.decimals ?? 2).toFixed();
  return displayable.decimals === undefined
    ? value.precision(10).toFixed()
    : value.toFixed(displayable.decimals);
}

/** The number under the label with key `labelKey`, on the result card or in any block. */
export function getFigure({ headline, blocks }, labelKey) {
  const rows = blocks.flatMap((block) =>
    block ? [block.start, ...(block.figures ?? block.rows ?? []), block.total] : [],
  );
  const figure = [headline, ...(headline.figures ?? []), ...rows].find(
    (candidate) => candidate && (candidate.label.key ?? candidate.label) === labelKey,
  );
  if (!figure) throw new Error(`Result has no figure with label "${labelKey}"`);
  if (figure.values) return figure.values.map(toDisplayedNumber);
  return figure.amount ? roundMoney(figure.amount).toFixed(2) : toDisplayedNumber(figure.value);
}
