import { PROVIDERS } from '@/constants/providers';
import { ONE, multiply, power, type Decimal } from '@/lib/decimal';
import { getPairKey } from '@/lib/lookups/rates';
import { asLiteral, asMessage, asMoney } from '@/lib/quantity';
import { CURRENCY_CODES, getRegionCurrency } from '@/lib/regions';
import {
  choiceField,
  defineTool,
  moneyField,
  type CurrencyPair,
  type FiguresBlock,
  type ToolContext,
} from '@/tools/framework';

const CURRENCY_OPTIONS = CURRENCY_CODES.map((code) => ({
  id: code,
  label: asMessage('currency.option', { name: `cldr.currency.${code}`, code: asLiteral(code) }),
}));

const REFERENCE_MULTIPLES = [1, 5, 10, 50, 100, 500];

function getDefaultPair(region: string): CurrencyPair {
  const quote = getRegionCurrency(region);
  return { base: quote === 'USD' ? 'EUR' : 'USD', quote };
}

function getPair({ region, entered }: ToolContext): CurrencyPair {
  const defaultPair = getDefaultPair(region);
  return {
    base: CURRENCY_CODES.find((code) => code === entered.from) ?? defaultPair.base,
    quote: CURRENCY_CODES.find((code) => code === entered.to) ?? defaultPair.quote,
  };
}

function findRateValue(pair: CurrencyPair, { rates }: ToolContext): Decimal | undefined {
  if (pair.base === pair.quote) return ONE;
  return rates?.find((rate) => getPairKey(rate) === getPairKey(pair))?.rate;
}

/** Round amounts of `base`, from the first power of ten that is worth at least 0.1 of `quote`. */
function buildReferenceBlock({ base, quote }: CurrencyPair, rate: Decimal): FiguresBlock {
  const smallestAmount = power(10, Math.max(0, -(rate.e ?? 0) - 1));
  const figures = REFERENCE_MULTIPLES.map((multiple) => {
    const amount = multiply(smallestAmount, multiple);
    return {
      label: asMoney(amount, { currency: base, decimals: 0 }),
      value: asMoney(multiply(amount, rate), { currency: quote }),
    };
  });
  return { type: 'figures', title: 'currency.atThisRate', figures };
}

export default defineTool({
  getFields(context) {
    const { base, quote } = getDefaultPair(context.region);
    const currencyChoice = { options: CURRENCY_OPTIONS, isSearchable: true };
    return {
      amount: moneyField({ label: 'field.amount', example: '100' }),
      from: choiceField({ ...currencyChoice, label: 'currency.from', default: base }),
      to: choiceField({
        ...currencyChoice,
        label: 'currency.to',
        default: quote,
        swapsWith: 'from',
      }),
    };
  },

  calculateResult({ amount, from, to }, context) {
    const pair = { base: from, quote: to };
    const rate = findRateValue(pair, context);
    const label = `cldr.currency.${to}`;
    if (!rate) {
      const value = context.isFetchingRates ? 'currency.rate.fetching' : 'currency.rate.connect';
      return { headline: { label, value }, blocks: [] };
    }
    return {
      headline: {
        label,
        value: asMoney(multiply(amount, rate), { currency: to }),
        caption: asMessage('currency.convertedFrom', {
          amount: asMoney(amount, { currency: from }),
        }),
      },
      blocks: [from !== to && buildReferenceBlock(pair, rate)],
    };
  },

  getCurrency: (context) => getPair(context).base,
  listCurrencyPairs: (context) => [getPair(context)],
  fetchesRatesAutomatically: true,
  enterCurrencyPair: ({ base, quote }) => ({ from: base, to: quote }),
  assumptions: [
    'currency.assumption.referenceRate',
    'currency.assumption.offline',
    'currency.assumption.privacy',
  ],
  sources: [PROVIDERS.frankfurter],
});
