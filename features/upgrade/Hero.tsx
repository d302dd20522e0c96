import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GradientCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { IconName } from '@/constants/icons';
import { RADII, SPACING } from '@/constants/tokens';
import { useLocalization } from '@/context/locale';
import { createStyles } from '@/context/theme';

const HEADLINE_FONT_SIZE = 25;

export function Hero({ headline, icon }: { headline: string; icon?: IconName }): ReactNode {
  const styles = useStyles();
  const { t } = useLocalization();
  return (
    <GradientCard style={styles.card}>
      <View style={styles.texts}>
        <Text variant="label" color="onFill">
          {t('upgrade.title')}
        </Text>
        <Text
          role="heading"
          variant="figure"
          color="onFill"
          fontSize={HEADLINE_FONT_SIZE}
          maxFontSizeMultiplier={1.3}
        >
          {headline}
        </Text>
      </View>
      {icon && (
        <View style={styles.iconTile}>
          <Icon name={icon} size="xl" color="onFill" />
        </View>
      )}
    </GradientCard>
  );
}

const useStyles = createStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg + 2 },
  texts: { flex: 1, gap: SPACING.xs },
  iconTile: {
    padding: SPACING.md,
    borderRadius: RADII.lg,
    borderWidth: 1,
    borderColor: colors.onFillBorder,
    backgroundColor: colors.onFillPanel,
  },
}));
