import { useId, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import { useTheme } from '@/context/theme';
import { useSeriesColors } from './useSeriesColors';

export interface ChartPoint {
  x: number;
  y: number;
}

interface LineChartProps {
  series: readonly (readonly ChartPoint[])[];
  /** The y values at the bottom and top edges. */
  yRange: readonly [number, number];
  height: number;
  /** Marks this x on the first series. */
  markerX?: number;
}

/** Each series has its own dash pattern, so that colour is not the only difference. */
const SERIES_DASHES = [undefined, '7 5', '2 5'];

const MARGIN = 6;

/** The height of `points` at `x`, by linear interpolation. */
function interpolateY(points: readonly ChartPoint[], x: number): number {
  const after = points.find((point) => point.x >= x) ?? points.at(-1);
  const before = points.findLast((point) => point.x <= x) ?? after;
  if (!before || !after) return 0;
  return before.y + ((after.y - before.y) * (x - before.x)) / (after.x - before.x || 1);
}

export function LineChart({
  series,
  yRange: [minY, maxY],
  height,
  markerX,
}: LineChartProps): ReactNode {
  const { colors } = useTheme();
  const getColor = useSeriesColors();
  const gradientId = useId().replace(/\W/g, '');
  const [width, setWidth] = useState(0);
  const xValues = series.flat().map((point) => point.x);
  const minX = Math.min(...xValues);
  const xSpan = Math.max(...xValues) - minX || 1;
  const toLeft = (x: number): number => MARGIN + ((x - minX) / xSpan) * (width - 2 * MARGIN);
  const toTop = (y: number): number =>
    MARGIN + ((maxY - y) / (maxY - minY || 1)) * (height - 2 * MARGIN);
  const toPath = (points: readonly ChartPoint[]): string =>
    points
      .map(
        ({ x, y }, index) =>
          `${index === 0 ? 'M' : 'L'}${toLeft(x).toFixed(1)} ${toTop(y).toFixed(1)}`,
      )
      .join('');
  const [firstSeries = []] = series;
  const baseline = toTop(Math.min(Math.max(0, minY), maxY));
  const marker =
    markerX === undefined
      ? undefined
      : { left: toLeft(markerX), top: toTop(interpolateY(firstSeries, markerX)) };

  return (
    <View
      aria-hidden
      style={{ height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && firstSeries.length > 0 && (
        <Svg width={width} height={height}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={getColor(0)} stopOpacity={0.28} />
              <Stop offset="1" stopColor={getColor(0)} stopOpacity={0.02} />
            </LinearGradient>
          </Defs>
          {[MARGIN, baseline].map((top, index) => (
            <Line key={index} x1={0} x2={width} y1={top} y2={top} stroke={colors.border} />
          ))}
          <Path
            d={`${toPath(firstSeries)}V${baseline}H${toLeft(firstSeries[0]?.x ?? minX)}Z`}
            fill={`url(#${gradientId})`}
          />
          {series.map((points, index) => (
            <Path
              key={index}
              d={toPath(points)}
              fill="none"
              stroke={getColor(index)}
              strokeWidth={2.5}
              strokeDasharray={SERIES_DASHES[index]}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ))}
          {marker && (
            <Line
              x1={marker.left}
              x2={marker.left}
              y1={marker.top}
              y2={height - MARGIN}
              stroke={colors.star}
              strokeDasharray="3 3"
            />
          )}
          {marker && (
            <Circle
              cx={marker.left}
              cy={marker.top}
              r={5}
              fill={colors.star}
              stroke={colors.card}
              strokeWidth={2}
            />
          )}
        </Svg>
      )}
    </View>
  );
}

export function SeriesKey({ index }: { index: number }): ReactNode {
  const getColor = useSeriesColors();
  return (
    <Svg width={22} height={4}>
      <Line
        x1={2}
        x2={20}
        y1={2}
        y2={2}
        stroke={getColor(index)}
        strokeWidth={3}
        strokeDasharray={SERIES_DASHES[index]}
        strokeLinecap="round"
      />
    </Svg>
  );
}
