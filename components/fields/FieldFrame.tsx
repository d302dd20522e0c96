import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADII, SPACING } from '@/constants/tokens';
import { createStyles } from '@/context/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Icon } from '../Icon';
import { Text } from '../Text';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactNode {
  const styles = useStyles();
  useAnnouncement(error);
  return (
    <View style={styles.frame}>
      <Text variant="label" color="muted">
        {label}
      </Text>
      {children}
      {error !== undefined && (
        <View style={styles.error}>
          <Icon name="alert-circle-outline" size="sm" color="error" />
          <Text variant="caption" color="error" style={styles.errorText}>
            {error}
          </Text>
        </View>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

/** The outlined box of an input. */
export function InputBox({
  isFocused,
  isInvalid,
  style,
  ...props
}: ViewProps & { isFocused?: boolean; isInvalid?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View
      {...props}
      style={[styles.box, isFocused && styles.focusedBox, isInvalid && styles.invalidBox, style]}
    />
  );
}

const useStyles = createStyles((colors) => ({
  frame: { gap: SPACING.xs + 2 },
  error: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  errorText: { flex: 1 },
  box: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.input,
  },
  focusedBox: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalidBox: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
}));
