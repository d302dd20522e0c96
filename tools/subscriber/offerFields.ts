/** The offer form. Each offer has its own country, and the first offer sets the common currency. */
import { asLiteral, asMessage, type Displayable } from '@/lib/quantity';
import type { RateTable } from '@/lib/tax';
import {
  listField,
  numberField,
  type CurrencyPair,
  type EnteredValues,
  type Fields,
  type ToolContext,
} from '@/tools/framework';
import { createItemNameField, getItemName } from '@/tools/shared/itemNames';
import { createCountryField, loadSelectedTable } from '@/tools/shared/jurisdictionFields';
import { createPayField, getExampleAmount, getGrossHint } from '@/tools/shared/payFields';
import { describeCountry } from '@/tools/shared/taxText';
import { PLACE_COUNTS, createPersonalFields, createPlaceFields, listEnteredPlaces } from './places';

export const OFFER_NAME_KEY = 'proTools.offerComparison.offerNumber';

/** Shares of the table's example salary. Further offers repeat them. */
const EXAMPLE_SHARES = [
  { salary: '1.2', bonus: '0.05', benefits: '0.1' },
  { salary: '1.3', bonus: '0.1', benefits: '0.02' },
] as const;

interface CountryOffers {
  table: RateTable;
  /** The entered values of each offer in the country. */
  places: EnteredValues[];
}

export function loadOfferTable(offer: EnteredValues, context: ToolContext): RateTable {
  const table = loadSelectedTable(offer, context);
  if (!table) throw new RangeError(`context.region "${context.region}" has no rate table`);
  return table;
}

/** In the order of each country's first offer. */
export function groupOffersByCountry(context: ToolContext): CountryOffers[] {
  const offers = listEnteredPlaces(context.entered, 'offers');
  const tables = offers.map((offer) => loadOfferTable(offer, context));
  return [...new Set(tables)].map((table) => ({
    table,
    places: offers.filter((_, index) => tables[index] === table),
  }));
}

export function getCommonCurrency(context: ToolContext): string {
  const [firstOffer = {}] = listEnteredPlaces(context.entered, 'offers');
  return loadOfferTable(firstOffer, context).currency;
}

export function listCurrencyPairs(context: ToolContext): CurrencyPair[] {
  const quote = getCommonCurrency(context);
  const currencies = new Set(groupOffersByCountry(context).map(({ table }) => table.currency));
  return [...currencies].filter((base) => base !== quote).map((base) => ({ base, quote }));
}

/** The pair is part of the id, so that a typed rate is never read for another pair. */
export function getRateFieldId({ base, quote }: CurrencyPair): string {
  return `rate_${base}_${quote}`;
}

export function describePair(key: string, { base, quote }: CurrencyPair): Displayable {
  return asMessage(key, { base: asLiteral(base), quote: asLiteral(quote) });
}

/** Names the country that `text` is about, when the offers span several. */
export function describeInCountry(
  text: Displayable,
  table: RateTable,
  groups: CountryOffers[],
): Displayable {
  if (groups.length === 1) return text;
  return asMessage('proTools.withCountry', { country: describeCountry(table.country), text });
}

function createOfferFields(index: number, offer: EnteredValues, context: ToolContext): Fields {
  const table = loadOfferTable(offer, context);
  const { currency } = table;
  const shares = EXAMPLE_SHARES[index % 2 === 0 ? 0 : 1];
  const placeFields = createPlaceFields(table, offer, context);
  const extraSettings = { currency, min: '0', isOptional: true, isHalfWidth: true };
  return {
    name: createItemNameField(OFFER_NAME_KEY, index),
    country: { ...createCountryField(context), isHalfWidth: 'region' in placeFields },
    ...placeFields,
    salary: createPayField(table, {
      label: 'field.yearlySalary',
      hint: getGrossHint(table),
      currency,
      example: getExampleAmount(table, shares.salary),
    }),
    bonus: createPayField(table, {
      ...extraSettings,
      label: 'proTools.offerComparison.bonus',
      example: getExampleAmount(table, shares.bonus),
    }),
    benefits: createPayField(table, {
      ...extraSettings,
      label: 'proTools.offerComparison.benefits',
      example: getExampleAmount(table, shares.benefits),
    }),
  };
}

export function createComparisonFields(context: ToolContext): Fields {
  const groups = groupOffersByCountry(context);
  const rateEntries = listCurrencyPairs(context).map((pair) => [
    getRateFieldId(pair),
    numberField({
      label: describePair('proTools.offerComparison.rate', pair),
      hint: 'proTools.offerComparison.rateHint',
      min: '0.000000001',
      max: '1000000000',
      isOptional: true,
    }),
  ]);
  const personalEntries = groups.flatMap(({ table, places }) =>
    Object.entries(createPersonalFields(table, places, context)).map(([id, field]) => [
      id,
      {
        ...field,
        label: describeInCountry(field.label, table, groups),
        isHalfWidth: field.isHalfWidth && groups.length === 1,
      },
    ]),
  );
  return {
    offers: listField({
      ...PLACE_COUNTS,
      label: 'proTools.offerComparison.offers',
      addLabel: 'proTools.offerComparison.add',
      getItemTitle: (index) => getItemName(OFFER_NAME_KEY, index),
      getItemFields: (index, offer) => createOfferFields(index, offer, context),
    }),
    ...Object.fromEntries([...rateEntries, ...personalEntries]),
  };
}
