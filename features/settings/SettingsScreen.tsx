import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BelowFold } from '@/components/BelowFold';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { SPACING } from '@/constants/tokens';
import { useLocalization } from '@/context/locale';
import { AboutSection } from './AboutSection';
import { AppearanceSection } from './AppearanceSection';
import { DataSection } from './DataSection';
import { LocaleSection } from './LocaleSection';
import { SubscriptionSection } from './SubscriptionSection';
import { WeatherSection } from './WeatherSection';

export function SettingsScreen(): ReactNode {
  const { t } = useLocalization();
  return (
    <Screen title={t('settings.title')}>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <LocaleSection />
        <AppearanceSection />
        <BelowFold>
          <SubscriptionSection />
          <WeatherSection />
          <AboutSection />
          <DataSection />
        </BelowFold>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.xl } });
