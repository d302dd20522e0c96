import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADII, SPACING } from '@/constants/tokens';
import { createStyles } from '@/context/theme';
import type { Option } from '../sheets/OptionSheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface SegmentedControlProps<Id extends string> {
  label: string;
  options: readonly Option<Id>[];
  selectedId: Id;
  onSelect: (id: Id) => void;
}

export function SegmentedControl<Id extends string>({
  label,
  options,
  selectedId,
  onSelect,
}: SegmentedControlProps<Id>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.id === selectedId;
        return (
          <Touchable
            key={option.id}
            role="radio"
            aria-checked={isSelected}
            label={option.label}
            onPress={() => onSelect(option.id)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <Text variant="control" align="center" color={isSelected ? 'onFill' : 'text'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: RADII.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.xl - 2,
  },
  selectedSegment: { backgroundColor: colors.accentFill },
}));
