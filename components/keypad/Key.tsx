import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { TouchableWithoutFeedback } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import type { IconName } from '@/constants/icons';
import { MOTION_MS, RADII } from '@/constants/tokens';
import { useDatabase } from '@/context/app';
import { createStyles } from '@/context/theme';
import { FitText } from '../FitText';
import { Icon } from '../Icon';
import { Text, type TextColor } from '../Text';

const TEXT_COLORS = {
  digit: 'text',
  dockedDigit: 'text',
  function: 'muted',
  scientific: 'text',
  memory: 'muted',
  operator: 'accent',
  clear: 'error',
  action: 'onFill',
} as const satisfies Record<string, TextColor>;

export type KeyRole = keyof typeof TEXT_COLORS;

export interface KeyFace {
  /** What a screen reader announces. */
  label: string;
  text?: string;
  icon?: IconName;
  role: KeyRole;
  /** True for text in the app's language, which needs that language's font. */
  isLocalized?: boolean;
}

interface KeyProps {
  face: KeyFace;
  height: number;
  fontSize: number;
  onPress: () => void;
}

/** The key stays down this long after release, so the display's frame comes before the animation. */
const RELEASE_DELAY_MS = 60;

/** The pressed state lives in a shared value, so pressing a key does not re-render it. */
export function Key({ face, height, fontSize, onPress }: KeyProps): ReactNode {
  const styles = useStyles();
  const { settings } = useDatabase();
  const pressProgress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.3 * pressProgress.get(),
    transform: [{ scale: 1 - 0.05 * pressProgress.get() }],
  }));
  const handlePressIn = (): void => {
    pressProgress.set(1);
    if (settings.getState().hasHaptics) void selectionAsync();
  };
  const color = TEXT_COLORS[face.role];
  const textProps = {
    variant: 'key',
    color,
    align: 'center',
    language: face.isLocalized ? undefined : 'en',
  } as const;
  const isWord = face.isLocalized && (face.text?.length ?? 0) > 2;

  return (
    <TouchableWithoutFeedback
      delayPressIn={0}
      delayPressOut={RELEASE_DELAY_MS}
      onPressIn={handlePressIn}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: MOTION_MS.press }))}
      onPress={onPress}
    >
      <Animated.View
        role="button"
        aria-label={face.label}
        style={[
          styles.key,
          styles[face.role],
          { height, borderRadius: Math.min(RADII.xl, height * 0.38) },
          animatedStyle,
        ]}
      >
        {face.icon && <Icon name={face.icon} size="lg" color={color} />}
        {face.text !== undefined && isWord && (
          <FitText {...textProps} maxFontSize={Math.min(fontSize, 17)} style={styles.word}>
            {face.text}
          </FitText>
        )}
        {face.text !== undefined && !isWord && (
          <Text {...textProps} fontSize={fontSize} allowFontScaling={false}>
            {face.text}
          </Text>
        )}
      </Animated.View>
    </TouchableWithoutFeedback>
  );
}

const useStyles = createStyles((colors) => ({
  key: {
    flex: 1,
    cursor: 'pointer',
    userSelect: 'none',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
  },
  word: { alignSelf: 'stretch' },
  digit: { backgroundColor: colors.card },
  dockedDigit: { backgroundColor: colors.page },
  function: { backgroundColor: colors.surface },
  scientific: { borderWidth: 0, backgroundColor: colors.neutralFill },
  memory: { borderWidth: 0 },
  operator: { borderColor: colors.accentBorder, backgroundColor: colors.accentTint },
  clear: { borderColor: `${colors.error}40`, backgroundColor: colors.errorTint },
  action: { borderWidth: 0, backgroundColor: colors.accentFill },
}));
