import { fireEvent, screen } from 'expo-router/testing-library';
import { launchApp, press, settleApp } from '@/test-support/app';
import { createTestServices } from '@/test-support/services';

// No test here opens the finder, so any load of its data is a failure.
jest.mock('@/data/benefits/states.json', () => {
  throw new Error('states.json was loaded before the benefits finder opened');
});
jest.mock('@/data/benefits/programs/snap.json', () => {
  throw new Error('snap.json was loaded before the benefits finder opened');
});

function launchAsSubscriber(settings, url = '/') {
  const services = createTestServices({ settings });
  services.billing.behaviour = 'subscribed';
  return launchApp({ services, url });
}

async function searchTools(query) {
  fireEvent.changeText(screen.getByLabelText('Search tools'), query);
  await settleApp();
}

test('the app starts and lists the finder in the US without loading its data', async () => {
  await launchAsSubscriber({ region: 'US' });

  await press('Tools');

  expect(screen.getByText('Benefits finder')).toBeOnTheScreen();
});

test('search finds it in the US', async () => {
  await launchAsSubscriber({ region: 'US' });
  await press('Tools');

  await searchTools('food stamps');

  expect(screen.getByText('Benefits finder')).toBeOnTheScreen();
});

describe.each([{ region: 'DE' }, { region: 'DE', toolCountry: 'US' }])('with %j', (settings) => {
  test('acceptance 11, benefits finder by region: it is not listed', async () => {
    await launchAsSubscriber(settings);

    await press('Tools');

    expect(screen.getByText('Saved formulas')).toBeOnTheScreen();
    expect(screen.queryByText('Benefits finder')).toBeNull();
  });

  test('search does not find it', async () => {
    await launchAsSubscriber(settings);
    await press('Tools');

    await searchTools('food stamps');

    expect(screen.queryByText('Benefits finder')).toBeNull();
  });

  test('a link does not reach it', async () => {
    await launchAsSubscriber(settings, '/tools/benefits-finder');

    expect(screen.getByText('This page is not available')).toBeOnTheScreen();
  });
});
