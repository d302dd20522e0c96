import { DEFAULT_SETTINGS, createTape } from '@/test-support/records';
import { createTestServices, readStoredRecord } from '@/test-support/services';
import { openDatabase } from './database';

const tape = createTape(['2+3', '5'], ['ans*2', '10']);
const memory = { value: '50', hasValue: true };

const waitForWrites = () => new Promise(setImmediate);

test('opening writes nothing', async () => {
  const services = createTestServices();
  await openDatabase(services);
  await waitForWrites();
  expect(services.storage.items.size).toBe(0);
});

test('a change is there after reopening', async () => {
  const services = createTestServices();
  (await openDatabase(services)).tape.setState(tape);
  await waitForWrites();
  expect((await openDatabase(services)).tape.getState()).toEqual(tape);
});

test('a corrupt record costs no other', async () => {
  const services = createTestServices({ memory });
  services.storage.items.set('sumwell.tape', '{"vers');
  const database = await openDatabase(services);
  expect([database.tape.getState(), database.memory.getState()]).toEqual([[], memory]);
});

test.each([
  null,
  { ...tape[0], result: 'NaN' },
  { ...tape[0], result: 'abc' },
  { ...tape[0], result: '1e9999' },
  { ...tape[0], createdAt: 'yesterday' },
])('bad tape entry %# costs no other', async (badEntry) => {
  const database = await openDatabase(createTestServices({ tape: [badEntry, ...tape] }));
  expect(database.tape.getState()).toEqual(tape);
});

test('one bad setting costs no other', async () => {
  const database = await openDatabase(
    createTestServices({ settings: { language: 'xx', mode: 'night' } }),
  );
  expect(database.settings.getState()).toMatchObject({ language: 'en', mode: 'night' });
});

test('a draft whose cursor is out of range is dropped', async () => {
  const inputLine = { draft: { atoms: ['1'], cursor: 5 }, isShowingResult: false };
  const database = await openDatabase(createTestServices({ inputLine }));
  expect(database.inputLine.getState().draft.atoms).toEqual([]);
});

test('after a failed read, that record is left alone and the others are still saved', async () => {
  const services = createTestServices({ tape });
  services.storage.unreadableKeys.add('sumwell.tape');
  const database = await openDatabase(services);
  database.tape.setState(createTape(['1', '1']));
  database.memory.setState(memory);
  await waitForWrites();
  expect([readStoredRecord(services, 'tape'), readStoredRecord(services, 'memory')]).toEqual([
    tape,
    memory,
  ]);
});

test('a change whose write failed is saved with the next change to any record', async () => {
  const services = createTestServices();
  const database = await openDatabase(services);
  services.storage.isFailingWrites = true;
  database.tape.setState(tape);
  await waitForWrites();
  services.storage.isFailingWrites = false;
  database.memory.setState(memory);
  await waitForWrites();
  expect(readStoredRecord(services, 'tape')).toEqual(tape);
});

describe('clearAll', () => {
  test('removes every key of the app, queued writes and damaged copies included', async () => {
    const services = createTestServices({ tape });
    services.storage.items.set('sumwell.memory.damaged.1', '{').set('other.key', '1');
    const database = await openDatabase(services);
    database.memory.setState(memory);
    await database.clearAll();
    await waitForWrites();
    expect([...services.storage.items.keys()]).toEqual(['other.key']);
  });

  test('restores the defaults', async () => {
    const database = await openDatabase(createTestServices({ tape, settings: { language: 'hi' } }));
    await database.clearAll();
    expect(database.tape.getState()).toEqual([]);
    expect(database.settings.getState()).toMatchObject(DEFAULT_SETTINGS);
  });

  test('is not undone by a write that failed before it', async () => {
    const services = createTestServices();
    const database = await openDatabase(services);
    services.storage.isFailingWrites = true;
    database.tape.setState(tape);
    await waitForWrites();
    services.storage.isFailingWrites = false;
    await database.clearAll();
    database.memory.setState(memory);
    await waitForWrites();
    expect(readStoredRecord(services, 'tape')).toBeUndefined();
  });

  test('makes an unreadable record writable again', async () => {
    const services = createTestServices({ tape });
    services.storage.unreadableKeys.add('sumwell.memory');
    const database = await openDatabase(services);
    await database.clearAll();
    database.memory.setState(memory);
    await waitForWrites();
    expect(readStoredRecord(services, 'memory')).toEqual(memory);
  });

  test('keeps the data when storage refuses', async () => {
    const services = createTestServices({ tape });
    const database = await openDatabase(services);
    services.storage.isFailingWrites = true;
    await expect(database.clearAll()).rejects.toThrow('isFailingWrites');
    expect(database.tape.getState()).toEqual(tape);
  });
});
