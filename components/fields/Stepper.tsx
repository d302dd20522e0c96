import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/tokens';
import { useLocalization } from '@/context/locale';
import { asLiteral } from '@/lib/quantity';
import { IconButton } from '../Button';

interface StepperProps {
  label: string;
  canDecrease: boolean;
  canIncrease: boolean;
  onStep: (step: 1 | -1) => void;
  /** The value, between the buttons. */
  children: ReactNode;
}

export function Stepper({
  label,
  canDecrease,
  canIncrease,
  onStep,
  children,
}: StepperProps): ReactNode {
  const { t } = useLocalization();
  const name = asLiteral(label);
  return (
    <View style={styles.row}>
      <IconButton
        variant="tinted"
        icon="remove"
        label={t('form.decrease', { name })}
        disabled={!canDecrease}
        onPress={() => onStep(-1)}
      />
      {children}
      <IconButton
        variant="tinted"
        icon="add"
        label={t('form.increase', { name })}
        disabled={!canIncrease}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + 2 },
});
