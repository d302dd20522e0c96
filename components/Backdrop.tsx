import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { BACKDROP_OPACITY, type BackdropId } from '@/constants/themes';
import { useTheme } from '@/context/theme';

/** Shapes are drawn for a 390 × 844 screen and scale to cover the backdrop from its top. */
const VIEW_BOX = '0 0 390 844';
const WAVE_PATHS = [
  'M0 0H390V70C310 130 230 40 140 85S40 130 0 115Z',
  'M0 0H390V170C300 230 240 140 150 185S50 240 0 220Z',
  'M0 844H390V690C310 640 230 730 140 700S40 650 0 670Z',
];

/** At thumbnail size a backdrop at its real strength is hard to see. */
const THUMBNAIL_OPACITY = 0.25;

export function Backdrop({
  id,
  isThumbnail,
}: {
  id: BackdropId;
  isThumbnail?: boolean;
}): ReactNode {
  const { accent } = useTheme().colors;
  if (id === 'plain') return null;
  return (
    <View aria-hidden style={[styles.backdrop, isThumbnail && { opacity: THUMBNAIL_OPACITY }]}>
      {id === 'glow' ? (
        <LinearGradient
          colors={[accent, `${accent}00`, `${accent}00`, accent]}
          locations={[0.1, 0.5, 0.65, 1]}
          style={styles.fill}
        />
      ) : (
        <Svg
          width="100%"
          height="100%"
          viewBox={VIEW_BOX}
          preserveAspectRatio="xMidYMin slice"
          fill={accent}
        >
          {id === 'circles' && <Circle cx={340} cy={80} r={120} />}
          {id === 'circles' && <Circle cx={-10} cy={270} r={100} opacity={0.65} />}
          {id === 'waves' && WAVE_PATHS.map((path) => <Path key={path} d={path} opacity={0.65} />)}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, opacity: BACKDROP_OPACITY, pointerEvents: 'none' },
  fill: { flex: 1 },
});
