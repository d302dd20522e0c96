import { screen } from 'expo-router/testing-library';
import { Share } from 'react-native';
import { fireOnControl, launchApp, press, pressKeys, restartApp } from '@/test-support/app';
import { createTape } from '@/test-support/records';
import { readStoredRecord } from '@/test-support/services';

const CHAINED_TAPE = createTape(['2+3', '5'], ['ans*2', '10']);
const YESTERDAY = { createdAt: '2027-01-09T12:00:00.000Z' };

const openTape = (tape = CHAINED_TAPE) => launchApp({ url: '/tape', records: { tape } });

/** From top to bottom. The list is inverted, so it renders the bottom line first. */
const listLines = () =>
  screen
    .queryAllByHintText('Edits this line')
    .map(({ props }) => props.accessibilityLabel)
    .reverse();

async function editLine(label, keys) {
  await press(label);
  await pressKeys(keys);
  await press('Save');
}

test('acceptance 2, tape edit: changing 2+3 to 2+4 shows 6 and 12', async () => {
  await openTape();
  await editLine('2 + 3 = 5', '⌫ 4');
  expect(listLines()).toEqual(['2 + 4 = 6', 'ans × 2 = 12']);
});

test('an empty tape says so', async () => {
  await openTape([]);
  expect(screen.getByText('No calculations yet.')).toBeOnTheScreen();
});

test('lines are grouped by day, with the newest at the bottom', async () => {
  await openTape(
    createTape(
      ['1', '1', { createdAt: '2026-12-24T12:00:00.000Z' }],
      ['2', '2', YESTERDAY],
      ['3', '3'],
      ['4', '4'],
    ),
  );
  const dayLabels = screen.getAllByText(/^(Today|Yesterday|Dec 24, 2026)$/);
  expect(dayLabels.map(({ props }) => props.children).reverse()).toEqual([
    'Dec 24, 2026',
    'Yesterday',
    'Today',
  ]);
});

describe('editing', () => {
  test('later lines show their new results before the edit is saved', async () => {
    await openTape();
    await press('2 + 3 = 5');
    await pressKeys('0');
    expect(listLines()).toEqual(['ans × 2 = 64']);
  });

  test('an invalid edit keeps the old result and marks the line', async () => {
    await openTape();
    await editLine('2 + 3 = 5', '/ 0');
    expect(listLines()).toEqual([
      '2 + 3 ÷ 0 = 5. Cannot divide by zero. Check this line. The earlier result is kept.',
      'ans × 2 = 10',
    ]);
  });

  test('the calculator does not show an invalid edit as a finished calculation', async () => {
    await launchApp();
    await pressKeys('2 + 3 =');
    await press('Tape');
    await editLine('2 + 3 = 5', '/ 0');
    await press('Back');
    expect(screen.getByTestId('result')).toHaveTextContent('0');
  });

  test('an unsaved edit is dropped only after a question', async () => {
    await openTape();
    await press('2 + 3 = 5');
    await pressKeys('9');
    await press('Hide keypad');
    await press('Discard');
    expect(listLines()).toEqual(['2 + 3 = 5', 'ans × 2 = 10']);
  });

  test('a note is kept after a restart', async () => {
    const services = await openTape();
    await press('2 + 3 = 5');
    await fireOnControl('Note', 'changeText', ' Rent ');
    await press('Save');
    await restartApp(services, '/tape');
    expect(listLines()[0]).toBe('2 + 3 = 5 (Rent)');
  });
});

describe('deleting', () => {
  test('a swipe deletes the line, and the next line keeps its result', async () => {
    await openTape();
    await fireOnControl('2 + 3 = 5', 'swipeableOpen');
    expect(listLines()).toEqual(['5 × 2 = 10']);
  });

  test('a screen reader action deletes the line', async () => {
    await openTape();
    await fireOnControl('ans × 2 = 10', 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    expect(listLines()).toEqual(['2 + 3 = 5']);
  });

  test('Undo restores the line and the reference to it', async () => {
    const services = await openTape();
    await fireOnControl('2 + 3 = 5', 'swipeableOpen');
    await press('Undo');
    expect(readStoredRecord(services, 'tape')).toEqual(CHAINED_TAPE);
  });

  test('a draft that uses the deleted result keeps its value', async () => {
    await launchApp({ records: { tape: CHAINED_TAPE } });
    await pressKeys('ans + 1');
    await press('Tape');
    await fireOnControl('ans × 2 = 10', 'swipeableOpen');
    await press('Back');
    expect(screen.getByTestId('result')).toHaveTextContent('11');
  });

  test('Clear tape empties it once confirmed', async () => {
    const services = await openTape();
    await press('More');
    await press('Clear tape');
    expect(readStoredRecord(services, 'tape')).toHaveLength(2);
    await press('Clear tape');
    expect(screen.getByText('No calculations yet.')).toBeOnTheScreen();
  });
});

describe('reusing a result', () => {
  test('completes the calculation that awaits it', async () => {
    await launchApp({ records: { tape: CHAINED_TAPE } });
    await pressKeys('7 *');
    await press('Tape');
    await press('2 + 3 = 5');
    await press('Send to calculator');
    expect(screen.getByTestId('result')).toHaveTextContent('35');
  });

  test('replaces an error that the calculator was showing', async () => {
    await launchApp({ records: { tape: CHAINED_TAPE } });
    await pressKeys('7 * =');
    await press('Tape');
    await press('2 + 3 = 5');
    await press('Send to calculator');
    expect(screen.getByTestId('result')).toHaveTextContent('35');
  });

  test('fills a tool', async () => {
    await openTape();
    await press('ans × 2 = 10');
    await press('Send to tool');
    await press('Tip and split');
    expect(screen.getByLabelText('Bill')).toHaveTextContent('10');
  });
});

describe('sharing', () => {
  async function shareTape() {
    await openTape(
      createTape(['25% of 1200', '300', { ...YESTERDAY, note: 'Deposit' }], ['2+3', '5']),
    );
    await press('More');
    await press('Share as text');
  }

  test('sends the lines as text under their dates', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await shareTape();
    expect(share).toHaveBeenCalledWith({
      message: 'Jan 9, 2027\n25% of 1,200 = 300 (Deposit)\n\nJan 10, 2027\n2 + 3 = 5',
    });
  });

  test('reports a failure', async () => {
    jest.spyOn(Share, 'share').mockRejectedValue(new Error('No share target'));
    await shareTape();
    expect(screen.getByText('The tape could not be shared.')).toBeOnTheScreen();
  });
});
