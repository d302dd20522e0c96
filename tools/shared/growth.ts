/** Fields, limits and blocks of the tools that project a balance year by year. */
import { roundMoney, subtract, type Decimal } from '@/lib/decimal';
import { roundBalance, type YearlyPoint } from '@/lib/finance/yearlySavings';
import { asMoney, asNumber, type Displayable } from '@/lib/quantity';
import {
  choiceField,
  type ChartSeries,
  type ChoiceField,
  type FieldConflict,
  type ResultBlock,
} from '@/tools/framework';
import { formatElapsedMonths } from './charts';
import { createYearlySchedule } from './schedules';

/** Times a year. */
export const COMPOUNDING_COUNTS = {
  daily: 365,
  monthly: 12,
  quarterly: 4,
  halfYearly: 2,
  yearly: 1,
};

export type Compounding = keyof typeof COMPOUNDING_COUNTS;

export const MAX_BALANCE = '1e15';

/** For a result above MAX_BALANCE. */
export function createTooLargeConflict(fieldId: string): FieldConflict {
  return { fieldId, message: 'field.error.tooLarge' };
}

export function createCompoundingField(defaultId: Compounding): ChoiceField<Compounding> {
  return choiceField({
    label: 'field.compounding',
    options: (Object.keys(COMPOUNDING_COUNTS) as Compounding[]).map((id) => ({
      id,
      label: `period.${id}`,
    })),
    default: defaultId,
  });
}

export function toYearlySeries(
  label: Displayable,
  points: readonly YearlyPoint[],
  getValue: (point: YearlyPoint) => Decimal = ({ balance }) => balance,
): ChartSeries {
  return { label, points: points.map((point) => ({ x: point.elapsedMonths, y: getValue(point) })) };
}

function toScheduleRow(point: YearlyPoint, index: number): Displayable[] {
  const paidIn = roundMoney(point.paidIn);
  const balance = roundBalance(point);
  return [
    asNumber(index + 1),
    asMoney(paidIn),
    asMoney(subtract(balance, paidIn)),
    asMoney(balance),
  ];
}

/** A chart and a schedule. `growthLabel` names the balance less what was paid in. */
export function createGrowthBlocks(
  points: readonly YearlyPoint[],
  growthLabel: Displayable,
): ResultBlock[] {
  return [
    {
      type: 'chart',
      title: 'result.growth',
      series: [
        toYearlySeries('result.balance', points),
        toYearlySeries('result.paidIn', points, ({ paidIn }) => paidIn),
      ],
      formatX: formatElapsedMonths,
    },
    createYearlySchedule(['result.year', 'result.paidIn', growthLabel, 'result.balance'], () =>
      points.slice(1).map(toScheduleRow),
    ),
  ];
}
