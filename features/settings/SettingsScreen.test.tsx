import { screen } from 'expo-router/testing-library';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { fireOnControl, launchApp, press, pressKeys, restartApp } from '@/test-support/app';
import { NOW, createTape, createToolInputs } from '@/test-support/records';
import { createTestServices, readStoredRecord } from '@/test-support/services';
import { createTestTranslator } from '@/test-support/translator';

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn(async () => undefined) }));

const HINDI = { language: 'hi', region: 'IN', digitStyle: 'native' };
const toHindi = createTestTranslator(HINDI);

const openSettings = (settings = {}) => launchApp({ url: '/settings', records: { settings } });

test('acceptance 6, Indian grouping and digits: 12345678 shows as १,२३,४५,६७८', async () => {
  await launchApp({ records: { settings: HINDI } });
  await pressKeys('12345678 =', HINDI);
  expect(screen.getByTestId('result')).toHaveTextContent('१,२३,४५,६७८');
});

test('acceptance 12, clear all data: the app is empty and back at its defaults', async () => {
  const timestamps = { createdAt: NOW.toISOString(), updatedAt: NOW.toISOString() };
  const services = await launchApp({
    records: {
      settings: { ...HINDI, theme: 'forest', mode: 'night' },
      tape: createTape(['2+3', '5']),
      memory: { value: '50', hasValue: true },
      toolInputs: createToolInputs('tip', { bill: '84' }),
      formulas: [
        { id: 'sale', name: 'Sale', expression: 'price*2', variables: ['price'], ...timestamps },
      ],
    },
  });

  await press(toHindi('settings.title'));
  await press(toHindi('settings.clearAll'));
  await press(toHindi('settings.clearConfirm'));

  expect([...services.storage.items.keys()]).toEqual([]);
  expect(screen.getByText('12,345,678.9')).toBeOnTheScreen();
  expect(screen.getByLabelText('Indigo')).toBeChecked();
  await press('Back');
  expect(screen.queryByLabelText(/^Memory:/)).toBeNull();
  await press('Tape');
  expect(screen.getByText('No calculations yet.')).toBeOnTheScreen();
});

describe('language and numbers', () => {
  test('a first start takes the language, region and digits from the device', async () => {
    const getDeviceLocales = () => [{ languageCode: 'bn', regionCode: 'IN' }];
    await launchApp({ url: '/settings', services: { ...createTestServices(), getDeviceLocales } });
    expect(screen.getByText('১,২৩,৪৫,৬৭৮.৯')).toBeOnTheScreen();
  });

  test('an Indic language, listed in its own name, brings its digits', async () => {
    await openSettings();
    await press(/^Language/);
    await press('हिन्दी');
    expect(screen.getByRole('heading', { name: toHindi('settings.title') })).toBeOnTheScreen();
    expect(screen.getByText('१२,३४५,६७८.९')).toBeOnTheScreen();
  });

  test('the digit style changes the sample', async () => {
    await openSettings(HINDI);
    await press(toHindi('settings.latinDigits'));
    expect(screen.getByText('1,23,45,678.9')).toBeOnTheScreen();
  });

  test('a region found by search changes the marks', async () => {
    await openSettings();
    await press(/^Region/);
    await fireOnControl('Search', 'changeText', 'germ');
    await press('Germany');
    expect(screen.getByText('12.345.678,9')).toBeOnTheScreen();
  });
});

describe('appearance', () => {
  test.each(['Forest', 'Waves', 'Night'])('%s stays chosen after a restart', async (label) => {
    const services = await openSettings();
    await press(label);
    await restartApp(services, '/settings');
    expect(screen.getByLabelText(label)).toBeChecked();
  });

  test('night mode darkens the window', async () => {
    await openSettings();
    await press('Night');
    expect(setBackgroundColorAsync).toHaveBeenLastCalledWith(
      expect.stringMatching(/^#([0-2].){3}$/),
    );
  });

  test('haptics can be switched off', async () => {
    const services = await openSettings();
    await press('Vibrate on key press');
    expect(readStoredRecord(services, 'settings').hasHaptics).toBe(false);
  });
});

describe('Clear all data', () => {
  test('deletes nothing when cancelled', async () => {
    const services = await openSettings({ theme: 'forest' });
    await press('Clear all data');
    await press('Cancel');
    expect(readStoredRecord(services, 'settings').theme).toBe('forest');
  });

  test('reports a failure', async () => {
    const services = await openSettings();
    services.storage.isFailingWrites = true;
    await press('Clear all data');
    await press('Delete everything');
    expect(screen.getByText('Your data could not be cleared. Try again.')).toBeOnTheScreen();
  });
});
