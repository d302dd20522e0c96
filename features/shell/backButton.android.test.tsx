import { act, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter } from 'react-native';
import { fireOnControl, launchApp, press, settleApp } from '@/test-support/app';
import { createTape, createToolInputs } from '@/test-support/records';

async function pressBackButton() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await settleApp();
}

test('the back button closes a sheet and stays on its screen', async () => {
  await launchApp({ url: '/tools/tip' });
  await press('Scenarios');
  await pressBackButton();
  expect(screen.queryByText('No scenarios yet')).toBeNull();
  expect(screen.getByLabelText('Bill')).toBeOnTheScreen();
});

test('the back button hides the keypad and stays on its screen', async () => {
  await launchApp({ url: '/tools/tip' });
  await press('Bill');
  await pressBackButton();
  expect(screen.queryByLabelText('Backspace')).toBeNull();
  expect(screen.getByLabelText('Bill')).toBeOnTheScreen();
});

test('a keypad left open under another screen does not take the back button', async () => {
  const toolInputs = createToolInputs('tip', { bill: '84' });
  await launchApp({ url: '/tools/tip', records: { toolInputs } });
  await press('Bill');
  await press('Send to tool');
  await press('Loan');
  await pressBackButton();
  expect(screen.getByRole('heading', { name: 'Tip and split' })).toBeOnTheScreen();
});

test('the back button asks before it drops a note being typed on the tape', async () => {
  await launchApp({ url: '/tape', records: { tape: createTape(['2+3', '5']) } });
  await press('2 + 3 = 5');
  await fireOnControl('Note', 'focus');
  await fireOnControl('Note', 'changeText', 'Deposit');
  await pressBackButton();
  expect(screen.getByLabelText('Discard')).toBeOnTheScreen();
});
