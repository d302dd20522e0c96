import { screen } from 'expo-router/testing-library';
import { enterNumber, fireOnControl, launchApp, press } from '@/test-support/app';
import { createToolInputs } from '@/test-support/records';
import { readStoredRecord } from '@/test-support/services';
import { getHeadline, openTool } from '@/test-support/toolScreen';

async function saveScenario(name) {
  await press('Scenarios');
  await fireOnControl('Name', 'changeText', name);
  await press('Save these inputs');
}

test('a saved scenario reopens with its inputs', async () => {
  await openTool('tip', { bill: '84' });
  await saveScenario('Dinner');
  await enterNumber('Bill', '5');
  await press('Scenarios');
  await press(/^Dinner/);
  expect(getHeadline()).toHaveTextContent('$48.30');
});

test('a scenario needs a name', async () => {
  await openTool('tip');
  await saveScenario('  ');
  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
});

test('the 201st scenario is refused', async () => {
  const [inputs] = createToolInputs('tip', { bill: '84' });
  const scenarios = Array.from({ length: 200 }, (_, index) => ({
    ...inputs,
    id: `${index}`,
    name: 'Lunch',
  }));
  const services = await launchApp({ url: '/tools/tip', records: { scenarios } });
  await saveScenario('Dinner');
  expect(screen.getByText(/200/)).toBeOnTheScreen();
  expect(readStoredRecord(services, 'scenarios')).toHaveLength(200);
});

test('a deleted scenario comes back with Undo', async () => {
  const scenario = {
    ...createToolInputs('tip', { bill: '84' })[0],
    id: 'dinner',
    name: 'Dinner',
  };
  await launchApp({ url: '/tools/tip', records: { scenarios: [scenario] } });
  await press('Scenarios');
  await press('Delete Dinner');
  expect(screen.getByText('No scenarios yet')).toBeOnTheScreen();
  await press('Undo');
  expect(screen.getByText('Dinner')).toBeOnTheScreen();
});
