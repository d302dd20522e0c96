import * as v from 'valibot';
import { listOf, timestampSchema } from '@/lib/schemas';
import { countBytes } from '@/services/storage/recordFile';
import type { RecordDefinition } from './definition';

export const MAX_SCENARIO_COUNT = 200;
const MAX_SCENARIO_BYTES = 1_000_000;

const toolInputSchema = v.object({
  toolId: v.string(),
  fields: v.record(v.string(), v.string()),
  updatedAt: timestampSchema,
});

const scenarioSchema = v.object({ ...toolInputSchema.entries, id: v.string(), name: v.string() });

export type ToolInput = v.InferOutput<typeof toolInputSchema>;

/** A tool's inputs, saved under a name. */
export type Scenario = v.InferOutput<typeof scenarioSchema>;

/** Scenarios of long lists can fill their share of storage before they reach the count. */
export function fitsScenarioLimits(scenarios: readonly Scenario[]): boolean {
  return (
    scenarios.length <= MAX_SCENARIO_COUNT &&
    countBytes(JSON.stringify(scenarios)) <= MAX_SCENARIO_BYTES
  );
}

export const toolInputsRecord: RecordDefinition<readonly ToolInput[]> = {
  schema: listOf(toolInputSchema),
  defaultData: [],
};

export const scenariosRecord: RecordDefinition<readonly Scenario[]> = {
  schema: listOf(scenarioSchema),
  defaultData: [],
};

/** Favourite tools in the order added, or recent tools with the latest first. */
export const toolIdsRecord: RecordDefinition<readonly string[]> = {
  schema: listOf(v.string()),
  defaultData: [],
};
