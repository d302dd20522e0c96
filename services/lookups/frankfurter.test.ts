import { setUpLoopbackServer } from '@/test-support/loopbackServer';
import { createFrankfurterSource } from './frankfurter';

const server = setUpLoopbackServer();
const BODY = { date: '2027-01-08', base: 'USD', quote: 'INR', rate: 91.37 };

function fetchRate(response) {
  server.response = response;
  return createFrankfurterSource(server.baseUrl).get('USD', 'INR');
}

test('returns the rate and its date', async () => {
  await expect(fetchRate({ body: BODY })).resolves.toEqual({
    base: 'USD',
    quote: 'INR',
    rate: '91.37',
    asOf: '2027-01-08',
  });
});

test('sends only the two currency codes', async () => {
  await fetchRate({ body: BODY });

  expect(server.requests.map(({ url }) => url)).toEqual(['/v2/rate/USD/INR']);
});

test('accepts a rate so small that it prints with an exponent', async () => {
  const { rate } = await fetchRate({ body: { ...BODY, rate: 0.00000023456 } });

  expect(rate).toBe('2.3456e-7');
});

test.each([404, 422, 429, 500, 503])('rejects status %i without a retry', async (status) => {
  await expect(fetchRate({ status, body: BODY })).rejects.toMatchObject({ status });

  expect(server.requests).toHaveLength(1);
});

test.each([
  ['an HTML page', '<html><body>Sign in to the Wi-Fi</body></html>'],
  ['an empty body', ''],
  ['no rate', { ...BODY, rate: undefined }],
  ['a rate of zero', { ...BODY, rate: 0 }],
  ['a negative rate', { ...BODY, rate: -1 }],
  ['a rate as text', { ...BODY, rate: '91.37' }],
  ['another pair', { ...BODY, quote: 'EUR' }],
  ['a date in another format', { ...BODY, date: '08/01/2027' }],
])('rejects a 200 with %s', async (_, body) => {
  await expect(fetchRate({ body })).rejects.toMatchObject({ name: 'ValiError' });
});

test('rejects when the server hangs', async () => {
  await expect(fetchRate(undefined)).rejects.toThrow('timeout of 8000ms exceeded');
});
