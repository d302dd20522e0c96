import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ListCard, Section } from '@/components/Card';
import { FieldFrame } from '@/components/fields/FieldFrame';
import { SegmentedControl } from '@/components/fields/SegmentedControl';
import { FitText } from '@/components/FitText';
import { ListRow } from '@/components/ListRow';
import { OptionSheet } from '@/components/sheets/OptionSheet';
import { RegionSheet } from '@/components/sheets/RegionSheet';
import { LANGUAGES, LANGUAGE_CODES, type Language } from '@/constants/languages';
import { RADII, SPACING } from '@/constants/tokens';
import { useUpdateSettings } from '@/context/app';
import { loadFonts } from '@/context/fonts';
import { useLocalization } from '@/context/locale';
import { createStyles } from '@/context/theme';
import { asNumber } from '@/lib/quantity';
import { getDefaultDigitStyle } from '@/services/deviceLocales';

const SAMPLE_NUMBER = asNumber('12345678.9');
const LANGUAGE_OPTIONS = LANGUAGE_CODES.map((id) => ({
  id,
  label: LANGUAGES[id].name,
  language: id,
}));

export function LocaleSection(): ReactNode {
  const styles = useStyles();
  const { t, locale } = useLocalization();
  const updateSettings = useUpdateSettings();
  const [sheet, setSheet] = useState<'language' | 'region'>();
  const closeSheet = (): void => setSheet(undefined);
  const hasNativeDigits = getDefaultDigitStyle(locale.language) === 'native';

  // Each language is listed in its own script, so the list waits for every font.
  const openLanguages = async (): Promise<void> => {
    await loadFonts(LANGUAGE_CODES.map((id) => LANGUAGES[id].script));
    setSheet('language');
  };
  // A digit style chosen for one Indic language carries over to another.
  const selectLanguage = (language: Language): void =>
    updateSettings({
      language,
      digitStyle: hasNativeDigits ? locale.digitStyle : getDefaultDigitStyle(language),
    });

  return (
    <Section title={t('settings.languageAndNumbers')}>
      <ListCard>
        <ListRow
          icon="language-outline"
          title={t('settings.language')}
          subtitle={LANGUAGES[locale.language].name}
          onPress={openLanguages}
        />
        <ListRow
          icon="globe-outline"
          title={t('settings.region')}
          subtitle={t(`cldr.region.${locale.region}`)}
          onPress={() => setSheet('region')}
        />
        <View style={styles.digits}>
          <FieldFrame label={t('settings.digits')}>
            {hasNativeDigits && (
              <SegmentedControl
                label={t('settings.digits')}
                options={[
                  { id: 'native', label: t('settings.nativeDigits') },
                  { id: 'latin', label: t('settings.latinDigits') },
                ]}
                selectedId={locale.digitStyle}
                onSelect={(digitStyle) => updateSettings({ digitStyle })}
              />
            )}
            <View style={styles.sample}>
              <FitText variant="figure" color="accent" align="center">
                {t(SAMPLE_NUMBER)}
              </FitText>
            </View>
          </FieldFrame>
        </View>
      </ListCard>
      {sheet === 'language' && (
        <OptionSheet
          title={t('settings.language')}
          options={LANGUAGE_OPTIONS}
          selectedId={locale.language}
          onSelect={selectLanguage}
          onClose={closeSheet}
        />
      )}
      {sheet === 'region' && (
        <RegionSheet
          title={t('settings.region')}
          selectedId={locale.region}
          onSelect={(region) => updateSettings({ region, toolCountry: null })}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}

const useStyles = createStyles((colors) => ({
  digits: { paddingVertical: SPACING.md },
  sample: { padding: SPACING.sm + 2, borderRadius: RADII.lg, backgroundColor: colors.accentTint },
}));
