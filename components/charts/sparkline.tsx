import Svg, { Circle, Polyline } from 'react-native-svg';

import { useTheme } from '@/context/theme-context';
import { calculateSparkline, formatPolylinePoints } from '@/lib/charts/chart-geometry';

const WIDTH = 52;
const HEIGHT = 24;
const DOT_RADIUS = 2.5;
const AREA = { left: 1, top: DOT_RADIUS, right: WIDTH - DOT_RADIUS, bottom: HEIGHT - DOT_RADIUS };
const MIN_SPAN_CM = 6;

type SparklineProps = { heightsCm: readonly number[] };

export function Sparkline({ heightsCm }: SparklineProps) {
  const { colors } = useTheme();
  if (heightsCm.length < 2) return null;
  const positions = calculateSparkline(heightsCm, AREA, MIN_SPAN_CM);
  const latest = positions.at(-1);

  return (
    <Svg width={WIDTH} height={HEIGHT}>
      <Polyline
        points={formatPolylinePoints(positions)}
        fill="none"
        stroke={colors.textTertiary}
        strokeWidth={1.5}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      <Circle cx={latest?.x} cy={latest?.y} r={DOT_RADIUS} fill={colors.textPrimary} />
    </Svg>
  );
}
