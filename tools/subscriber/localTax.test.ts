import { toEnglish } from '@/test-support/english';
import { calculate, findBlock, getFigure, toDisplayedNumber } from '@/test-support/tools';
import localTax from './localTax';

const INDIA = {
  country: 'IN',
  salary: '1000000',
  'places.0.region': 'MH',
  'places.1.region': 'DL',
};
const PENNSYLVANIA = { salary: '50000', 'places.0.region': 'PA', 'places.1.region': 'PA' };

test('compares the professional tax of Maharashtra, the statutory 2,500, with none in Delhi', () => {
  expect(getFigure(calculate(localTax, INDIA), 'tax.line.localTax')).toEqual(['2500.00', '0.00']);
});

test('names the place that leaves more, and by how much', () => {
  const { place, amount } = calculate(localTax, INDIA).headline.caption.params;
  expect([toEnglish(place), toDisplayedNumber(amount)]).toEqual(['Delhi', '2500.00']);
});

test('applies an entered rate to its own place only', () => {
  const result = calculate(localTax, { ...PENNSYLVANIA, 'places.0.US_localTaxRate': '1' });
  expect(getFigure(result, 'tax.line.localTax')).toEqual(['500.00', '0.00']);
});

test('applies the filing status to every place', () => {
  const entered = { ...PENNSYLVANIA, US_filingStatus: 'marriedFilingJointly' };
  const [singleTax] = getFigure(calculate(localTax, PENNSYLVANIA), 'tax.line.incomeTax');
  const jointTaxes = getFigure(calculate(localTax, entered), 'tax.line.incomeTax');
  expect(jointTaxes.map((tax) => Number(tax) < Number(singleTax))).toEqual([true, true]);
});

test('lists every area of a region, the lowest tax first', () => {
  const [view] = findBlock(
    calculate(localTax, { ...PENNSYLVANIA, 'places.0.region': 'NY' }),
    'schedule',
  ).views;
  expect(view.listRows().map(([name]) => name.value)).toEqual(['Yonkers', 'New York City']);
});

test('asks for the area in a region that has local taxes', () => {
  expect(findBlock(calculate(localTax, PENNSYLVANIA), 'notice').text.key).toBe(
    'proTools.localTax.chooseArea',
  );
});

test('reports a tie', () => {
  expect(calculate(localTax, PENNSYLVANIA).headline.caption.key).toBe('proTools.localTax.tie');
});

test('says that it compares regions where a country has no local areas', () => {
  const result = calculate(localTax, { country: 'GB', salary: '60000', 'places.1.region': 'SCT' });
  expect(findBlock(result, 'notice').text).toBe('proTools.localTax.noAreas');
});

test('compares entered municipal rates', () => {
  const entered = {
    country: 'SE',
    salary: '500000',
    'places.0.SE_municipalRate': '34',
    'places.1.SE_municipalRate': '30',
  };
  expect(findBlock(calculate(localTax, entered), 'comparison').rows.at(-2).bestIndexes).toEqual([
    1,
  ]);
});

test('needs no salary to say that a country has no local tax', () => {
  expect(calculate(localTax, { country: 'NZ' }).headline.value).toBe(
    'proTools.localTax.none.title',
  );
});
