import * as v from 'valibot';
import { LANGUAGE_CODES } from '@/constants/languages';
import {
  BACKDROP_IDS,
  DEFAULT_THEME_ID,
  THEME_IDS,
  type BackdropId,
  type ColorMode,
  type ThemeId,
} from '@/constants/themes';
import type { Locale } from '@/lib/locale';
import { REGION_CODES } from '@/lib/regions';
import type { RecordDefinition } from './definition';

export interface Settings extends Locale {
  theme: ThemeId;
  backdrop: BackdropId;
  mode: ColorMode | 'system';
  hasHaptics: boolean;
  /** The country whose money tools are listed; null follows `region`. */
  toolCountry: string | null;
  zip: string | null;
}

/** An invalid field takes its default and leaves the others as they are. */
export function defineSettingsRecord(deviceLocale: Locale): RecordDefinition<Settings> {
  const schema = v.object({
    language: v.fallback(v.picklist(LANGUAGE_CODES), deviceLocale.language),
    region: v.fallback(v.picklist(REGION_CODES), deviceLocale.region),
    digitStyle: v.fallback(v.picklist(['native', 'latin']), deviceLocale.digitStyle),
    theme: v.fallback(v.picklist(THEME_IDS), DEFAULT_THEME_ID),
    backdrop: v.fallback(v.picklist(BACKDROP_IDS), 'circles'),
    mode: v.fallback(v.picklist(['day', 'night', 'system']), 'system'),
    hasHaptics: v.fallback(v.boolean(), true),
    toolCountry: v.fallback(v.nullable(v.picklist(REGION_CODES)), null),
    zip: v.fallback(v.nullable(v.string()), null),
  });
  return { schema, defaultData: v.getFallbacks(schema) };
}
