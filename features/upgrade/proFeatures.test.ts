import { findEnglishMessage } from '@/test-support/messages';
import { ALL_PRO_FEATURES, listProFeatures } from './proFeatures';

test.each(ALL_PRO_FEATURES)('$id has a line on the Upgrade screen', ({ id }) => {
  expect(findEnglishMessage(`upgrade.feature.${id}`)).toEqual(expect.any(String));
});

test.each([
  ['US', true],
  ['DE', false],
])('in region %s the benefits finder is listed: %s', (region, expected) => {
  expect(listProFeatures(region).some(({ id }) => id === 'benefits-finder')).toBe(expected);
});
