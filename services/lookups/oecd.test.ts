import { setUpLoopbackServer } from '@/test-support/loopbackServer';
import { NOW } from '@/test-support/records';
import { createOecdSource } from './oecd';

const server = setUpLoopbackServer();
const HEADER = 'REF_AREA,FREQ,TIME_PERIOD,OBS_VALUE,OBS_STATUS,BASE_PER';
const CSV = [
  HEADER,
  'USA,M,2026-11,214.62,A,2015',
  'USA,M,2026-12,,M,2015',
  'USA,M,2026-09,209,A,2015',
  'USA,M,2026-10,211.08,A,2015',
  'FRA,M,2026-11,160.5,A,2015',
  'IND,M,2026-11,,M,2015',
  'CHN,M,2026-11,NaN,M,2015',
].join('\n');

function createSource(response) {
  server.response = response;
  return createOecdSource(server.baseUrl, () => NOW);
}

test('returns the latest month that has a value, and the earlier months in order', async () => {
  await expect(createSource({ body: CSV }).get('USA')).resolves.toEqual({
    seriesId: 'USA',
    date: '2026-11-01',
    value: '214.62',
    baseYear: 2015,
    history: [
      { date: '2026-09-01', value: '209' },
      { date: '2026-10-01', value: '211.08' },
    ],
  });
});

test('requests monthly share prices as CSV', async () => {
  await createSource({ body: CSV }).get('USA');

  expect(server.requests[0].url.replace(/\/AUS\+[A-Z0-9+]+\./, '/<areas>.')).toBe(
    '/public/rest/data/OECD.SDD.STES,DSD_STES@DF_FINMARK,4.0/<areas>.M.SHARE.IX._Z._Z._Z._Z.N' +
      '?startPeriod=2025-12&dimensionAtObservation=AllDimensions&format=csvfile',
  );
});

test('asks for English, which fixes the separator', async () => {
  await createSource({ body: CSV }).get('USA');

  expect(server.requests[0].headers['accept-language']).toBe('en');
});

test('reads a byte order mark, CRLF, quoted fields and another column order', async () => {
  const body = '\ufeffOBS_VALUE,NOTE,TIME_PERIOD,REF_AREA\r\n"98.5","a, b",2026-11,USA\r\n';

  await expect(createSource({ body }).get('USA')).resolves.toMatchObject({
    value: '98.5',
    baseYear: null,
  });
});

test('concurrent calls share one request', async () => {
  const source = createSource({ body: CSV });

  await Promise.all([source.get('USA'), source.get('FRA')]);

  expect(server.requests).toHaveLength(1);
});

test('a call after a failure sends a new request', async () => {
  const source = createSource({ status: 500 });
  await expect(source.get('USA')).rejects.toThrow();
  server.response = { body: CSV };

  await expect(source.get('USA')).resolves.toMatchObject({ value: '214.62' });
});

test('a series without a usable row fails on its own', async () => {
  const source = createSource({ body: CSV });

  const outcomes = await Promise.allSettled(['IND', 'CHN', 'FRA'].map(source.get));

  expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'rejected', 'fulfilled']);
});

test.each([400, 401, 403, 404, 406, 413, 414, 422, 429, 500, 501, 503])(
  'rejects status %i',
  async (status) => {
    const source = createSource({ status, body: 'NoRecordsFound' });

    await expect(source.get('USA')).rejects.toMatchObject({ status });
  },
);

test.each([
  ['an empty body', ''],
  ['only a header', HEADER],
  ['an HTML page', '<html><body>Are you a robot?</body></html>'],
  ['semicolons', CSV.replaceAll(',', ';')],
])('rejects a 200 with %s', async (_, body) => {
  await expect(createSource({ body }).get('USA')).rejects.toThrow('no observation');
});
