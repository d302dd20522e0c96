import { loadRateTable } from '@/lib/tax';
import { calculate, createToolContext } from '@/test-support/tools';
import { PAY_TOOLS } from '@/tools/entries/pay';
import { fillExample } from '@/tools/framework/run';
import { createTaxDataSet, listYearNotices } from './jurisdiction';
import { createOptionFields } from './jurisdictionFields';

describe.each(PAY_TOOLS)('$id', ({ load }) => {
  const calculateInPlace = (place, isSubscriber) => {
    const listEntries = Object.entries(place).map(([id, text]) => [`places.1.${id}`, text]);
    const context = createToolContext({ ...place, ...Object.fromEntries(listEntries) });
    return calculate(load(), fillExample(load(), context), { isSubscriber });
  };
  const philadelphia = { region: 'PA', localArea: 'philadelphia' };

  test('has no local tax in any figure for a free user', () => {
    const toText = (result) => JSON.stringify(result);
    expect(toText(calculateInPlace(philadelphia, false))).toBe(
      toText(calculateInPlace({ region: 'PA' }, false)),
    );
  });

  test('says on the result card that local tax is left out', () => {
    const { headline } = calculateInPlace(philadelphia, false);
    expect(JSON.stringify(headline)).toContain('BeforeLocalTax');
  });

  test('includes local tax for a subscriber', () => {
    expect(calculateInPlace(philadelphia, true).headline).not.toEqual(
      calculateInPlace({ region: 'PA' }, true).headline,
    );
  });
});

describe('option fields', () => {
  const listFieldIds = (country, entered) =>
    Object.keys(createOptionFields(loadRateTable(country, 2026), entered));

  test('omit an option whose condition is false', () => {
    expect(listFieldIds('IN', {})).toEqual(['IN_regime', 'IN_epf']);
  });

  test('include an option once an earlier answer needs it', () => {
    expect(listFieldIds('IN', { IN_regime: 'old' })).toContain('IN_investments');
  });

  test('omit the entered local rate when a listed area is chosen', () => {
    const entered = { region: 'PA', localArea: 'philadelphia' };
    expect(listFieldIds('US', entered)).not.toContain('US_localTaxRate');
  });
});

describe('a region that is older than its table', () => {
  const region = { id: 'A', name: 'Aland', year: 2026, lines: [] };
  const table = { ...loadRateTable('US', 2027), defaultRegion: 'A', regions: [region] };

  test('leaves the data set with the year and end date of the table', () => {
    expect(createTaxDataSet(table, [{}])).toMatchObject({ year: 2027, validTo: '2027-12-31' });
  });

  test('is named in a notice', () => {
    const notices = listYearNotices(table, [region], createToolContext());
    expect(notices.map(({ text }) => text.key)).toEqual(['pay.notice.olderRegion']);
  });
});

test('the data set lists the sources of the table, the region and the local area', () => {
  const table = loadRateTable('US', 2026);
  const region = table.regions.find(({ id }) => id === 'NY');
  const area = region.localTaxes.find(({ areaId }) => areaId === 'newYorkCity');
  const { sources } = createTaxDataSet(table, [{ region: 'NY', localArea: 'newYorkCity' }]);
  expect(sources.map(({ url }) => url)).toEqual(
    expect.arrayContaining([table, region, area].map((part) => part.sources[0].url)),
  );
});
