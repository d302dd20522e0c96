import format1 from '@/context/fixtures/format-1.json';

/** The data of one valid record of each type, by name, in the current format. */
export const EVERY_RECORD = Object.fromEntries(
  Object.entries(format1).map(([key, { data }]) => [key.replace('sumwell.', ''), data]),
);
