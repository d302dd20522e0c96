import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCompact, useSafeHeight } from '@/components/hooks/useIsCompact';
import { Key } from '@/components/keypad/Key';
import { SCIENTIFIC_KEYS, getKeyFace } from '@/components/keypad/keyFaces';
import { SPACING, TOUCH_TARGET } from '@/constants/tokens';
import { useLocalization } from '@/context/locale';
import type { EditKey } from '@/lib/draft';
import type { Calculator, MemoryKey } from './calculator';

const MEMORY_KEY_LABELS: Record<MemoryKey, string> = {
  MC: 'keypad.memoryClear',
  'M+': 'keypad.memoryAdd',
  'M−': 'keypad.memorySubtract',
  MR: 'keypad.memoryRecall',
};

const MAIN_ROWS: readonly (readonly (EditKey | '=')[])[] = [
  ['clear', 'backspace', '%', '/'],
  ['7', '8', '9', '*'],
  ['4', '5', '6', '-'],
  ['1', '2', '3', '+'],
  ['0', '00', '.', '='],
];

/** A main key's share of the window's height, and its limit on tablets. */
const KEY_HEIGHT_SHARE = 0.072;
const MAX_KEY_HEIGHT = 80;

const SMALL_KEY_SIZE = { height: TOUCH_TARGET, fontSize: 17 };

interface KeypadProps {
  calculator: Calculator;
  onStartPhrase: () => void;
}

export const Keypad = memo(function Keypad({ calculator, onStartPhrase }: KeypadProps): ReactNode {
  const { t, locale } = useLocalization();
  const gap = useIsCompact() ? SPACING.xs + 1 : SPACING.sm;
  const height = Math.round(
    Math.min(MAX_KEY_HEIGHT, Math.max(TOUCH_TARGET, useSafeHeight() * KEY_HEIGHT_SHARE)),
  );
  const mainKeySize = { height, fontSize: Math.min(30, Math.round(height * 0.48)) };

  const renderKey = (key: EditKey | '=', size: typeof mainKeySize): ReactNode =>
    key === '=' ? (
      <Key
        key={key}
        {...size}
        face={{ text: '=', label: t('keypad.equals'), role: 'action' }}
        onPress={calculator.commit}
      />
    ) : (
      <Key
        key={key}
        {...size}
        face={getKeyFace(key, locale, t, 'digit')}
        onPress={() => calculator.pressKey(key)}
      />
    );

  return (
    <View>
      <View style={styles.row}>
        {Object.entries(MEMORY_KEY_LABELS).map(([key, label]) => (
          <Key
            key={key}
            {...SMALL_KEY_SIZE}
            face={{ text: key, label: t(label), role: 'memory' }}
            onPress={() => calculator.pressMemoryKey(key as MemoryKey)}
          />
        ))}
        <Key
          {...SMALL_KEY_SIZE}
          face={{ text: 'abc', label: t('keypad.typePhrase'), role: 'memory' }}
          onPress={onStartPhrase}
        />
      </View>
      <View style={{ gap }}>
        <View style={[styles.row, { gap }]}>
          {SCIENTIFIC_KEYS.map((key) => renderKey(key, SMALL_KEY_SIZE))}
        </View>
        {MAIN_ROWS.map((row) => (
          <View key={row[0]} style={[styles.row, { gap }]}>
            {row.map((key) => renderKey(key, mainKeySize))}
          </View>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
