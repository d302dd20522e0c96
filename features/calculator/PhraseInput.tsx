import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { TextInput } from '@/components/fields/TextInput';
import { useDatabase } from '@/context/app';
import { useLocalization } from '@/context/locale';
import { MAX_EXPRESSION_LENGTH, localizeAtoms } from '@/lib/expression';
import { splitAtoms } from '@/lib/expression/atoms';
import type { Calculator } from './calculator';

/** The input line on the system keyboard, for phrases such as "20% off 80". */
export function PhraseInput({
  calculator,
  onEnd,
}: {
  calculator: Calculator;
  onEnd: () => void;
}): ReactNode {
  const { t, locale } = useLocalization();
  const { inputLine } = useDatabase();
  const [text, setText] = useState(() =>
    localizeAtoms(inputLine.getState().draft.atoms, locale).join(''),
  );
  const isTypingRef = useRef(false);

  // A keypad press or "=" ends the phrase. So does hiding the keyboard, which on Android keeps focus.
  useEffect(() => {
    const keyboardSubscription = Keyboard.addListener('keyboardDidHide', onEnd);
    const unsubscribe = inputLine.subscribe(() => {
      if (!isTypingRef.current) onEnd();
    });
    return () => {
      keyboardSubscription.remove();
      unsubscribe();
    };
  }, [inputLine, onEnd]);

  const changeText = (nextText: string): void => {
    if (nextText.length > MAX_EXPRESSION_LENGTH && nextText.length > text.length) {
      return calculator.error.setState('tooLong');
    }
    isTypingRef.current = true;
    const isAccepted = calculator.replaceAtoms(splitAtoms(nextText, locale));
    isTypingRef.current = false;
    if (isAccepted) setText(nextText);
  };

  return (
    <TextInput
      autoFocus
      label={t('calculator.expression')}
      variant="expression"
      color="onFill"
      value={text}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="done"
      submitBehavior="submit"
      maxFontSizeMultiplier={1.4}
      onChangeText={changeText}
      onSubmitEditing={text === '' ? onEnd : calculator.commit}
      onBlur={onEnd}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({ input: { textAlign: 'right' } });
