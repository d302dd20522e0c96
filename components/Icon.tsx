import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { ICON_SIZES, RADII } from '@/constants/tokens';
import { createStyles, useTheme } from '@/context/theme';
import type { TextColor } from './Text';

interface IconProps {
  name: IconName;
  size?: keyof typeof ICON_SIZES;
  color?: TextColor | 'star';
}

/** Decorative: the control around an icon carries the label. */
export function Icon({ name, size = 'md', color = 'text' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={ICON_SIZES[size]} color={colors[color]} />;
}

export function IconTile({
  name,
  color = 'accent',
}: {
  name: IconName;
  color?: 'accent' | 'error';
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.tile, color === 'error' && styles.errorTile]}>
      <Icon name={name} size="lg" color={color} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    width: 44,
    height: 44,
    borderRadius: RADII.md + 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentTint,
  },
  errorTile: { backgroundColor: colors.errorTint },
}));
