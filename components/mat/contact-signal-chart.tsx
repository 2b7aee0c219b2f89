import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';

import { AppText } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';
import { useContactSegments } from '@/hooks/mat/use-contact-segments';
import { SIGNAL_WINDOW_MS } from '@/lib/mat/contact-signal';

const HEIGHT = 58;
const OFF_Y = 8;
const ON_Y = HEIGHT - 8;
const DOT_RADIUS = 5;
const WINDOW_SECONDS = SIGNAL_WINDOW_MS / 1000;

export function ContactSignalChart() {
  const { colors, tones } = useTheme();
  const segments = useContactSegments();
  const [width, setWidth] = useState(0);

  const endX = Math.max(0, width - DOT_RADIUS);
  const points = segments
    .map(({ isOnMat, startPosition, endPosition }) => {
      const y = isOnMat ? ON_Y : OFF_Y;
      return `${startPosition * endX},${y} ${endPosition * endX},${y}`;
    })
    .join(' ');
  const firstSegment = segments[0];
  const lastSegment = segments.at(-1);

  return (
    <View
      accessible
      role="img"
      aria-label={`Contact signal of the last ${WINDOW_SECONDS} seconds`}
      style={styles.chart}
    >
      <View style={styles.levels}>
        <AxisLabel text="Off" />
        <AxisLabel text="On" />
      </View>
      <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Svg width="100%" height={HEIGHT}>
          {[OFF_Y, ON_Y].map((y) => (
            <Line key={y} x1={0} x2={endX} y1={y} y2={y} stroke={colors.separator} />
          ))}
          {firstSegment && lastSegment && (
            <>
              <Polygon
                points={`${firstSegment.startPosition * endX},${ON_Y} ${points} ${endX},${ON_Y}`}
                fill={tones.secondary.tint}
              />
              <Polyline
                points={points}
                fill="none"
                stroke={colors.secondary}
                strokeWidth={2.5}
                strokeLinejoin="round"
              />
              <Circle
                cx={endX}
                cy={lastSegment.isOnMat ? ON_Y : OFF_Y}
                r={DOT_RADIUS}
                fill={lastSegment.isOnMat ? colors.positiveMark : colors.secondary}
              />
            </>
          )}
        </Svg>
        <View style={styles.times}>
          <AxisLabel text={`${WINDOW_SECONDS} s ago`} />
          <AxisLabel text="Now" />
        </View>
      </View>
    </View>
  );
}

type AxisLabelProps = { text: string };

function AxisLabel({ text }: AxisLabelProps) {
  return (
    <AppText variant="footnote" color="textTertiary">
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  levels: { minHeight: HEIGHT, justifyContent: 'space-between' },
  plot: { flex: 1, gap: spacing.sm },
  times: { flexDirection: 'row', justifyContent: 'space-between' },
});
