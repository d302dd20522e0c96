/** The internal rate of return of dated cash flows (XIRR), with a year of 365 days. */
import { countDays } from '@/lib/dates/calendar';
import { ONE, ZERO, add, divide, multiply, subtract, toDecimal, type Decimal } from '@/lib/decimal';
import { getGrowthFactor } from './compounding';
import { findRoot } from './rootFinding';

export interface CashFlow {
  date: string;
  /** Positive when paid in, negative when taken out. */
  amount: Decimal;
}

interface DatedReturn {
  /** A fraction. Of several solutions, it is from the search interval nearest to zero. */
  yearlyRate: Decimal;
  hasOtherSolutions: boolean;
}

interface Step {
  daysSincePrevious: number;
  amount: Decimal;
}

/**
 * The bounds of the search intervals, from about −100% to 137,000% a year. The search is for a daily
 * rate because its exponents are integers, which are far cheaper than fractions of a year.
 */
const DAILY_RATE_BOUNDS = [-0.1, -0.01, -0.002, -0.0005, 0, 0.0003, 0.001, 0.003, 0.02];
const TOLERANCE = '1e-12';

function toSteps(flows: readonly CashFlow[]): Step[] {
  const sortedFlows = flows
    .filter(({ amount }) => !amount.isZero())
    .sort((left, right) => left.date.localeCompare(right.date));
  return sortedFlows.map(({ date, amount }, index) => ({
    daysSincePrevious: countDays(sortedFlows[index - 1]?.date ?? date, date),
    amount,
  }));
}

/** The net future value as a share of the gross, so that TOLERANCE suits any size of amount. */
function getRelativeError(steps: readonly Step[], dailyRate: Decimal): Decimal {
  // Regular payments repeat a few intervals, and a power is the costly step.
  const growthFactorsByDays: Record<number, Decimal> = {};
  let net = ZERO;
  let gross = ZERO;
  for (const { daysSincePrevious, amount } of steps) {
    const growthFactor = (growthFactorsByDays[daysSincePrevious] ??= getGrowthFactor(
      dailyRate,
      daysSincePrevious,
    ));
    net = add(multiply(net, growthFactor), amount);
    gross = add(multiply(gross, growthFactor), amount.abs());
  }
  return divide(net, gross);
}

/** Undefined when no rate is found. At least one of `flows` must be paid in. */
export function findDatedReturn(flows: readonly CashFlow[]): DatedReturn | undefined {
  if (new Set(flows.map(({ date }) => date)).size === 1) return undefined;
  const isTotalLoss = flows.every(({ amount }) => amount.gte(0));
  if (isTotalLoss) return { yearlyRate: ONE.negated(), hasOtherSolutions: false };

  const steps = toSteps(flows);
  const getError = (dailyRate: Decimal): Decimal => getRelativeError(steps, dailyRate);
  const bounds = DAILY_RATE_BOUNDS.map((rate) => ({ rate, error: getError(toDecimal(rate)) }));
  const [nearest, ...others] = bounds
    .flatMap((upper, index) => {
      const lower = bounds[index - 1];
      const hasRoot = lower && lower.error.lt(0) !== upper.error.lt(0);
      return hasRoot ? [{ lower: lower.rate, upper: upper.rate }] : [];
    })
    .sort((left, right) => Math.abs(left.lower + left.upper) - Math.abs(right.lower + right.upper));
  const dailyRate = nearest && findRoot(getError, nearest.lower, nearest.upper, TOLERANCE);
  if (!dailyRate) return undefined;
  return {
    yearlyRate: subtract(getGrowthFactor(dailyRate, 365), ONE),
    hasOtherSolutions: others.length > 0,
  };
}
