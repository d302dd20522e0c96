/** Drives the real screens through the router, as a user would. */
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { AppProviders } from '@/context/AppProviders';
import { listKeyLabels } from './keys';
import { createTestServices } from './services';
import { createTestTranslator } from './translator';

/** Lets promises resolve and animations end. */
export async function settleApp(durationMs = 600) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts the app and returns its services. Pass the same `services` again to restart it. */
export async function launchApp({
  url = '/',
  records,
  services = createTestServices(records),
} = {}) {
  renderRouter('app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await settleApp();
  await settleApp();
  return services;
}

export async function restartApp(services, url) {
  await settleApp();
  screen.unmount();
  await launchApp({ services, url });
}

/** Presses the control with this label. A sheet's control wins over one that the sheet covers. */
export async function press(label) {
  fireEvent.press((await screen.findAllByLabelText(label)).at(-1));
  await settleApp();
}

/** Presses keypad keys: `25% of 1200 =`, `AC`, `⌫`, `M+`. */
export async function pressKeys(sequence, settings) {
  for (const label of listKeyLabels(sequence, createTestTranslator(settings))) {
    fireEvent.press(screen.getAllByRole('button', { name: label }).at(-1));
  }
  await settleApp();
}

/** Focuses a number field and types over its value. */
export async function enterNumber(label, sequence) {
  fireEvent.press(screen.getAllByLabelText(label)[0]);
  await pressKeys(`AC ${sequence}`);
}

/** Chooses an option, by its id, in the platform's picker. */
export async function selectOption(label, optionId) {
  if (Platform.OS === 'ios') await press(label);
  fireEvent(screen.getAllByLabelText(label).at(-1), 'valueChange', optionId);
  if (Platform.OS === 'ios') await press('Done');
  await settleApp();
}

/** Fires another event than a press, such as `longPress` or `changeText`, on a labelled control. */
export async function fireOnControl(label, eventName, ...eventData) {
  fireEvent(screen.getAllByLabelText(label).at(-1), eventName, ...eventData);
  await settleApp();
}
