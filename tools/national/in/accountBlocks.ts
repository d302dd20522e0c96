import { ZERO, roundMoney, subtract, type Decimal } from '@/lib/decimal';
import type { SavingsPoint } from '@/lib/finance/savings';
import { roundBalance } from '@/lib/finance/yearlySavings';
import { asMoney } from '@/lib/quantity';
import type { Figure, ResultBlock } from '@/tools/framework';
import { createGrowthBlocks } from '@/tools/shared/growth';

interface AccountSummary {
  balance: Decimal;
  figures: Figure[];
  blocks: ResultBlock[];
}

/** `yearlyPoints[i]` is the account after `i` years. */
export function summarizeAccount(
  yearlyPoints: readonly SavingsPoint[],
  growthLabel = 'result.interest',
): AccountSummary {
  const final = yearlyPoints.at(-1) ?? { balance: ZERO, paidIn: ZERO };
  const balance = roundBalance(final);
  const paidIn = roundMoney(final.paidIn);
  return {
    balance,
    figures: [
      { label: 'result.paidIn', value: asMoney(paidIn) },
      { label: growthLabel, value: asMoney(subtract(balance, paidIn)) },
    ],
    blocks: createGrowthBlocks(
      yearlyPoints.map((point, year) => ({ ...point, elapsedMonths: year * 12 })),
      growthLabel,
    ),
  };
}
