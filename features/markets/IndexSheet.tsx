import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ListCard } from '@/components/Card';
import { SwitchRow } from '@/components/fields/SwitchRow';
import { sortOptions } from '@/components/sheets/OptionSheet';
import { Sheet } from '@/components/sheets/Sheet';
import { SPACING } from '@/constants/tokens';
import { useDatabase } from '@/context/app';
import { useLocalization } from '@/context/locale';
import { SERIES_IDS, getSeriesName } from '@/lib/lookups/indices';

interface IndexSheetProps {
  selectedIds: readonly string[];
  onClose: () => void;
}

/** A switch for each index. A change is saved at once. */
export function IndexSheet({ selectedIds, onClose }: IndexSheetProps): ReactNode {
  const { t, locale } = useLocalization();
  const { bottom } = useSafeAreaInsets();
  const { selectedIndices } = useDatabase();
  const options = SERIES_IDS.map((id) => ({ id, label: t(getSeriesName(id)) }));
  const setSelected = (seriesId: string, isSelected: boolean): void => {
    const otherIds = selectedIds.filter((id) => id !== seriesId);
    selectedIndices.setState(isSelected ? [...otherIds, seriesId] : otherIds);
  };
  return (
    <Sheet isTall title={t('markets.choose')} onClose={onClose}>
      <BottomSheetScrollView
        contentContainerStyle={{
          paddingHorizontal: SPACING.lg,
          paddingBottom: bottom + SPACING.lg,
        }}
      >
        <ListCard>
          {sortOptions(options, locale.language).map(({ id, label }) => (
            <SwitchRow
              key={id}
              title={label}
              isOn={selectedIds.includes(id)}
              onChange={(isOn) => setSelected(id, isOn)}
            />
          ))}
        </ListCard>
      </BottomSheetScrollView>
    </Sheet>
  );
}
