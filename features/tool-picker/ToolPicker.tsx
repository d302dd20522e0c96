import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BelowFold } from '@/components/BelowFold';
import { EmptyState } from '@/components/EmptyState';
import { SearchField } from '@/components/fields/SearchField';
import { Sheet } from '@/components/sheets/Sheet';
import { Text } from '@/components/Text';
import { RADII, SPACING } from '@/constants/tokens';
import { useLocalization } from '@/context/locale';
import { createStyles } from '@/context/theme';
import { MarketsLink } from '@/features/markets/MarketsLink';
import type { Decimal } from '@/lib/decimal';
import { formatResult } from '@/lib/number-format';
import type { Tool } from '@/tools/registry';
import { MoneyTools } from './MoneyTools';
import { ToolGrid } from './ToolGrid';
import { ToolList } from './ToolList';
import { ToolShortcuts } from './ToolShortcuts';
import { useAvailableTools, useOpenTool } from './useTools';
import { useToolSearch } from './useToolSearch';

interface ToolPickerProps {
  /** The value that the chosen tool receives, for "Send to tool". */
  value?: Decimal;
  onClose: () => void;
}

function ToolCatalog({ value, onClose }: ToolPickerProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocalization();
  const { bottom } = useSafeAreaInsets();
  const tools = useAvailableTools();
  const [query, setQuery] = useState('');
  const matches = useToolSearch(tools, query);
  // Markets has no field to receive a value.
  const showsMarkets = !value && (matches?.hasMarkets ?? true);
  const openTool = useOpenTool();
  const onOpen = (tool: Tool): void => {
    onClose();
    openTool(tool, value);
  };

  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('picker.search')} value={query} onChangeText={setQuery} />
      </View>
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.content, { paddingBottom: bottom + SPACING.xl }]}
      >
        {!matches && <ToolShortcuts tools={tools} onOpen={onOpen} />}
        {!matches && (
          <ToolGrid tools={tools.filter((tool) => tool.group === 'everyday')} onOpen={onOpen} />
        )}
        {matches && matches.tools.length > 0 && <ToolList tools={matches.tools} onOpen={onOpen} />}
        {showsMarkets && <MarketsLink onOpen={onClose} />}
        {!matches && (
          <BelowFold>
            <MoneyTools tools={tools} onOpen={onOpen} />
          </BelowFold>
        )}
        {matches?.tools.length === 0 && !showsMarkets && (
          <EmptyState
            icon="search-outline"
            title={t('common.noMatches')}
            hint={t('common.noMatchesHint')}
          />
        )}
      </BottomSheetScrollView>
    </>
  );
}

export function ToolPicker({ value, onClose }: ToolPickerProps): ReactNode {
  const styles = useStyles();
  const { t, locale } = useLocalization();
  const valueBadge = value && (
    <View style={styles.value}>
      <Text variant="strong" color="onFill" maxFontSizeMultiplier={1.3}>
        {formatResult(value, locale)}
      </Text>
    </View>
  );
  return (
    <Sheet
      isTall
      title={t(value ? 'tool.sendToTool' : 'calculator.tools')}
      accessory={valueBadge}
      onClose={onClose}
    >
      <ToolCatalog value={value} onClose={onClose} />
    </Sheet>
  );
}

const useStyles = createStyles((colors) => ({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  content: { paddingHorizontal: SPACING.lg, gap: SPACING.lg },
  value: {
    maxWidth: '45%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm - 2,
    borderRadius: RADII.lg,
    backgroundColor: colors.accentFill,
  },
}));
