import data from '@/data/national/in/capitalGains.json';
import { addMonths } from '@/lib/dates/calendar';
import {
  divide,
  max,
  min,
  multiply,
  roundMoney,
  subtract,
  toDecimal,
  type Decimal,
  type DecimalValue,
} from '@/lib/decimal';

interface Sale {
  asset: 'equity' | 'property' | 'debtFund' | 'other';
  salePrice: Decimal;
  cost: Decimal;
  expenses: Decimal;
  purchaseDate: string;
  saleDate: string;
  slabPercent: Decimal;
  /** Other long-term equity gains of the year, which use the exemption first. */
  otherEquityGains: Decimal;
  grandfatheredValue: Decimal;
}

interface Assessment {
  method: 'shortTerm' | 'longTerm' | 'indexed' | 'slabRate';
  /** Proceeds less the actual cost; negative for a loss. */
  gain: Decimal;
  /** After any exemption, grandfathering or indexation; never negative. */
  taxableGain: Decimal;
  percent: Decimal;
}

const COST_INFLATION_INDEX: Record<string, number> = data.costInflationIndex;

function getCostInflationIndex(date: string): number {
  // The financial year starts on 1 April.
  const index = COST_INFLATION_INDEX[addMonths(date, -3).slice(0, 4)];
  if (index === undefined) throw new RangeError(`No cost inflation index for date ${date}`);
  return index;
}

function getGain({ salePrice, expenses }: Sale, cost: Decimal): Decimal {
  return subtract(subtract(salePrice, expenses), cost);
}

function isHeldLongerThan({ purchaseDate, saleDate }: Sale, monthCount: number): boolean {
  return saleDate > addMonths(purchaseDate, monthCount);
}

function createAssessment(
  sale: Sale,
  method: Assessment['method'],
  percent: DecimalValue,
  taxableGain = getGain(sale, sale.cost),
): Assessment {
  return {
    method,
    gain: getGain(sale, sale.cost),
    taxableGain: max(taxableGain, 0),
    percent: toDecimal(percent),
  };
}

function assessEquity(sale: Sale): Assessment {
  const { longTermAfterMonths, shortTermPercent, grandfatheringDate, yearlyExemption } =
    data.equity;
  if (!isHeldLongerThan(sale, longTermAfterMonths)) {
    return createAssessment(sale, 'shortTerm', shortTermPercent);
  }
  const cost =
    sale.purchaseDate <= grandfatheringDate
      ? max(sale.cost, min(sale.grandfatheredValue, sale.salePrice))
      : sale.cost;
  const exemption = max(subtract(yearlyExemption, sale.otherEquityGains), 0);
  const taxableGain = subtract(getGain(sale, cost), exemption);
  return createAssessment(sale, 'longTerm', data.longTermPercent, taxableGain);
}

function assessWithIndexation(sale: Sale): Assessment {
  const indexedCost = divide(
    multiply(sale.cost, getCostInflationIndex(sale.saleDate)),
    getCostInflationIndex(sale.purchaseDate),
  );
  const taxableGain = getGain(sale, roundMoney(indexedCost));
  return createAssessment(sale, 'indexed', data.indexation.percent, taxableGain);
}

/** The method that applies to `sale`; where the seller may choose, the one with the lower tax. */
export function assessSale(sale: Sale): Assessment {
  if (sale.asset === 'equity') return assessEquity(sale);
  const isAlwaysSlabRate =
    sale.asset === 'debtFund' && sale.purchaseDate >= data.debtFundSlabRateFrom;
  if (isAlwaysSlabRate || !isHeldLongerThan(sale, data.longTermAfterMonths)) {
    return createAssessment(sale, 'slabRate', sale.slabPercent);
  }
  const flat = createAssessment(sale, 'longTerm', data.longTermPercent);
  if (sale.asset !== 'property' || sale.purchaseDate >= data.indexation.boughtBefore) return flat;
  const indexed = assessWithIndexation(sale);
  const isIndexedLower = multiply(indexed.taxableGain, indexed.percent).lt(
    multiply(flat.taxableGain, flat.percent),
  );
  return isIndexedLower ? indexed : flat;
}
