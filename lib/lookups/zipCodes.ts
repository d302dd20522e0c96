import { normalizeCharacters } from '@/lib/expression/characters';

export const ZIP_LENGTH = 5;
export const ZIP_PREFIX_LENGTH = 3;

/** Degrees, to two decimals. */
interface Coordinates {
  latitude: string;
  longitude: string;
}

/** The five Latin digits of a ZIP or ZIP+4 code in any supported digits, or undefined. */
export function parseZip(text: string): string | undefined {
  return /^(\d{5})(-\d{4})?$/.exec(normalizeCharacters(text).trim())?.[1];
}

/**
 * Loads the table on first use. It maps a prefix to space-separated "suffix,latitude,longitude"
 * entries, which takes much less bytecode than a key for each ZIP code.
 */
export function findCoordinates(zip: string): Coordinates | undefined {
  const table: Record<string, string> = require('@/data/zip-codes/coordinates.json');
  const entries = table[zip.slice(0, ZIP_PREFIX_LENGTH)]?.split(' ');
  const entry = entries?.find((text) => text.startsWith(`${zip.slice(ZIP_PREFIX_LENGTH)},`));
  const [, latitude, longitude] = entry?.split(',') ?? [];
  return latitude && longitude ? { latitude, longitude } : undefined;
}
