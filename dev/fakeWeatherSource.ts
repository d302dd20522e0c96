import { addMinutes } from 'date-fns/addMinutes';
import type { WeatherSource } from '@/services/lookups/sources';
import { simulateRequest, type FakeLookup } from './lookupBehaviour';

const EXPIRY_MINUTES = 30;

export function createFakeWeatherSource(getNow: () => Date): WeatherSource & FakeLookup {
  const fake: WeatherSource & FakeLookup = {
    behaviour: 'succeed',
    requests: [],
    isAvailable: true,
    async get(zip) {
      await simulateRequest(fake, [zip]);
      const now = getNow();
      return {
        zip,
        hours: [{ time: now.toISOString(), tempC: 5, summary: 'partlyCloudy', isNight: false }],
        expiresAt: addMinutes(now, EXPIRY_MINUTES).toISOString(),
        lastModified: now.toUTCString(),
      };
    },
  };
  return fake;
}
