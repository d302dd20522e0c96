import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Deferred } from '@/components/Deferred';
import { Chip, ChipRow } from '@/components/fields/Chip';
import { FieldFrame, InputBox } from '@/components/fields/FieldFrame';
import { Stepper } from '@/components/fields/Stepper';
import { Text } from '@/components/Text';
import { useLocalization } from '@/context/locale';
import { add, clamp, round, type Decimal } from '@/lib/decimal';
import { formatMagnitude } from '@/lib/number-format/magnitude';
import { asMoney, asNumber, asPercent, type Quantity } from '@/lib/quantity';
import { getCurrencySymbol } from '@/lib/regions';
import type { NumberField } from '@/tools/framework';
import { FocusedViewContext } from './FormScrollView';
import { NumberInput, type NumberInputProps } from './NumberInput';

interface NumberControlProps extends NumberInputProps {
  /** A choice of unit, drawn at the end of the box. */
  unitSelect?: ReactNode;
}

const PERCENT_SIGN = '%';

function toPresetQuantity({ format, currency }: NumberField, preset: string): Quantity {
  if (format === 'percent') return asPercent(preset, 4);
  return format === 'money'
    ? asMoney(preset, { currency, decimals: preset.includes('.') ? 2 : 0 })
    : asNumber(preset);
}

export function NumberControl({ unitSelect, ...inputProps }: NumberControlProps): ReactNode {
  const { formField, focus, actions } = inputProps;
  const { t, locale, currency } = useLocalization();
  const focusedViewRef = use(FocusedViewContext);
  const { path, field, text, error } = formField;
  const value = formField.value as Decimal;
  const label = t(field.label);
  const isFocused = focus !== undefined;
  // An expression, or a number with more places than the field keeps, shows the value in use.
  const showsValue =
    text !== '' && text !== '-' && !error && !(/^-?\d+\.?\d*$/.test(text) && value.eq(text));
  const magnitude =
    field.format === 'money' && isFocused ? formatMagnitude(value, locale) : undefined;
  const hint = showsValue
    ? `= ${t(asNumber(value))}`
    : (magnitude ?? (field.hint && t(field.hint)));
  const unit = field.unit
    ? t(field.unit)
    : field.format === 'percent' && !unitSelect && PERCENT_SIGN;
  const step = (change: number): void =>
    actions.setText(path, clamp(add(round(value), change), field.min, field.max).toFixed());

  const box = (
    <InputBox
      isFocused={isFocused}
      isInvalid={error !== undefined}
      style={field.hasStepper && styles.steppedBox}
    >
      {field.format === 'money' && (
        <Text variant="title" color="accent">
          {getCurrencySymbol(field.currency ?? currency, locale.region)}
        </Text>
      )}
      <NumberInput {...inputProps} />
      {unit && (
        <Text variant="control" color="muted" style={styles.unit}>
          {unit}
        </Text>
      )}
      {unitSelect && <View style={styles.unit}>{unitSelect}</View>}
    </InputBox>
  );

  return (
    <View ref={isFocused ? focusedViewRef : undefined} collapsable={false}>
      <FieldFrame label={label} hint={hint} error={error && t(error)}>
        {field.hasStepper ? (
          <Stepper
            label={label}
            canDecrease={value.gt(field.min)}
            canIncrease={value.lt(field.max)}
            onStep={step}
          >
            {box}
          </Stepper>
        ) : (
          box
        )}
        {field.presets && field.presets.length > 0 && (
          <Deferred>
            <ChipRow>
              {field.presets.map((preset) => (
                <Chip
                  key={preset}
                  label={t(toPresetQuantity(field, preset))}
                  isSelected={text !== '' && value.eq(preset)}
                  onPress={() => actions.setText(path, preset)}
                />
              ))}
            </ChipRow>
          </Deferred>
        )}
      </FieldFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  steppedBox: { flex: 1, minHeight: 0, paddingHorizontal: 0 },
  unit: { maxWidth: '50%' },
});
