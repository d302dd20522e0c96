import { useDatabase, useRecord, useServices, useUpdateSettings } from '@/context/app';
import { useLookup, type LookupStatus } from '@/context/lookup';
import { hasExpired } from '@/lib/lookups/forecast';
import type { Forecast } from '@/lib/lookups/schemas';

export interface WeatherState {
  zip: string;
  forecast: Forecast | undefined;
  status: LookupStatus | undefined;
}

interface Weather {
  /** Undefined until the user adds a ZIP code. */
  weatherState: WeatherState | undefined;
  /** Sends nothing without a ZIP code, or before the cached forecast has expired. */
  refresh: () => Promise<void>;
  addZip: (zip: string) => void;
  /** Also deletes the cached weather. */
  removeZip: () => void;
}

export function useWeather(): Weather {
  const { weather, clock } = useServices();
  const { settings, weather: cache } = useDatabase();
  const updateSettings = useUpdateSettings();
  const savedZip = useRecord('settings', ({ zip }) => zip);
  const { cachedItems, statuses, request } = useLookup<Forecast>(cache, ({ zip }) => zip);
  const findForecast = (zip: string): Forecast | undefined =>
    cachedItems.find((forecast) => forecast.zip === zip);

  async function refresh(): Promise<void> {
    const { zip } = settings.getState();
    if (zip === null || !weather.isAvailable) return;
    const cached = findForecast(zip);
    if (cached && !hasExpired(cached, clock.getNow())) return;
    await request(zip, async () => {
      const forecast = await weather.get(zip, cached);
      if (settings.getState().zip !== zip) throw new Error('zip was removed during its request');
      return forecast;
    });
  }

  return {
    weatherState:
      savedZip === null
        ? undefined
        : { zip: savedZip, forecast: findForecast(savedZip), status: statuses[savedZip] },
    refresh,
    addZip(zip) {
      updateSettings({ zip });
      void refresh();
    },
    removeZip() {
      updateSettings({ zip: null });
      cache.setState([]);
    },
  };
}
