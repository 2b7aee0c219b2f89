import { Circle, Polyline } from 'react-native-svg';

import { useTheme } from '@/context/theme-context';
import {
  formatPolylinePoints,
  MAX_DOT_COUNT,
  type PlottedPoint,
} from '@/lib/charts/chart-geometry';

type ChartLineProps = {
  points: PlottedPoint[];
  color: string;
  latestColor: string;
  isDashed: boolean;
  selectedSessionId: string | null;
};

export function ChartLine({
  points,
  color,
  latestColor,
  isDashed,
  selectedSessionId,
}: ChartLineProps) {
  const { colors } = useTheme();
  const isDense = points.length > MAX_DOT_COUNT;
  const latest = points.at(-1);
  const selected = points.find((point) => point.sessionId === selectedSessionId);
  if (!latest) return null;

  return (
    <>
      <Polyline
        points={formatPolylinePoints(points)}
        fill="none"
        stroke={color}
        strokeWidth={isDense ? 1.25 : 2.5}
        strokeDasharray={isDashed ? [6, 4] : undefined}
        strokeLinejoin="round"
      />
      {!isDense &&
        points.map(({ sessionId, x, y }) => (
          <Circle key={sessionId} cx={x} cy={y} r={3} fill={color} />
        ))}
      <Circle
        cx={latest.x}
        cy={latest.y}
        r={5.5}
        fill={latestColor}
        stroke={colors.panelSolid}
        strokeWidth={1.5}
      />
      {selected && (
        <Circle
          cx={selected.x}
          cy={selected.y}
          r={7}
          fill="none"
          stroke={colors.textPrimary}
          strokeWidth={2}
        />
      )}
    </>
  );
}
