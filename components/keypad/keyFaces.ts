import type { EditKey } from '@/lib/draft';
import { getOfWord } from '@/lib/expression';
import type { Locale } from '@/lib/locale';
import { getNumberFormat, localizeDigits } from '@/lib/number-format';
import type { Translate } from '@/lib/translator';
import type { KeyFace, KeyRole } from './Key';

export const SCIENTIFIC_KEYS: readonly EditKey[] = ['(', ')', 'of', 'ans', '^', '√'];

const SYMBOL_FACES: Partial<Record<EditKey, KeyFace>> = {
  '+': { text: '+', label: 'keypad.plus', role: 'operator' },
  '-': { text: '−', label: 'keypad.minus', role: 'operator' },
  '*': { text: '×', label: 'keypad.times', role: 'operator' },
  '/': { text: '÷', label: 'keypad.divide', role: 'operator' },
  '%': { text: '%', label: 'keypad.percent', role: 'function' },
  '(': { text: '(', label: 'keypad.openBracket', role: 'scientific' },
  ')': { text: ')', label: 'keypad.closeBracket', role: 'scientific' },
  '^': { text: 'xⁿ', label: 'keypad.power', role: 'scientific' },
  '√': { text: '√', label: 'keypad.squareRoot', role: 'scientific' },
  ans: { text: 'ans', label: 'keypad.answer', role: 'scientific' },
  clear: { text: 'AC', label: 'keypad.clear', role: 'clear' },
  backspace: { icon: 'backspace-outline', label: 'keypad.backspace', role: 'function' },
};

export function getKeyFace(
  key: EditKey,
  locale: Locale,
  t: Translate,
  digitRole: KeyRole,
): KeyFace {
  const symbolFace = SYMBOL_FACES[key];
  if (symbolFace) return { ...symbolFace, label: t(symbolFace.label) };
  if (key === 'of') {
    const text = getOfWord(locale);
    return { text, label: text, role: 'scientific', isLocalized: true };
  }
  if (key === '.') {
    return {
      text: getNumberFormat(locale).decimal,
      label: t('keypad.decimalMark'),
      role: digitRole,
    };
  }
  const text = localizeDigits(key, locale);
  return { text, label: text, role: digitRole, isLocalized: text !== key };
}
