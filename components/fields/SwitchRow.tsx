import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { RADII } from '@/constants/tokens';
import { createStyles } from '@/context/theme';
import { ListRow } from '../ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so its label is part of the target. */
export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const toggle = (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <ListRow
      {...props}
      label={props.title}
      role="switch"
      aria-checked={isOn}
      accessory={toggle}
      trailingIcon={null}
      onPress={() => onChange(!isOn)}
    />
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    width: 50,
    padding: 3,
    alignItems: 'flex-start',
    borderRadius: RADII.pill,
    backgroundColor: colors.outline,
  },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.accentFill },
  thumb: { width: 24, height: 24, borderRadius: RADII.pill, backgroundColor: colors.onFill },
}));
