import { useEffect, useEffectEvent, useState } from 'react';
import { useToolInputs } from '@/features/tool-screen/useToolState';
import type { EnteredValues } from '@/tools/framework';
import { STEP_IDS, readAnswers, type Answers, type StepId } from './questions';

export const TOOL_ID = 'benefits-finder';

interface Wizard extends Answers {
  entered: EnteredValues;
  setEntered: (entered: EnteredValues) => void;
  /** Undefined while the results show. */
  step: StepId | undefined;
  openStep: (step: StepId | undefined) => void;
  /** True when `goForward` leads to the results. */
  isLastStep: boolean;
  goForward: () => void;
  /** Undefined where Back leaves the screen. */
  goBackward: (() => void) | undefined;
}

/**
 * The stored answers and the position in the wizard. After the results have shown once, the screen
 * opens on them, and a changed step returns to them. `sentEarnings` replaces the stored earnings.
 */
export function useWizard(sentEarnings: string | undefined): Wizard {
  const [entered, setEntered] = useToolInputs(TOOL_ID);
  const answers = readAnswers(entered);
  const hasFinished = entered.hasFinished === 'true';
  const [step, openStep] = useState<StepId | undefined>(() => {
    if (!hasFinished) return STEP_IDS[0];
    return answers.incompleteStep ?? (sentEarnings === undefined ? undefined : 'income');
  });

  const placeSentEarnings = useEffectEvent(() => {
    if (sentEarnings !== undefined) setEntered({ ...entered, earnings: sentEarnings });
  });
  useEffect(() => placeSentEarnings(), []);

  // The results need complete answers, which they lose when the answers are cleared.
  const shownStep = step ?? answers.incompleteStep;
  if (shownStep !== step) openStep(shownStep);

  const stepIndex = shownStep ? STEP_IDS.indexOf(shownStep) : -1;
  const nextStep = hasFinished ? answers.incompleteStep : STEP_IDS[stepIndex + 1];
  const returnsToResults = hasFinished && shownStep !== undefined && !answers.incompleteStep;
  const previousStep = returnsToResults ? undefined : STEP_IDS[stepIndex - 1];

  return {
    ...answers,
    entered,
    setEntered,
    step: shownStep,
    openStep,
    isLastStep: nextStep === undefined,
    goForward() {
      if (!nextStep) setEntered({ ...entered, hasFinished: 'true' });
      openStep(nextStep);
    },
    goBackward: returnsToResults || previousStep ? () => openStep(previousStep) : undefined,
  };
}
