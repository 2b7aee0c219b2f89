import { useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View, type GestureResponderEvent } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { ChartAxes } from '@/components/charts/chart-axes';
import { ChartLine } from '@/components/charts/chart-line';
import { RANGE_STATUS_APPEARANCE } from '@/components/charts/range-badge';
import { typography } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';
import { useFormatter } from '@/hooks/use-formatter';
import {
  describeChart,
  getQuantityFormat,
  getRangeComparison,
  listChartSessions,
  type Chart,
} from '@/lib/charts/chart';
import { calculateChartGeometry, findNearestPoint } from '@/lib/charts/chart-geometry';

export const BAND_OPACITY = 0.16;

/** Larger axis labels would overlap. The values are also in the text around the chart. */
const MAX_FONT_SCALE = 1.2;

type TrendChartProps = {
  /** Must have a point. */
  chart: Chart;
  height: number;
  selectedSessionId: string | null;
  onSelectSession: (sessionId: string | null) => void;
};

export function TrendChart({ chart, height, selectedSessionId, onSelectSession }: TrendChartProps) {
  const { colors, tones } = useTheme();
  const formatter = useFormatter();
  const [width, setWidth] = useState(0);
  const viewRef = useRef<View>(null);
  // Unlike `onLayout`, this gives the width before the first frame, which would lack the drawing.
  useLayoutEffect(() => setWidth(viewRef.current?.getBoundingClientRect().width ?? 0), []);
  const fontSize =
    typography.footnote.fontSize * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);

  const { minStep, formatTick } = getQuantityFormat(chart.quantity, formatter);
  const range = getRangeComparison(chart);
  const area = { left: fontSize * 2.5, top: 8, right: width, bottom: height - fontSize * 2 };
  const geometry = calculateChartGeometry({
    series: chart.series.map(({ points }) => points),
    range,
    area,
    minStep,
  });
  const { band, lines } = geometry;
  const bandColor = tones[chart.series[0]?.tone ?? 'primary'].mark;
  const selectedX = lines.flat().find((point) => point.sessionId === selectedSessionId)?.x;
  const isOutsideRange = range !== null && range.status !== 'within';
  const latestColor = isOutsideRange
    ? tones[RANGE_STATUS_APPEARANCE[range.status].tone].mark
    : colors.textPrimary;

  // A scroll terminates the responder before its release, so scrolling selects nothing.
  function selectNearestPoint({ nativeEvent }: GestureResponderEvent) {
    const { sessionId } = findNearestPoint(lines.flat(), {
      x: nativeEvent.locationX,
      y: nativeEvent.locationY,
    });
    onSelectSession(sessionId === selectedSessionId ? null : sessionId);
  }

  return (
    <View
      ref={viewRef}
      accessible
      role="img"
      aria-label={describeChart(chart, formatter)}
      accessibilityActions={[{ name: 'activate', label: 'Show results' }]}
      onAccessibilityAction={() =>
        onSelectSession(listChartSessions(chart).at(-1)?.sessionId ?? null)
      }
      onStartShouldSetResponder={() => true}
      onResponderRelease={selectNearestPoint}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={{ height }}
    >
      {width > 0 && (
        <View style={styles.drawing}>
          <Svg width={width} height={height}>
            <ChartAxes
              geometry={geometry}
              area={area}
              fontSize={fontSize}
              formatTick={formatTick}
            />
            {band && (
              <>
                <Rect
                  x={area.left}
                  y={band.top}
                  width={area.right - area.left}
                  height={band.bottom - band.top}
                  fill={bandColor}
                  fillOpacity={BAND_OPACITY}
                />
                <Line
                  x1={area.left}
                  x2={area.right}
                  y1={band.baselineY}
                  y2={band.baselineY}
                  stroke={bandColor}
                  strokeOpacity={0.7}
                  strokeDasharray={[3, 4]}
                />
              </>
            )}
            {selectedX !== undefined && (
              <Line
                x1={selectedX}
                x2={selectedX}
                y1={area.top}
                y2={area.bottom}
                stroke={colors.outline}
              />
            )}
            {chart.series.map(({ name, tone }, index) => (
              <ChartLine
                key={name}
                points={lines[index] ?? []}
                color={tones[tone].mark}
                latestColor={lines.length > 1 ? tones[tone].mark : latestColor}
                isDashed={index > 0}
                selectedSessionId={selectedSessionId}
              />
            ))}
          </Svg>
        </View>
      )}
    </View>
  );
}

// Touches must hit the outer view, so that their location is in the chart's coordinates.
const styles = StyleSheet.create({ drawing: { position: 'absolute', pointerEvents: 'none' } });
