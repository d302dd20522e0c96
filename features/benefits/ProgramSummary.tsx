import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, IconTile } from '@/components/Icon';
import { useOpenLink } from '@/components/SourceLink';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/tokens';
import { useLocalization } from '@/context/locale';
import type { BenefitResult } from '@/lib/benefits';
import { asDollars, describePeriod } from './summary';

const PROGRAM_ICONS: Record<string, IconName> = {
  snap: 'basket-outline',
  wic: 'nutrition-outline',
  eitc: 'briefcase-outline',
  stateEitc: 'business-outline',
  ctc: 'people-outline',
  cdcc: 'happy-outline',
  medicaid: 'medkit-outline',
  chip: 'bandage-outline',
  acaPremiumCredit: 'shield-checkmark-outline',
  schoolMeals: 'restaurant-outline',
  lifeline: 'call-outline',
  liheap: 'flame-outline',
  ssi: 'accessibility-outline',
  headStart: 'school-outline',
  tanf: 'cash-outline',
};

function ProgramHeading({ result }: { result: BenefitResult }): ReactNode {
  const { t } = useLocalization();
  const { programId, status, nameKey, annualValue } = result;
  const name = (
    <Text role="heading" variant="strong">
      {t(nameKey)}
    </Text>
  );
  if (status === 'unlikely') return name;
  return (
    <View style={styles.heading}>
      <IconTile name={PROGRAM_ICONS[programId] ?? 'heart-outline'} />
      <View style={styles.grow}>
        {name}
        {annualValue ? (
          <Text variant="title" color={status === 'likely' ? 'accent' : 'text'}>
            {t('benefits.yearlyValue', { amount: asDollars(annualValue) })}
          </Text>
        ) : (
          <Text variant="control" color="muted">
            {t('benefits.valueVaries')}
          </Text>
        )}
      </View>
    </View>
  );
}

/** One program: its value, the reason for its status, its period and its official link. */
export function ProgramSummary({ result }: { result: BenefitResult }): ReactNode {
  const { t } = useLocalization();
  const openLink = useOpenLink();
  return (
    <View testID={`program-${result.programId}`} style={styles.program}>
      <ProgramHeading result={result} />
      <Text color="muted">{t(result.reason)}</Text>
      <View style={styles.footer}>
        <Text variant="small" color="muted" style={styles.period}>
          {t(describePeriod(result))}
        </Text>
        <Touchable
          role="link"
          label={t('benefits.officialSiteOf', { name: result.nameKey })}
          onPress={() => openLink(result.sourceUrl)}
          style={styles.link}
        >
          <Text variant="control" color="accent" style={styles.linkText}>
            {t('benefits.officialSite')}
          </Text>
          <Icon name="open-outline" size="sm" color="accent" />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  program: { gap: SPACING.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  grow: { flex: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    marginVertical: -SPACING.sm,
  },
  period: { flexGrow: 1, flexBasis: '50%' },
  link: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  linkText: { flexShrink: 1 },
});
