import {
  ONE,
  ZERO,
  add,
  divide,
  max,
  multiply,
  roundMoney,
  subtract,
  sum,
  type Decimal,
} from '@/lib/decimal';
import { amortizeLoan } from './amortization';
import { getFutureValue } from './annuity';
import { compound, getGrowthRate } from './compounding';
import { projectSavings } from './savings';

/** Rates are fractions, and yearly unless named otherwise. */
interface HousingScenario {
  homePrice: Decimal;
  downPayment: Decimal;
  purchaseCosts: Decimal;
  monthlyMortgageRate: Decimal;
  mortgageYearCount: number;
  /** Property tax and upkeep together, as a share of the home's value at the start of a year. */
  runningCostRate: Decimal;
  sellingCostRate: Decimal;
  homeGrowthRate: Decimal;
  monthlyRent: Decimal;
  rentGrowthRate: Decimal;
  returnRate: Decimal;
}

/** What each side owns at the end of a year, in whole cents. */
export interface HousingPosition {
  year: number;
  /** The home's value less selling costs and the mortgage balance. */
  saleProceeds: Decimal;
  buyerInvestments: Decimal;
  buyerNetWorth: Decimal;
  renterNetWorth: Decimal;
}

interface HousingProjection {
  mortgagePayment: Decimal;
  /** Index 0 is the day of purchase. */
  positions: HousingPosition[];
}

/** The balance after each year when `monthlyDeposits[i]` is paid at each month end of year i + 1. */
function projectInvestments(
  openingBalance: Decimal,
  monthlyDeposits: Decimal[],
  returnRate: Decimal,
): Decimal[] {
  const monthlyRate = getGrowthRate(ONE, add(ONE, returnRate), 12);
  const yearEndFactor = getFutureValue(ONE, monthlyRate, 12);
  return projectSavings({
    openingBalance,
    rate: returnRate,
    periodCount: monthlyDeposits.length,
    getDeposit: (year) => multiply(monthlyDeposits[year - 1] ?? ZERO, yearEndFactor),
  }).map(({ balance }) => roundMoney(balance));
}

/**
 * Both sides spend the same: the renter invests the buyer's upfront cash, and whoever has the lower
 * monthly cost in a year invests the difference.
 */
export function projectHousing(scenario: HousingScenario, yearCount: number): HousingProjection {
  const { homePrice, downPayment, returnRate } = scenario;
  const principal = subtract(homePrice, downPayment);
  const mortgage = amortizeLoan({
    principal,
    monthlyRate: scenario.monthlyMortgageRate,
    monthCount: scenario.mortgageYearCount * 12,
  });
  const getSaleProceeds = (homeValue: Decimal, balance: Decimal): Decimal =>
    subtract(roundMoney(multiply(homeValue, subtract(ONE, scenario.sellingCostRate))), balance);

  const proceedsByYear = [getSaleProceeds(homePrice, principal)];
  const extraOwningCosts: Decimal[] = [];
  let homeValue = homePrice;
  let rent = scenario.monthlyRent;
  let balance = principal;
  for (let year = 1; year <= yearCount; year += 1) {
    const instalments = mortgage.instalments.slice((year - 1) * 12, year * 12);
    const closingBalance = instalments.at(-1)?.balance ?? ZERO;
    const yearlyOwningCost = sum([
      ...instalments.map(({ interest }) => interest),
      subtract(balance, closingBalance),
      multiply(homeValue, scenario.runningCostRate),
    ]);
    extraOwningCosts.push(subtract(divide(yearlyOwningCost, 12), rent));
    balance = closingBalance;
    homeValue = compound(homeValue, scenario.homeGrowthRate, 1);
    rent = compound(rent, scenario.rentGrowthRate, 1);
    proceedsByYear.push(getSaleProceeds(homeValue, balance));
  }

  const renterDeposits = extraOwningCosts.map((cost) => max(cost, ZERO));
  const buyerDeposits = extraOwningCosts.map((cost) => max(cost.negated(), ZERO));
  const upfrontCash = add(downPayment, scenario.purchaseCosts);
  const renterBalances = projectInvestments(upfrontCash, renterDeposits, returnRate);
  const buyerBalances = projectInvestments(ZERO, buyerDeposits, returnRate);
  const positions = proceedsByYear.map((saleProceeds, year) => {
    const buyerInvestments = buyerBalances[year] ?? ZERO;
    return {
      year,
      saleProceeds,
      buyerInvestments,
      buyerNetWorth: add(saleProceeds, buyerInvestments),
      renterNetWorth: renterBalances[year] ?? ZERO,
    };
  });
  return { mortgagePayment: mortgage.payment, positions };
}
