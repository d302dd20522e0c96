/** The result of each mode of the discount tool. */
import {
  HUNDRED,
  add,
  divide,
  multiply,
  roundMoney,
  subtract,
  toPercent,
  type Decimal,
} from '@/lib/decimal';
import { asMessage, asMoney, asNumber, asPercent } from '@/lib/quantity';
import type {
  BreakdownBlock,
  BreakdownRow,
  FieldConflict,
  Figure,
  ToolResult,
} from '@/tools/framework';
import {
  getPercentAmount,
  getPortionAmount,
  type PortionUnit,
} from '@/tools/shared/percentOrAmount';

interface Discount {
  path: string;
  value: Decimal;
  unit: PortionUnit;
}

function toDiscountRow({ value, unit }: Discount, base: Decimal, amount: Decimal): BreakdownRow {
  const rateOnAmount = { rate: asPercent(value), amount: asMoney(base) };
  const detail = unit === 'percent' ? asMessage('result.rateOnAmount', rateOnAmount) : undefined;
  return { label: 'everydayMoney.discount.title', detail, amount };
}

function createBreakdown(original: Decimal, rows: BreakdownRow[], sale: Decimal): BreakdownBlock {
  return {
    type: 'breakdown',
    title: 'result.details',
    start: { label: 'everydayMoney.discount.originalPrice', amount: original },
    rows,
    total: { label: 'field.salePrice', amount: sale },
  };
}

function describeSaving(originalPrice: Decimal, salePrice: Decimal): Figure[] {
  const saving = subtract(originalPrice, salePrice);
  return [
    { label: 'result.youSave', value: asMoney(saving) },
    {
      label: 'everydayMoney.discount.totalDiscount',
      value: asPercent(toPercent(divide(saving, originalPrice))),
    },
  ];
}

export function applyDiscounts(
  originalPrice: Decimal,
  discounts: Discount[],
  taxRate: Decimal,
): ToolResult | FieldConflict {
  const rows: BreakdownRow[] = [];
  let price = originalPrice;
  for (const discount of discounts) {
    const amount = getPortionAmount(price, discount.value, discount.unit);
    if (amount.gt(price)) {
      const message = asMessage('everydayMoney.discount.tooHigh', { max: asMoney(price) });
      return { fieldId: discount.path, message };
    }
    rows.push(toDiscountRow(discount, price, amount));
    price = subtract(price, amount);
  }
  const tax = getPercentAmount(price, taxRate);
  const taxFigures = taxRate.gt(0) ? [{ label: 'result.tax', value: asMoney(tax) }] : [];
  return {
    headline: {
      label: 'everydayMoney.youPay',
      value: asMoney(add(price, tax)),
      figures: [...describeSaving(originalPrice, price), ...taxFigures],
    },
    blocks: [createBreakdown(originalPrice, rows, price)],
  };
}

export function reverseDiscounts(salePrice: Decimal, discounts: Discount[]): ToolResult {
  const rows: BreakdownRow[] = [];
  let price = salePrice;
  for (const discount of [...discounts].reverse()) {
    const previousPrice =
      discount.unit === 'percent'
        ? roundMoney(divide(multiply(price, HUNDRED), subtract(HUNDRED, discount.value)))
        : add(price, discount.value);
    rows.unshift(toDiscountRow(discount, previousPrice, subtract(previousPrice, price)));
    price = previousPrice;
  }
  return {
    headline: {
      label: 'everydayMoney.discount.originalPrice',
      value: asMoney(price),
      figures: describeSaving(price, salePrice),
    },
    blocks: [createBreakdown(price, rows, salePrice)],
  };
}

export function applyMultibuy(
  price: Decimal,
  offer: Record<'buyCount' | 'freeCount' | 'quantity', Decimal>,
): ToolResult {
  const buyCount = offer.buyCount.toNumber();
  const freeCount = offer.freeCount.toNumber();
  const bundleSize = buyCount + freeCount;
  const quantity = offer.quantity.isZero() ? bundleSize : offer.quantity.toNumber();
  const freeItemCount =
    Math.floor(quantity / bundleSize) * freeCount + Math.max((quantity % bundleSize) - buyCount, 0);
  const fullPrice = multiply(price, quantity);
  const saving = multiply(price, freeItemCount);
  const total = subtract(fullPrice, saving);
  return {
    headline: {
      label: 'everydayMoney.youPay',
      value: asMoney(total),
      caption: asMessage('everydayMoney.discount.freeItemCount', {
        free: asNumber(freeItemCount),
        quantity: asNumber(quantity),
      }),
      figures: [
        ...describeSaving(fullPrice, total),
        { label: 'everydayMoney.discount.pricePerItem', value: asMoney(divide(total, quantity)) },
      ],
    },
    blocks: [
      createBreakdown(fullPrice, [{ label: 'everydayMoney.discount.free', amount: saving }], total),
    ],
  };
}
