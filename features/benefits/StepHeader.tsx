import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GradientCard } from '@/components/Card';
import { useAnnouncement } from '@/components/hooks/useAnnouncement';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { RADII, SPACING } from '@/constants/tokens';
import { useLocalization } from '@/context/locale';
import { createStyles } from '@/context/theme';
import { asNumber } from '@/lib/quantity';
import { STEP_IDS, type StepId } from './questions';
import { STEP_ICONS } from './stepIcons';

/** The progress through the wizard, and the step's question. */
export function StepHeader({ step }: { step: StepId }): ReactNode {
  const styles = useStyles();
  const { t } = useLocalization();
  const stepIndex = STEP_IDS.indexOf(step);
  const progress = t('benefits.progress', {
    step: asNumber(stepIndex + 1),
    total: asNumber(STEP_IDS.length),
  });
  const title = t(`benefits.step.${step}.title`);
  useAnnouncement(`${progress}: ${title}`);
  return (
    <GradientCard style={styles.card}>
      <View aria-hidden style={styles.track}>
        {STEP_IDS.map((id, index) => (
          <View key={id} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
        ))}
      </View>
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text variant="label" color="onFill">
            {progress}
          </Text>
          <Text role="heading" variant="figure" color="onFill">
            {title}
          </Text>
        </View>
        <View style={styles.icon}>
          <Icon name={STEP_ICONS[step]} size="lg" color="onFill" />
        </View>
      </View>
      <Text variant="caption" color="onFill">
        {t(`benefits.step.${step}.hint`)}
      </Text>
    </GradientCard>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: SPACING.xs, padding: SPACING.lg + 2 },
  track: { flexDirection: 'row', gap: SPACING.xs, marginBottom: SPACING.sm },
  segment: { flex: 1, height: 6, borderRadius: RADII.pill, backgroundColor: colors.onFillBorder },
  reachedSegment: { backgroundColor: colors.onFill },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flex: 1, gap: 2 },
  icon: {
    padding: SPACING.sm + 2,
    borderRadius: RADII.lg,
    borderWidth: 1,
    borderColor: colors.onFillBorder,
    backgroundColor: colors.onFillPanel,
  },
}));
