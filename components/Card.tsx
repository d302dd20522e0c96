import { LinearGradient } from 'expo-linear-gradient';
import { Children, Fragment, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADII, SPACING } from '@/constants/tokens';
import { createStyles, useTheme } from '@/context/theme';
import { Text } from './Text';

export function SectionLabel({ children }: { children: string }): ReactNode {
  const styles = useStyles();
  return (
    <Text role="heading" variant="label" color="muted" style={styles.label}>
      {children}
    </Text>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <SectionLabel>{title}</SectionLabel>
      {children}
    </View>
  );
}

export function Card({
  title,
  style,
  children,
  ...props
}: ViewProps & { title?: string }): ReactNode {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.card, styles.padded, style]}>
      {title !== undefined && <SectionLabel>{title}</SectionLabel>}
      {children}
    </View>
  );
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

/** A card of rows with a divider between each two. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.list]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={(row as { key?: string }).key ?? index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const GRADIENT_START = { x: 0, y: 0 };
const GRADIENT_END = { x: 1, y: 1 };

/** The accent's gradient. Text on it is `onFill`. */
export function GradientCard({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  const { gradient } = useTheme();
  return (
    <LinearGradient
      {...props}
      colors={gradient}
      start={GRADIENT_START}
      end={GRADIENT_END}
      style={[styles.gradient, style]}
    />
  );
}

const useStyles = createStyles((colors) => ({
  label: { flexShrink: 1 },
  section: { gap: SPACING.sm },
  card: {
    borderRadius: RADII.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  list: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  divider: { height: 1, backgroundColor: colors.border },
  gradient: { borderRadius: RADII.xl, overflow: 'hidden' },
}));
