/** The calculator's behaviour, over the stored input line, tape and memory. */
import { createRecordStore, type Database, type RecordStore } from '@/context/database';
import { Decimal, add, subtract } from '@/lib/decimal';
import {
  EMPTY_DRAFT,
  applyKey,
  createDraft,
  evaluateDraft,
  exceedsLengthLimit,
  insertAtoms,
  insertValue,
  toExpression,
  type Draft,
  type EditKey,
} from '@/lib/draft';
import type { InputErrorCode } from '@/lib/expression';
import {
  ANSWER,
  completeExpression,
  isNumeralAtom,
  isOperandEnd,
  isOperatorAtom,
} from '@/lib/expression/atoms';
import { createId } from '@/lib/ids';
import type { Services } from '@/services';
import { appendEntry, getResult, inlineAnswer } from '@/lib/tape';

export type MemoryKey = 'MC' | 'M+' | 'M−' | 'MR';

export interface Calculator {
  /** Why the last action was refused; cleared by the next edit. */
  error: RecordStore<InputErrorCode | null>;
  pressKey: (key: EditKey) => void;
  pressMemoryKey: (key: MemoryKey) => void;
  /** "=". Returns the result on display, or undefined when there is none. */
  commit: () => Decimal | undefined;
  insertAtoms: (atoms: readonly string[]) => void;
  /** Returns false when the atoms are refused as too long. */
  replaceAtoms: (atoms: readonly string[]) => boolean;
  moveCursor: (cursor: number) => void;
  /** Takes a value from a tool or the tape. */
  receiveValue: (value: Decimal) => void;
}

const calculators = new WeakMap<Database, Calculator>();

/** Every screen shares one calculator, so a value sent from a tool also clears its error. */
export function getCalculator(database: Database, clock: Services['clock']): Calculator {
  const calculator = calculators.get(database) ?? createCalculator(database, clock);
  calculators.set(database, calculator);
  return calculator;
}

function createCalculator(
  { inputLine, tape, memory }: Database,
  clock: Services['clock'],
): Calculator {
  const error = createRecordStore<InputErrorCode | null>(null);
  inputLine.subscribe(() => error.setState(null));
  const getDraft = (): Draft => inputLine.getState().draft;
  const getAnswer = (): Decimal | undefined => getResult(tape.getState().at(-1));

  function setDraft(draft: Draft): boolean {
    const isAccepted = !exceedsLengthLimit(getDraft(), draft);
    if (isAccepted) inputLine.setState({ draft, isShowingResult: false });
    else error.setState('tooLong');
    return isAccepted;
  }

  /** The draft, or after "=" the finished expression, with `ans` as the value that it had. */
  function reopenDraft(): Draft {
    const entries = tape.getState();
    const lastEntry = entries.at(-1);
    if (!inputLine.getState().isShowingResult || !lastEntry) return getDraft();
    return createDraft(inlineAnswer(lastEntry.expression, getResult(entries.at(-2))));
  }

  function pressKey(key: EditKey): void {
    const continuesAnswer =
      inputLine.getState().isShowingResult && (isOperatorAtom(key) || key === '%');
    if (continuesAnswer) setDraft(applyKey(createDraft(ANSWER), key));
    else setDraft(applyKey(key === 'backspace' ? reopenDraft() : getDraft(), key));
  }

  function commit(): Decimal | undefined {
    const { draft, isShowingResult } = inputLine.getState();
    const answer = getAnswer();
    if (isShowingResult) return answer;
    if (draft.atoms.length === 0) return undefined;
    const evaluation = evaluateDraft(draft, answer);
    if (evaluation.error) {
      error.setState(!answer && draft.atoms.includes(ANSWER) ? 'noAnswer' : evaluation.error);
      return undefined;
    }
    const now = clock.getNow();
    const entry = {
      id: createId(now),
      expression: completeExpression(toExpression(draft)),
      result: evaluation.value.toString(),
      createdAt: now.toISOString(),
      editedAt: null,
      note: '',
      error: null,
    };
    tape.setState(appendEntry(tape.getState(), entry));
    inputLine.setState({ draft: EMPTY_DRAFT, isShowingResult: true });
    return evaluation.value;
  }

  /** As on a desk calculator, M+ and M− first finish the calculation. */
  function accumulate(operate: typeof add): void {
    const result = commit();
    if (!result) return;
    const total = operate(memory.getState().value, result);
    if (total.isFinite()) memory.setState({ value: total.toString(), hasValue: true });
    else error.setState('overflow');
  }

  function pressMemoryKey(key: MemoryKey): void {
    const { value, hasValue } = memory.getState();
    if (key === 'M+') accumulate(add);
    if (key === 'M−') accumulate(subtract);
    if (key === 'MC') memory.setState({ value: '0', hasValue: false });
    if (key === 'MR' && hasValue) setDraft(insertValue(getDraft(), new Decimal(value)));
  }

  /** The value completes a calculation that awaits an operand. A finished one goes to the tape. */
  function receiveValue(value: Decimal): void {
    const draft = getDraft();
    const { atoms, cursor } = draft;
    const awaitsOperand = !isOperandEnd(atoms[cursor - 1]) && !isNumeralAtom(atoms[cursor]);
    if (!awaitsOperand && !atoms.every(isNumeralAtom)) commit();
    setDraft(insertValue(awaitsOperand ? draft : EMPTY_DRAFT, value));
  }

  return {
    error,
    pressKey,
    pressMemoryKey,
    commit,
    receiveValue,
    insertAtoms: (atoms) => setDraft(insertAtoms(getDraft(), atoms)),
    replaceAtoms: (atoms) => setDraft(insertAtoms(EMPTY_DRAFT, atoms)),
    moveCursor(cursor) {
      const { atoms } = reopenDraft();
      // A reopened expression can have more atoms than were shown, so its cursor goes to the end.
      const isReopened = inputLine.getState().isShowingResult;
      setDraft({ atoms, cursor: isReopened ? atoms.length : cursor });
    },
  };
}
