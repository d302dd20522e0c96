import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, ListCard, Section } from '@/components/Card';
import { FieldFrame } from '@/components/fields/FieldFrame';
import { SegmentedControl } from '@/components/fields/SegmentedControl';
import { SwitchRow } from '@/components/fields/SwitchRow';
import { BACKDROP_IDS, THEMES, THEME_IDS, type ThemeId } from '@/constants/themes';
import { SPACING } from '@/constants/tokens';
import { useRecord, useUpdateSettings } from '@/context/app';
import { useIsSubscriber } from '@/context/entitlement';
import { useLocalization } from '@/context/locale';
import { useTheme } from '@/context/theme';
import { getTheme } from '@/context/themeColors';
import { LookPreview } from './LookPreview';

const MODES = ['day', 'night', 'system'] as const;
const THEME_ROWS = [THEME_IDS.slice(0, 3), THEME_IDS.slice(3)];

export function AppearanceSection(): ReactNode {
  const { t } = useLocalization();
  const theme = useTheme();
  const settings = useRecord('settings');
  const updateSettings = useUpdateSettings();
  const isSubscriber = useIsSubscriber();

  const renderTheme = (id: ThemeId): ReactNode => {
    const isLocked = THEMES[id].isSubscriberOnly && !isSubscriber;
    const openUpgrade = (): void =>
      router.push({ pathname: '/upgrade', params: { feature: 'themes' } });
    return (
      <LookPreview
        key={id}
        hasCalculator
        label={t(`settings.themeName.${id}`)}
        theme={getTheme(id, theme.mode)}
        backdropId="plain"
        isSelected={id === theme.id}
        isLocked={isLocked}
        onPress={isLocked ? openUpgrade : () => updateSettings({ theme: id })}
      />
    );
  };

  return (
    <Section title={t('settings.appearance')}>
      <Card style={styles.card}>
        <SegmentedControl
          label={t('settings.appearance')}
          options={MODES.map((id) => ({ id, label: t(`settings.mode.${id}`) }))}
          selectedId={settings.mode}
          onSelect={(mode) => updateSettings({ mode })}
        />
        <FieldFrame label={t('settings.theme')}>
          {THEME_ROWS.map((row) => (
            <View key={row[0]} style={styles.row}>
              {row.map(renderTheme)}
            </View>
          ))}
        </FieldFrame>
        <FieldFrame label={t('settings.backdrop')}>
          <View style={styles.row}>
            {BACKDROP_IDS.map((id) => (
              <LookPreview
                key={id}
                hasCalculator={false}
                label={t(`settings.backdropName.${id}`)}
                theme={theme}
                backdropId={id}
                isSelected={id === settings.backdrop}
                onPress={() => updateSettings({ backdrop: id })}
              />
            ))}
          </View>
        </FieldFrame>
      </Card>
      <ListCard>
        <SwitchRow
          icon="pulse-outline"
          title={t('settings.haptics')}
          isOn={settings.hasHaptics}
          onChange={(hasHaptics) => updateSettings({ hasHaptics })}
        />
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  row: { flexDirection: 'row', gap: SPACING.sm },
});
