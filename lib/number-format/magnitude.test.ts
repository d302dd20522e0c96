import { Decimal } from '@/lib/decimal';
import { formatMagnitude } from './magnitude';

test.each([
  ['en', 'IN', '250000', '2.5 lakh'],
  ['en', 'IN', '12345678', '≈\u00a01.23 crore'],
  ['hi', 'IN', '30000000', '३ करोड़'],
  ['zh', 'CN', '350000', '35万'],
  ['zh', 'CN', '-120000000', '-1.2亿'],
  ['en', 'IN', '99999', undefined],
  ['de', 'DE', '2500000', undefined],
])('%s-%s reads %s as %s', (language, region, value, expected) => {
  expect(formatMagnitude(new Decimal(value), { language, region, digitStyle: 'native' })).toBe(
    expected,
  );
});
