import {
  ONE,
  add,
  divide,
  fromPercent,
  multiply,
  roundMoney,
  subtract,
  toPercent,
  type Decimal,
} from '@/lib/decimal';
import { asMessage, asMoney, asPercent } from '@/lib/quantity';
import { loadRateTableInForce } from '@/lib/tax';
import {
  choiceField,
  defineTool,
  moneyField,
  percentField,
  type NumberField,
  type ToolContext,
} from '@/tools/framework';
import { getPercentAmount } from '@/tools/shared/percentOrAmount';

const RATE_DECIMALS = 4;

function createRateField({ region, today }: ToolContext): NumberField {
  const settings = { label: 'field.taxRate', decimals: RATE_DECIMALS };
  const fractions = loadRateTableInForce(region, today)?.salesTaxRates ?? [];
  const rates = fractions.map((fraction) => toPercent(fraction).toFixed());
  const [standardRate] = rates;
  if (standardRate === undefined) return percentField({ ...settings, example: '8' });
  const presets = [...rates].sort((left, right) => Number(left) - Number(right));
  return percentField({ ...settings, presets, default: standardRate });
}

function getIncludedTax(priceWithTax: Decimal, percent: Decimal): Decimal {
  const fraction = fromPercent(percent);
  return roundMoney(divide(multiply(priceWithTax, fraction), add(ONE, fraction)));
}

export default defineTool({
  getFields: (context) => ({
    mode: choiceField({
      label: 'field.mode',
      options: [
        { id: 'add', label: 'everydayMoney.salesTax.add' },
        { id: 'remove', label: 'everydayMoney.salesTax.remove' },
      ],
      default: 'add',
    }),
    price: moneyField({
      label:
        context.entered.mode === 'remove'
          ? 'everydayMoney.salesTax.grossPrice'
          : 'everydayMoney.salesTax.netPrice',
      example: '250',
    }),
    rate: createRateField(context),
  }),

  calculateResult({ mode, price, rate }) {
    const isAdding = mode === 'add';
    const tax = isAdding ? getPercentAmount(price, rate) : getIncludedTax(price, rate);
    const net = {
      label: 'everydayMoney.salesTax.netPrice',
      amount: isAdding ? price : subtract(price, tax),
    };
    const gross = { label: 'everydayMoney.salesTax.grossPrice', amount: add(net.amount, tax) };
    const answer = isAdding ? gross : net;
    const displayedRate = asPercent(rate, RATE_DECIMALS);
    const detail = asMessage('result.rateOnAmount', {
      rate: displayedRate,
      amount: asMoney(net.amount),
    });

    return {
      headline: {
        label: answer.label,
        value: asMoney(answer.amount),
        figures: [
          { label: 'result.tax', value: asMoney(tax) },
          { label: 'field.taxRate', value: displayedRate },
        ],
      },
      blocks: [
        {
          type: 'breakdown',
          title: 'result.whereItGoes',
          rows: [net, { label: 'result.tax', detail, amount: tax }],
          total: gross,
        },
      ],
    };
  },

  getDataSet({ region, today }) {
    const table = loadRateTableInForce(region, today);
    if (!table?.salesTaxRates?.length) return undefined;
    // The table's own sources are about tax on pay, so they are not listed here.
    return { year: table.year, version: table.version, validTo: table.validTo, sources: [] };
  },

  assumptions: ['everydayMoney.salesTax.rateAssumption'],
  sources: [{ title: 'HM Revenue & Customs', url: 'https://www.gov.uk/charge-reclaim-record-vat' }],
});
