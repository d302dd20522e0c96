import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADII, SPACING } from '@/constants/tokens';
import { useLocalization } from '@/context/locale';
import { createStyles } from '@/context/theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** Marks a feature that is locked until the user subscribes. */
export function ProBadge(): ReactNode {
  const styles = useStyles();
  const { t } = useLocalization();
  return (
    <View style={styles.badge}>
      <Icon name="lock-closed" size="xs" color="warning" />
      <Text variant="small" color="warning" maxFontSizeMultiplier={1.3}>
        {t('common.pro')}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.warningTint,
  },
}));
