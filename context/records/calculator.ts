import * as v from 'valibot';
import { EMPTY_DRAFT, type Draft } from '@/lib/draft';
import { decimalStringSchema, listOf } from '@/lib/schemas';
import { tapeEntrySchema, type TapeEntry } from '@/lib/tape';
import type { RecordDefinition } from './definition';

export interface InputLine {
  draft: Draft;
  /** True after "=", while the display shows the tape's last entry and `draft` is empty. */
  isShowingResult: boolean;
}

export interface MemoryState {
  value: string;
  hasValue: boolean;
}

export const inputLineRecord: RecordDefinition<InputLine> = {
  schema: v.object({
    draft: v.pipe(
      v.object({
        atoms: v.array(v.string()),
        cursor: v.pipe(v.number(), v.integer(), v.minValue(0)),
      }),
      v.check(({ atoms, cursor }) => cursor <= atoms.length),
    ),
    isShowingResult: v.boolean(),
  }),
  defaultData: { draft: EMPTY_DRAFT, isShowingResult: false },
  isWriteDeferred: true,
};

export const tapeRecord: RecordDefinition<readonly TapeEntry[]> = {
  schema: listOf(tapeEntrySchema),
  defaultData: [],
};

export const memoryRecord: RecordDefinition<MemoryState> = {
  schema: v.object({ value: decimalStringSchema, hasValue: v.boolean() }),
  defaultData: { value: '0', hasValue: false },
};
