import { toCalendarDate } from '@/lib/dates/calendar';
import { divide } from '@/lib/decimal';
import { CURRENCY_CODES } from '@/lib/regions';
import type { FxSource } from '@/services/lookups/sources';
import { simulateRequest, type FakeLookup } from './lookupBehaviour';

/** Invented prices of one euro. */
const EURO_RATES: Record<string, string> = {
  EUR: '1',
  USD: '1.08',
  GBP: '0.85',
  INR: '90',
  JPY: '160',
  CNY: '7.8',
  CAD: '1.5',
  AUD: '1.65',
  CHF: '0.95',
};

const SIGNIFICANT_DIGITS = 5;

function getEuroRate(currency: string): string {
  return EURO_RATES[currency] ?? String(CURRENCY_CODES.indexOf(currency) + 2);
}

export function createFakeFxSource(getNow: () => Date): FxSource & FakeLookup {
  const fake: FxSource & FakeLookup = {
    behaviour: 'succeed',
    requests: [],
    async get(base, quote) {
      await simulateRequest(fake, [base, quote]);
      const rate = divide(getEuroRate(quote), getEuroRate(base)).precision(SIGNIFICANT_DIGITS);
      return { base, quote, rate: rate.toFixed(), asOf: toCalendarDate(getNow()) };
    },
  };
  return fake;
}
