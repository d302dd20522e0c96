import * as v from 'valibot';
import { createFakeStorage } from '@/dev/fakeStorage';
import { NOW } from '@/test-support/records';
import { createRecordFile } from './recordFile';

const KEY = 'count';
const BACKUP_KEY = `count.damaged.${NOW.getTime()}`;

const encode = (data, version = 1) => JSON.stringify({ version, data });

function createFile(storedText) {
  const storage = createFakeStorage();
  if (storedText !== undefined) storage.items.set(KEY, storedText);
  const onProblem = jest.fn();
  const file = createRecordFile({
    key: KEY,
    schema: v.number(),
    storage,
    getNow: () => NOW,
    onProblem,
  });
  const write = (data) => {
    file.write(data);
    return file.waitForWrites();
  };
  return { file, write, storage, onProblem };
}

test('a written value is read back', async () => {
  const { file, write } = createFile();
  await write(5);
  expect(await file.read()).toBe(5);
});

describe.each(['{"version":1,"da', '', 'null', encode('five')])('the corrupt text %j', (text) => {
  test('reads as nothing', async () => {
    expect(await createFile(text).file.read()).toBeUndefined();
  });

  test('is copied before it is replaced', async () => {
    const { file, write, storage } = createFile(text);
    await file.read();
    await write(5);
    expect(Object.fromEntries(storage.items)).toEqual({ [KEY]: encode(5), [BACKUP_KEY]: text });
  });
});

test('a record that could not be read is reported and never overwritten', async () => {
  const { file, write, storage, onProblem } = createFile(encode(5));
  storage.unreadableKeys.add(KEY);
  await file.read();
  await write(0);
  expect(storage.items.get(KEY)).toBe(encode(5));
  expect(onProblem).toHaveBeenCalledWith('unreadable');
});

test.each([encode(5, 2), '{"version":2,"rows":[5]}'])(
  'the newer record %s is neither used nor overwritten',
  async (text) => {
    const { file, write, storage } = createFile(text);
    expect(await file.read()).toBeUndefined();
    await write(0);
    expect(storage.items.get(KEY)).toBe(text);
  },
);

test('a failed write is reported and leaves the stored value', async () => {
  const { write, storage, onProblem } = createFile(encode(5));
  storage.isFailingWrites = true;
  await write(6);
  expect(storage.items.get(KEY)).toBe(encode(5));
  expect(onProblem).toHaveBeenCalledWith('writeFailed');
});

test('writing resumes after a failure', async () => {
  const { write, storage } = createFile();
  storage.isFailingWrites = true;
  await write(6);
  storage.isFailingWrites = false;
  await write(7);
  expect(storage.items.get(KEY)).toBe(encode(7));
});

test('writes wait for a slow one, and only the latest of them is stored', async () => {
  const { file, storage } = createFile();
  let finishSlowWrite;
  const setItem = jest
    .spyOn(storage, 'setItem')
    .mockImplementationOnce(() => new Promise((resolve) => (finishSlowWrite = resolve)));
  for (const value of [1, 2, 3]) {
    file.write(value);
    await new Promise(setImmediate);
  }
  expect(setItem).toHaveBeenCalledTimes(1);

  finishSlowWrite();
  await file.waitForWrites();

  expect(setItem.mock.calls.map(([, text]) => text)).toEqual([encode(1), encode(3)]);
});

test('a value that Android could not read back is refused, and the stored one stays', async () => {
  const { write, storage, onProblem } = createFile(encode(1));

  await write('√'.repeat(700_000));

  expect([storage.items.get(KEY), onProblem.mock.calls]).toEqual([encode(1), [['writeFailed']]]);
});
