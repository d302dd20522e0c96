import type { Decimal } from '@/lib/decimal';
import { splitEqually } from '@/lib/finance/allocation';
import { asCount, asMoney } from '@/lib/quantity';
import type { Figure } from '@/tools/framework';

/**
 * One figure per distinct share of `total`, the largest first, since shares in whole cents can
 * differ by one. `countKey` is the plural message for the number of people who pay that share.
 */
export function listShareFigures(total: Decimal, personCount: number, countKey: string): Figure[] {
  const shares = splitEqually(total, personCount).map((share) => share.toFixed());
  return [...new Set(shares)].map((share) => ({
    label: asCount(countKey, shares.filter((other) => other === share).length),
    value: asMoney(share),
  }));
}
