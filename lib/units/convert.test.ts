import cldrUnits from 'cldr-core/supplemental/units.json';
import { unit } from 'mathjs';
import { findEnglishMessage } from '@/test-support/messages';
import { UNITS, UNIT_CATEGORIES, convertUnit, convertUnitPrice, listUnits } from '.';

const { unitConstants, convertUnits } = cldrUnits.supplemental;

/** CLDR writes a factor as one product, optionally divided by another. */
function evaluateCldrFactor(expression) {
  const evaluateTerm = (term) =>
    unitConstants[term] ? evaluateCldrFactor(unitConstants[term]._value) : Number(term);
  const [numerator, denominator = 1] = expression
    .split('/')
    .map((product) =>
      product.split('*').reduce((total, term) => total * evaluateTerm(term.trim()), 1),
    );
  return numerator / denominator;
}

/** Reads `id=reference`, where a bare `id` has the same name in the reference. */
const listNamePairs = (text) =>
  text.split(/\s+/).map((pair) => [pair.split('=')[0], pair.split('=').at(-1)]);

const CLDR_UNITS = {
  metre: 'inch foot yard mile nauticalMile=nautical-mile',
  kilogram: 'gram tonne ounce pound stone shortTon=ton carat',
  squareMetre: 'hectare acre dunam tsubo=bu-jp',
  cubicMetre: `litre=liter teaspoon tablespoon cup metricCup=cup-metric usFluidOunce=fluid-ounce
    usPint=pint usQuart=quart usGallon=gallon ukFluidOunce=fluid-ounce-imperial
    ukPint=pint-imperial ukGallon=gallon-imperial barrel`,
  metrePerSecond: 'knot',
  second: 'minute hour day week',
  bit: 'byte',
  joule: 'kilocalorie=foodcalorie btu=british-thermal-unit-it therm=therm-us',
  watt: 'horsepower',
  pascal: 'bar atmosphere',
  turn: 'degree radian arcminute=arc-minute arcsecond=arc-second',
};

describe.each(Object.entries(CLDR_UNITS))('in %s', (baseId, names) => {
  test.each(listNamePairs(names))('one %s agrees with CLDR', (id, cldrId) => {
    const expected = evaluateCldrFactor(convertUnits[cldrId]._factor);

    expect(convertUnit(1, id, baseId).toNumber() / expected).toBeCloseTo(1, 13);
  });
});

const MATHJS_UNITS = [
  ['metre', 'm', 'millimetre=mm centimetre=cm kilometre=km micrometre=um'],
  ['kilogram', 'kg', 'milligram=mg'],
  [
    'squareMetre',
    'm^2',
    'squareCentimetre=cm^2 squareKilometre=km^2 squareInch=in^2 squareFoot=ft^2 squareYard=yd^2 squareMile=mi^2',
  ],
  ['litre', 'L', 'millilitre=mL cubicInch=in^3 cubicFoot=ft^3'],
  ['metrePerSecond', 'm/s', 'kilometrePerHour=km/h milePerHour=mi/h footPerSecond=ft/s'],
  ['second', 's', 'millisecond=ms'],
  [
    'byte',
    'B',
    'kilobyte=kB megabyte=MB gigabyte=GB terabyte=TB kibibyte=KiB mebibyte=MiB gibibyte=GiB tebibyte=TiB megabit=Mb gigabit=Gb',
  ],
  ['joule', 'J', 'kilojoule=kJ wattHour=Wh kilowattHour=kWh'],
  ['watt', 'W', 'kilowatt=kW btuPerHour=BTU/h'],
  ['pascal', 'Pa', 'hectopascal=hPa kilopascal=kPa psi=lbf/in^2'],
  ['degree', 'deg', 'gradian=grad'],
];

describe.each(MATHJS_UNITS)('in %s', (baseId, mathjsBase, names) => {
  test.each(listNamePairs(names))('one %s agrees with mathjs', (id, mathjsId) => {
    const expected = unit(1, mathjsId).toNumber(mathjsBase);

    expect(convertUnit(1, id, baseId).toNumber() / expected).toBeCloseTo(1, 11);
  });
});

test.each([
  ['1609.344', 'metre', '1', 'mile'],
  ['0.45359237', 'kilogram', '16', 'ounce'],
  ['1', 'longTon', '160', 'stone'],
  ['1', 'troyOunce', '31.1034768', 'gram'],
  ['1', 'tola', '11.6638038', 'gram'],
  ['1', 'jin', '500', 'gram'],
  ['1', 'jin', '10', 'liang'],
  ['1', 'li', '1500', 'chi'],
  ['1', 'guntha', '101.17141056', 'squareMetre'],
  ['1', 'acre', '100', 'cent'],
  ['1', 'hectare', '15', 'mu'],
  ['400', 'year', '146097', 'day'],
  ['1', 'year', '12', 'month'],
  ['1', 'metricHorsepower', '735.49875', 'watt'],
  ['1', 'millimetreOfMercury', '133.322387415', 'pascal'],
  ['1', 'inchOfMercury', '25.4', 'millimetreOfMercury'],
  ['32', 'fahrenheit', '0', 'celsius'],
  ['-40', 'celsius', '-40', 'fahrenheit'],
  ['0', 'rankine', '-273.15', 'celsius'],
  ['12', 'kilometrePerHour', '5', 'minutePerKilometre'],
  ['5', 'minutePerKilometre', '8.04672', 'minutePerMile'],
  ['5', 'litrePer100Kilometres', '20', 'kilometrePerLitre'],
  ['4', 'milePerKilowattHour', '25', 'kilowattHourPer100Miles'],
])('%s %s is exactly %s %s', (value, fromId, expected, toId) => {
  expect(convertUnit(value, fromId, toId).toFixed()).toBe(expected);
});

test('a price per kilogram is lower per pound', () => {
  expect(convertUnitPrice(10, 'kilogram', 'pound').toFixed()).toBe('4.5359237');
});

test('refuses units of different categories', () => {
  expect(() => convertUnit(1, 'metre', 'litre')).toThrow('different categories');
});

test('has at least 12 categories and 100 units', () => {
  expect(UNIT_CATEGORIES.length).toBeGreaterThanOrEqual(12);
  expect(UNIT_CATEGORIES.flatMap(listUnits).length).toBeGreaterThanOrEqual(100);
});

test('every unit has a name', () => {
  expect(Object.keys(UNITS).filter((id) => !findEnglishMessage(`measure.unit.${id}`))).toEqual([]);
});
