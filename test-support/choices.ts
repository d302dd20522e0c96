import { selectChoice } from '@/tools/framework/edits';
import { flattenFields } from '@/tools/framework/form';
import { runTool } from '@/tools/framework/run';
import { createToolContext } from './tools';

/** The entered values after the user picks `optionId` in the choice at `path`. */
export function pickOption(definition, entered, path, optionId) {
  const { fields } = runTool(definition, createToolContext(entered));
  const choice = flattenFields(fields).find((field) => field.path === path);
  return selectChoice(entered, fields, choice, optionId);
}

/** The text that each visible field shows, by path. */
export function getFieldTexts(definition, entered, contextOverrides) {
  const { fields } = runTool(definition, createToolContext(entered, contextOverrides));
  return Object.fromEntries(flattenFields(fields).map(({ path, text }) => [path, text]));
}
