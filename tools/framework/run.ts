import type { ToolContext, ToolDefinition } from './definition';
import { pinChoices } from './edits';
import type { Fields, Inputs } from './fields';
import { flattenFields, readForm, type FormField } from './form';
import type { ToolResult } from './results';

export interface ToolRun {
  fields: FormField[];
  /** Undefined while a field is missing or invalid. */
  result?: ToolResult;
}

export function runTool(definition: ToolDefinition, context: ToolContext): ToolRun {
  const { fields, inputs } = readForm(definition.getFields(context), context.entered);
  const allFields = flattenFields(fields);
  if (allFields.some(({ isMissing, error }) => isMissing || error)) return { fields };

  const outcome = definition.calculateResult(inputs as Inputs<Fields>, context);
  if ('headline' in outcome) return { fields, result: outcome };
  const conflictingField = allFields.find(({ path }) => path === outcome.fieldId);
  if (!conflictingField)
    throw new Error(`Conflict names fieldId "${outcome.fieldId}", which is hidden`);
  conflictingField.error = outcome.message;
  return { fields };
}

/** `context.entered` with the example of each field that has one. Choices made so far are kept. */
export function fillExample(
  definition: ToolDefinition,
  context: ToolContext,
): ToolContext['entered'] {
  const entered = { ...context.entered };
  const filledPaths = new Set<string>();
  // An example can reveal further fields, so the form is read again after each one.
  for (;;) {
    const { fields } = readForm(definition.getFields({ ...context, entered }), entered);
    const next = flattenFields(fields).find(
      ({ path, field }) => field.example !== undefined && !filledPaths.has(path),
    );
    if (next?.field.example === undefined) return pinChoices(entered, fields);
    filledPaths.add(next.path);
    entered[next.path] = next.field.example;
  }
}
