import { useRef, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '@/components/EmptyState';
import { SearchField } from '@/components/fields/SearchField';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { SPACING } from '@/constants/tokens';
import { useLocalization } from '@/context/locale';
import { SourceListRow } from './SourceListRow';
import { useSourceRows } from './useSourceRows';

export function SourcesScreen(): ReactNode {
  const { t } = useLocalization();
  const { bottom } = useSafeAreaInsets();
  const listRef = useRef<FlatList>(null);
  const [query, setQuery] = useState('');
  const isBrowsing = query.trim() === '';
  const { rows, setVisibleCount } = useSourceRows(query);

  const changeQuery = (text: string): void => {
    setQuery(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  };

  return (
    <Screen title={t('about.sources.title')}>
      <View style={styles.search}>
        <SearchField label={t('about.sources.search')} value={query} onChangeText={changeQuery} />
      </View>
      <FlatList
        ref={listRef}
        data={rows}
        renderItem={({ item }) => (
          <SourceListRow
            row={item}
            isCollapsible={isBrowsing}
            onChangeVisibleCount={setVisibleCount}
          />
        )}
        initialNumToRender={16}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.list, { paddingBottom: bottom + SPACING.xl }]}
        ListHeaderComponent={
          isBrowsing ? <Notice tone="info" text={t('about.independence')} /> : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title={t('common.noMatches')}
            hint={t('common.noMatchesHint')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  list: { flexGrow: 1, paddingHorizontal: SPACING.lg },
});
