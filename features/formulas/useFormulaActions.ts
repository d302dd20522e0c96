import { showToast } from '@/components/Toast';
import { useDatabase, useServices } from '@/context/app';
import { useLocalization } from '@/context/locale';
import type { SavedFormula } from '@/context/records/formulas';
import { MAX_FORMULA_COUNT } from '@/lib/formulas';
import { createId } from '@/lib/ids';
import { asNumber } from '@/lib/quantity';

type FormulaContent = Pick<SavedFormula, 'name' | 'expression' | 'variables'>;

interface FormulaActions {
  /** At the limit, tells the user so and returns false. */
  checkCapacity: () => boolean;
  /** Replaces `original`, or adds a formula without it. Returns the id. */
  saveFormula: (content: FormulaContent, original?: SavedFormula) => string;
  deleteFormula: (formula: SavedFormula) => void;
}

/** The `toolId` under which the `toolInputs` record holds a formula's last values. */
export function getInputsId(formulaId: string): string {
  return `formula:${formulaId}`;
}

export function useFormulaActions(): FormulaActions {
  const { t } = useLocalization();
  const { clock } = useServices();
  const { formulas, toolInputs, getClearCount } = useDatabase();
  const listOtherFormulas = (id: string): SavedFormula[] =>
    formulas.getState().filter((formula) => formula.id !== id);

  function checkCapacity(): boolean {
    if (formulas.getState().length < MAX_FORMULA_COUNT) return true;
    const text = t('formulas.limitReached', { limit: asNumber(MAX_FORMULA_COUNT) });
    showToast({ tone: 'warning', text });
    return false;
  }

  function saveFormula(content: FormulaContent, original?: SavedFormula): string {
    const now = clock.getNow();
    const updatedAt = now.toISOString();
    const { id, createdAt } = original ?? { id: createId(now), createdAt: updatedAt };
    formulas.setState([...listOtherFormulas(id), { id, ...content, createdAt, updatedAt }]);
    return id;
  }

  function deleteFormula(formula: SavedFormula): void {
    const clearCount = getClearCount();
    const inputs = toolInputs.getState().filter(({ toolId }) => toolId === getInputsId(formula.id));
    formulas.setState(listOtherFormulas(formula.id));
    toolInputs.setState(toolInputs.getState().filter((input) => !inputs.includes(input)));
    const restore = (): void => {
      if (getClearCount() !== clearCount || !checkCapacity()) return;
      formulas.setState([...listOtherFormulas(formula.id), formula]);
      toolInputs.setState([...toolInputs.getState(), ...inputs]);
    };
    showToast({
      text: t('formulas.deleted'),
      action: { label: t('common.undo'), onPress: restore },
    });
  }

  return { checkCapacity, saveFormula, deleteFormula };
}
