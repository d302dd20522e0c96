import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { screen } from 'expo-router/testing-library';
import { openBrowserAsync } from 'expo-web-browser';
import {
  enterNumber,
  fireOnControl,
  launchApp,
  press,
  pressKeys,
  restartApp,
  selectOption,
} from '@/test-support/app';
import { createToolInputs, toStorageItems } from '@/test-support/records';
import { createTestServices } from '@/test-support/services';
import { getField, getHeadline, openTool } from '@/test-support/toolScreen';

const LOAN = { principal: '10000', rate: '6', term: '12', termUnit: 'months' };

async function restartInRegion(services, region, toolId) {
  services.storage.items.set(...toStorageItems({ settings: { region } })[0]);
  await restartApp(services, `/tools/${toolId}`);
}

test('acceptance 4, send to tool: 84 fills the bill and each of 2 pays 48.30', async () => {
  await launchApp();
  await pressKeys('84 =');
  await press('Send to tool');
  await press('Tip and split');
  expect(getField('Bill')).toHaveTextContent('84');
  expect(getHeadline()).toHaveTextContent('$48.30');
});

test('acceptance 5, loan formula: 10,000 at 6% for 12 months is 860.66', async () => {
  await openTool('loan');
  await enterNumber('Loan amount', '10000');
  await enterNumber('Yearly interest rate', '6');
  await selectOption('Unit', 'months');
  await enterNumber('Term', '12');
  expect(getHeadline()).toHaveTextContent('$860.66');
});

test('the prompt names the list item of a missing field', async () => {
  await openTool('loan-comparison', { principal: '900', 'loans.0.rate': '5', 'loans.0.term': '1' });
  expect(
    screen.getByText('Fill in “Yearly interest rate (Loan 2)” to see the result'),
  ).toBeOnTheScreen();
});

describe('a sent value', () => {
  const sendToLoan = (fields) =>
    launchApp({
      url: '/tools/loan?value=7',
      records: { toolInputs: createToolInputs('loan', fields) },
    });

  test('fills the first empty required field', async () => {
    await sendToLoan({ principal: '10000' });
    expect(getField('Yearly interest rate')).toHaveTextContent('7');
  });

  test('can be moved, which restores the field that it replaced', async () => {
    await sendToLoan(LOAN);
    await press('Move');
    await press('Yearly interest rate');
    expect(getField('Loan amount')).toHaveTextContent('10,000');
    expect(getField('Yearly interest rate')).toHaveTextContent('7');
  });
});

describe('fields', () => {
  test('an empty tool says what to enter', async () => {
    await openTool('tip');
    expect(screen.getByText('Fill in “Bill” to see the result')).toBeOnTheScreen();
  });

  test('a number field accepts an expression', async () => {
    await openTool('tip', { tipRate: '0', people: '1' });
    await enterNumber('Bill', '1200 * 12');
    expect(getHeadline()).toHaveTextContent('$14,400.00');
  });

  test('Next selects the following value, so that a digit replaces it', async () => {
    await openTool('tip');
    await enterNumber('Bill', '100');
    await press('Next');
    await pressKeys('8');
    expect(getHeadline()).toHaveTextContent('$54.00');
  });

  test('200 key presses in one burst are all entered, in order', async () => {
    await openTool('tip');
    await enterNumber(
      'Bill',
      Array.from({ length: 67 }, (_, index) => `${index + 10} +`)
        .join(' ')
        .slice(0, -1),
    );
    expect(screen.getByText('= 2,881')).toBeOnTheScreen();
  });

  test('a long press pastes', async () => {
    await openTool('tip');
    getStringAsync.mockResolvedValueOnce('$1,250.50');
    await fireOnControl('Bill', 'longPress');
    expect(getField('Bill')).toHaveTextContent('1,250.50');
  });

  test('an invalid field names its range and removes the result', async () => {
    await openTool('tip', { bill: '84' });
    await enterNumber('People', '0');
    expect(screen.getByText('Enter a whole number from 1 to 100.')).toBeOnTheScreen();
    expect(screen.queryByText(/48\.30/)).toBeNull();
  });

  test('a date field reaches 1950 by year, month and day', async () => {
    await openTool('age');
    await press('Date of birth');
    for (let pageCount = 0; pageCount < 4 && !screen.queryByLabelText('1950'); pageCount += 1) {
      await press('Earlier');
    }
    await press('1950');
    await press('June 1950');
    await press('Jun 15, 1950');
    expect(getHeadline()).toHaveTextContent('76 years');
  });
});

