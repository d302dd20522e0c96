import data from '@/data/national/in/capitalGains.json';
import { add, subtract } from '@/lib/decimal';
import { asDate, asMessage, asMoney, asPercent } from '@/lib/quantity';
import { choiceField, dateField, defineTool, moneyField, percentField } from '@/tools/framework';
import { getPercentAmount } from '@/tools/shared/percentOrAmount';
import { assessSale } from './capitalGainsRules';

const GRANDFATHERING_DATE = asDate(data.equity.grandfatheringDate);

export default defineTool({
  getFields: ({ today }) => ({
    asset: choiceField({
      label: 'asia.capitalGains.asset',
      options: [
        { id: 'equity', label: 'asia.capitalGains.equity' },
        { id: 'property', label: 'asia.capitalGains.property' },
        { id: 'debtFund', label: 'asia.capitalGains.debtFund' },
        { id: 'other', label: 'asia.capitalGains.other' },
      ],
      default: 'equity',
    }),
    salePrice: moneyField({ label: 'field.salePrice', example: '800000', isHalfWidth: true }),
    cost: moneyField({ label: 'field.purchasePrice', example: '500000', isHalfWidth: true }),
    purchaseDate: dateField({
      label: 'asia.capitalGains.purchaseDate',
      min: data.indexation.baseDate,
      max: data.validTo,
      example: '2022-06-15',
    }),
    saleDate: dateField({
      label: 'asia.capitalGains.saleDate',
      min: data.validFrom,
      max: data.validTo,
      default: today < data.validTo ? today : data.validTo,
    }),
    slabPercent: percentField({
      label: 'asia.capitalGains.slabRate',
      hint: 'asia.capitalGains.slabRateHint',
      max: '50',
      isOptional: true,
      when: { asset: ['property', 'debtFund', 'other'] },
    }),
    expenses: moneyField({ label: 'field.fees', isOptional: true, isAdvanced: true }),
    otherEquityGains: moneyField({
      label: 'asia.capitalGains.otherGains',
      isOptional: true,
      isAdvanced: true,
      when: { asset: 'equity' },
    }),
    grandfatheredValue: moneyField({
      label: asMessage('asia.capitalGains.valueOnDate', { date: GRANDFATHERING_DATE }),
      isOptional: true,
      isAdvanced: true,
      when: { asset: 'equity' },
    }),
  }),

  calculateResult(inputs, { entered }) {
    if (inputs.saleDate < inputs.purchaseDate) {
      return { fieldId: 'saleDate', message: 'asia.capitalGains.soldBeforeBought' };
    }
    const { method, gain, taxableGain, percent } = assessSale(inputs);
    if (method === 'slabRate' && gain.gt(0) && !entered.slabPercent) {
      return { fieldId: 'slabPercent', message: 'asia.capitalGains.slabRateNeeded' };
    }
    const baseTax = getPercentAmount(taxableGain, percent);
    const cess = getPercentAmount(baseTax, data.cessPercent);
    const tax = add(baseTax, cess);
    const needsGrandfatheredValue =
      inputs.asset === 'equity' &&
      inputs.purchaseDate <= data.equity.grandfatheringDate &&
      inputs.grandfatheredValue.isZero();

    return {
      headline: {
        label: 'result.tax',
        value: asMoney(tax),
        caption: gain.gt(0)
          ? asMessage(`asia.capitalGains.method.${method}`, { rate: asPercent(percent) })
          : 'asia.capitalGains.noGain',
        figures: [
          {
            label: gain.lt(0) ? 'result.loss' : 'result.gain',
            value: asMoney(gain.abs()),
          },
          { label: 'result.taxablePart', value: asMoney(taxableGain) },
        ],
      },
      blocks: [
        needsGrandfatheredValue && {
          type: 'notice',
          tone: 'info',
          text: asMessage('asia.capitalGains.grandfathering', { date: GRANDFATHERING_DATE }),
        },
        gain.gt(0) && {
          type: 'breakdown',
          title: 'result.whereItGoes',
          start: { label: 'result.gain', amount: gain },
          rows: [
            {
              label: 'tax.line.incomeTax',
              detail: asMessage('result.rateOnAmount', {
                rate: asPercent(percent),
                amount: asMoney(taxableGain),
              }),
              amount: baseTax,
            },
            { label: 'asia.capitalGains.cess', detail: asPercent(data.cessPercent), amount: cess },
          ],
          total: { label: 'result.afterTax', amount: subtract(gain, tax) },
        },
      ],
    };
  },

  assumptions: [
    'asia.capitalGains.exclusions',
    asMessage('asia.capitalGains.olderAssets', { date: asDate(data.indexation.baseDate) }),
  ],
  sources: [],
  getDataSet: () => data,
});
