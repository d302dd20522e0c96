import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { FitText } from '@/components/FitText';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { RADII, SPACING } from '@/constants/tokens';
import { useLocalization } from '@/context/locale';
import { createStyles, useTheme } from '@/context/theme';
import { localizeDigits } from '@/lib/number-format';
import type { Plan, PlanId } from '@/services/billing/billingService';

const PLAN_MIN_HEIGHT = 96;
const PRICE_FONT_SIZE = 24;

interface PlanOptionsProps {
  plans: readonly Plan[];
  selectedId: PlanId;
  isDisabled: boolean;
  onSelect: (planId: PlanId) => void;
}

export function PlanOptions({
  plans,
  selectedId,
  isDisabled,
  onSelect,
}: PlanOptionsProps): ReactNode {
  const styles = useStyles();
  const { t, locale } = useLocalization();
  return (
    <View role="radiogroup" aria-label={t('upgrade.plans')} style={styles.row}>
      {plans.map(({ id, price: storePrice }) => {
        const price = localizeDigits(storePrice, locale);
        const isSelected = id === selectedId;
        const name = t(`upgrade.plan.${id}.name`);
        const period = t(`upgrade.plan.${id}.period`);
        return (
          <Touchable
            key={id}
            role="radio"
            aria-checked={isSelected}
            label={`${name}, ${price} ${period}`}
            disabled={isDisabled && !isSelected}
            onPress={() => onSelect(id)}
            style={[styles.card, styles.plan, isSelected && styles.selectedPlan]}
          >
            <View style={styles.nameRow}>
              <Text variant="strong" maxFontSizeMultiplier={1.5} style={styles.name}>
                {name}
              </Text>
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                color={isSelected ? 'accent' : 'muted'}
              />
            </View>
            <FitText variant="figure" maxFontSize={PRICE_FONT_SIZE}>
              {price}
            </FitText>
            <Text variant="caption" color="muted">
              {period}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

/** Takes the plans' space until the store answers. */
export function PlansPlaceholder(): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useLocalization();
  return (
    <View aria-busy style={[styles.card, styles.placeholder]}>
      <ActivityIndicator color={colors.accent} />
      <Text variant="control" color="muted" align="center">
        {t('upgrade.loadingPlans')}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  card: {
    minHeight: PLAN_MIN_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.xl,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  plan: { flex: 1, justifyContent: 'flex-start' },
  selectedPlan: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  name: { flex: 1 },
  placeholder: { alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
}));