describe('inputs', () => {
  test('are kept after a restart', async () => {
    const services = await openTool('tip');
    await enterNumber('Bill', '84');
    await restartApp(services, '/tools/tip');
    expect(getHeadline()).toHaveTextContent('$48.30');
  });

  test('keep their units when the region changes', async () => {
    const services = await openTool('bmi', {}, { region: 'DE' });
    await enterNumber('Weight', '70');
    await enterNumber('Height', '175');
    await restartInRegion(services, 'US', 'bmi');
    expect(getHeadline()).toHaveTextContent('22.9');
  });

  test('leave More options closed when only a unit was stored', async () => {
    const services = await openTool('bmi');
    await enterNumber('Weight', '150');
    await restartApp(services, '/tools/bmi');
    expect(screen.getByLabelText('More options')).toBeCollapsed();
  });

  test('are emptied by Reset and restored by Undo', async () => {
    await openTool('tip', { bill: '84' });
    await press('Reset');
    expect(screen.queryByTestId('headline')).toBeNull();
    await press('Undo');
    expect(getHeadline()).toHaveTextContent('$48.30');
  });
});

describe('the result', () => {
  test('has a monthly schedule whose last payment clears the balance', async () => {
    await openTool('loan', LOAN);
    await press('Payment schedule');
    await press('Monthly');
    expect(screen.getByLabelText(/^Month 1, .*\$?810\.66.*9,189\.34$/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Month 12, .*Balance \$?0\.00$/)).toBeOnTheScreen();
  });

  test('is copied as shown', async () => {
    await openTool('loan', LOAN);
    await press('Copy result');
    expect(setStringAsync).toHaveBeenLastCalledWith('$860.66');
  });

  test('offers no copy when it is only a message', async () => {
    await openTool('take-home-pay', {}, { region: 'AF' });
    expect(screen.queryByLabelText('Copy result')).toBeNull();
  });

  test('goes to the calculator as shown', async () => {
    await openTool('loan', LOAN);
    await press('Send to calculator');
    expect(screen.getByLabelText('Calculation')).toHaveTextContent('860.66');
  });

  test('goes to another tool', async () => {
    await openTool('loan', LOAN);
    await press('Send to tool');
    await press('Tip and split');
    expect(getField('Bill')).toHaveTextContent('860.66');
  });

  test('has a source that opens in the in-app browser', async () => {
    await openTool('loan', LOAN);
    await press('Consumer Financial Protection Bureau');
    expect(openBrowserAsync).toHaveBeenLastCalledWith(
      expect.stringMatching(/^https:\/\/www\.consumerfinance\.gov\//),
    );
  });

  test('has its assumptions and the disclaimer', async () => {
    await openTool('tip', { bill: '84' });
    await press('Assumptions');
    expect(screen.getByText(/^The bill is shared equally/)).toBeOnTheScreen();
    expect(screen.getByText(/Not tax, legal or financial advice/)).toBeOnTheScreen();
  });
});

describe('take-home pay', () => {
  const NEW_YORK = { region: 'NY', pay: '80000' };

  test('a free user sees local tax locked, and the lock leads to Upgrade', async () => {
    await openTool('take-home-pay', NEW_YORK);
    expect(screen.getAllByText('Net pay before local tax')).not.toHaveLength(0);
    await press('Local tax, Pro');
    expect(screen).toHavePathname('/upgrade');
  });

  test('a subscriber sees no lock', async () => {
    const services = createTestServices({
      toolInputs: createToolInputs('take-home-pay', NEW_YORK),
    });
    services.billing.behaviour = 'subscribed';
    await launchApp({ services, url: '/tools/take-home-pay' });
    expect(getHeadline()).toBeOnTheScreen();
    expect(screen.queryByLabelText('Local tax, Pro')).toBeNull();
  });

  test('the version and year of the table are named', async () => {
    await openTool('take-home-pay', NEW_YORK);
    expect(screen.getByText(/^Figures for 20\d\d, version \S+/)).toBeOnTheScreen();
  });

  test('a region without a table says so and offers the other countries', async () => {
    await openTool('take-home-pay', {}, { region: 'AF' });
    expect(getHeadline()).toHaveTextContent('No tax rules yet');
    await selectOption('Country', 'DE');
    expect(screen.getByText('Fill in “Gross pay” to see the result')).toBeOnTheScreen();
  });

  test('the country follows the region of someone who never chose one', async () => {
    const services = await openTool('take-home-pay');
    await enterNumber('Gross pay', '50000');
    await restartInRegion(services, 'GB', 'take-home-pay');
    expect(getHeadline()).toHaveTextContent(/^£/);
  });
});
