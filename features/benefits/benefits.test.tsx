import { screen, within } from 'expo-router/testing-library';
import { openBrowserAsync } from 'expo-web-browser';
import snap from '@/data/benefits/programs/snap.json';
import { enterNumber, launchApp, press, restartApp, selectOption } from '@/test-support/app';
import { HIGH_EARNER_ANSWERS, TEXAS_FAMILY_ANSWERS } from '@/test-support/benefits';
import { createToolInputs } from '@/test-support/records';
import { createTestServices } from '@/test-support/services';

const FINDER_URL = '/tools/benefits-finder';

function openFinder(answers = {}, query = '') {
  const services = createTestServices({ toolInputs: createToolInputs('benefits-finder', answers) });
  services.billing.behaviour = 'subscribed';
  return launchApp({ services, url: FINDER_URL + query });
}

/** Closes the keypad, which covers the wizard's buttons, and presses one of them. */
async function finishStep(label = 'Next') {
  await press('Hide keypad');
  await press(label);
}

const getProgram = (id) => screen.getByTestId(`program-${id}`);

describe('the wizard', () => {
  // PolicyEngine US gives this household 335 a month in SNAP and an EITC of 2,870.23.
  test('leads through five steps to the estimates', async () => {
    await openFinder();
    await selectOption('State', 'TX');
    await press('Next');
    await press('Increase: People in your household');
    await press('Increase: People in your household');
    await enterNumber('Your age', '30');
    await enterNumber('Age of person 2', '8');
    await enterNumber('Age of person 3', '3');
    await finishStep();
    await enterNumber('Your income from work', '3750');
    await finishStep();
    await enterNumber('Rent or mortgage', '1400');
    await enterNumber('Child care', '800');
    await finishStep();
    expect(screen.getByText('Step 5 of 5')).toBeOnTheScreen();

    await press('Show results');

    expect(getProgram('snap')).toHaveTextContent(/About \$4,020 a year/);
    expect(getProgram('eitc')).toHaveTextContent(/About \$2,870 a year/);
  });

  test('the keypad leads from the last age to the next step', async () => {
    await openFinder({ state: 'OH' });
    await press('Next');
    await enterNumber('Your age', '30');

    await press('Next');

    expect(screen.getByText('Step 3 of 5')).toBeOnTheScreen();
  });

  test('does not continue without a state', async () => {
    await openFinder();

    await press('Next');

    expect(screen.getByText('Choose your state to continue.')).toBeOnTheScreen();
  });

  test('does not continue without every age', async () => {
    await openFinder({ state: 'OH', size: '2', age0: '30' });
    await press('Next');

    await press('Next');

    expect(screen.getByText('Enter an age. Use 0 for a baby.')).toBeOnTheScreen();
  });

  test('refuses a household of 13', async () => {
    await openFinder({ state: 'OH' });
    await press('Next');

    await enterNumber('People in your household', '13');

    expect(screen.getByText('Enter a whole number from 1 to 12.')).toBeOnTheScreen();
  });

  test('goes back one step', async () => {
    await openFinder({ state: 'OH' });
    await press('Next');

    await press('Back');

    expect(screen.getByText('Step 1 of 5')).toBeOnTheScreen();
  });

  test('puts a sent value in the earnings', async () => {
    await openFinder(TEXAS_FAMILY_ANSWERS, '?value=2000');

    expect(screen.getByLabelText('Your income from work')).toHaveTextContent('2,000');
  });
});

describe('the results', () => {
  test('group the programs by status', async () => {
    await openFinder(TEXAS_FAMILY_ANSWERS);

    expect(within(screen.getByTestId('group-likely')).getByTestId('program-ctc')).toBeTruthy();
    expect(within(screen.getByTestId('group-possible')).getByTestId('program-chip')).toBeTruthy();
  });

  test('say that a value varies where there is no estimate', async () => {
    await openFinder(TEXAS_FAMILY_ANSWERS);

    expect(getProgram('wic')).toHaveTextContent(/Value varies/);
  });

  test('show the value of a possible program', async () => {
    await openFinder({ state: 'OH', age0: '70', earnings: '0', hasFinished: 'true' });

    expect(
      within(screen.getByTestId('group-possible')).getByTestId('program-ssi'),
    ).toHaveTextContent(/About \$[\d,]+ a year/);
  });

  test('give the reason for an unlikely program', async () => {
    await openFinder(TEXAS_FAMILY_ANSWERS);

    await press('Unlikely');

    expect(getProgram('stateEitc')).toHaveTextContent(/Your state does not offer this/);
  });

  test('show the period of the figures', async () => {
    await openFinder(TEXAS_FAMILY_ANSWERS);

    expect(getProgram('snap')).toHaveTextContent(/Figures for Oct\w* 2026 – Sep\w* 2027/);
  });

  test('open the official page', async () => {
    await openFinder(TEXAS_FAMILY_ANSWERS);

    await press('Official site: Food assistance (SNAP)');

    expect(openBrowserAsync).toHaveBeenCalledWith(snap.sourceUrl);
  });

  test('carry the disclaimer and the independence notice', async () => {
    await openFinder(TEXAS_FAMILY_ANSWERS);

    expect(screen.getByText(/An estimate for information only/)).toBeOnTheScreen();
    expect(screen.getByText(/not affiliated with any government agency/)).toBeOnTheScreen();
  });

  test('have a state for no matches', async () => {
    await openFinder(HIGH_EARNER_ANSWERS);

    expect(screen.getByText('No matches right now')).toBeOnTheScreen();
  });
});

describe('changing an answer', () => {
  test('updates the results, also after a restart', async () => {
    const services = await openFinder(TEXAS_FAMILY_ANSWERS);
    await press('Monthly income, $3,750');
    await enterNumber('Your income from work', '3765');
    await finishStep('Show results');

    await restartApp(services, FINDER_URL);

    // PolicyEngine US: 2,832.33.
    expect(getProgram('eitc')).toHaveTextContent(/About \$2,832 a year/);
  });

  test('to married asks for the earnings of the spouse', async () => {
    await openFinder(HIGH_EARNER_ANSWERS);
    await press('Household, 1 person');
    await press('I am married and live with my spouse');
    await enterNumber('Spouse’s age', '41');

    await finishStep();

    expect(screen.getByLabelText('Spouse’s income from work')).toBeOnTheScreen();
  });

  test('Start over returns to the first step', async () => {
    await openFinder(TEXAS_FAMILY_ANSWERS);

    await press('Start over');

    expect(screen.getByText('Step 1 of 5')).toBeOnTheScreen();
  });

  test('Undo after Start over restores the results', async () => {
    await openFinder(TEXAS_FAMILY_ANSWERS);
    await press('Start over');

    await press('Undo');

    expect(getProgram('snap')).toHaveTextContent(/About \$4,020 a year/);
  });
});
