import { normalizeCharacters } from '@/lib/expression/characters';

export const ZIP_LENGTH = 5;

/** Degrees, to two decimals. */
interface Coordinates {
  latitude: string;
  longitude: string;
}

/** The five Latin digits of a ZIP or ZIP+4 code in any supported digits, or undefined. */
export function parseZip(text: string): string | undefined {
  return /^(\d{5})(-\d{4})?$/.exec(normalizeCharacters(text).trim())?.[1];
}

/** Loads the table on first use. */
export function findCoordinates(zip: string): Coordinates | undefined {
  const table: Record<string, string> = require('@/data/zip-codes/coordinates.json');
  const [latitude, longitude] = table[zip]?.split(',') ?? [];
  return latitude && longitude ? { latitude, longitude } : undefined;
}
