import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { RADII, SPACING } from '@/constants/tokens';
import { useRecord } from '@/context/app';
import { useLocalization } from '@/context/locale';
import { createStyles } from '@/context/theme';
import { asNumber } from '@/lib/quantity';

const MEMORY_SYMBOL = 'M';

export function MemoryBadge(): ReactNode {
  const styles = useStyles();
  const { t } = useLocalization();
  const { value, hasValue } = useRecord('memory');
  if (!hasValue) return null;
  return (
    <View
      accessible
      aria-label={t('calculator.memory', { value: asNumber(value) })}
      style={styles.badge}
    >
      <Text variant="small" color="onFill" maxFontSizeMultiplier={1.3}>
        {`${MEMORY_SYMBOL} ${t(asNumber(value))}`}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '45%',
    marginTop: SPACING.sm + 2,
    paddingHorizontal: SPACING.sm + 2,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.md,
    backgroundColor: colors.onFillBorder,
  },
}));
