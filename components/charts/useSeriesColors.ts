import type { AccentId } from '@/constants/accents';
import { useTheme } from '@/context/theme';

/** After each accent, the hues in the order that keeps neighbours far apart. */
const FOLLOWING_HUES: Record<AccentId, readonly AccentId[]> = {
  indigo: ['teal', 'orange', 'rose', 'blue', 'graphite', 'violet'],
  blue: ['orange', 'rose', 'green', 'violet', 'graphite', 'indigo'],
  teal: ['indigo', 'orange', 'rose', 'blue', 'graphite', 'violet'],
  green: ['indigo', 'orange', 'rose', 'blue', 'graphite', 'violet'],
  orange: ['indigo', 'teal', 'rose', 'blue', 'graphite', 'violet'],
  rose: ['indigo', 'teal', 'orange', 'blue', 'graphite', 'violet'],
  violet: ['teal', 'orange', 'blue', 'rose', 'graphite', 'green'],
  graphite: ['indigo', 'teal', 'orange', 'rose', 'blue', 'violet'],
};

/** The colour of a chart's series by index. The first is the screen's accent. */
export function useSeriesColors(): (index: number) => string {
  const { colors, accentId } = useTheme();
  const hues = [accentId, ...FOLLOWING_HUES[accentId]];
  return (index) => colors.series[hues[index % hues.length] as AccentId];
}
