import type * as v from 'valibot';

/** One type of stored record. Its name in `createRecordDefinitions` is its storage key. */
export interface RecordDefinition<T> {
  schema: v.GenericSchema<unknown, T>;
  defaultData: T;
  /** True for a record that changes with each key press, so that drawing comes before writing. */
  isWriteDeferred?: boolean;
}
