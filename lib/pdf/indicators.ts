import { themes } from '@/constants/theme';
import { formatBandLimits } from '@/lib/format/band-limits';
import type { Formatter } from '@/lib/format/formatter';
import { attachUnits } from '@/lib/format/text';
import { BANDS, calculateScalePosition, type Band } from '@/lib/metrics/bands';
import { html, type Html } from '@/lib/pdf/html';
import type {
  BandedSection,
  HeightBar,
  MeasuredSection,
  UnavailableSection,
} from '@/lib/report/sections';

type BadgeTone = Band['tone'] | 'neutral';

const DISC_PATH = 'M6 0a6 6 0 1 0 0 12A6 6 0 0 0 6 0';

/** In a box of 12 × 12. */
const BADGE_ICON_PATHS: Record<BadgeTone, { shape: string; sign: string }> = {
  positive: { shape: DISC_PATH, sign: 'M3.5 6.3l1.7 1.7 3.3-3.8' },
  caution: { shape: DISC_PATH, sign: 'M6 3.2v3.3M6 8.7v.1' },
  critical: { shape: 'M6 0l6.4 11.5H-.4z', sign: 'M6 4.4v2.8M6 9.3v.1' },
  neutral: { shape: DISC_PATH, sign: 'M3.5 6h5' },
};

export function renderIndicator(
  section: BandedSection | UnavailableSection,
  formatter: Formatter,
): Html {
  if (!section.isAvailable) {
    return html`<div class="indicator">
      <h3>${section.name}</h3>
      <div>
        <div class="rating">${renderBadge('Not available', 'neutral')}</div>
        <p>${section.reason}</p>
      </div>
    </div>`;
  }
  const value = formatter.formatIndicator(section.valuePct);
  return html`<div class="indicator">
    <div>
      <h3>${section.name}</h3>
      <div class="indicator-value">${value}<span class="unit">%</span></div>
    </div>
    <div>
      <div class="rating">
        ${renderBadge(section.band.label, section.band.tone)} ${renderScale(section, formatter)}
      </div>
      <p>${attachUnits(section.paragraph)} ${renderProvisionalNote(section)}</p>
    </div>
  </div>`;
}

export function renderProvisionalNote({ provisionalNote }: MeasuredSection): Html {
  return html`<span class="provisional">${provisionalNote}</span>`;
}

export function renderHeightBars(bars: readonly HeightBar[], formatter: Formatter): Html {
  const maxHeightCm = Math.max(...bars.map((bar) => bar.heightCm));
  const rows = bars.map(
    ({ label, heightCm, tone }) =>
      html`<div class="bar-row ${tone}">
        <div class="bar-label">${label}</div>
        <div class="bar-track">
          <div class="bar" style="width: ${(heightCm / maxHeightCm) * 100}%"></div>
        </div>
        <div class="bar-value">
          ${formatter.formatHeight(heightCm)}<span class="unit">${formatter.heightUnit}</span>
        </div>
      </div>`,
  );
  return html`<div class="bars">${rows}</div>`;
}

function renderBadge(label: string, tone: BadgeTone): Html {
  const { shape, sign } = BADGE_ICON_PATHS[tone];
  return html`<div class="badge ${tone}">
    <svg width="12" height="12">
      <path d="${shape}" fill="currentColor" />
      <path
        d="${sign}"
        fill="none"
        stroke="${themes.light.colors.panelSolid}"
        stroke-width="1.3"
        stroke-linecap="round"
      />
    </svg>
    ${label}
  </div>`;
}

function renderScale(
  { indicator, valuePct, band: activeBand }: BandedSection,
  formatter: Formatter,
): Html {
  const segments = BANDS[indicator].map(
    (band) =>
      html`<div class="band ${band.tone} ${band === activeBand && 'active'}">
        <div class="segment"></div>
        ${formatBandLimits(indicator, band, formatter)}
      </div>`,
  );
  const positionPct = calculateScalePosition(indicator, valuePct) * 100;
  return html`<div class="scale">
    ${segments}
    <div class="marker-track"><div class="marker" style="left: ${positionPct}%"></div></div>
  </div>`;
}
