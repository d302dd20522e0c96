import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import type { IconName } from '@/constants/icons';
import { RADII, SPACING, TOUCH_TARGET } from '@/constants/tokens';
import { createStyles, useTheme } from '@/context/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const CONTENT_COLORS = {
  solid: 'onFill',
  danger: 'onFill',
  tinted: 'accent',
  plain: 'accent',
  outlined: 'text',
  onFill: 'onFill',
} as const;

const FIXED_SPACE_FONT_SCALE = 1.3;

type ButtonVariant = keyof typeof CONTENT_COLORS;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  variant?: ButtonVariant;
  icon?: IconName;
  isBusy?: boolean;
  /** True on a screen that does not scroll, where large system text would push the keypad out. */
  hasFixedSpace?: boolean;
}

export function Button({
  variant = 'solid',
  icon,
  isBusy,
  hasFixedSpace,
  style,
  ...props
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = CONTENT_COLORS[variant];
  const isFilled = variant !== 'plain' && variant !== 'onFill';
  return (
    <Touchable
      {...props}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : props.onPress}
      style={[styles.button, isFilled && styles.filledButton, styles[variant], style]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} size={isFilled ? 'md' : 'sm'} />
      )}
      <Text
        variant={isFilled ? 'strong' : 'control'}
        color={color}
        align="center"
        maxFontSizeMultiplier={hasFixedSpace ? FIXED_SPACE_FONT_SCALE : undefined}
        style={styles.label}
      >
        {props.label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  variant?: ButtonVariant;
  icon: IconName;
  iconColor?: 'star' | 'muted' | 'error';
}

export function IconButton({
  variant = 'outlined',
  icon,
  iconColor,
  style,
  ...props
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable {...props} style={[styles.iconButton, styles[variant], style]}>
      <Icon name={icon} color={iconColor ?? CONTENT_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
  filledButton: {
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.lg,
  },
  iconButton: { width: TOUCH_TARGET, alignItems: 'center', borderRadius: RADII.md },
  label: { flexShrink: 1 },
  solid: { backgroundColor: colors.accentFill },
  danger: { backgroundColor: colors.dangerFill },
  tinted: { backgroundColor: colors.accentTint, borderWidth: 1, borderColor: colors.accentBorder },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  plain: {},
  onFill: {},
}));
