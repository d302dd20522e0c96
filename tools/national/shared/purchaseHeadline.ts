import { add, divide, toPercent, type Decimal } from '@/lib/decimal';
import { asMessage, asMoney, asPercent } from '@/lib/quantity';
import type { BreakdownRow, Headline } from '@/tools/framework';

/** `price` must be above zero. */
export function createPurchaseHeadline(price: Decimal, costs: BreakdownRow): Headline {
  return {
    label: costs.label,
    value: asMoney(costs.amount),
    caption: asMessage('europe.onTopOfPrice', {
      rate: asPercent(toPercent(divide(costs.amount, price))),
    }),
    figures: [{ label: 'result.totalCost', value: asMoney(add(price, costs.amount)) }],
  };
}
