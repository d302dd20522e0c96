import { dequal } from 'dequal';
import { memo, type ReactNode } from 'react';
import { FieldFrame } from '@/components/fields/FieldFrame';
import { SegmentedControl } from '@/components/fields/SegmentedControl';
import { Select, SelectField } from '@/components/fields/SelectField';
import { useStableCallback } from '@/components/hooks/useStableCallback';
import { sortOptions } from '@/components/sheets/OptionSheet';
import { useLocalization } from '@/context/locale';
import type { Displayable } from '@/lib/quantity';
import type { ChoiceField } from '@/tools/framework';
import type { FormField } from '@/tools/framework/form';
import type { FieldActions } from './useFormController';

/** Up to this many options, with this many characters in all, fit one row of segments. */
const MAX_SEGMENT_COUNT = 3;
const MAX_SEGMENT_CHARACTERS = 32;

interface ChoiceViewProps {
  field: Omit<ChoiceField, 'conversions'>;
  selectedId: string;
  error: Displayable | undefined;
  onSelect: (id: string) => void;
}

// Fields are rebuilt on each key press, so a list of 200 countries is compared by value.
const ChoiceView = memo(function ChoiceView({
  field,
  selectedId,
  error,
  onSelect,
}: ChoiceViewProps): ReactNode {
  const { t, locale } = useLocalization();
  const translated = field.options.map(({ id, label }) => ({ id, label: t(label) }));
  const options = field.isSearchable ? sortOptions(translated, locale.language) : translated;
  const selectProps = { label: t(field.label), options, selectedId, onSelect };
  const messages = { hint: field.hint && t(field.hint), error: error && t(error) };
  if (field.unitOf) return <Select isMuted {...selectProps} />;

  const characterCount = options.reduce((total, { label }) => total + label.length, 0);
  const fitsSegments =
    options.length <= MAX_SEGMENT_COUNT && characterCount <= MAX_SEGMENT_CHARACTERS;
  if (!fitsSegments || field.isHalfWidth || field.isSearchable) {
    return <SelectField {...selectProps} {...messages} isSearchable={field.isSearchable} />;
  }
  return (
    <FieldFrame label={selectProps.label} {...messages}>
      <SegmentedControl {...selectProps} />
    </FieldFrame>
  );
}, dequal);

export function ChoiceControl({
  formField,
  actions,
}: {
  formField: FormField<ChoiceField>;
  actions: FieldActions;
}): ReactNode {
  const { conversions, ...field } = formField.field;
  const select = useStableCallback((id: string) => actions.selectOption(formField, id));
  return (
    <ChoiceView
      field={field}
      selectedId={formField.text}
      error={formField.error}
      onSelect={select}
    />
  );
}
