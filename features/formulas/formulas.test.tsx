import { setStringAsync } from 'expo-clipboard';
import { fireEvent, screen } from 'expo-router/testing-library';
import { enterNumber, launchApp, press, restartApp, settleApp } from '@/test-support/app';
import { SALE_FORMULA, createFormula } from '@/test-support/formulas';
import { createToolInputs } from '@/test-support/records';
import { createTestServices, readStoredRecord } from '@/test-support/services';

const LIST_URL = '/tools/saved-formulas';
const formulas = [SALE_FORMULA];
const toolInputs = createToolInputs('formula:sale', {
  'variable:price': '80',
  'variable:disc': '25',
});

function launchAsSubscriber(url, records) {
  const services = createTestServices(records);
  services.billing.behaviour = 'subscribed';
  return launchApp({ services, url });
}

async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settleApp();
}

async function createThroughEditor(name, text) {
  await press('New formula');
  await typeText('Name', name);
  await typeText('Formula', text);
  await press('Save');
}

test('acceptance 10, saved formula: "Sale" with 80 and 25 gives 60', async () => {
  await launchAsSubscriber(LIST_URL);
  await createThroughEditor('Sale', 'price*(1-disc/100)');

  await enterNumber('price', '80');
  await enterNumber('disc', '25');

  expect(screen.getByTestId('headline')).toHaveTextContent('60');
});

describe('the list', () => {
  test('explains itself while it is empty', async () => {
    await launchAsSubscriber(LIST_URL);

    expect(screen.getByText('No formulas yet')).toBeOnTheScreen();
  });

  test('keeps a new formula after a restart', async () => {
    const services = await launchAsSubscriber(LIST_URL);
    await createThroughEditor(' Sale ', 'price(1-disc/100)');

    await restartApp(services, LIST_URL);

    expect(screen.getByLabelText('Sale')).toHaveTextContent(/price × \(1 − disc ÷ 100\)/);
  });

  test('deletes a formula with its last values', async () => {
    const services = await launchAsSubscriber(LIST_URL, { formulas, toolInputs });

    await press('Options for Sale');
    await press('Delete');

    expect(readStoredRecord(services, 'formulas')).toEqual([]);
    expect(readStoredRecord(services, 'toolInputs')).toEqual([]);
  });

  test('restores both on Undo', async () => {
    await launchAsSubscriber(LIST_URL, { formulas, toolInputs });
    await press('Options for Sale');
    await press('Delete');

    await press('Undo');
    await press('Sale');

    expect(screen.getByTestId('headline')).toHaveTextContent('60');
  });

  test('refuses formula 201', async () => {
    const fullList = Array.from({ length: 200 }, (_, index) =>
      createFormula(`Formula ${index}`, 'x', ['x']),
    );
    await launchAsSubscriber(LIST_URL, { formulas: fullList });

    await press('New formula');

    expect(screen.getByText(/You can keep up to 200 formulas/)).toBeOnTheScreen();
    expect(screen).toHavePathname(LIST_URL);
  });
});

