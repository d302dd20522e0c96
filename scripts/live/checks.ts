/** Checks that need a network: the lookup adapters and the links that the app shows. */
import axios from 'axios';
import type { PUBLISHER } from '@/constants/publisher';
import { SERIES_IDS } from '@/lib/lookups/indices';
import type { LookupServices } from '@/services/lookups';

export interface CheckResult {
  name: string;
  /** `unverified` is a link whose server refuses scripts. It has to be opened in a browser. */
  status: 'passed' | 'failed' | 'unverified';
  detail: string;
}

const SAMPLE_ZIP = '10001';
const LINK_TIMEOUT_MS = 20_000;
const BOT_PROTECTION_STATUSES = [401, 403, 429];
const CONCURRENT_HOST_COUNT = 8;

async function runCheck(name: string, describe: () => Promise<string>): Promise<CheckResult> {
  try {
    return { name, status: 'passed', detail: await describe() };
  } catch (error) {
    return { name, status: 'failed', detail: String(error) };
  }
}

export function checkPublisher(publisher: typeof PUBLISHER): CheckResult[] {
  return Object.entries(publisher).map(([key, value]) => ({
    name: `PUBLISHER.${key}`,
    status: value === null ? 'failed' : 'passed',
    detail: value === null ? 'not set in constants/publisher.ts' : JSON.stringify(value),
  }));
}

/** Sends one request to each provider; the index series share theirs. */
export function checkLookups({ fx, indices, weather }: LookupServices): Promise<CheckResult[]> {
  return Promise.all([
    runCheck('Exchange rate EUR/USD', async () => {
      const { rate, asOf } = await fx.get('EUR', 'USD');
      return `${rate} on ${asOf}`;
    }),
    ...SERIES_IDS.map((seriesId) =>
      runCheck(`Index ${seriesId}`, async () => {
        const { value, date } = await indices.get(seriesId);
        return `${value} on ${date}`;
      }),
    ),
    runCheck(`Weather ${SAMPLE_ZIP}`, async () => {
      const [{ tempC, summary, time }] = (await weather.get(SAMPLE_ZIP)).hours;
      return `${tempC} °C, ${summary} at ${time}`;
    }),
  ]);
}

/** Uses GET, since many servers refuse HEAD, and drops the body unread. */
async function checkLink(url: string, timeoutMs: number): Promise<CheckResult> {
  try {
    const { status, data } = await axios.get(url, {
      responseType: 'stream',
      timeout: timeoutMs,
      validateStatus: null,
    });
    data.destroy();
    const detail = `HTTP ${status}`;
    if (BOT_PROTECTION_STATUSES.includes(status))
      return { name: url, status: 'unverified', detail };
    return { name: url, status: status < 300 ? 'passed' : 'failed', detail };
  } catch (error) {
    return { name: url, status: 'failed', detail: String(error) };
  }
}

/** Requests each distinct URL once, and never two of one host at the same time. */
export async function checkLinks(
  urls: readonly string[],
  timeoutMs = LINK_TIMEOUT_MS,
): Promise<CheckResult[]> {
  const distinctUrls = [...new Set(urls)];
  const getHost = (url: string): string => new URL(url).host;
  const hostQueue = new Set(distinctUrls.map(getHost)).values();
  const results: CheckResult[] = [];
  async function drainQueue(): Promise<void> {
    for (const host of hostQueue) {
      for (const url of distinctUrls.filter((candidate) => getHost(candidate) === host)) {
        results.push(await checkLink(url, timeoutMs));
      }
    }
  }
  await Promise.all(Array.from({ length: CONCURRENT_HOST_COUNT }, drainQueue));
  return results;
}
