import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { useAnnouncement } from '@/components/hooks/useAnnouncement';
import { Notice } from '@/components/Notice';
import { RefreshButton } from '@/components/RefreshButton';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/tokens';
import { useToday } from '@/context/app';
import { useLocalization } from '@/context/locale';
import { describePair, describeRate, getPairKey } from '@/lib/lookups/rates';
import { STALE_WARNING, isStale } from '@/lib/lookups/staleness';
import { asDate, asMessage, type Displayable } from '@/lib/quantity';
import type { ExchangeRates, PairState } from './useExchangeRates';

function describeState({ rate, status }: PairState): Displayable {
  if (rate) return asMessage('currency.rate.date', { date: asDate(rate.asOf) });
  if (status === 'loading') return 'markets.loading';
  return status === 'failed' ? 'currency.rate.unavailable' : 'currency.rate.notFetched';
}

function RateRow({ state, onRefresh }: { state: PairState; onRefresh: () => void }): ReactNode {
  const { t } = useLocalization();
  const today = useToday();
  const { pair, rate, status } = state;
  const failureText = rate && status === 'failed' ? t('currency.rate.notUpdated') : undefined;
  useAnnouncement(failureText);
  return (
    <View style={styles.rate}>
      <View style={styles.row}>
        <View accessible style={styles.texts}>
          <Text variant="heading">{t(rate ? describeRate(rate) : describePair(pair))}</Text>
          <Text variant="caption" color="muted">
            {t(describeState(state))}
          </Text>
          {failureText && (
            <Text variant="caption" color="warning">
              {failureText}
            </Text>
          )}
        </View>
        {(rate ?? status) && (
          <RefreshButton
            label={t('currency.rate.refresh')}
            isBusy={status === 'loading'}
            onPress={onRefresh}
          />
        )}
      </View>
      {!rate && !status && (
        <Button
          variant="tinted"
          icon="cloud-download-outline"
          label={t('currency.rate.fetch')}
          onPress={onRefresh}
        />
      )}
      {rate && isStale(rate.asOf, today) && <Notice tone="warning" text={t(STALE_WARNING)} />}
    </View>
  );
}

/** Each exchange rate behind a result, with its date and a button that fetches it. */
export function RatesCard({ pairStates, refresh }: ExchangeRates): ReactNode {
  if (pairStates.length === 0) return null;
  return (
    <ListCard>
      {pairStates.map((state) => (
        <RateRow key={getPairKey(state.pair)} state={state} onRefresh={() => refresh(state.pair)} />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  rate: { gap: SPACING.sm, paddingVertical: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