describe('the editor', () => {
  test('lists variables as the user types', async () => {
    await launchAsSubscriber('/formulas/editor');

    await typeText('Formula', 'कीमत*constructor+');

    expect(screen.getByRole('button', { name: 'कीमत' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'constructor' })).toBeOnTheScreen();
  });

  test('marks the position of a mistake', async () => {
    await launchAsSubscriber('/formulas/editor');

    await typeText('Formula', 'price*/2');

    expect(screen.getByText('There is a mistake at character 7.')).toBeOnTheScreen();
    expect(screen.getByTestId('formula-error')).toHaveTextContent('/');
  });

  test('names each missing part on Save and stores nothing', async () => {
    const services = await launchAsSubscriber(LIST_URL);

    await createThroughEditor('', 'price*');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
    expect(screen.getByText('The formula ends too early.')).toBeOnTheScreen();
    expect(readStoredRecord(services, 'formulas')).toBeUndefined();
  });

  test('inserts a symbol at the cursor', async () => {
    await launchAsSubscriber('/formulas/editor');
    await typeText('Formula', 'ab');
    fireEvent(screen.getByLabelText('Formula'), 'selectionChange', {
      nativeEvent: { selection: { start: 1, end: 1 } },
    });

    await press('Divide');

    expect(screen.getByLabelText('Formula')).toHaveDisplayValue('a÷b');
  });

  test('replaces the formula that it edits', async () => {
    const services = await launchAsSubscriber('/formulas/sale', { formulas });
    await press('Edit formula');

    await typeText('Formula', 'price-disc%');
    await press('Save');

    expect(readStoredRecord(services, 'formulas')).toEqual([
      { ...SALE_FORMULA, expression: 'price-disc%' },
    ]);
  });

  test('asks before it discards changes', async () => {
    await launchAsSubscriber('/formulas/editor');
    await typeText('Name', 'Sale');

    await press('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('shows a stored formula with the marks of the current region', async () => {
    await launchAsSubscriber('/formulas/editor?id=vat', {
      settings: { region: 'DE' },
      formulas: [createFormula('VAT', 'net*1.125', ['net'])],
    });

    expect(screen.getByLabelText('Formula')).toHaveDisplayValue('net × 1,125');
  });
});

describe('running a formula', () => {
  test('treats __proto__ and constructor as variables', async () => {
    const formula = createFormula('Odd', '__proto__-constructor', ['__proto__', 'constructor']);
    await launchAsSubscriber('/formulas/odd', { formulas: [formula] });

    await enterNumber('__proto__', '9');
    await enterNumber('constructor', '-4');

    expect(screen.getByTestId('headline')).toHaveTextContent('13');
  });

  test('names division by zero', async () => {
    await launchAsSubscriber('/formulas/half', { formulas: [createFormula('Half', '1/n', ['n'])] });

    await enterNumber('n', '0');

    expect(screen.getByText('Cannot divide by zero')).toBeOnTheScreen();
  });

  test('puts a sent value in the first variable, even when a later one is empty', async () => {
    await launchAsSubscriber(`${LIST_URL}?value=200`, {
      formulas,
      toolInputs: createToolInputs('formula:sale', { 'variable:price': '80' }),
    });

    await press('Sale');

    expect(screen.getByText('200 is in “price”')).toBeOnTheScreen();
  });

  test('copies the result', async () => {
    await launchAsSubscriber('/formulas/sale', { formulas, toolInputs });

    await press('Copy result');

    expect(setStringAsync).toHaveBeenCalledWith('60');
  });

  test('sends the result to the calculator', async () => {
    await launchAsSubscriber('/formulas/sale', { formulas, toolInputs });

    await press('Send to calculator');

    expect(screen.getByLabelText('Calculation')).toHaveTextContent('60');
  });

  test('shows the not-found screen for an unknown id', async () => {
    await launchAsSubscriber('/formulas/unknown', { formulas });

    expect(screen.getByText('This page is not available')).toBeOnTheScreen();
  });
});

describe('without a subscription', () => {
  test('a stored formula opens and runs', async () => {
    await launchApp({ url: LIST_URL, records: { formulas, toolInputs } });

    await press('Sale');

    expect(screen.getByTestId('headline')).toHaveTextContent('60');
  });

  test.each([
    [['New formula']],
    [['Options for Sale', 'Edit formula']],
    [['Options for Sale', 'Delete']],
    [['Sale', 'Edit formula']],
  ])('%j leads to Upgrade and changes nothing', async (labels) => {
    const services = await launchApp({ url: LIST_URL, records: { formulas } });

    for (const label of labels) await press(label);

    expect(screen).toHavePathnameWithParams('/upgrade?feature=saved-formulas');
    expect(readStoredRecord(services, 'formulas')).toEqual(formulas);
  });

  test('a link to the editor shows Upgrade', async () => {
    await launchApp({ url: '/formulas/editor?id=sale', records: { formulas } });

    expect(screen.queryByLabelText('Formula')).toBeNull();
    expect(screen.getByLabelText('Restore purchases')).toBeOnTheScreen();
  });
});
