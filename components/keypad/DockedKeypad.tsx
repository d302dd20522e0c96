import { useIsFocused } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACING, TOUCH_TARGET } from '@/constants/tokens';
import { useLocalization } from '@/context/locale';
import { createStyles } from '@/context/theme';
import type { EditKey } from '@/lib/draft';
import { useBackButton } from '../hooks/useBackButton';
import { useIsCompact } from '../hooks/useIsCompact';
import { Key } from './Key';
import { getKeyFace } from './keyFaces';

interface DockedKeypadProps {
  /** Adds the row with brackets, %, "of" and ans. */
  hasPhraseRow?: boolean;
  actionLabel: string;
  /** These must keep their identity between renders, or each key press redraws the keypad. */
  onKey: (key: EditKey) => void;
  onAction: () => void;
  onHide: () => void;
}

const PHRASE_ROW: readonly EditKey[] = ['(', ')', '%', 'of', 'ans'];
const ROWS: readonly (readonly (EditKey | 'hide' | 'action')[])[] = [
  ['7', '8', '9', '/', 'backspace'],
  ['4', '5', '6', '*', 'clear'],
  ['1', '2', '3', '-', 'hide'],
  ['0', '00', '.', '+', 'action'],
];

/** The keypad for number fields, in the user's digits and decimal mark. */
export const DockedKeypad = memo(function DockedKeypad({
  hasPhraseRow,
  actionLabel,
  onKey,
  onAction,
  onHide,
}: DockedKeypadProps): ReactNode {
  const styles = useStyles();
  const { t, locale } = useLocalization();
  const { bottom } = useSafeAreaInsets();
  const size = { height: useIsCompact() ? TOUCH_TARGET : 48, fontSize: 22 };
  // The keypad stays mounted under a screen that is opened on top of its own.
  useBackButton(useIsFocused(), onHide);

  const renderKey = (key: EditKey | 'hide' | 'action'): ReactNode => {
    if (key === 'hide') {
      return (
        <Key
          key={key}
          {...size}
          face={{ icon: 'chevron-down', label: t('keypad.hide'), role: 'function' }}
          onPress={onHide}
        />
      );
    }
    if (key === 'action') {
      return (
        <Key
          key={key}
          {...size}
          face={{ text: actionLabel, label: actionLabel, role: 'action', isLocalized: true }}
          onPress={onAction}
        />
      );
    }
    const face = getKeyFace(key, locale, t, 'dockedDigit');
    if (!PHRASE_ROW.includes(key))
      return <Key key={key} {...size} face={face} onPress={() => onKey(key)} />;
    return (
      <Key
        key={key}
        height={TOUCH_TARGET}
        fontSize={17}
        face={{ ...face, role: 'scientific' }}
        onPress={() => onKey(key)}
      />
    );
  };

  return (
    <View style={[styles.dock, { paddingBottom: Math.max(bottom, SPACING.sm) }]}>
      {(hasPhraseRow ? [PHRASE_ROW, ...ROWS] : ROWS).map((row) => (
        <View key={row[0]} style={styles.row}>
          {row.map(renderKey)}
        </View>
      ))}
    </View>
  );
});

const KEY_GAP = SPACING.xs + 2;

const useStyles = createStyles((colors) => ({
  dock: {
    gap: KEY_GAP,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderTopLeftRadius: RADII.xl,
    borderTopRightRadius: RADII.xl,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', gap: KEY_GAP },
}));
