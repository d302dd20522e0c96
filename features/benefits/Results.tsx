import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Divider, ListCard } from '@/components/Card';
import { Disclosure } from '@/components/Disclosure';
import { EmptyState } from '@/components/EmptyState';
import { useAnnouncement } from '@/components/hooks/useAnnouncement';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { ResultCard } from '@/components/ResultCard';
import { ScreenScrollView } from '@/components/Screen';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/tokens';
import { useToday } from '@/context/app';
import { useLocalization } from '@/context/locale';
import { References } from '@/features/tool-screen/References';
import { findBenefits, type BenefitResult, type Household } from '@/lib/benefits';
import { asCount, asMessage, asNumber } from '@/lib/quantity';
import { ProgramSummary } from './ProgramSummary';
import { getHeadline, listByStatus } from './summary';

const MATCH_STATUSES = ['likely', 'possible'] as const;

const STATUS_ICONS = {
  likely: { name: 'checkmark-circle', color: 'success' },
  possible: { name: 'help-circle', color: 'warning' },
} as const;

const ASSUMPTIONS = [
  'benefits.assumption.citizens',
  asMessage('benefits.assumption.taxReturn', { age: asNumber(19) }),
  'benefits.assumption.others',
  'benefits.assumption.overlap',
];

function Headline({ results }: { results: readonly BenefitResult[] }): ReactNode {
  const { t } = useLocalization();
  const headline = getHeadline(results);
  useAnnouncement(
    headline ? `${t(headline.label)}: ${t(headline.value)}` : t('benefits.noMatchesTitle'),
  );
  if (!headline) {
    return (
      <EmptyState
        icon="leaf-outline"
        title={t('benefits.noMatchesTitle')}
        hint={t('benefits.noMatchesHint')}
      />
    );
  }
  const figures = MATCH_STATUSES.map((status) => ({
    status,
    count: listByStatus(results, status).length,
  }))
    .filter(({ count }) => count > 0)
    .map(({ status, count }) => ({
      label: t(`benefits.status.${status}`),
      value: t(asCount('benefits.programCount', count)),
    }));
  return (
    <ResultCard
      label={t(headline.label)}
      value={t(headline.value)}
      captions={headline.captions.map((caption) => t(caption))}
      figures={figures.length > 1 ? figures : undefined}
    />
  );
}

function MatchGroup({
  status,
  results,
}: {
  status: (typeof MATCH_STATUSES)[number];
  results: readonly BenefitResult[];
}): ReactNode {
  const { t } = useLocalization();
  if (results.length === 0) return null;
  return (
    <View testID={`group-${status}`} style={styles.group}>
      <View style={styles.groupTitle}>
        <Icon {...STATUS_ICONS[status]} />
        <Text role="heading" variant="title">
          {t(`benefits.status.${status}`)}
        </Text>
      </View>
      <Text variant="caption" color="muted" style={styles.groupHint}>
        {t(status === 'likely' ? 'benefits.likelyHint' : 'benefits.possibleHint')}
      </Text>
      {results.map((result) => (
        <Card key={result.programId}>
          <ProgramSummary result={result} />
        </Card>
      ))}
    </View>
  );
}

function UnlikelyGroup({ results }: { results: readonly BenefitResult[] }): ReactNode {
  const { t } = useLocalization();
  if (results.length === 0) return null;
  return (
    <ListCard>
      <Disclosure
        title={t('benefits.status.unlikely')}
        subtitle={t(asCount('benefits.programCount', results.length))}
      >
        {results.map((result) => (
          <Fragment key={result.programId}>
            <Divider />
            <ProgramSummary result={result} />
          </Fragment>
        ))}
      </Disclosure>
    </ListCard>
  );
}

/** `children` follow the programs. */
export function Results({
  household,
  children,
}: {
  household: Household;
  children: ReactNode;
}): ReactNode {
  const { t } = useLocalization();
  const results = findBenefits(household, useToday());
  return (
    <ScreenScrollView>
      <Headline results={results} />
      {MATCH_STATUSES.map((status) => (
        <MatchGroup key={status} status={status} results={listByStatus(results, status)} />
      ))}
      <UnlikelyGroup results={listByStatus(results, 'unlikely')} />
      {children}
      <Notice tone="info" text={`${t('about.independence')} ${t('benefits.agencyDecides')}`} />
      <References assumptions={ASSUMPTIONS} sources={[]} />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm, marginTop: SPACING.xs },
  groupTitle: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + 2 },
  groupHint: { marginTop: -SPACING.xs - 2 },
});
