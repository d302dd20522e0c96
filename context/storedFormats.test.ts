import { DEFAULT_SETTINGS } from '@/test-support/records';
import { createTestServices } from '@/test-support/services';
import { EVERY_RECORD } from '@/test-support/storedFormats';
import { openDatabase } from './database';
import format1 from './fixtures/format-1.json';
import { createRecordDefinitions } from './records';

const RECORD_NAMES = Object.keys(createRecordDefinitions(DEFAULT_SETTINGS));

const readRecords = (database, names) =>
  Object.fromEntries(names.map((name) => [name, database[name].getState()]));

test('the fixture has every type of record', () => {
  expect(Object.keys(EVERY_RECORD).sort()).toEqual([...RECORD_NAMES].sort());
});

test('format 1 opens whole', async () => {
  const services = createTestServices();
  for (const [key, record] of Object.entries(format1))
    services.storage.items.set(key, JSON.stringify(record));

  expect(readRecords(await openDatabase(services), RECORD_NAMES)).toEqual(EVERY_RECORD);
});

describe.each([
  ['truncated', '{"version":1,"data":[{"id'],
  ['of the wrong type', '{"version":1,"data":7}'],
  ['from a newer version', '{"version":2,"data":{}}'],
])('a record that is %s', (_, storedText) => {
  async function openWithDamage(name) {
    const services = createTestServices(EVERY_RECORD);
    services.storage.items.set(`sumwell.${name}`, storedText);
    return { services, database: await openDatabase(services) };
  }

  test.each(RECORD_NAMES)('costs no other record, when it is %s', async (name) => {
    const { [name]: damagedRecord, ...otherRecords } = EVERY_RECORD;

    const { database } = await openWithDamage(name);

    expect(readRecords(database, Object.keys(otherRecords))).toEqual(otherRecords);
  });

  test.each(RECORD_NAMES)('is still in storage after a change, when it is %s', async (name) => {
    const { services, database } = await openWithDamage(name);

    database[name].setState(EVERY_RECORD[name]);
    await new Promise((resolve) => setTimeout(resolve));

    expect([...services.storage.items.values()]).toContain(storedText);
  });
});
