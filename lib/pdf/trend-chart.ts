import { themes } from '@/constants/theme';
import { getQuantityFormat } from '@/lib/charts/chart';
import {
  calculateChartGeometry,
  formatPolylinePoints,
  MAX_DOT_COUNT,
  type ChartGeometry,
  type PlottedPoint,
} from '@/lib/charts/chart-geometry';
import type { TrendPoint } from '@/lib/charts/trend';
import type { Formatter } from '@/lib/format/formatter';
import type { NormalRange } from '@/lib/metrics/normal-range';
import { html, type Html, type HtmlValue } from '@/lib/pdf/html';

const { colors, tones } = themes.light;

const SIZE = { width: 324, height: 122 };
const AREA = { left: 30, top: 8, right: SIZE.width, bottom: SIZE.height - 20 };

type HeightTrend = { points: readonly TrendPoint[]; range: NormalRange | null; now: Date };

export function renderTrendChart({ points, range, now }: HeightTrend, formatter: Formatter): Html {
  const { minStep, formatTick } = getQuantityFormat('height', formatter);
  const geometry = calculateChartGeometry({ series: [points], range, area: AREA, minStep, now });

  const valueTicks = geometry.valueTicks.map(
    ({ value, y }) =>
      html`<path d="M${AREA.left} ${y}H${AREA.right}" stroke="${colors.separator}" />
        <text class="value-tick" y="${y + 3.5}">${formatTick(value)}</text>`,
  );
  const dateTicks = geometry.dateTicks.map(
    ({ label, x, anchor }) =>
      html`<text x="${x}" y="${SIZE.height - 3}" text-anchor="${anchor}">${label}</text>`,
  );
  return html`<svg class="chart" width="${SIZE.width}" height="${SIZE.height}">
    ${valueTicks} ${dateTicks} ${renderBand(geometry)} ${geometry.lines.map(renderLine)}
  </svg>`;
}

function renderBand({ band }: ChartGeometry): HtmlValue {
  if (!band) return null;
  return html`<path
      d="M${AREA.left} ${band.top}H${AREA.right}V${band.bottom}H${AREA.left}z"
      fill="${tones.primary.tint}"
    />
    <path
      d="M${AREA.left} ${band.baselineY}H${AREA.right}"
      stroke="${colors.primary}"
      stroke-opacity="0.6"
      stroke-dasharray="3 3"
    />`;
}

function renderLine(points: PlottedPoint[]): Html {
  const isDense = points.length > MAX_DOT_COUNT;
  const dots = points.map(
    ({ x, y }) => html`<circle cx="${x}" cy="${y}" r="2.6" fill="${colors.primary}" />`,
  );
  const latest = points.at(-1);
  return html`<polyline
      points="${formatPolylinePoints(points)}"
      fill="none"
      stroke="${colors.primary}"
      stroke-width="${isDense ? 1 : 2}"
      stroke-linejoin="round"
    />
    ${!isDense && dots}
    ${latest && html`<circle cx="${latest.x}" cy="${latest.y}" r="5" fill="${colors.textPrimary}" stroke="${colors.panelSolid}" stroke-width="1.5" />`}`;
}
