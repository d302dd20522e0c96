import data from '@/data/national/de/parentalAllowance.json';
import {
  ZERO,
  add,
  clamp,
  divide,
  floor,
  max,
  min,
  multiply,
  roundMoney,
  subtract,
  sum,
  type Decimal,
} from '@/lib/decimal';
import { calculateTakeHomePay, type RateTable } from '@/lib/tax';
import { getLineAmount } from '@/tools/national/shared/rateTable';
import { getPercentAmount } from '@/tools/shared/percentOrAmount';

interface TaxProfile {
  taxClass: string;
  churchMember: boolean;
}

interface Bonuses {
  hasSiblingBonus: boolean;
  babyCount: Decimal;
}

/** Monthly income after the flat deductions of §§ 2c to 2f BEEG. */
export function getCountedIncome(
  table: RateTable,
  monthlyGross: Decimal,
  profile: TaxProfile,
): Decimal {
  const grossAnnual = multiply(monthlyGross, 12);
  // One child selects the care insurance rate without surcharge or discount, as § 2e requires.
  const options = { taxClass: profile.taxClass, children: 1 };
  const pay = calculateTakeHomePay(table, { grossAnnual, options });
  const deductions = sum([
    getLineAmount(pay, 'employmentDeduction'),
    pay.incomeTax,
    profile.churchMember
      ? getPercentAmount(getLineAmount(pay, 'incomeTax'), data.churchTaxPercent)
      : ZERO,
    getPercentAmount(grossAnnual, data.socialDeductionPercent),
  ]);
  return roundMoney(divide(subtract(grossAnnual, deductions), 12));
}

export function getReplacementPercent(countedIncome: Decimal): Decimal {
  const rule = data.replacement;
  const getAdjustment = (gap: Decimal): Decimal =>
    multiply(floor(divide(max(ZERO, gap), rule.incomeStep)), rule.percentPerStep);
  const rise = getAdjustment(subtract(rule.risesBelow, countedIncome));
  const fall = getAdjustment(subtract(countedIncome, rule.fallsAbove));
  return clamp(subtract(add(rule.standardPercent, rise), fall), rule.minPercent, rule.maxPercent);
}

/** ElterngeldPlus divides every fixed amount by `divisor`; it is 1 for Basiselterngeld. */
function addMinimumAndBonuses(amount: Decimal, bonuses: Bonuses, divisor: number): Decimal {
  const base = max(amount, divide(data.minAmount, divisor));
  const { percent, minAmount } = data.siblingBonus;
  const siblingBonus = max(getPercentAmount(base, percent), divide(minAmount, divisor));
  const multipleBirthBonus = multiply(
    subtract(bonuses.babyCount, 1),
    divide(data.multipleBirthBonus, divisor),
  );
  return roundMoney(sum([base, bonuses.hasSiblingBonus ? siblingBonus : ZERO, multipleBirthBonus]));
}

/** Monthly amounts, from the counted income before the birth and while claiming. */
export function calculateAllowances(
  incomeBefore: Decimal,
  incomeDuring: Decimal,
  bonuses: Bonuses,
): { basic: Decimal; plus: Decimal } {
  const percent = getReplacementPercent(incomeBefore);
  const cappedIncome = min(incomeBefore, data.maxCountedIncome);
  const getReplacement = (lostIncome: Decimal): Decimal =>
    min(getPercentAmount(lostIncome, percent), data.maxAmount);
  const replacement = getReplacement(subtract(cappedIncome, incomeDuring));
  const plusLimit = divide(getReplacement(cappedIncome), data.plusMonthsPerBasicMonth);
  return {
    basic: addMinimumAndBonuses(replacement, bonuses, 1),
    plus: addMinimumAndBonuses(min(replacement, plusLimit), bonuses, data.plusMonthsPerBasicMonth),
  };
}
