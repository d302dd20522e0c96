import {
  choiceField,
  defineTool,
  integerField,
  listField,
  moneyField,
  percentField,
  type NumberField,
} from '@/tools/framework';
import { createPortionUnitField } from '@/tools/shared/percentOrAmount';
import { applyDiscounts, applyMultibuy, reverseDiscounts } from './discountResults';

const WHEN_DISCOUNTED = { mode: ['salePrice', 'originalPrice'] };
const WHEN_MULTIBUY = { mode: 'multibuy' };
const MULTIBUY_COUNT = { min: '1', max: '100', hasStepper: true, when: WHEN_MULTIBUY };

function createDiscountField(
  mode: string | undefined,
  unit: string | undefined,
  { presets, ...settings }: Pick<NumberField, 'label' | 'presets'> & Partial<NumberField>,
): NumberField {
  if (unit === 'amount') return moneyField(settings);
  // At 100% off, every original price gives the same sale price.
  const max = mode === 'originalPrice' ? '99.99' : '100';
  return percentField({ ...settings, presets, max, decimals: 2 });
}

function getPriceLabel(mode: string | undefined): string {
  if (mode === 'multibuy') return 'everydayMoney.discount.pricePerItem';
  return mode === 'originalPrice' ? 'field.salePrice' : 'everydayMoney.discount.originalPrice';
}

export default defineTool({
  getFields: ({ entered }) => ({
    mode: choiceField({
      label: 'field.mode',
      options: [
        { id: 'salePrice', label: 'field.salePrice' },
        { id: 'originalPrice', label: 'everydayMoney.discount.originalPrice' },
        { id: 'multibuy', label: 'everydayMoney.discount.multibuy' },
      ],
      default: 'salePrice',
    }),
    price: moneyField({ label: getPriceLabel(entered.mode), min: '0.01', example: '80' }),
    discount: createDiscountField(entered.mode, entered.discountUnit, {
      label: 'everydayMoney.discount.title',
      presets: ['10', '20', '25', '50'],
      example: '25',
      when: WHEN_DISCOUNTED,
    }),
    discountUnit: createPortionUnitField({ unitOf: 'discount', when: WHEN_DISCOUNTED }),
    extras: listField({
      label: 'everydayMoney.discount.extraDiscounts',
      addLabel: 'everydayMoney.discount.addDiscount',
      getItemFields: (_, item) => ({
        value: createDiscountField(entered.mode, item.unit, {
          label: 'everydayMoney.discount.title',
          isOptional: true,
        }),
        unit: createPortionUnitField({ unitOf: 'value' }),
      }),
      minCount: 0,
      maxCount: 3,
      defaultCount: 0,
      when: WHEN_DISCOUNTED,
    }),
    buyCount: integerField({
      ...MULTIBUY_COUNT,
      label: 'everydayMoney.discount.buy',
      default: '2',
    }),
    freeCount: integerField({
      ...MULTIBUY_COUNT,
      label: 'everydayMoney.discount.free',
      default: '1',
    }),
    quantity: integerField({
      label: 'field.quantity',
      hint: 'everydayMoney.discount.quantityHint',
      min: '1',
      max: '100000',
      isOptional: true,
      when: WHEN_MULTIBUY,
    }),
    taxRate: percentField({
      label: 'everydayMoney.discount.addedTax',
      isOptional: true,
      isAdvanced: true,
      when: { mode: 'salePrice' },
    }),
  }),

  calculateResult(inputs) {
    if (inputs.mode === 'multibuy') return applyMultibuy(inputs.price, inputs);
    const discounts = [
      { path: 'discount', value: inputs.discount, unit: inputs.discountUnit },
      ...inputs.extras.map((extra, index) => ({ ...extra, path: `extras.${index}.value` })),
    ];
    return inputs.mode === 'salePrice'
      ? applyDiscounts(inputs.price, discounts, inputs.taxRate)
      : reverseDiscounts(inputs.price, discounts);
  },

  assumptions: ['everydayMoney.discount.orderAssumption', 'everydayMoney.discount.itemAssumption'],
  sources: [
    {
      title: 'Australian Competition and Consumer Commission',
      url: 'https://www.accc.gov.au/consumers/pricing/price-displays',
    },
  ],
});
