import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COMPACT_HEIGHT } from '@/constants/tokens';

export function useSafeHeight(): number {
  const { top, bottom } = useSafeAreaInsets();
  return useWindowDimensions().height - top - bottom;
}

export function useIsCompact(): boolean {
  return useSafeHeight() < COMPACT_HEIGHT;
}
