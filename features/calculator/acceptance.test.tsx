import { screen } from 'expo-router/testing-library';
import { launchApp, pressKeys, restartApp } from '@/test-support/app';
import { readStoredRecord } from '@/test-support/services';

test('acceptance 1, natural phrasing: 25% of 1200 shows 300 and adds one tape entry', async () => {
  const services = await launchApp();

  await pressKeys('25% of 1200 =');

  expect(screen.getByTestId('result')).toHaveTextContent('300');
  expect(readStoredRecord(services, 'tape')).toHaveLength(1);
});

test('acceptance 3, memory persists: MR inserts 50 after a restart', async () => {
  const services = await launchApp();
  await pressKeys('50 = M+');

  await restartApp(services);
  await pressKeys('MR');

  expect(screen.getByLabelText('Calculation')).toHaveTextContent('50');
});
