import { divide, subtract, toPercent } from '@/lib/decimal';
import { asMessage, asMoney, asPercent } from '@/lib/quantity';
import { defineTool, moneyField, type BreakdownRow, type NumberField } from '@/tools/framework';
import { createRankedBreakdown } from '@/tools/shared/breakdowns';

const ASSET_IDS = ['cash', 'investments', 'pensions', 'property', 'otherAssets'] as const;
const DEBT_IDS = ['mortgage', 'loans', 'cards', 'otherDebts'] as const;

type ItemId = (typeof ASSET_IDS)[number] | (typeof DEBT_IDS)[number];

function getLabel(id: ItemId): string {
  return `planning.netWorth.item.${id}`;
}

function createOptionalField(id: ItemId, example?: string): NumberField {
  return moneyField({ label: getLabel(id), example, isOptional: true, isHalfWidth: true });
}

export default defineTool({
  getFields: () => ({
    cash: moneyField({ label: getLabel('cash'), example: '12000' }),
    investments: createOptionalField('investments', '25000'),
    pensions: createOptionalField('pensions', '68000'),
    property: createOptionalField('property', '340000'),
    otherAssets: createOptionalField('otherAssets', '14000'),
    mortgage: createOptionalField('mortgage', '245000'),
    loans: createOptionalField('loans', '9000'),
    cards: createOptionalField('cards', '1500'),
    otherDebts: createOptionalField('otherDebts'),
  }),

  calculateResult(inputs) {
    const toRow = (id: ItemId): BreakdownRow => ({ label: getLabel(id), amount: inputs[id] });
    const assets = createRankedBreakdown('planning.netWorth.assets', ASSET_IDS.map(toRow));
    const debts = createRankedBreakdown('planning.netWorth.debts', DEBT_IDS.map(toRow));
    const owned = assets.total.amount;
    const owed = debts.total.amount;
    const debtShare = asPercent(owed.gt(0) && owned.gt(0) ? toPercent(divide(owed, owned)) : 0, 1);
    return {
      headline: {
        label: 'planning.netWorth.title',
        value: asMoney(subtract(owned, owed)),
        caption: owed.gt(owned)
          ? 'planning.netWorth.negative'
          : asMessage('planning.netWorth.debtShare', { share: debtShare }),
        figures: [
          { label: 'planning.netWorth.assets', value: asMoney(owned) },
          { label: 'planning.netWorth.debts', value: asMoney(owed) },
        ],
      },
      blocks: [owned.gt(0) && assets, owed.gt(0) && debts],
    };
  },

  assumptions: ['planning.netWorth.assumption'],
  sources: [
    {
      title: 'Moneysmart: Net worth calculator',
      url: 'https://moneysmart.gov.au/managing-debt/net-worth-calculator',
    },
  ],
});
