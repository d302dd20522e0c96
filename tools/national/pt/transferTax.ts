import data from '@/data/national/pt/transferTax.json';
import { ZERO, add, min, multiply, roundMoney, subtract, type Decimal } from '@/lib/decimal';
import { asCount, asLiteral, asMessage, asMoney, asNumber } from '@/lib/quantity';
import { choiceField, defineTool, moneyField, toggleField } from '@/tools/framework';
import { createPurchaseHeadline } from '@/tools/national/shared/purchaseHeadline';
import { createSumBreakdown } from '@/tools/shared/breakdowns';
import { getPercentAmount } from '@/tools/shared/percentOrAmount';

type Location = typeof data.locations.mainland;

const PURPOSES = ['mainHome', 'otherHome', 'nonResident'] as const;

/** The share of the home that buyers under IMT Jovem acquire. */
const YOUNG_SHARES = { none: '0', half: '0.5', all: '1' };

/** The band's rate applies to the whole value, less the band's deduction. */
function getTableTax(value: Decimal, bands: Location['mainHome']): Decimal {
  const band = bands.findLast(({ above }) => value.gt(above));
  return band ? subtract(getPercentAmount(value, band.percent), band.deduction) : ZERO;
}

/** What IMT Jovem takes off each tax when every buyer qualifies. */
function getYoungRelief(
  value: Decimal,
  location: Location,
): { transferTax: Decimal; stampTax: Decimal } {
  if (value.gt(location.youngReliefUpTo)) return { transferTax: ZERO, stampTax: ZERO };
  return {
    transferTax: subtract(
      getTableTax(value, location.mainHome),
      getTableTax(value, location.youngBuyer),
    ),
    stampTax: getPercentAmount(min(value, location.youngExemptUpTo), data.stampPercent),
  };
}

export default defineTool({
  getFields: () => ({
    price: moneyField({
      label: 'field.purchasePrice',
      hint: 'europe.ptTransferTax.priceHint',
      min: '1',
      example: '280000',
    }),
    purpose: choiceField({
      label: 'europe.ptTransferTax.purposeLabel',
      options: PURPOSES.map((id) => ({ id, label: `europe.ptTransferTax.purpose.${id}` })),
      default: 'mainHome',
    }),
    youngBuyers: choiceField({
      label: asLiteral('IMT Jovem'),
      hint: asMessage('europe.ptTransferTax.youngHint', {
        age: asNumber(data.youngBuyerMaxAge),
      }),
      options: [
        { id: 'none', label: 'europe.ptTransferTax.young.none' },
        { id: 'half', label: 'europe.ptTransferTax.young.half' },
        { id: 'all', label: 'europe.ptTransferTax.young.all' },
      ],
      default: 'none',
      when: { purpose: 'mainHome' },
    }),
    isOnIslands: toggleField({ label: 'europe.ptTransferTax.isOnIslands', default: false }),
    loan: moneyField({ label: 'field.loanAmount', isOptional: true }),
  }),

  calculateResult({ price, purpose, youngBuyers, isOnIslands, loan }) {
    const location = data.locations[isOnIslands ? 'islands' : 'mainland'];
    const transferTax =
      purpose === 'nonResident'
        ? getPercentAmount(price, data.nonResidentPercent)
        : getTableTax(price, location[purpose]);
    const youngShare = purpose === 'mainHome' ? YOUNG_SHARES[youngBuyers] : ZERO;
    const fullRelief = getYoungRelief(price, location);
    const transferTaxRelief = roundMoney(multiply(fullRelief.transferTax, youngShare));
    const stampTaxRelief = roundMoney(multiply(fullRelief.stampTax, youngShare));
    const relief = add(transferTaxRelief, stampTaxRelief);
    const taxes = createSumBreakdown('europe.ptTransferTax.total', [
      {
        label: 'europe.transferTax',
        detail: asLiteral('IMT'),
        amount: subtract(transferTax, transferTaxRelief),
      },
      {
        label: 'tax.line.stampTax',
        amount: subtract(getPercentAmount(price, data.stampPercent), stampTaxRelief),
      },
      {
        label: 'europe.ptTransferTax.loanStamp',
        amount: getPercentAmount(loan, data.loanStampPercent),
      },
    ]);

    return {
      headline: createPurchaseHeadline(price, taxes.total),
      blocks: [
        relief.gt(0) && {
          type: 'notice',
          tone: 'success',
          text: asMessage('europe.ptTransferTax.youngSaving', { amount: asMoney(relief) }),
        },
        purpose === 'nonResident' && {
          type: 'notice',
          tone: 'info',
          text: 'europe.ptTransferTax.nonResidentNotice',
        },
        taxes,
      ],
    };
  },

  assumptions: [
    asMessage('europe.ptTransferTax.assumption', {
      duration: asCount('common.years', data.loanMinYears),
    }),
  ],
  sources: [],
  getDataSet: () => data,
});
