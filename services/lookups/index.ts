import appConfig from '@/app.json';
import { PUBLISHER } from '@/constants/publisher';
import { createFrankfurterSource } from './frankfurter';
import { createMetNorwaySource } from './metNorway';
import { createOecdSource } from './oecd';
import type { LookupServices } from './sources';

export type { LookupServices };

const BASE_URLS = {
  fx: 'https://api.frankfurter.dev',
  indices: 'https://sdmx.oecd.org',
  weather: 'https://api.met.no',
};

export function createLookupServices(
  getNow: () => Date,
  baseUrls = BASE_URLS,
  weatherContact = PUBLISHER.weatherContact,
): LookupServices {
  const { name, version } = appConfig.expo;
  const userAgent = weatherContact ? `${name}/${version} ${weatherContact}` : null;
  return {
    fx: createFrankfurterSource(baseUrls.fx),
    indices: createOecdSource(baseUrls.indices, getNow),
    weather: createMetNorwaySource(baseUrls.weather, userAgent, getNow),
  };
}
