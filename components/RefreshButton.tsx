import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { TOUCH_TARGET } from '@/constants/tokens';
import { useTheme } from '@/context/theme';
import { IconButton } from './Button';

interface RefreshButtonProps {
  label: string;
  isBusy: boolean;
  onPress: () => void;
}

export function RefreshButton({ label, isBusy, onPress }: RefreshButtonProps): ReactNode {
  const { colors } = useTheme();
  if (!isBusy)
    return <IconButton variant="tinted" icon="refresh" label={label} onPress={onPress} />;
  return (
    <View style={styles.spinner}>
      <ActivityIndicator aria-label={label} aria-busy color={colors.accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  spinner: { width: TOUCH_TARGET, height: TOUCH_TARGET, justifyContent: 'center' },
});
