import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/tokens';
import { useHasLargeText } from './hooks/useFontScale';
import { Icon, IconTile } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'children' | 'label'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  isDestructive?: boolean;
  /** Drawn before `trailingIcon`, such as a badge. */
  accessory?: ReactNode;
  trailingIcon?: IconName | null;
  label?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  isDestructive,
  accessory,
  trailingIcon = 'chevron-forward',
  label,
  ...props
}: ListRowProps): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <Touchable
      {...props}
      label={label ?? (subtitle ? `${title}, ${subtitle}` : title)}
      style={styles.row}
    >
      {icon && !hasLargeText && <IconTile name={icon} color={isDestructive ? 'error' : 'accent'} />}
      <View style={styles.texts}>
        <Text variant="strong" color={isDestructive ? 'error' : 'text'}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {accessory}
      {trailingIcon && <Icon name={trailingIcon} size="sm" color="muted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm + 2,
  },
  texts: { flex: 1 },
});
