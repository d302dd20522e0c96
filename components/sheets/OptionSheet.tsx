import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Language } from '@/constants/languages';
import { RADII, SPACING } from '@/constants/tokens';
import { useLocalization } from '@/context/locale';
import { createStyles } from '@/context/theme';
import { createSearch } from '@/lib/search';
import { EmptyState } from '../EmptyState';
import { SearchField } from '../fields/SearchField';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Sheet } from './Sheet';

export interface Option<Id extends string = string> {
  id: Id;
  label: string;
  /** The language of `label`, when it is not the app's. */
  language?: Language;
}

interface OptionSheetProps<Id extends string> {
  title: string;
  options: readonly Option<Id>[];
  selectedId: Id;
  isSearchable?: boolean;
  onSelect: (id: Id) => void;
  onClose: () => void;
}

export function sortOptions<T extends Option>(options: readonly T[], language: Language): T[] {
  const { compare } = new Intl.Collator(language);
  return [...options].sort((left, right) => compare(left.label, right.label));
}

/** A long list of options. The selected one leads, so that it is in view. */
export function OptionSheet<Id extends string>({
  title,
  options,
  selectedId,
  isSearchable,
  onSelect,
  onClose,
}: OptionSheetProps<Id>): ReactNode {
  const styles = useStyles();
  const { t } = useLocalization();
  const { bottom } = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const search = useMemo(() => {
    const rank = (option: Option): number => (option.id === selectedId ? 0 : 1);
    const ordered = [...options].sort((left, right) => rank(left) - rank(right));
    return createSearch(ordered, ({ id, label }) => [label, id]);
  }, [options, selectedId]);

  const renderOption = ({ item }: { item: Option<Id> }): ReactElement => {
    const isSelected = item.id === selectedId;
    const select = (): void => {
      onClose();
      onSelect(item.id);
    };
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        label={item.label}
        onPress={select}
        style={[styles.option, isSelected && styles.selectedOption]}
      >
        <Text
          variant="strong"
          color={isSelected ? 'accent' : 'text'}
          language={item.language}
          style={styles.label}
        >
          {item.label}
        </Text>
        {isSelected && <Icon name="checkmark-circle" color="accent" />}
      </Touchable>
    );
  };

  return (
    <Sheet isTall title={title} onClose={onClose}>
      {isSearchable && (
        <View style={styles.search}>
          <SearchField label={t('common.search')} value={query} onChangeText={setQuery} />
        </View>
      )}
      <BottomSheetFlatList
        data={search(query)}
        keyExtractor={(option: Option<Id>) => option.id}
        renderItem={renderOption}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.list, { paddingBottom: bottom + SPACING.lg }]}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title={t('common.noMatches')}
            hint={t('common.noMatchesHint')}
          />
        }
      />
    </Sheet>
  );
}

const useStyles = createStyles((colors) => ({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  list: { paddingHorizontal: SPACING.lg, gap: SPACING.xs + 2 },
  option: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedOption: { borderColor: colors.accentBorder, backgroundColor: colors.accentTint },
  label: { flex: 1 },
}));
