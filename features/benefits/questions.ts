/** The wizard's steps, and the household that their answers describe. */
import { MAX_AGE, MAX_HOUSEHOLD_SIZE, listStates, type Household } from '@/lib/benefits';
import { add, type Decimal } from '@/lib/decimal';
import { asMessage, asNumber, type Displayable } from '@/lib/quantity';
import { getPlaceKey } from '@/lib/regions';
import {
  choiceField,
  integerField,
  moneyField,
  toggleField,
  type EnteredValues,
  type Fields,
  type Inputs,
  type NumberField,
} from '@/tools/framework';
import { readForm, type FormField } from '@/tools/framework/form';

export const STEP_IDS = ['state', 'household', 'income', 'expenses', 'facts'] as const;

export type StepId = (typeof STEP_IDS)[number];

export interface Answers {
  fieldsByStep: Record<StepId, FormField[]>;
  /** The first step with a missing or invalid answer. */
  incompleteStep?: StepId;
  /** Defined when every step is complete. */
  household?: Household;
}

const MIN_APPLICANT_AGE = '14';
/** `findBenefits` takes the first adult after the applicant as the spouse. */
const MIN_SPOUSE_AGE = '18';
const MAX_MONTHLY_AMOUNT = '1000000';

const MARRIAGE_FIELDS = {
  isMarried: toggleField({ label: 'benefits.field.isMarried', default: false }),
};

export const INCOME_FIELDS = {
  earnings: monthlyField('benefits.field.earnings'),
  spouseEarnings: monthlyField('benefits.field.spouseEarnings', { when: { isMarried: true } }),
  socialSecurity: monthlyField('benefits.field.socialSecurity', { isOptional: true }),
  otherIncome: monthlyField('benefits.field.otherIncome', {
    isOptional: true,
    hint: 'benefits.field.otherIncomeHint',
  }),
};

const EXPENSE_FIELDS = {
  rent: monthlyField('benefits.field.rent', { isOptional: true }),
  childcare: monthlyField('benefits.field.childcare', { isOptional: true }),
  paysHeatingOrCooling: toggleField({
    label: 'benefits.field.paysHeatingOrCooling',
    default: false,
  }),
};

const FACT_FIELDS = {
  isPregnant: toggleField({ label: 'benefits.field.isPregnant', default: false }),
  isDisabled: toggleField({ label: 'benefits.field.isDisabled', default: false }),
};

type AnswerInputs = Inputs<
  typeof MARRIAGE_FIELDS & typeof INCOME_FIELDS & typeof EXPENSE_FIELDS & typeof FACT_FIELDS
> & { state: string };

function monthlyField(label: string, settings?: Partial<NumberField>): NumberField {
  return moneyField({ label, max: MAX_MONTHLY_AMOUNT, ...settings });
}

/** No state is preselected, since a wrong one would change most results. */
function getStateFields(): Fields {
  const options = listStates().map(({ id }) => ({ id, label: getPlaceKey('US', id) }));
  return { state: choiceField({ label: 'benefits.field.state', options, default: '' }) };
}

function getAgeField(index: number, isMarried: boolean): NumberField {
  const settings = { max: String(MAX_AGE), isHalfWidth: true };
  if (index === 0) {
    return integerField({ ...settings, label: 'benefits.field.yourAge', min: MIN_APPLICANT_AGE });
  }
  if (index === 1 && isMarried) {
    return integerField({ ...settings, label: 'benefits.field.spouseAge', min: MIN_SPOUSE_AGE });
  }
  const label = asMessage('benefits.field.personAge', { number: asNumber(index + 1) });
  return integerField({ ...settings, label });
}

function getHouseholdFields(entered: EnteredValues): Fields {
  const isMarried = entered.isMarried === 'true';
  const minSize = isMarried ? 2 : 1;
  const size = integerField({
    label: 'benefits.field.size',
    min: String(minSize),
    max: String(MAX_HOUSEHOLD_SIZE),
    default: String(minSize),
    hasStepper: true,
  });
  const { fields, inputs } = readForm({ size }, entered);
  const ageCount = fields.some(isIncomplete) ? minSize : (inputs.size as Decimal).toNumber();
  const ageFields = Array.from({ length: ageCount }, (_, index) => [
    `age${index}`,
    getAgeField(index, isMarried),
  ]);
  return { ...MARRIAGE_FIELDS, size, ...Object.fromEntries(ageFields) };
}

function isUnanswered({ isMissing, field, text }: FormField): boolean {
  return isMissing || (field.type === 'choice' && text === '');
}

export function isIncomplete(formField: FormField): boolean {
  return isUnanswered(formField) || formField.error !== undefined;
}

function getUnansweredError({ field }: FormField): Displayable {
  if (field.type !== 'number') return 'benefits.error.noState';
  const params = { zero: asNumber(0) };
  if (field.format === 'money') return asMessage('benefits.error.noAmount', params);
  return field.min === '0' ? asMessage('benefits.error.noAge', params) : 'benefits.error.noNumber';
}

/** Gives each unanswered field an error that says what to enter. */
export function flagUnanswered(fields: readonly FormField[]): FormField[] {
  return fields.map((formField) =>
    isUnanswered(formField) ? { ...formField, error: getUnansweredError(formField) } : formField,
  );
}

function toHousehold(inputs: AnswerInputs, householdFields: readonly FormField[]): Household {
  return {
    state: inputs.state,
    ages: householdFields
      .filter(({ path }) => path.startsWith('age'))
      .map(({ value }) => (value as Decimal).toNumber()),
    isMarried: inputs.isMarried,
    monthlyEarnedIncome: add(inputs.earnings, inputs.spouseEarnings),
    monthlyEarnedIncomeOfSpouse: inputs.spouseEarnings,
    monthlySocialSecurity: inputs.socialSecurity,
    monthlyOtherIncome: inputs.otherIncome,
    monthlyRent: inputs.rent,
    monthlyChildcareCost: inputs.childcare,
    paysHeatingOrCooling: inputs.paysHeatingOrCooling,
    isPregnant: inputs.isPregnant,
    isDisabled: inputs.isDisabled,
  };
}

export function readAnswers(entered: EnteredValues): Answers {
  const definitions: Record<StepId, Fields> = {
    state: getStateFields(),
    household: getHouseholdFields(entered),
    income: INCOME_FIELDS,
    expenses: EXPENSE_FIELDS,
    facts: FACT_FIELDS,
  };
  // One form, so that a field's `when` can name an answer from an earlier step.
  const { fields, inputs } = readForm(Object.assign({}, ...Object.values(definitions)), entered);
  const fieldsByStep = Object.fromEntries(
    STEP_IDS.map((step) => [step, fields.filter(({ path }) => path in definitions[step])]),
  ) as Answers['fieldsByStep'];
  const incompleteStep = STEP_IDS.find((step) => fieldsByStep[step].some(isIncomplete));
  if (incompleteStep) return { fieldsByStep, incompleteStep };
  return { fieldsByStep, household: toHousehold(inputs as AnswerInputs, fieldsByStep.household) };
}
