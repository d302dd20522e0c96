import type { Decimal } from '@/lib/decimal';
import { asDuration, type Displayable } from '@/lib/quantity';
import type { ChartSeries } from '@/tools/framework';

const MAX_POINT_COUNT = 60;

/** `items[i]` is the position after `i × monthsPerItem` months. Long series are thinned. */
export function sampleSeries<Item>(
  label: Displayable,
  items: readonly Item[],
  getValue: (item: Item) => Decimal,
  monthsPerItem = 1,
): ChartSeries {
  const stride = Math.ceil(items.length / MAX_POINT_COUNT);
  const points: ChartSeries['points'][number][] = [];
  items.forEach((item, index) => {
    const isDrawn = index % stride === 0 || index === items.length - 1;
    if (isDrawn) points.push({ x: index * monthsPerItem, y: getValue(item) });
  });
  return { label, points };
}

export function toMonthlySeries(
  label: Displayable,
  values: readonly Decimal[],
  monthsPerValue = 1,
): ChartSeries {
  return sampleSeries(label, values, (value) => value, monthsPerValue);
}

/** The `formatX` of a chart whose x is months from now. */
export function formatElapsedMonths(monthCount: number): Displayable {
  return monthCount === 0 ? 'result.now' : asDuration(monthCount);
}
