import type { Decimal } from '@/lib/decimal';
import { asDuration, type Displayable } from '@/lib/quantity';
import type { ChartSeries } from '@/tools/framework';

const MAX_POINT_COUNT = 60;

/** `values[i]` is the value after `i × monthsPerValue` months. Long series are thinned. */
export function toMonthlySeries(
  label: Displayable,
  values: readonly Decimal[],
  monthsPerValue = 1,
): ChartSeries {
  const stride = Math.ceil(values.length / MAX_POINT_COUNT);
  const points = values
    .map((y, index) => ({ x: index * monthsPerValue, y }))
    .filter((_, index) => index % stride === 0 || index === values.length - 1);
  return { label, points };
}

/** The `formatX` of a chart whose x is months from now. */
export function formatElapsedMonths(monthCount: number): Displayable {
  return monthCount === 0 ? 'result.now' : asDuration(monthCount);
}
