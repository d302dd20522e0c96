import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { useHasLargeText } from '@/components/hooks/useFontScale';
import { IconTile } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SPACING } from '@/constants/tokens';
import { useLocalization } from '@/context/locale';
import type { SavedFormula } from '@/context/records/formulas';
import { formatSavedFormula } from '@/lib/formulas';
import { asLiteral } from '@/lib/quantity';

interface FormulaRowProps {
  formula: SavedFormula;
  onRun: () => void;
  onShowActions: () => void;
}

export function FormulaRow({ formula, onRun, onShowActions }: FormulaRowProps): ReactNode {
  const { t, locale } = useLocalization();
  const hasLargeText = useHasLargeText();
  const expressionText = formatSavedFormula(formula.expression, locale);
  return (
    <Card style={styles.card}>
      <Touchable
        label={formula.name}
        accessibilityHint={expressionText}
        onPress={onRun}
        style={styles.summary}
      >
        {!hasLargeText && <IconTile name="flask-outline" />}
        <View style={styles.texts}>
          <Text variant="heading">{formula.name}</Text>
          <Text variant="caption" color="muted">
            {expressionText}
          </Text>
        </View>
      </Touchable>
      <IconButton
        variant="plain"
        icon="ellipsis-horizontal"
        iconColor="muted"
        label={t('formulas.actionsFor', { name: asLiteral(formula.name) })}
        onPress={onShowActions}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: SPACING.xs },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.md,
  },
  texts: { flex: 1, gap: 2 },
});
