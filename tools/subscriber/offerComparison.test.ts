import { Decimal } from '@/lib/decimal';
import { calculate, createToolContext, findBlock, getFigure } from '@/test-support/tools';
import offerComparison from './offerComparison';

const NET_VALUE = 'proTools.offerComparison.netValue';
const CONVERTED_VALUE = 'proTools.offerComparison.netValueIn';

// Worked by hand. England keeps 72% of pay above 12,570: 29,440 of 36,000 and 32,320 of 40,000.
const ENGLISH_OFFERS = {
  'offers.0.country': 'GB',
  'offers.0.salary': '36000',
  'offers.1.country': 'GB',
  'offers.1.salary': '38000',
  'offers.1.bonus': '2000',
};
// Ireland leaves 33,572 of 40,000, after income tax of 4,000, USC of 732.82 and PRSI of 1,695.
const MIXED_OFFERS = { ...ENGLISH_OFFERS, 'offers.1.country': 'IE' };
const FETCHED_RATE = { base: 'EUR', quote: 'GBP', rate: new Decimal('0.85'), asOf: '2027-01-08' };

const listBestIndexes = (result) =>
  findBlock(result, 'comparison').rows.flatMap((row) => row.bestIndexes ?? []);

test('taxes the bonus with the salary', () => {
  expect(getFigure(calculate(offerComparison, ENGLISH_OFFERS), 'field.netPay')).toEqual([
    '29440',
    '32320',
  ]);
});

test('untaxed benefits can put the lower salary ahead', () => {
  const result = calculate(offerComparison, { ...ENGLISH_OFFERS, 'offers.0.benefits': '3000' });
  expect(listBestIndexes(result)).toEqual([0]);
});

test('shows the gap of each of four offers to the best', () => {
  const result = calculate(offerComparison, {
    ...ENGLISH_OFFERS,
    offers: '4',
    'offers.2.country': 'GB',
    'offers.2.salary': '39000',
    'offers.3.country': 'GB',
    'offers.3.salary': '30000',
  });
  const gaps = findBlock(result, 'comparison').rows.at(-1).values;
  expect(gaps.map((gap) => gap.value?.toFixed() ?? gap)).toEqual([
    '-2880',
    'tool.best',
    '-720',
    '-7200',
  ]);
});

test('marks both offers in a tie', () => {
  const result = calculate(offerComparison, { ...ENGLISH_OFFERS, 'offers.0.salary': '40000' });
  expect(listBestIndexes(result)).toEqual([0, 1]);
});

describe('offers in different currencies', () => {
  test('ask for the rate into the currency of the first offer', () => {
    expect(offerComparison.listCurrencyPairs(createToolContext(MIXED_OFFERS))).toEqual([
      { base: 'EUR', quote: 'GBP' },
    ]);
  });

  test('are not ranked without a rate', () => {
    expect(listBestIndexes(calculate(offerComparison, MIXED_OFFERS))).toEqual([]);
  });

  test('are not ranked while one of two rates is missing', () => {
    const entered = { ...MIXED_OFFERS, offers: '3', 'offers.2.salary': '50000' };
    const { headline } = calculate(offerComparison, entered, { rates: [FETCHED_RATE] });
    expect(headline.value).toBe('proTools.offerComparison.rateNeeded');
  });

  test('show each net value in its own currency without a rate', () => {
    expect(getFigure(calculate(offerComparison, MIXED_OFFERS), NET_VALUE)).toEqual([
      '29440',
      '33572',
    ]);
  });

  test('are converted at a fetched rate', () => {
    const result = calculate(offerComparison, MIXED_OFFERS, { rates: [FETCHED_RATE] });
    expect(getFigure(result, CONVERTED_VALUE)).toEqual(['29440', '28536']);
  });

  test('show the date of a fetched rate', () => {
    const result = calculate(offerComparison, MIXED_OFFERS, { rates: [FETCHED_RATE] });
    expect(findBlock(result, 'figures').figures[0].detail.params.date.value).toBe('2027-01-08');
  });

  test('use a typed rate before a fetched one', () => {
    const entered = { ...MIXED_OFFERS, rate_EUR_GBP: '0.9' };
    const result = calculate(offerComparison, entered, { rates: [FETCHED_RATE] });
    expect(getFigure(result, CONVERTED_VALUE)).toEqual(['29440', '30215']);
  });

  test('ignore a rate that was typed for another pair', () => {
    const entered = { ...MIXED_OFFERS, rate_EUR_GBP: '0.9', 'offers.1.country': 'PL' };
    expect(listBestIndexes(calculate(offerComparison, entered))).toEqual([]);
  });
});

test('two countries with one currency need no rate', () => {
  const entered = { ...MIXED_OFFERS, 'offers.0.country': 'DE' };
  expect(offerComparison.listCurrencyPairs(createToolContext(entered))).toEqual([]);
});

test('names the sources of both countries', () => {
  const { sources } = offerComparison.getDataSet(createToolContext(MIXED_OFFERS));
  const urls = sources.map(({ url }) => url);
  expect(urls).toEqual(
    expect.arrayContaining([expect.stringContaining('gov.uk'), expect.stringContaining('.ie/')]),
  );
});
