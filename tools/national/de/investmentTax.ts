import data from '@/data/national/de/investmentTax.json';
import {
  ONE,
  ZERO,
  add,
  divide,
  floor,
  fromPercent,
  max,
  multiply,
  roundMoney,
  subtract,
  toPercent,
  type Decimal,
  type DecimalValue,
} from '@/lib/decimal';
import { asMessage, asMoney, asPercent } from '@/lib/quantity';
import { choiceField, defineTool, moneyField } from '@/tools/framework';
import { createNetBreakdown } from '@/tools/shared/breakdowns';
import { getPercentAmount } from '@/tools/shared/percentOrAmount';

const ASSET_IDS = Object.keys(data.exemptPercents) as (keyof typeof data.exemptPercents)[];

/** § 32d (1) EStG: church tax is deductible, which lowers the flat rate. Rates are fractions. */
function getFlatRate(churchRate: Decimal): Decimal {
  const rate = fromPercent(data.taxPercent);
  return divide(rate, add(ONE, multiply(rate, churchRate)));
}

export default defineTool({
  getFields: () => {
    const singleAllowance = String(data.allowancePerPerson);
    const jointAllowance = String(2 * data.allowancePerPerson);
    return {
      income: moneyField({ label: 'europe.deInvestmentTax.income', min: '0.01', example: '5000' }),
      asset: choiceField({
        label: 'europe.deInvestmentTax.assetLabel',
        options: ASSET_IDS.map((id) => ({ id, label: `europe.deInvestmentTax.asset.${id}` })),
        default: 'direct',
      }),
      allowance: moneyField({
        label: 'europe.deInvestmentTax.allowance',
        hint: asMessage('europe.deInvestmentTax.allowanceHint', {
          single: asMoney(singleAllowance, { decimals: 0 }),
          joint: asMoney(jointAllowance, { decimals: 0 }),
        }),
        max: jointAllowance,
        default: singleAllowance,
        presets: ['0', singleAllowance, jointAllowance],
      }),
      churchPercent: choiceField({
        label: 'tax.line.churchTax',
        options: [0, ...data.churchTaxPercents].map((percent) => ({
          id: String(percent),
          label: asPercent(percent),
        })),
        default: '0',
      }),
    };
  },

  calculateResult({ income, asset, allowance, churchPercent }) {
    const exempt = getPercentAmount(income, data.exemptPercents[asset]);
    const taxable = max(ZERO, subtract(income, add(exempt, allowance)));
    const flatTax = roundMoney(multiply(taxable, getFlatRate(fromPercent(churchPercent))));
    const getSurcharge = (percent: DecimalValue): Decimal =>
      floor(multiply(flatTax, fromPercent(percent)), 2);
    const breakdown = createNetBreakdown({ label: 'result.beforeTax', amount: income }, [
      { label: 'europe.deInvestmentTax.flatTax', amount: flatTax },
      { label: 'tax.line.solidarityLevy', amount: getSurcharge(data.solidarityPercent) },
      { label: 'tax.line.churchTax', amount: getSurcharge(churchPercent) },
    ]);
    const tax = subtract(income, breakdown.total.amount);

    return {
      headline: {
        label: 'result.tax',
        value: asMoney(tax),
        figures: [
          { label: 'result.afterTax', value: asMoney(breakdown.total.amount) },
          { label: 'result.taxablePart', value: asMoney(taxable) },
          { label: 'result.effectiveTaxRate', value: asPercent(toPercent(divide(tax, income))) },
        ],
      },
      blocks: [breakdown],
    };
  },

  assumptions: ['europe.deInvestmentTax.assumption'],
  sources: [],
  getDataSet: () => data,
});
