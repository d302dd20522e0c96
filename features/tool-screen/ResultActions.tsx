import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { useCopy } from '@/components/hooks/useCopy';
import { ActionSheet } from '@/components/sheets/ActionSheet';
import { SPACING } from '@/constants/tokens';
import { useLocalization } from '@/context/locale';
import { useSendToCalculator } from '@/features/calculator/useCalculator';
import { ToolPicker } from '@/features/tool-picker/ToolPicker';
import type { Decimal } from '@/lib/decimal';
import { getShownValue } from '@/lib/quantity';
import type { Figure } from '@/tools/framework';

/** Copy and send, as buttons under a result. A result that is not a number can only be copied. */
export const ResultActions = memo(function ResultActions({
  figure,
}: {
  figure: Figure;
}): ReactNode {
  const { t } = useLocalization();
  const copy = useCopy();
  const sendToCalculator = useSendToCalculator();
  const [isPickingTool, setIsPickingTool] = useState(false);
  const value = getShownValue(figure.value);
  return (
    <View style={styles.row}>
      <Button
        variant="tinted"
        icon="copy-outline"
        label={t('tool.copyResult')}
        onPress={() => copy(t(figure.value))}
        style={styles.button}
      />
      {value && (
        <Button
          variant="tinted"
          icon="arrow-redo-outline"
          label={t('tool.sendToTool')}
          onPress={() => setIsPickingTool(true)}
          style={styles.button}
        />
      )}
      {value && (
        <Button
          icon="calculator-outline"
          label={t('tool.sendToCalculator')}
          onPress={() => sendToCalculator(value)}
          style={styles.button}
        />
      )}
      {isPickingTool && <ToolPicker value={value} onClose={() => setIsPickingTool(false)} />}
    </View>
  );
});

/** The same actions in a sheet, for a figure that the user has tapped. */
export function FigureSheet({
  figure,
  onClose,
}: {
  figure: Figure | undefined;
  onClose: () => void;
}): ReactNode {
  const { t } = useLocalization();
  const copy = useCopy();
  const sendToCalculator = useSendToCalculator();
  const [sentValue, setSentValue] = useState<Decimal>();
  const value = getShownValue(figure?.value);
  if (sentValue) return <ToolPicker value={sentValue} onClose={() => setSentValue(undefined)} />;
  if (!figure || !value) return null;
  return (
    <ActionSheet
      title={t(figure.value)}
      actions={[
        { title: t('common.copy'), icon: 'copy-outline', onPress: () => copy(t(figure.value)) },
        {
          title: t('tool.sendToTool'),
          icon: 'arrow-redo-outline',
          onPress: () => setSentValue(value),
        },
        {
          title: t('tool.sendToCalculator'),
          icon: 'calculator-outline',
          onPress: () => sendToCalculator(value),
        },
      ]}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
