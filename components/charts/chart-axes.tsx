import { Fragment } from 'react';
import { Line, Text as SvgText } from 'react-native-svg';

import { fontFamily } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';
import type { ChartGeometry, PlotArea } from '@/lib/charts/chart-geometry';

type ChartAxesProps = {
  geometry: ChartGeometry;
  area: PlotArea;
  fontSize: number;
  formatTick: (value: number) => string;
};

export function ChartAxes({ geometry, area, fontSize, formatTick }: ChartAxesProps) {
  const { colors } = useTheme();
  const textProps = { fontSize, fill: colors.textTertiary };

  return (
    <>
      {geometry.valueTicks.map(({ value, y }) => (
        <Fragment key={value}>
          <Line x1={area.left} x2={area.right} y1={y} y2={y} stroke={colors.separator} />
          <SvgText {...textProps} x={0} y={y + fontSize / 3} fontFamily={fontFamily.monoMedium}>
            {formatTick(value)}
          </SvgText>
        </Fragment>
      ))}
      {geometry.dateTicks.map(({ label, x, anchor }) => (
        <SvgText
          {...textProps}
          key={anchor}
          x={x}
          y={area.bottom + fontSize * 1.6}
          textAnchor={anchor}
          fontFamily={fontFamily.medium}
        >
          {label}
        </SvgText>
      ))}
    </>
  );
}
