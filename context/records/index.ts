import type { Locale } from '@/lib/locale';
import { inputLineRecord, memoryRecord, tapeRecord } from './calculator';
import type { RecordDefinition } from './definition';
import { formulasRecord } from './formulas';
import { LOOKUP_RECORDS } from './lookups';
import { defineSettingsRecord, type Settings } from './settings';
import { entitlementRecord } from './subscription';
import { scenariosRecord, toolIdsRecord, toolInputsRecord } from './tools';

const LOCALE_INDEPENDENT_RECORDS = {
  inputLine: inputLineRecord,
  tape: tapeRecord,
  memory: memoryRecord,
  toolInputs: toolInputsRecord,
  scenarios: scenariosRecord,
  favouriteTools: toolIdsRecord,
  recentTools: toolIdsRecord,
  formulas: formulasRecord,
  ...LOOKUP_RECORDS,
  entitlement: entitlementRecord,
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
