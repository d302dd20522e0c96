import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { OptionSheet } from '@/components/sheets/OptionSheet';
import { Text } from '@/components/Text';
import { RADII, SPACING } from '@/constants/tokens';
import { useLocalization } from '@/context/locale';
import { createStyles } from '@/context/theme';
import type { Decimal } from '@/lib/decimal';
import { asNumber } from '@/lib/quantity';
import type { NumberField } from '@/tools/framework';
import { findSendTarget, toFieldText } from '@/tools/framework/edits';
import { listNumberFields, type FormField } from '@/tools/framework/form';
import { describeField } from './fields/fieldNames';
import type { FormController } from './fields/useFormController';

/** Places a sent value when the tool opens, and offers to move it until the user changes it. */
export function SentValueBar({ value, form }: { value: Decimal; form: FormController }): ReactNode {
  const styles = useStyles();
  const { t } = useLocalization();
  // The field as it was before the value arrived, so that moving the value can restore it.
  const [target, setTarget] = useState(() => findSendTarget(form.fields));
  const [isMoving, setIsMoving] = useState(false);
  const numberFields = listNumberFields(form.fields);
  const toText = ({ field }: FormField<NumberField>): string => toFieldText(field, value);

  const placeValue = useEffectEvent(() => {
    if (target) form.actions.setText(target.path, toText(target));
  });
  useEffect(() => placeValue(), []);

  if (!target)
    return numberFields.length === 0 && <Notice tone="info" text={t('tool.noNumberField')} />;
  if (form.entered[target.path] !== toText(target) || numberFields.length < 2) return null;

  const moveValue = (path: string): void => {
    const nextTarget = numberFields.find((formField) => formField.path === path);
    if (!nextTarget || path === target.path) return;
    form.actions.setTexts({ [target.path]: target.text, [path]: toText(nextTarget) });
    setTarget(nextTarget);
  };

  return (
    <View style={styles.bar}>
      <Text variant="caption" style={styles.text}>
        {t('tool.valuePlaced', {
          value: asNumber(value),
          field: describeField(target, form.fields),
        })}
      </Text>
      <Button variant="plain" label={t('tool.moveValue')} onPress={() => setIsMoving(true)} />
      {isMoving && (
        <OptionSheet
          title={t('tool.moveValueTo')}
          options={numberFields.map((formField) => ({
            id: formField.path,
            label: t(describeField(formField, form.fields)),
          }))}
          selectedId={target.path}
          onSelect={moveValue}
          onClose={() => setIsMoving(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    borderRadius: RADII.lg,
    backgroundColor: colors.accentTint,
  },
  text: { flex: 1 },
}));
