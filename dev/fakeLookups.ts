import { createFakeFxSource } from './fakeFxSource';
import { createFakeIndexSource } from './fakeIndexSource';
import { createFakeWeatherSource } from './fakeWeatherSource';

export interface FakeLookups {
  fx: ReturnType<typeof createFakeFxSource>;
  indices: ReturnType<typeof createFakeIndexSource>;
  weather: ReturnType<typeof createFakeWeatherSource>;
}

export function createFakeLookups(getNow: () => Date): FakeLookups {
  return {
    fx: createFakeFxSource(getNow),
    indices: createFakeIndexSource(getNow),
    weather: createFakeWeatherSource(getNow),
  };
}
