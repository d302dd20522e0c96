import { getFieldTexts, pickOption } from '@/test-support/choices';
import bmi from '@/tools/everyday/bmi';

function switchUnits(entered, path, unitIds) {
  const switched = unitIds.reduce((values, id) => pickOption(bmi, values, path, id), entered);
  return getFieldTexts(bmi, switched);
}

const IN_CENTIMETRES = { heightUnit: 'centimetre', height: '170' };

test('centimetres become feet and inches', () => {
  expect(switchUnits(IN_CENTIMETRES, 'heightUnit', ['foot'])).toMatchObject({
    heightMajor: '5',
    heightMinor: '6.93',
  });
});

test('feet and inches become centimetres', () => {
  const entered = { heightMajor: '5', heightMinor: '7' };

  expect(switchUnits(entered, 'heightUnit', ['centimetre']).height).toBe('170.18');
});

test('a height survives a switch to feet and back', () => {
  expect(switchUnits(IN_CENTIMETRES, 'heightUnit', ['foot', 'centimetre']).height).toBe('170');
});

test('an edit in feet replaces the earlier centimetres', () => {
  const inFeet = pickOption(bmi, IN_CENTIMETRES, 'heightUnit', 'foot');

  expect(switchUnits({ ...inFeet, heightMinor: '0' }, 'heightUnit', ['centimetre']).height).toBe(
    '152.4',
  );
});

test('an empty height stays empty', () => {
  expect(switchUnits({}, 'heightUnit', ['centimetre']).height).toBe('');
});

test('pounds become stones and pounds', () => {
  expect(switchUnits({ weight: '150' }, 'weightUnit', ['stone'])).toMatchObject({
    weightMajor: '10',
    weightMinor: '10',
  });
});

test('a weight survives a switch through every unit', () => {
  const entered = { weightUnit: 'kilogram', weight: '70' };

  expect(switchUnits(entered, 'weightUnit', ['stone', 'pound', 'kilogram']).weight).toBe('70');
});
