import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { selectionAsync } from 'expo-haptics';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import {
  fireOnControl,
  launchApp,
  press,
  pressKeys,
  restartApp,
  settleApp,
} from '@/test-support/app';
import { createTape } from '@/test-support/records';
import { readStoredRecord } from '@/test-support/services';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn(async () => undefined) }));

const getLine = () => screen.getByLabelText('Calculation');
const getResult = () => screen.getByTestId('result');

/** Jest computes no layout, and the recent lines appear only where they have room. */
function layOutRecentLines() {
  const layout = { x: 0, y: 0, width: 360, height: 200 };
  fireEvent(screen.getByTestId('recent-lines'), 'layout', { nativeEvent: { layout } });
}

async function paste(text) {
  getStringAsync.mockResolvedValueOnce(text);
  await press('Paste');
}

beforeEach(() => jest.clearAllMocks());

describe('typing', () => {
  test('previews the result before "=" without adding a line', async () => {
    const services = await launchApp();
    await pressKeys('1200 + 15%');
    expect(getResult()).toHaveTextContent('1,380');
    expect(readStoredRecord(services, 'tape')).toBeUndefined();
  });

  test('reports an incomplete expression only on "="', async () => {
    await launchApp();
    await pressKeys('8 *');
    expect(getResult()).toHaveTextContent('8');
    await pressKeys('=');
    expect(screen.getByText('This calculation is incomplete or has a mistake')).toBeOnTheScreen();
  });

  test('division by zero names the cause and adds no line', async () => {
    const services = await launchApp();
    await pressKeys('5 / 0 =');
    expect(screen.getByText('Cannot divide by zero')).toBeOnTheScreen();
    expect(readStoredRecord(services, 'tape')).toBeUndefined();
  });

  test('an operator after "=" continues from ans', async () => {
    await launchApp();
    await pressKeys('2 + 3 = * 2');
    expect(getLine()).toHaveTextContent('ans × 2');
    expect(getResult()).toHaveTextContent('10');
  });

  test('a tap on a digit places the cursor, which survives regrouping', async () => {
    await launchApp();
    await pressKeys('1234');
    fireEvent.press(within(getLine()).getByText('2'));
    await pressKeys('+ 9');
    expect(getLine()).toHaveTextContent('12 + 934');
  });

  test('a screen reader moves the cursor', async () => {
    await launchApp();
    await pressKeys('13');
    await fireOnControl('Calculation', 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });
    await pressKeys('2');
    expect(getLine()).toHaveTextContent('123');
  });

  test('a screen reader reads the expression as typed', async () => {
    await launchApp();
    await pressKeys('1200 + 7');
    expect(getLine()).toHaveAccessibilityValue({ text: '1,200 + 7' });
  });

  test('the draft and its cursor survive a restart', async () => {
    const services = await launchApp();
    await pressKeys('7 / 2');
    fireEvent.press(within(getLine()).getByText('÷'));
    await restartApp(services);
    await pressKeys('8');
    expect(getLine()).toHaveTextContent('7 ÷ 82');
  });

  test('a key press re-renders neither the keypad nor the tape', async () => {
    await launchApp({ records: { tape: createTape(['2+3', '5']) } });
    layOutRecentLines();
    // A host element receives a new props object whenever its owner renders.
    const listProps = () =>
      ['7', 'Equals', '2 + 3 = 5'].map((label) => screen.getByLabelText(label).props);
    const propsBefore = listProps();
    await pressKeys('12 + 7');
    expect(getResult()).toHaveTextContent('19');
    expect(listProps().map((props, index) => props === propsBefore[index])).toEqual([
      true,
      true,
      true,
    ]);
  });

  test.each([
    [true, 1],
    [false, 0],
  ])('with hasHaptics %s a key vibrates %i times', async (hasHaptics, vibrationCount) => {
    await launchApp({ records: { settings: { hasHaptics } } });
    await fireOnControl('7', 'pressIn');
    expect(selectionAsync).toHaveBeenCalledTimes(vibrationCount);
  });
});

describe('the result', () => {
  test('is marked when rounded, and shows all its digits on a tap', async () => {
    await launchApp();
    await pressKeys('2 / 3 =');
    expect(getResult()).toHaveTextContent('≈ 0.6666666667');
    fireEvent.press(getResult());
    expect(getResult()).toHaveTextContent(`0.${'6'.repeat(33)}7`);
  });

  test('is copied', async () => {
    await launchApp();
    await pressKeys('123456 * 789 =');
    await press('Copy result');
    expect(setStringAsync).toHaveBeenCalledWith('97,406,784');
  });

  test('opens Send to tool on a long press', async () => {
    await launchApp();
    await pressKeys('84');
    fireEvent(getResult(), 'longPress');
    await settleApp();
    expect(screen.getByRole('heading', { name: 'Send to tool' })).toBeOnTheScreen();
  });

  test('stays among the recent lines after a restart', async () => {
    const services = await launchApp();
    await pressKeys('2 + 3 =');
    await restartApp(services);
    layOutRecentLines();
    expect(screen.getByLabelText('2 + 3 = 5')).toBeOnTheScreen();
  });
});

test('the memory indicator shows the total until MC', async () => {
  await launchApp();
  await pressKeys('50 M+ 8 M-');
  expect(screen.getByLabelText('Memory: 42')).toBeOnTheScreen();
  await pressKeys('MC');
  expect(screen.queryByLabelText(/^Memory:/)).toBeNull();
});

describe('paste', () => {
  test('reads currency symbols and the marks of the region', async () => {
    await launchApp({ records: { settings: { region: 'DE' } } });
    await paste('1.299,99 € + 0,51 €');
    expect(getResult()).toHaveTextContent('1.300,5');
  });

  test('refuses an ambiguous number and keeps the draft', async () => {
    await launchApp();
    await pressKeys('7 +');
    await paste('1,2,3');
    expect(screen.getByText('Check the decimal and group marks in this number')).toBeOnTheScreen();
    expect(getLine()).toHaveTextContent('7 +');
  });
});

describe('a phrase on the system keyboard', () => {
  test('is calculated by the return key', async () => {
    await launchApp();
    await press('Type a phrase');
    await fireOnControl('Calculation', 'changeText', '20% off 80');
    await fireOnControl('Calculation', 'submitEditing');
    layOutRecentLines();
    expect(screen.getByLabelText('20% off 80 = 64')).toBeOnTheScreen();
  });

  test('is refused past 500 characters', async () => {
    await launchApp();
    await press('Type a phrase');
    await fireOnControl('Calculation', 'changeText', '1'.repeat(501));
    expect(screen.getByText('Use at most 500 characters and 50 nested brackets')).toBeOnTheScreen();
  });
});

test('200 key presses in one burst are all entered, in order', async () => {
  const services = await launchApp();
  const digits = Array.from({ length: 200 }, (_, index) => String(1 + ((index * 7) % 9)));
  const keys = Object.fromEntries(
    [...'123456789'].map((digit) => [digit, screen.getByLabelText(digit)]),
  );

  act(() => digits.forEach((digit) => fireEvent.press(keys[digit])));
  await settleApp();

  expect(readStoredRecord(services, 'inputLine').draft.atoms).toEqual(digits);
});
