import type { Locale } from '@/lib/locale';
import { inputLineRecord, memoryRecord, tapeRecord } from './calculator';
import type { RecordDefinition } from './definition';
import { FORMULA_RECORDS } from './formulas';
import { LOOKUP_RECORDS } from './lookups';
import { defineSettingsRecord, type Settings } from './settings';
import { SUBSCRIPTION_RECORDS } from './subscription';
import { scenariosRecord, toolIdsRecord, toolInputsRecord } from './tools';

const LOCALE_INDEPENDENT_RECORDS = {
  inputLine: inputLineRecord,
  tape: tapeRecord,
  memory: memoryRecord,
  toolInputs: toolInputsRecord,
  scenarios: scenariosRecord,
  favouriteTools: toolIdsRecord,
  recentTools: toolIdsRecord,
  ...FORMULA_RECORDS,
  ...LOOKUP_RECORDS,
  ...SUBSCRIPTION_RECORDS,
};

type RecordDefinitions = typeof LOCALE_INDEPENDENT_RECORDS & {
  settings: RecordDefinition<Settings>;
};

export type RecordName = keyof RecordDefinitions;
export type RecordData<Name extends RecordName> = RecordDefinitions[Name]['defaultData'];

/** Every record that the app stores, under the key `sumwell.<name>`. */
export function createRecordDefinitions(deviceLocale: Locale): RecordDefinitions {
  return { ...LOCALE_INDEPENDENT_RECORDS, settings: defineSettingsRecord(deviceLocale) };
}
