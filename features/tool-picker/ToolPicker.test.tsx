import { screen } from 'expo-router/testing-library';
import { fireOnControl, launchApp, press, restartApp } from '@/test-support/app';
import { createTestTranslator } from '@/test-support/translator';
import { ALL_TOOLS } from '@/tools/registry';

const t = createTestTranslator();
const getTitle = ({ textKey }) => t(`${textKey}.title`);
const TITLES = new Set(ALL_TOOLS.map(getTitle));

async function openPicker(records) {
  const services = await launchApp({ records });
  await press('Tools');
  return services;
}

const search = (query) => fireOnControl('Search tools', 'changeText', query);

/** The tools on offer, from top to bottom. */
const listTitles = () =>
  screen
    .getAllByLabelText(/./)
    .map(({ props }) => props.accessibilityLabel)
    .filter((label) => TITLES.has(label));

test('the grid of 20 everyday tools comes first', async () => {
  await openPicker();
  const everydayTitles = ALL_TOOLS.filter(({ group }) => group === 'everyday').map(getTitle);
  expect(listTitles().slice(0, 20)).toEqual(everydayTitles);
});

test('opening and searching load no tool definition', async () => {
  const loadSpies = ALL_TOOLS.filter((tool) => tool.load).map((tool) => jest.spyOn(tool, 'load'));
  await openPicker();
  await search('loan');
  expect(loadSpies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});

test('a subscriber tool carries a lock badge for a free user', async () => {
  await openPicker();
  expect(screen.getByLabelText('Payslip check, Pro')).toBeOnTheScreen();
});

test('the money tools follow the chosen country', async () => {
  const findNationalTitle = (country) =>
    getTitle(ALL_TOOLS.find((tool) => tool.country === country));
  await openPicker();
  await press('United States');
  await fireOnControl('Search', 'changeText', 'India');
  await press('India');
  expect(listTitles()).toContain(findNationalTitle('IN'));
  expect(listTitles()).not.toContain(findNationalTitle('US'));
});

describe('search', () => {
  test('finds Markets by its weather', async () => {
    await openPicker();
    await search('weather');
    expect(screen.getByLabelText('Markets')).toBeOnTheScreen();
  });

  test.each([
    ['EMI', 'loan'],
    ['gst', 'sales-tax'],
    ['tip', 'tip'],
    ['mortgage', 'mortgage'],
  ])('"%s" lists %s first', async (query, toolId) => {
    await openPicker();
    await search(query);
    expect(listTitles()[0]).toBe(getTitle(ALL_TOOLS.find(({ id }) => id === toolId)));
  });

  test('understands English in another language', async () => {
    const toGerman = createTestTranslator({ language: 'de' });
    await launchApp({ records: { settings: { language: 'de' } } });
    await press(toGerman('calculator.tools'));
    await fireOnControl(toGerman('picker.search'), 'changeText', 'gratuity');
    expect(screen.getByLabelText(toGerman('everydayMoney.tip.title'))).toBeOnTheScreen();
  });

  test('says when nothing matches', async () => {
    await openPicker();
    await search('qqqq');
    expect(screen.getByText('No matches')).toBeOnTheScreen();
  });
});

describe('shortcuts', () => {
  test('opened tools are listed as recent, the latest first', async () => {
    const services = await openPicker({ recentTools: ['age'] });
    await press('BMI');
    await restartApp(services);
    await press('Tools');
    expect(screen.getByText('Recent')).toBeOnTheScreen();
    expect(listTitles().slice(0, 2)).toEqual(['BMI', 'Age']);
  });

  test('a starred tool moves from the recent tools to the favourites', async () => {
    const services = await openPicker();
    await press('BMI');
    await press('Add to favourites');
    await restartApp(services);
    await press('Tools');
    expect(screen.getByText('Favourites')).toBeOnTheScreen();
    expect(screen.queryByText('Recent')).toBeNull();
  });

  test('a favourite that no longer exists is left out', async () => {
    await openPicker({ favouriteTools: ['removed-tool'] });
    expect(screen.queryByText('Favourites')).toBeNull();
  });
});
