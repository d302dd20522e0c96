import type { ReactNode } from 'react';
import { AccessibilityInfo, Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import NativeToast, { type ToastConfig } from 'react-native-toast-message';
import { MAX_CONTENT_WIDTH, RADII, SPACING } from '@/constants/tokens';
import { createStyles } from '@/context/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { TONE_ICONS, type Tone } from './Notice';
import { Text } from './Text';

interface ToastContent {
  text: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

const BRIEF_DURATION_MS = 2000;
const LONG_DURATION_MS = 6000;

export function showToast(content: ToastContent): void {
  const isBrief = !content.action && (content.tone ?? 'success') === 'success';
  NativeToast.show({
    type: 'app',
    props: content,
    visibilityTime: isBrief ? BRIEF_DURATION_MS : LONG_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(content.text);
}

export function hideToast(): void {
  NativeToast.hide();
}

function ToastCard({ text, tone = 'success', action }: ToastContent): ReactNode {
  const styles = useStyles();
  const runAction = (): void => {
    hideToast();
    action?.onPress();
  };
  // The toast covers the header's buttons, so a tap dismisses it.
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={hideToast} style={styles.card}>
      <Icon name={TONE_ICONS[tone]} color={tone} />
      <Text variant="strong" style={styles.text}>
        {text}
      </Text>
      {action && <Button variant="plain" label={action.label} onPress={runAction} />}
    </Pressable>
  );
}

// A hidden toast stays mounted off screen, where a screen reader could still reach its action.
const TOAST_CONFIG: ToastConfig = {
  app: ({ props, isVisible }) => isVisible && <ToastCard {...props} />,
  success: () => null,
};

export function ToastHost(): ReactNode {
  const { top } = useSafeAreaInsets();
  return <NativeToast config={TOAST_CONFIG} topOffset={top + SPACING.xs} />;
}

const useStyles = createStyles((colors) => ({
  card: {
    width: '92%',
    maxWidth: MAX_CONTENT_WIDTH,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.lg,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.card,
    boxShadow: `0 6px 20px ${colors.scrim}33`,
  },
  text: { flex: 1, paddingVertical: SPACING.md },
}));
