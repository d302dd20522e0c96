import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { IconTile } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/tokens';
import { useServices } from '@/context/app';
import { useLocalization } from '@/context/locale';
import { useTheme } from '@/context/theme';
import { toCalendarDate } from '@/lib/dates/calendar';
import { describeTemperature, findNearestHour, isCurrentHour } from '@/lib/lookups/forecast';
import type { ForecastHour, WeatherSummary } from '@/lib/lookups/schemas';
import { STALE_WARNING, isStale } from '@/lib/lookups/staleness';
import { localizeDigits } from '@/lib/number-format';
import { asDate, asLiteral } from '@/lib/quantity';
import type { WeatherState } from './useWeather';

const DAY_ICONS: Record<WeatherSummary, IconName> = {
  clear: 'sunny-outline',
  mostlyClear: 'sunny-outline',
  partlyCloudy: 'partly-sunny-outline',
  cloudy: 'cloud-outline',
  fog: 'reorder-three-outline',
  rain: 'rainy-outline',
  sleet: 'rainy-outline',
  snow: 'snow-outline',
  thunderstorm: 'thunderstorm-outline',
  unknown: 'thermometer-outline',
};

const NIGHT_ICONS: Record<WeatherSummary, IconName> = {
  ...DAY_ICONS,
  clear: 'moon-outline',
  mostlyClear: 'moon-outline',
  partlyCloudy: 'cloudy-night-outline',
};

function getIcon(hour: ForecastHour | undefined): IconName {
  return (hour?.isNight ? NIGHT_ICONS : DAY_ICONS)[hour?.summary ?? 'unknown'];
}

function getTitleKey(hour: ForecastHour | undefined, { status }: WeatherState): string {
  if (!hour) return status === 'failed' ? 'markets.weather.notLoaded' : 'markets.weather.title';
  if (hour.summary === 'unknown') return 'markets.weather.title';
  return `markets.weather.summary.${hour.summary}`;
}

/** The weather of the saved ZIP code: for this hour, or for the last cached one with its date. */
export function WeatherRow({ state }: { state: WeatherState }): ReactNode {
  const { t, locale } = useLocalization();
  const { colors } = useTheme();
  const { clock, weather } = useServices();
  const now = clock.getNow();
  const hour = state.forecast && findNearestHour(state.forecast.hours, now);
  const date = hour && toCalendarDate(parseISO(hour.time));
  const showsDate = hour && (state.status === 'failed' || !isCurrentHour(hour, now));
  return (
    <View style={styles.container}>
      <View accessible style={styles.row}>
        <IconTile name={getIcon(hour)} />
        <View style={styles.texts}>
          <Text variant="strong">
            {t(weather.isAvailable ? getTitleKey(hour, state) : 'markets.weather.unavailable')}
          </Text>
          <Text variant="caption" color="muted">
            {t('markets.weather.location', { zip: asLiteral(localizeDigits(state.zip, locale)) })}
          </Text>
          {date && showsDate && (
            <Text variant="caption" color="warning">
              {t('markets.weather.from', { date: asDate(date) })}
            </Text>
          )}
        </View>
        {hour && (
          <Text variant="key" maxFontSizeMultiplier={1.3}>
            {t(describeTemperature(hour.tempC, locale.region))}
          </Text>
        )}
        {!hour && state.status === 'loading' && (
          <ActivityIndicator aria-label={t('markets.loading')} color={colors.accent} />
        )}
      </View>
      {date && isStale(date, toCalendarDate(now)) && (
        <Notice tone="warning" text={t(STALE_WARNING)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, paddingVertical: SPACING.sm + 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
