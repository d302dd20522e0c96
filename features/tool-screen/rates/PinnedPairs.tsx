import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip, ChipRow } from '@/components/fields/Chip';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { SPACING } from '@/constants/tokens';
import { useDatabase, useRecord } from '@/context/app';
import { useLocalization } from '@/context/locale';
import { MAX_PINNED_PAIR_COUNT } from '@/context/records/lookups';
import { describePair, getPairKey, type CurrencyPair } from '@/lib/lookups/rates';
import { asNumber } from '@/lib/quantity';

interface PinnedPairsProps {
  /** Undefined while both currencies are the same. */
  currentPair: CurrencyPair | undefined;
  onSelect: (pair: CurrencyPair) => void;
}

export function PinnedPairs({ currentPair, onSelect }: PinnedPairsProps): ReactNode {
  const { t } = useLocalization();
  const { pinnedPairs } = useDatabase();
  const pairs = useRecord('pinnedPairs');
  const isCurrent = (pair: CurrencyPair): boolean =>
    currentPair !== undefined && getPairKey(pair) === getPairKey(currentPair);
  const isPinned = pairs.some(isCurrent);

  const unpinPair = (): void => pinnedPairs.setState(pairs.filter((pair) => !isCurrent(pair)));
  const pinPair = (pair: CurrencyPair): void => {
    if (pairs.length < MAX_PINNED_PAIR_COUNT) return pinnedPairs.setState([...pairs, pair]);
    const text = t('currency.pinned.full', { limit: asNumber(MAX_PINNED_PAIR_COUNT) });
    showToast({ tone: 'error', text });
  };

  return (
    <Card title={t('currency.pinned.title')}>
      {pairs.length === 0 ? (
        <Text variant="caption" color="muted">
          {t('currency.pinned.hint')}
        </Text>
      ) : (
        <ChipRow>
          {pairs.map((pair) => (
            <Chip
              key={getPairKey(pair)}
              label={t(describePair(pair))}
              isSelected={isCurrent(pair)}
              onPress={() => onSelect(pair)}
            />
          ))}
        </ChipRow>
      )}
      {currentPair && (
        <Button
          variant="plain"
          icon={isPinned ? 'close-circle-outline' : 'add-circle-outline'}
          label={t(isPinned ? 'currency.pinned.remove' : 'currency.pinned.add')}
          onPress={() => (isPinned ? unpinPair() : pinPair(currentPair))}
          style={styles.pinButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  pinButton: { alignSelf: 'flex-start', margin: -SPACING.sm },
});
