import { fireEvent, screen } from 'expo-router/testing-library';
import { launchApp, press, pressKeys } from '@/test-support/app';
import { createTape } from '@/test-support/records';
import { createTestServices } from '@/test-support/services';
import { createTestTranslator } from '@/test-support/translator';

const tape = createTape(['2+3', '5']);

test('a failed write is reported, and the calculation stays on screen', async () => {
  const services = await launchApp();
  services.storage.isFailingWrites = true;
  await pressKeys('2 + 3 =');
  expect(screen.getByText(/^Your last change could not be saved/)).toBeOnTheScreen();
  expect(screen.getByTestId('result')).toHaveTextContent('5');
});

test('a tap dismisses a notice, which covers the header', async () => {
  await launchApp();
  await press('Copy result');
  fireEvent.press(screen.getByText('Copied'));
  expect(screen.queryByText('Copied')).toBeNull();
});

test('a failed read is reported at the start', async () => {
  const services = createTestServices({ tape });
  services.storage.unreadableKeys.add('sumwell.tape');
  await launchApp({ services });
  expect(screen.getByText(/^Some saved data could not be opened/)).toBeOnTheScreen();
});

test('a link to an unknown tool leads back to the calculator', async () => {
  await launchApp({ url: '/tools/unknown' });
  await press('Open the calculator');
  expect(screen.getByLabelText('Equals')).toBeOnTheScreen();
});

describe('after a rendering error', () => {
  let consoleError;
  beforeEach(() => {
    consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  });
  afterEach(() => consoleError.mockRestore());

  /** The tape reads the clock while it renders. */
  async function crashTape(settings) {
    const { clock } = await launchApp({ records: { tape, settings } });
    const getNow = jest.spyOn(clock, 'getNow').mockImplementation(() => {
      throw new Error('Clock is unavailable');
    });
    await press(createTestTranslator(settings)('tape.title'));
    getNow.mockRestore();
  }

  test('the recovery screen is in the language of the app', async () => {
    await crashTape({ language: 'de' });
    const title = createTestTranslator({ language: 'de' })('shell.recovery.title');
    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  test('Try again returns to the app with the tape intact', async () => {
    await crashTape({});
    await press('Try again');
    await press('Tape');
    expect(screen.getByLabelText('2 + 3 = 5')).toBeOnTheScreen();
  });
});
