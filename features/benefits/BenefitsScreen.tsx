import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { useBackButton } from '@/components/hooks/useBackButton';
import { Screen } from '@/components/Screen';
import { showToast } from '@/components/Toast';
import { useDatabase } from '@/context/app';
import { useLocalization } from '@/context/locale';
import { FavouriteButton } from '@/features/tool-screen/FavouriteButton';
import type { Decimal } from '@/lib/decimal';
import { asMoney } from '@/lib/quantity';
import { toFieldText } from '@/tools/framework/edits';
import { AnswerList } from './AnswerList';
import { INCOME_FIELDS } from './questions';
import { Results } from './Results';
import { TOOL_ID, useWizard } from './useWizard';
import { WizardStep } from './WizardStep';

export function BenefitsScreen({ sentValue }: { sentValue?: Decimal }): ReactNode {
  const { t } = useLocalization();
  const { getClearCount } = useDatabase();
  const sentEarnings = sentValue && toFieldText(INCOME_FIELDS.earnings, sentValue);
  const wizard = useWizard(sentEarnings);
  const { step, entered, setEntered, household, fieldsByStep, goBackward } = wizard;
  useBackButton(goBackward !== undefined, () => goBackward?.());

  const clearAnswers = (): void => {
    const clearCount = getClearCount();
    const restoreAnswers = (): void => {
      if (getClearCount() !== clearCount) return;
      setEntered(entered);
      wizard.openStep(undefined);
    };
    setEntered({});
    showToast({
      text: t('benefits.answers.cleared'),
      action: { label: t('common.undo'), onPress: restoreAnswers },
    });
  };

  const sentValueNotice =
    sentValue && entered.earnings === sentEarnings && (step === 'state' || step === 'income')
      ? t('tool.valuePlaced', { value: asMoney(sentValue), field: INCOME_FIELDS.earnings.label })
      : undefined;

  return (
    <Screen
      title={t('benefits.title')}
      action={<FavouriteButton toolId={TOOL_ID} />}
      onBack={goBackward}
    >
      {step && (
        <WizardStep
          key={step}
          step={step}
          fields={fieldsByStep[step]}
          entered={entered}
          setEntered={setEntered}
          notice={sentValueNotice}
          isLast={wizard.isLastStep}
          onNext={wizard.goForward}
          onBack={goBackward}
        />
      )}
      {!step && household && (
        <Results household={household}>
          <AnswerList
            household={household}
            fieldsByStep={fieldsByStep}
            onChange={wizard.openStep}
          />
          <Button
            variant="tinted"
            icon="refresh-outline"
            label={t('benefits.answers.clear')}
            onPress={clearAnswers}
          />
        </Results>
      )}
    </Screen>
  );
}
