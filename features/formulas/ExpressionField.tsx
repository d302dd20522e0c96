import { useRef, useState, type ReactNode } from 'react';
import { View, type TextInput as NativeTextInput } from 'react-native';
import { Chip, ChipRow } from '@/components/fields/Chip';
import { FieldFrame } from '@/components/fields/FieldFrame';
import { TextField } from '@/components/fields/TextField';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { RADII, SPACING } from '@/constants/tokens';
import { useLocalization } from '@/context/locale';
import { createStyles } from '@/context/theme';
import { MAX_VARIABLE_COUNT, type FormulaReading, type TextRange } from '@/lib/formulas';
import { asLiteral, asNumber } from '@/lib/quantity';

interface ExpressionFieldProps {
  text: string;
  reading: FormulaReading;
  /** Until then, a formula that is only unfinished is not shown as an error. */
  hasTriedToSave: boolean;
  onChangeText: (text: string) => void;
}

/** Symbols that system keyboards hide or lack. */
const SYMBOLS = [
  { symbol: '+', labelKey: 'keypad.plus' },
  { symbol: '−', labelKey: 'keypad.minus' },
  { symbol: '×', labelKey: 'keypad.times' },
  { symbol: '÷', labelKey: 'keypad.divide' },
  { symbol: '%', labelKey: 'keypad.percent' },
  { symbol: '(', labelKey: 'keypad.openBracket' },
  { symbol: ')', labelKey: 'keypad.closeBracket' },
  { symbol: '^', labelKey: 'keypad.power' },
  { symbol: '√', labelKey: 'keypad.squareRoot' },
];

/** Stands for the operand that an unfinished formula lacks. */
const MISSING_OPERAND = '…';

function MarkedText({ text, range }: { text: string; range: TextRange }): ReactNode {
  const styles = useStyles();
  return (
    <Text variant="strong" style={styles.markedText}>
      {text.slice(0, range.start)}
      <Text testID="formula-error" variant="heading" color="onFill" style={styles.mark}>
        {` ${text.slice(range.start, range.end) || MISSING_OPERAND} `}
      </Text>
      {text.slice(range.end)}
    </Text>
  );
}

/** The formula's text, with keys that insert a symbol or a variable at the cursor. */
export function ExpressionField({
  text,
  reading,
  hasTriedToSave,
  onChangeText,
}: ExpressionFieldProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocalization();
  const inputRef = useRef<NativeTextInput>(null);
  const selectionRef = useRef<TextRange>(undefined);
  // Set only after an insertion: a selection that is always controlled disturbs Indic and Chinese input.
  const [forcedSelection, setForcedSelection] = useState<TextRange>();
  const error = hasTriedToSave || !reading.error?.isIncomplete ? reading.error : undefined;

  const insertText = (inserted: string): void => {
    const { start, end } = selectionRef.current ?? { start: text.length, end: text.length };
    const cursor = start + inserted.length;
    selectionRef.current = { start: cursor, end: cursor };
    setForcedSelection(selectionRef.current);
    onChangeText(text.slice(0, start) + inserted + text.slice(end));
    inputRef.current?.focus();
  };

  return (
    <>
      <TextField
        ref={inputRef}
        multiline
        label={t('formulas.expression')}
        placeholder={t('formulas.expressionPlaceholder')}
        hint={t('formulas.expressionHint', { limit: asNumber(MAX_VARIABLE_COUNT) })}
        error={error && t(error.message)}
        value={text}
        selection={forcedSelection}
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        submitBehavior="blurAndSubmit"
        onChangeText={(nextText) => {
          setForcedSelection(undefined);
          onChangeText(nextText);
        }}
        onSelectionChange={({ nativeEvent }) => {
          selectionRef.current = nativeEvent.selection;
          setForcedSelection(undefined);
        }}
        style={styles.input}
      />
      {error?.range && <MarkedText text={text} range={error.range} />}
      <View style={styles.symbols}>
        {SYMBOLS.map(({ symbol, labelKey }) => (
          <Touchable
            key={symbol}
            label={t(labelKey)}
            onPress={() => insertText(symbol)}
            style={styles.symbol}
          >
            <Text variant="figure" color="accent" language="en">
              {symbol}
            </Text>
          </Touchable>
        ))}
      </View>
      {reading.variables.length > 0 && (
        <FieldFrame label={t('formulas.variables')}>
          <ChipRow>
            {reading.variables.slice(0, MAX_VARIABLE_COUNT).map((name) => (
              <Chip
                key={name}
                label={name}
                accessibilityHint={t('formulas.insertVariable', { name: asLiteral(name) })}
                onPress={() => insertText(name)}
                style={styles.variable}
              />
            ))}
          </ChipRow>
        </FieldFrame>
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  input: { minHeight: 72, paddingTop: SPACING.md, paddingBottom: SPACING.md, verticalAlign: 'top' },
  markedText: { padding: SPACING.md, borderRadius: RADII.md, backgroundColor: colors.errorTint },
  mark: { backgroundColor: colors.dangerFill },
  symbols: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs + 2 },
  symbol: {
    flexGrow: 1,
    flexBasis: '17%',
    alignItems: 'center',
    borderRadius: RADII.md,
    backgroundColor: colors.accentTint,
  },
  variable: { flexGrow: 0, paddingHorizontal: SPACING.lg, borderColor: colors.accentBorder },
}));
