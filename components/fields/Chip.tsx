import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { RADII, SPACING } from '@/constants/tokens';
import { createStyles } from '@/context/theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable, type TouchableProps } from '../Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  icon?: IconName;
  isSelected?: boolean;
}

export function Chip({ icon, isSelected, style, ...props }: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-selected={isSelected}
      {...props}
      style={[styles.chip, isSelected && styles.selectedChip, style]}
    >
      {icon && <Icon name={icon} size="sm" color={isSelected ? 'onFill' : 'accent'} />}
      <Text
        variant="control"
        align="center"
        color={isSelected ? 'onFill' : 'text'}
        style={styles.label}
      >
        {props.label}
      </Text>
    </Touchable>
  );
}

export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs + 2 },
  chip: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + 2,
    paddingHorizontal: SPACING.sm + 2,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedChip: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
  label: { flexShrink: 1 },
}));
