import { divide, toDecimal, type Decimal } from '@/lib/decimal';
import { asLiteral, asMessage, asNumber, type Displayable } from '@/lib/quantity';
import type { FxRate } from './schemas';

export interface CurrencyPair {
  base: string;
  quote: string;
}

/** One unit of `base` costs `rate` units of `quote`, as of the date `asOf`. */
export interface ExchangeRate extends CurrencyPair {
  rate: Decimal;
  asOf: string;
}

const SHOWN_SIGNIFICANT_DIGITS = 6;

export function getPairKey({ base, quote }: CurrencyPair): string {
  return `${base}/${quote}`;
}

/** The cached rate of `pair`, or the inverse of the opposite pair's where that is more recent. */
export function findRate(
  cachedRates: readonly FxRate[],
  { base, quote }: CurrencyPair,
): ExchangeRate | undefined {
  const direct = cachedRates.find((rate) => rate.base === base && rate.quote === quote);
  const opposite = cachedRates.find((rate) => rate.base === quote && rate.quote === base);
  if (opposite && (!direct || opposite.asOf > direct.asOf)) {
    return { base, quote, rate: divide(1, opposite.rate), asOf: opposite.asOf };
  }
  return direct && { base, quote, rate: toDecimal(direct.rate), asOf: direct.asOf };
}

export function describePair({ base, quote }: CurrencyPair): Displayable {
  return asLiteral(`${base} → ${quote}`);
}

/** "1 EUR = 1.08 USD". */
export function describeRate({ base, quote, rate }: ExchangeRate): Displayable {
  return asMessage('currency.rate.equation', {
    one: asNumber(1),
    base: asLiteral(base),
    rate: asNumber(rate.precision(SHOWN_SIGNIFICANT_DIGITS)),
    quote: asLiteral(quote),
  });
}
