/** One storage key that holds `{ version, data }`. It never destroys what it cannot read. */
import { dequal } from 'dequal';
import * as v from 'valibot';
import type { KeyValueStorage } from './keyValueStorage';

const FORMAT_VERSION = 1;

/** Android can write a value of over 2 MB but cannot read it back. */
const MAX_RECORD_BYTES = 1_900_000;

/** `unreadable`: the stored record could not be fetched or is from a newer app, so it is left alone. */
export type StorageProblem = 'unreadable' | 'writeFailed';

export interface RecordFile<T> {
  /** Resolves to undefined when nothing usable is stored. Never rejects. */
  read: () => Promise<T | undefined>;
  /** Queues a write. Writes run one at a time, and only the latest queued value is written. */
  write: (data: T) => void;
  /** Queues the value whose write failed, if there is one. */
  retryWrite: () => void;
  waitForWrites: () => Promise<void>;
  /** Call after the key has been removed from storage. */
  reset: () => void;
}

interface RecordFileOptions<T> {
  key: string;
  schema: v.GenericSchema<unknown, T>;
  storage: KeyValueStorage;
  getNow: () => Date;
  onProblem: (problem: StorageProblem) => void;
}

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.number(), data: v.optional(v.unknown()) }),
);

export function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

export function createRecordFile<T>(options: RecordFileOptions<T>): RecordFile<T> {
  const { key, schema, storage, getNow, onProblem } = options;
  let isReadOnly = false;
  /** Stored text that was read only in part, or not at all. It is copied before it is replaced. */
  let damagedText: string | undefined;
  /** The latest value, until it is in storage. */
  let unsavedWrite: { data: T } | undefined;
  let writeChain = Promise.resolve();

  function refuseWrites(): undefined {
    isReadOnly = true;
    onProblem('unreadable');
    return undefined;
  }

  function decode(text: string | null): T | undefined {
    if (text === null) return undefined;
    const envelope = v.safeParse(envelopeSchema, text);
    if (envelope.success && envelope.output.version > FORMAT_VERSION) return refuseWrites();
    const storedData = envelope.success ? envelope.output.data : undefined;
    const record = v.safeParse(schema, storedData);
    if (!record.success || !dequal(record.output, storedData)) damagedText = text;
    return record.success ? record.output : undefined;
  }

  async function writeQueued(): Promise<void> {
    const pendingWrite = unsavedWrite;
    if (!pendingWrite) return;
    if (damagedText !== undefined) {
      await storage.setItem(`${key}.damaged.${getNow().getTime()}`, damagedText);
      damagedText = undefined;
    }
    const text = JSON.stringify({ version: FORMAT_VERSION, data: pendingWrite.data });
    if (countBytes(text) > MAX_RECORD_BYTES)
      throw new RangeError(`Record "${key}" exceeds ${MAX_RECORD_BYTES} bytes`);
    await storage.setItem(key, text);
    if (unsavedWrite === pendingWrite) unsavedWrite = undefined;
  }

  function queueWrite(): void {
    if (!unsavedWrite) return;
    writeChain = writeChain.then(writeQueued).catch(() => onProblem('writeFailed'));
  }

  return {
    read: () => storage.getItem(key).then(decode, refuseWrites),
    write(data) {
      if (isReadOnly) return onProblem('unreadable');
      unsavedWrite = { data };
      queueWrite();
    },
    retryWrite: queueWrite,
    waitForWrites: () => writeChain,
    reset() {
      isReadOnly = false;
      damagedText = undefined;
      unsavedWrite = undefined;
    },
  };
}
