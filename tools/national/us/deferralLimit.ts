import data from '@/data/national/us/retirementPlans.json';
import { add, type Decimal } from '@/lib/decimal';

/** What an employee may pay into a 401(k) in the year of reaching `age`, with any catch-up. */
export function getDeferralLimit(age: number): Decimal {
  return add(
    data.deferralLimit,
    data.catchUps.findLast(({ fromAge }) => fromAge <= age)?.amount ?? 0,
  );
}
