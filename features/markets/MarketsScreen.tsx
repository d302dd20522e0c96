import { useEffect, useState, type ReactNode } from 'react';
import { RefreshControl } from 'react-native';
import { Button } from '@/components/Button';
import { ListCard, Section, SectionLabel } from '@/components/Card';
import { useStableCallback } from '@/components/hooks/useStableCallback';
import { RefreshButton } from '@/components/RefreshButton';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { useLocalization } from '@/context/locale';
import { AccentProvider, useTheme } from '@/context/theme';
import { Disclaimer } from '@/features/tool-screen/References';
import { IndexCredit, WeatherCredit } from './Credits';
import { IndexList } from './IndexList';
import { IndexSheet } from './IndexSheet';
import { MARKETS_ACCENT } from './MarketsLink';
import { useIndices } from './useIndices';
import { useWeather } from './useWeather';
import { WeatherRow } from './WeatherRow';

function MarketsBody(): ReactNode {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const { indexStates, refreshAll, refreshOutdated } = useIndices();
  const { weatherState, refresh: refreshWeather } = useWeather();
  const [isChoosing, setIsChoosing] = useState(false);
  const [isPullRefreshing, setIsPullRefreshing] = useState(false);
  const isLoading = [...indexStates, weatherState].some((state) => state?.status === 'loading');

  const loadOnOpening = useStableCallback(() => {
    void refreshOutdated();
    void refreshWeather();
  });
  useEffect(loadOnOpening, [loadOnOpening]);

  const refresh = (): Promise<unknown> => Promise.all([refreshAll(), refreshWeather()]);
  const refreshOnPull = async (): Promise<void> => {
    setIsPullRefreshing(true);
    await refresh();
    setIsPullRefreshing(false);
  };
  const closeSheet = (): void => {
    setIsChoosing(false);
    void refreshOutdated();
  };

  return (
    <Screen
      title={t('markets.title')}
      action={<RefreshButton label={t('markets.refresh')} isBusy={isLoading} onPress={refresh} />}
    >
      <ScreenScrollView
        refreshControl={
          <RefreshControl
            refreshing={isPullRefreshing}
            onRefresh={refreshOnPull}
            tintColor={colors.accent}
            colors={[colors.accentFill]}
          />
        }
      >
        {weatherState && (
          <ListCard>
            <WeatherRow state={weatherState} />
          </ListCard>
        )}
        <SectionLabel>{t('markets.indices')}</SectionLabel>
        <IndexList indexStates={indexStates} onRetry={refresh} />
        <Button
          variant={indexStates.length === 0 ? 'solid' : 'tinted'}
          icon="options-outline"
          label={t('markets.choose')}
          onPress={() => setIsChoosing(true)}
        />
        <Section title={t('tool.sources')}>
          <ListCard>
            <IndexCredit quotes={indexStates.flatMap(({ quote }) => quote ?? [])} />
            {weatherState?.forecast && <WeatherCredit />}
          </ListCard>
        </Section>
        <Disclaimer />
      </ScreenScrollView>
      {isChoosing && (
        <IndexSheet
          selectedIds={indexStates.map(({ seriesId }) => seriesId)}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

export function MarketsScreen(): ReactNode {
  return (
    <AccentProvider accent={MARKETS_ACCENT}>
      <MarketsBody />
    </AccentProvider>
  );
}
