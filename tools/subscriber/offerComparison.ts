import { ONE, add, divide, multiply, round, subtract, type Decimal } from '@/lib/decimal';
import { asDate, asLiteral, asMessage, asMoney, asNumber, type Displayable } from '@/lib/quantity';
import {
  defineTool,
  type ComparisonRow,
  type CurrencyPair,
  type Figure,
  type Headline,
  type ToolContext,
} from '@/tools/framework';
import { getItemName } from '@/tools/shared/itemNames';
import { calculatePay, readJurisdiction } from '@/tools/shared/jurisdiction';
import { listCountryNotices, mergeDataSets } from './offerDataSets';
import {
  OFFER_NAME_KEY,
  createComparisonFields,
  describePair,
  getCommonCurrency,
  getRateFieldId,
  listCurrencyPairs,
  loadOfferTable,
} from './offerFields';
import { createRankingRows, rankCandidates, type Candidate } from './ranking';

type FormInputs = Record<string, unknown>;

interface OfferInputs extends FormInputs {
  name: string;
  country: string;
  salary: Decimal;
  bonus: Decimal;
  benefits: Decimal;
}

/** Annual, in whole units of the offer's own currency, so that four columns fit a phone. */
type OfferAmounts = Record<
  'salary' | 'bonus' | 'deductions' | 'netPay' | 'benefits' | 'netValue',
  Decimal
>;

interface Offer extends OfferAmounts {
  name: Displayable;
  currency: string;
}

interface KnownRate extends CurrencyPair {
  rate: Decimal;
  /** Undefined for a rate that the user typed. */
  asOf?: string;
}

function asWholeMoney(amount: Decimal, currency?: string): Displayable {
  return asMoney(amount, { currency, decimals: 0 });
}

function calculateOffers(inputs: FormInputs, context: ToolContext): Offer[] {
  return (inputs.offers as OfferInputs[]).map((offer, index) => {
    const table = loadOfferTable({ country: offer.country }, context);
    const jurisdiction = readJurisdiction(table, { ...inputs, ...offer }, context);
    const salary = round(offer.salary);
    const bonus = round(offer.bonus);
    const benefits = round(offer.benefits);
    const netPay = round(calculatePay(jurisdiction, add(offer.salary, offer.bonus)).netAnnual);
    return {
      name: getItemName(OFFER_NAME_KEY, index, offer.name),
      currency: table.currency,
      salary,
      bonus,
      deductions: subtract(add(salary, bonus), netPay),
      netPay,
      benefits,
      netValue: add(netPay, benefits),
    };
  });
}

/** A typed rate takes precedence over a fetched one. */
function findRate(
  pair: CurrencyPair,
  inputs: FormInputs,
  context: ToolContext,
): KnownRate | undefined {
  const typedRate = inputs[getRateFieldId(pair)] as Decimal;
  if (typedRate.gt(0)) return { ...pair, rate: typedRate };
  return context.rates?.find(({ base, quote }) => base === pair.base && quote === pair.quote);
}

/** `rates` must hold every currency except the common one. */
function convertOffer({ name, currency, netValue }: Offer, rates: KnownRate[]): Candidate {
  const rate = rates.find(({ base }) => base === currency)?.rate ?? ONE;
  return { name, amount: round(multiply(netValue, rate)) };
}

function describeRate(rate: KnownRate): Figure {
  return {
    label: describePair('proTools.offerComparison.pair', rate),
    detail: rate.asOf
      ? asMessage('proTools.offerComparison.rateDate', { date: asDate(rate.asOf) })
      : 'proTools.offerComparison.typedRate',
    value: asNumber(rate.rate),
  };
}

function describeBest(candidates: Candidate[]): Headline {
  const { best, runnerUp, lead } = rankCandidates(candidates);
  const names = { offer: best.name, otherOffer: runnerUp.name };
  if (lead.isZero()) {
    const caption = asMessage('proTools.offerComparison.tie', names);
    return { label: 'result.difference', value: asWholeMoney(lead), caption };
  }
  return {
    label: asMessage('proTools.offerComparison.ahead', names),
    value: asWholeMoney(lead),
    caption: asMessage('proTools.offerComparison.caption', names),
    figures: [
      { label: 'proTools.offerComparison.netValue', value: asWholeMoney(best.amount) },
      { label: 'proTools.offerComparison.aheadMonthly', value: asWholeMoney(divide(lead, 12)) },
    ],
  };
}

/** Four columns leave no room for a currency symbol, so their headings name the currency. */
function hasNarrowColumns(offers: Offer[]): boolean {
  return offers.length > 3;
}

function listColumns(offers: Offer[]): Displayable[] {
  return offers.map(({ name, currency }) =>
    hasNarrowColumns(offers)
      ? asMessage('pay.labelWithName', { label: name, name: asLiteral(currency) })
      : name,
  );
}

/** A row that is zero for every offer is left out. */
function listAmountRows(offers: Offer[], label: string, key: keyof OfferAmounts): ComparisonRow[] {
  if (offers.every((offer) => offer[key].isZero())) return [];
  const values = offers.map((offer) =>
    hasNarrowColumns(offers) ? asNumber(offer[key], 0) : asWholeMoney(offer[key], offer.currency),
  );
  return [{ label, values }];
}

export default defineTool({
  getFields: createComparisonFields,
  getCurrency: getCommonCurrency,
  getDataSet: mergeDataSets,
  listCurrencyPairs,

  calculateResult(inputs, context) {
    const offers = calculateOffers(inputs, context);
    const pairs = listCurrencyPairs(context);
    const rates = pairs.flatMap((pair) => findRate(pair, inputs, context) ?? []);
    const hasSeveralCurrencies = pairs.length > 0;
    const candidates =
      rates.length === pairs.length ? offers.map((offer) => convertOffer(offer, rates)) : undefined;
    const rankedLabel = hasSeveralCurrencies
      ? asMessage('proTools.offerComparison.netValueIn', {
          currency: asLiteral(getCommonCurrency(context)),
        })
      : 'proTools.offerComparison.netValue';
    const rows = [
      ...listAmountRows(offers, 'field.yearlySalary', 'salary'),
      ...listAmountRows(offers, 'pay.bonusAfterTax.bonus', 'bonus'),
      ...listAmountRows(offers, 'pay.result.deductions', 'deductions'),
      ...listAmountRows(offers, 'field.netPay', 'netPay'),
      ...listAmountRows(offers, 'proTools.offerComparison.benefits', 'benefits'),
      ...(hasSeveralCurrencies
        ? listAmountRows(offers, 'proTools.offerComparison.netValue', 'netValue')
        : []),
      ...(candidates
        ? createRankingRows(
            rankedLabel,
            candidates.map(({ amount }) => amount),
            asWholeMoney,
          )
        : []),
    ];

    return {
      headline: candidates
        ? describeBest(candidates)
        : {
            label: 'result.comparison',
            value: 'proTools.offerComparison.rateNeeded',
            caption: 'proTools.offerComparison.rateNeededCaption',
          },
      blocks: [
        {
          type: 'comparison',
          title: 'pay.result.eachYear',
          columns: listColumns(offers),
          rows,
        },
        rates.length > 0 && {
          type: 'figures',
          title: 'proTools.offerComparison.ratesUsed',
          figures: rates.map(describeRate),
        },
        ...listCountryNotices(context),
      ],
    };
  },

  assumptions: [
    'proTools.offerComparison.assumption.bonus',
    'proTools.offerComparison.assumption.livingCosts',
  ],
  sources: [],
});
