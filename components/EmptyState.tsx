import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { RADII, SPACING } from '@/constants/tokens';
import { createStyles } from '@/context/theme';
import { Icon } from './Icon';
import { ScreenScrollView } from './Screen';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint: string;
  /** A Button that offers the next step. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.halo}>
        <View style={styles.ring}>
          <Icon name={icon} size="xl" color="accent" />
        </View>
      </View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="muted" align="center" style={styles.hint}>
        {hint}
      </Text>
      {children}
    </View>
  );
}

/** An empty state that fills a screen, and scrolls when large text makes it taller. */
export function EmptyScreen(props: EmptyStateProps): ReactNode {
  return (
    <ScreenScrollView contentContainerStyle={useStyles().screen}>
      <EmptyState {...props} />
    </ScreenScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  screen: { flexGrow: 1, paddingHorizontal: 0 },
  halo: {
    padding: SPACING.md,
    marginBottom: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.accentTint,
  },
  ring: {
    padding: SPACING.lg,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentTint,
  },
  hint: { maxWidth: 300, marginBottom: SPACING.sm },
}));
