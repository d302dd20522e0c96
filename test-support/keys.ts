import { asNumber } from '@/lib/quantity';

const KEY_LABELS = {
  '+': 'keypad.plus',
  '-': 'keypad.minus',
  '*': 'keypad.times',
  '/': 'keypad.divide',
  '%': 'keypad.percent',
  '(': 'keypad.openBracket',
  ')': 'keypad.closeBracket',
  '^': 'keypad.power',
  '√': 'keypad.squareRoot',
  '.': 'keypad.decimalMark',
  '=': 'keypad.equals',
  '⌫': 'keypad.backspace',
  AC: 'keypad.clear',
  ans: 'keypad.answer',
  'M+': 'keypad.memoryAdd',
  'M-': 'keypad.memorySubtract',
  MR: 'keypad.memoryRecall',
  MC: 'keypad.memoryClear',
};

function getKeyLabel(key, t) {
  if (/^\d$/.test(key)) return t(asNumber(key));
  return KEY_LABELS[key] ? t(KEY_LABELS[key]) : key;
}

/** The accessible name of each key in a sequence such as `25% of 1200 =`. */
export function listKeyLabels(sequence, t) {
  return sequence.match(/AC|ans|of|M[-+RC]|\S/g).map((key) => getKeyLabel(key, t));
}
