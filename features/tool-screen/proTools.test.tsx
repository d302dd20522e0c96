import { screen } from 'expo-router/testing-library';
import { enterNumber, launchApp, selectOption } from '@/test-support/app';
import { createToolInputs } from '@/test-support/records';
import { createTestServices } from '@/test-support/services';

async function openAsSubscriber(toolId, fields) {
  const services = createTestServices({ toolInputs: createToolInputs(toolId, fields) });
  services.billing.behaviour = 'subscribed';
  await launchApp({ services, url: `/tools/${toolId}` });
}

test('the payslip check flags a typed line that is above its estimate', async () => {
  const payslip = { country: 'GB', gross: '3000', grouping: 'totals', net: '2393.8' };
  await openAsSubscriber('payslip-check', payslip);

  await enterNumber('Income tax', '450');

  expect(screen.getByText('£59.50 more than the estimate')).toBeOnTheScreen();
});

test('freelance tax names the ceiling of a regime that the turnover is above', async () => {
  await openAsSubscriber('freelance-tax', { country: 'FR' });

  await enterNumber('Freelance turnover', '90000');

  expect(
    screen.getByText(/micro-entrepreneur rules cover a turnover of up to €83,600/),
  ).toBeOnTheScreen();
});

test('local tax says so when the chosen country has none', async () => {
  await openAsSubscriber('local-tax', {});

  await selectOption('Country', 'NZ');

  expect(screen.getAllByText('No local tax on pay')[0]).toBeOnTheScreen();
});

describe('offers in two currencies', () => {
  const offers = {
    'offers.0.country': 'GB',
    'offers.0.salary': '36000',
    'offers.1.country': 'IE',
    'offers.1.salary': '40000',
  };

  test('ask for an exchange rate', async () => {
    await openAsSubscriber('offer-comparison', offers);

    expect(screen.getAllByText('Exchange rate needed')[0]).toBeOnTheScreen();
  });

  test('are ranked once a rate is typed', async () => {
    await openAsSubscriber('offer-comparison', offers);

    await enterNumber('Your own rate: GBP for one EUR', '0.9');

    expect(screen.getAllByText('Offer 2 is ahead by')[0]).toBeOnTheScreen();
  });
});
