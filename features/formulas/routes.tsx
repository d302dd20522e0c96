/** The routes under `/formulas`. A link can open them, so each checks its own access. */
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useRecord } from '@/context/app';
import { useIsSubscriber } from '@/context/entitlement';
import type { SavedFormula } from '@/context/records/formulas';
import { AccentProvider } from '@/context/theme';
import { NotFoundScreen } from '@/features/shell/NotFoundScreen';
import { parseSentValue } from '@/features/tool-screen/sentValue';
import { UpgradeScreen } from '@/features/upgrade/UpgradeScreen';
import { FormulaEditor } from './FormulaEditor';
import { FormulaRunner } from './FormulaRunner';
import { TOOL_ID } from './navigation';

function useFormulaParams(): { id?: string; value?: string; formula?: SavedFormula } {
  const { id, value } = useLocalSearchParams<{ id?: string; value?: string }>();
  const formula = useRecord('formulas', (formulas) => formulas.find((item) => item.id === id));
  return { id, value, formula };
}

/** `/formulas/<id>?value=<decimal>`. A stored formula runs without a subscription. */
export function FormulaRoute(): ReactNode {
  const { value, formula } = useFormulaParams();
  if (!formula) return <NotFoundScreen />;
  return (
    <AccentProvider key={`${formula.id} ${value}`} accent="violet">
      <FormulaRunner formula={formula} sentValue={parseSentValue(value)} />
    </AccentProvider>
  );
}

/** `/formulas/editor?id=<id>`, or without `id` for a new formula. */
export function FormulaEditorRoute(): ReactNode {
  const { id, value, formula } = useFormulaParams();
  if (!useIsSubscriber()) return <UpgradeScreen featureId={TOOL_ID} />;
  if (id !== undefined && !formula) return <NotFoundScreen />;
  return (
    <AccentProvider key={id} accent="violet">
      <FormulaEditor original={formula} value={value} />
    </AccentProvider>
  );
}
