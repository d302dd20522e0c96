import { subtract, type Decimal } from '@/lib/decimal';
import type { HousingPosition } from '@/lib/finance/rentOrBuy';
import { asCount, asMessage, asMoney, asNumber, type Displayable } from '@/lib/quantity';
import type { ChartBlock, ScheduleBlock } from '@/tools/framework';
import { formatElapsedMonths, toMonthlySeries } from '@/tools/shared/charts';

export const OPTION_LABELS = ['borrowing.buy', 'borrowing.rentOrBuy.rent'] as const;

export function getBuyerLead({ buyerNetWorth, renterNetWorth }: HousingPosition): Decimal {
  return subtract(buyerNetWorth, renterNetWorth);
}

function findBreakEvenYear(positions: HousingPosition[]): number | undefined {
  return positions.find((position) => getBuyerLead(position).gt(0))?.year;
}

export function describeBreakEven(positions: HousingPosition[]): Displayable {
  const year = findBreakEvenYear(positions);
  if (year === undefined) {
    return asMessage('borrowing.rentOrBuy.neverAhead', {
      duration: asCount('common.years', positions.length - 1),
    });
  }
  const reversal = positions.slice(year).find((position) => getBuyerLead(position).lt(0));
  return reversal
    ? asMessage('borrowing.rentOrBuy.aheadUntil', {
        year: asNumber(year),
        endYear: asNumber(reversal.year),
      })
    : asMessage('borrowing.rentOrBuy.aheadFrom', { year: asNumber(year) });
}

export function createNetWorthChart(
  positions: HousingPosition[],
  stayYearCount: number,
): ChartBlock {
  const breakEvenYear = findBreakEvenYear(positions);
  const shown = positions.slice(0, Math.max(stayYearCount, breakEvenYear ?? 0) + 1);
  return {
    type: 'chart',
    title: 'planning.netWorth.title',
    series: [
      toMonthlySeries(
        OPTION_LABELS[0],
        shown.map(({ buyerNetWorth }) => buyerNetWorth),
        12,
      ),
      toMonthlySeries(
        OPTION_LABELS[1],
        shown.map(({ renterNetWorth }) => renterNetWorth),
        12,
      ),
    ],
    formatX: formatElapsedMonths,
    marker: breakEvenYear
      ? { x: breakEvenYear * 12, label: 'borrowing.rentOrBuy.pullsAhead' }
      : undefined,
  };
}

export function createNetWorthSchedule(positions: HousingPosition[]): ScheduleBlock {
  const toRow = (position: HousingPosition): Displayable[] => [
    asNumber(position.year),
    ...[position.buyerNetWorth, position.renterNetWorth, getBuyerLead(position)].map((amount) =>
      asMoney(amount),
    ),
  ];
  return {
    type: 'schedule',
    title: 'result.yearByYear',
    views: [
      {
        label: 'planning.netWorth.title',
        columns: ['result.year', ...OPTION_LABELS, 'result.difference'],
        listRows: () => positions.slice(1).map(toRow),
      },
    ],
  };
}
