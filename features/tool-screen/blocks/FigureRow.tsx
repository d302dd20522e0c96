import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SPACING, TOUCH_TARGET } from '@/constants/tokens';
import { useLocalization } from '@/context/locale';
import { getShownValue } from '@/lib/quantity';
import type { Figure } from '@/tools/framework';

/** Called when the user taps a figure, to copy it or send it on. */
export const FigurePressContext = createContext<(figure: Figure) => void>(() => undefined);

interface FigureRowProps {
  figure: Figure;
  /** A colour key before the label. */
  marker?: ReactNode;
  /** Drawn before the value; the value that is sent on has no sign. */
  sign?: '−' | '+';
  isTotal?: boolean;
}

export function FigureRow({ figure, marker, sign, isTotal }: FigureRowProps): ReactNode {
  const { t } = useLocalization();
  const onPress = use(FigurePressContext);
  const label = t(figure.label);
  const value = (sign ?? '') + t(figure.value);
  const content = (
    <>
      {marker}
      <View style={styles.texts}>
        <View style={styles.labels}>
          <Text variant={isTotal ? 'strong' : 'body'} color={isTotal ? 'text' : 'muted'}>
            {label}
          </Text>
          {figure.detail && (
            <Text variant="small" color="muted">
              {t(figure.detail)}
            </Text>
          )}
        </View>
        <Text
          variant={isTotal ? 'figure' : 'strong'}
          color={isTotal ? 'accent' : 'text'}
          align="right"
          style={styles.value}
        >
          {value}
        </Text>
      </View>
    </>
  );
  if (!getShownValue(figure.value))
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  return (
    <Touchable
      label={[label, figure.detail && t(figure.detail), value].filter(Boolean).join(', ')}
      onPress={() => onPress(figure)}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm + 2,
    paddingVertical: SPACING.sm,
  },
  // A value too long to share the line wraps below its label.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  labels: { flexGrow: 1, flexBasis: '42%' },
  value: { marginLeft: 'auto', maxWidth: '100%' },
});
