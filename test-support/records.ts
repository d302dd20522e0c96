/** Stored records for tests, in Jest and in the browser. */
export const NOW = new Date('2027-01-10T12:00:00.000Z');

export const DEFAULT_SETTINGS = {
  language: 'en',
  region: 'US',
  digitStyle: 'latin',
  theme: 'indigo',
  backdrop: 'circles',
  mode: 'system',
  hasHaptics: true,
  toolCountry: null,
  zip: null,
};

/** Storage items for `records`, given by name. `settings` may name only the fields that differ. */
export function toStorageItems(records) {
  return Object.entries(records).map(([name, data]) => [
    `sumwell.${name}`,
    JSON.stringify({
      version: 1,
      data: name === 'settings' ? { ...DEFAULT_SETTINGS, ...data } : data,
    }),
  ]);
}

/** Tape entries from `[expression, result, otherFields?]` lines. */
export function createTape(...lines) {
  return lines.map(([expression, result, fields], index) => ({
    id: `entry-${index}`,
    expression,
    result,
    createdAt: NOW.toISOString(),
    editedAt: null,
    note: '',
    error: null,
    ...fields,
  }));
}

export function createToolInputs(toolId, fields) {
  return [{ toolId, fields, updatedAt: NOW.toISOString() }];
}
