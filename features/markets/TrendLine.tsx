import { useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, Polygon, Polyline } from 'react-native-svg';
import { countDays } from '@/lib/dates/calendar';
import type { IndexQuote } from '@/lib/lookups/schemas';

interface TrendLineProps {
  quote: IndexQuote;
  color: string;
  /** Sets the size. */
  style: StyleProp<ViewStyle>;
}

const DOT_RADIUS = 3;

/** The shape of an index's history, without axes. */
export function TrendLine({ quote, color, style }: TrendLineProps): ReactNode {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [first] = quote.history;
  if (!first) return null;

  const observations = [...quote.history, quote];
  const values = observations.map(({ value }) => Number(value));
  const highest = Math.max(...values);
  const valueSpan = highest - Math.min(...values) || 1;
  const daySpan = countDays(first.date, quote.date) || 1;
  const toLeft = (date: string): number =>
    DOT_RADIUS + (countDays(first.date, date) / daySpan) * (width - 2 * DOT_RADIUS);
  const toTop = (value: string): number =>
    DOT_RADIUS + ((highest - Number(value)) / valueSpan) * (height - 3 * DOT_RADIUS);
  const points = observations.map(({ date, value }) => `${toLeft(date)},${toTop(value)}`).join(' ');

  return (
    <View aria-hidden style={style} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      {width > 0 && (
        <Svg width={width} height={height}>
          <Polygon
            points={`${DOT_RADIUS},${height} ${points} ${toLeft(quote.date)},${height}`}
            fill={color}
            fillOpacity={0.12}
          />
          <Polyline
            points={points}
            fill="none"
            stroke={color}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Circle cx={toLeft(quote.date)} cy={toTop(quote.value)} r={DOT_RADIUS} fill={color} />
        </Svg>
      )}
    </View>
  );
}
