import data from '@/data/national/in/epf.json';
import { fromPercent, min, multiply, round, type Decimal, type DecimalValue } from '@/lib/decimal';
import { asMessage, asMoney } from '@/lib/quantity';
import type { ChoiceOption } from '@/tools/framework';

export type WageBasis = 'full' | 'capped';

export const WAGE_BASIS_OPTIONS: ChoiceOption<WageBasis>[] = [
  { id: 'full', label: 'asia.epf.fullWage' },
  {
    id: 'capped',
    label: asMessage('result.upTo', { value: asMoney(data.wageCeiling, { decimals: 0 }) }),
  },
];

/** A month's contribution in whole rupees; by default, the share that each side pays. */
export function getMonthlyContribution(
  monthlyWage: Decimal,
  basis: WageBasis,
  percent: DecimalValue = data.contributionPercent,
): Decimal {
  const wage = basis === 'capped' ? min(monthlyWage, data.wageCeiling) : monthlyWage;
  return round(multiply(wage, fromPercent(percent)));
}
