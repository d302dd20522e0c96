import type { ReactNode } from 'react';
import { ListCard, Section } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useLocalization } from '@/context/locale';
import { type Household } from '@/lib/benefits';
import { sum, type Decimal } from '@/lib/decimal';
import { asCount } from '@/lib/quantity';
import { getPlaceKey } from '@/lib/regions';
import { listNumberFields } from '@/tools/framework/form';
import { STEP_IDS, type Answers, type StepId } from './questions';
import { STEP_ICONS } from './stepIcons';
import { asDollars } from './summary';

interface AnswerListProps {
  household: Household;
  fieldsByStep: Answers['fieldsByStep'];
  onChange: (step: StepId) => void;
}

const TITLE_KEYS: Record<StepId, string> = {
  state: 'benefits.field.state',
  household: 'benefits.answers.household',
  income: 'field.monthlyIncome',
  expenses: 'field.monthlyExpenses',
  facts: 'benefits.answers.facts',
};

/** One row per step, which opens that step. */
export function AnswerList({ household, fieldsByStep, onChange }: AnswerListProps): ReactNode {
  const { t } = useLocalization();
  const formatTotal = (step: StepId): string =>
    t(asDollars(sum(listNumberFields(fieldsByStep[step]).map(({ value }) => value as Decimal))));
  const facts = fieldsByStep.facts.filter(({ value }) => value).map(({ field }) => t(field.label));
  const summaries: Record<StepId, string | undefined> = {
    state: t(getPlaceKey('US', household.state)),
    household: t(asCount('benefits.answers.people', household.ages.length)),
    income: formatTotal('income'),
    expenses: formatTotal('expenses'),
    facts: facts.join('\n') || t('benefits.answers.none'),
  };
  return (
    <Section title={t('benefits.answers.title')}>
      <ListCard>
        {STEP_IDS.map((step) => (
          <ListRow
            key={step}
            icon={STEP_ICONS[step]}
            title={t(TITLE_KEYS[step])}
            subtitle={summaries[step]}
            trailingIcon="create-outline"
            onPress={() => onChange(step)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
