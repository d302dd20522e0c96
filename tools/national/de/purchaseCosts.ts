import data from '@/data/national/de/purchaseCosts.json';
import { toDecimal, type Decimal } from '@/lib/decimal';
import { asPercent } from '@/lib/quantity';
import { getPlaceKey } from '@/lib/regions';
import {
  choiceField,
  defineTool,
  moneyField,
  percentField,
  type BreakdownRow,
} from '@/tools/framework';
import { createPurchaseHeadline } from '@/tools/national/shared/purchaseHeadline';
import { createSumBreakdown } from '@/tools/shared/breakdowns';
import { getPercentAmount } from '@/tools/shared/percentOrAmount';

const STATE_IDS = Object.keys(data.states) as (keyof typeof data.states)[];

export default defineTool({
  getFields: () => {
    const { notary, landRegistry, agent } = data.typicalFeePercents;
    const feeSettings = { max: '10', isAdvanced: true, isHalfWidth: true };
    return {
      price: moneyField({ label: 'field.purchasePrice', min: '5000', example: '400000' }),
      state: choiceField({
        label: 'tax.region.state',
        options: STATE_IDS.map((id) => ({ id, label: getPlaceKey('DE', id) })),
        default: 'NW',
      }),
      agentRate: percentField({
        label: 'europe.dePurchaseCosts.agentRate',
        max: '10',
        default: String(agent),
        presets: ['0', String(agent)],
      }),
      notaryRate: percentField({ ...feeSettings, label: 'europe.notary', default: String(notary) }),
      registryRate: percentField({
        ...feeSettings,
        label: 'europe.landRegistry',
        default: String(landRegistry),
      }),
    };
  },

  calculateResult({ price, state, agentRate, notaryRate, registryRate }) {
    const createRow = (label: string, percent: Decimal): BreakdownRow => ({
      label,
      detail: asPercent(percent),
      amount: getPercentAmount(price, percent),
    });
    const costs = createSumBreakdown('field.purchaseCosts', [
      createRow('europe.transferTax', toDecimal(data.states[state].transferTaxPercent)),
      createRow('europe.notary', notaryRate),
      createRow('europe.landRegistry', registryRate),
      createRow('europe.dePurchaseCosts.agent', agentRate),
    ]);
    return { headline: createPurchaseHeadline(price, costs.total), blocks: [costs] };
  },

  assumptions: ['europe.dePurchaseCosts.assumption'],
  sources: [],
  getDataSet: () => data,
});
