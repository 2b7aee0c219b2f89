import { fontFamily, themes } from '@/constants/theme';
import { CONTENT_WIDTH_PT } from '@/lib/pdf/page';

const { colors, tones } = themes.light;

// Each weight is its own family, as in the app. The system font covers the scripts that Geist lacks.
const REGULAR = `${fontFamily.regular}, sans-serif`;
const SEMI_BOLD = `${fontFamily.semiBold}, sans-serif`;
const MONO = `${fontFamily.monoMedium}, monospace`;
const MONO_SEMI_BOLD = `${fontFamily.monoSemiBold}, monospace`;

const TONE_RULES = Object.entries(tones)
  .map(
    ([tone, { text, mark, tint }]) =>
      `.${tone} { --text: ${colors[text]}; --mark: ${mark}; --tint: ${tint}; }`,
  )
  .join('\n');

// WebKit scales a fixed body width to the page, so that iOS breaks lines where Android does.
// Without print-color-adjust, it omits every background.
export const STYLESHEET = `
${TONE_RULES}
* { box-sizing: border-box; margin: 0; padding: 0; font-weight: normal; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { width: ${CONTENT_WIDTH_PT}pt; font: 11px/15px ${REGULAR}; color: ${colors.textPrimary}; overflow-wrap: anywhere; text-rendering: geometricPrecision; }
b, h1, h2, h3, tbody th { font-family: ${SEMI_BOLD}; }
p { color: ${colors.textSecondary}; }
p b { color: ${colors.textPrimary}; }
svg { display: block; overflow: visible; }
section { margin-top: 15px; }
h2 { font-size: 11px; padding-bottom: 4px; border-bottom: 1px solid ${colors.textSecondary}; letter-spacing: 0.4px; text-transform: uppercase; break-after: avoid; }
.unbroken, tr, footer { break-inside: avoid; }
.columns { display: flex; gap: 32px; }
.columns > * { flex: 1; min-width: 0; }
.caption { margin-top: 5px; }
.provisional { color: ${colors.caution}; }

.header-row { display: flex; justify-content: space-between; align-items: flex-end; gap: 24px; font-size: 13px; line-height: 19px; }
.header-row > :last-child { flex: none; max-width: 45%; text-align: right; }
.header-row + .header-row { margin-top: 16px; }
.header-row + .header-row > :last-child { max-width: 30%; }
.logo svg { width: 119px; height: 30px; margin-bottom: 3px; }
.document-title { font-size: 15px; }
.athlete { padding-left: 11px; border-left: 3px solid ${colors.primary}; }
h1 { font-size: 28px; line-height: 32px; letter-spacing: -0.6px; }
h1.long { font-size: 17px; line-height: 21px; letter-spacing: -0.2px; }
.summary { margin-top: 14px; padding: 9px 15px; border: 1px solid ${colors.outline}; border-radius: 8px; font-size: 13px; line-height: 19px; color: ${colors.textPrimary}; }

.indicator { display: flex; gap: 12px; padding: 7px 0; border-bottom: 1px solid ${colors.separator}; }
.indicator > :first-child { flex: none; width: 124px; }
.indicator > :last-child { flex: 1; }
.indicator h3 { font-size: 13px; line-height: 22px; }
.indicator-value { font: 34px/38px ${SEMI_BOLD}; letter-spacing: -0.5px; white-space: nowrap; }
.rating { display: flex; justify-content: space-between; align-items: flex-start; margin-bottom: 5px; }
.unit { margin-left: 3px; font: 12px ${REGULAR}; letter-spacing: 0; color: ${colors.textTertiary}; }
.badge { display: flex; align-items: center; gap: 5px; height: 22px; padding: 0 9px 0 7px; border-radius: 11px; background: var(--tint); color: var(--text); font-family: ${SEMI_BOLD}; }
.scale { position: relative; display: flex; gap: 3px; width: 330px; padding-top: 4px; }
.band { flex: 1; text-align: center; font-size: 10.5px; color: ${colors.textTertiary}; }
.segment { height: 7px; margin-bottom: 4px; border-radius: 4px; background: var(--mark); opacity: 0.38; }
.band.active { font-family: ${SEMI_BOLD}; color: ${colors.textPrimary}; }
.band.active .segment { opacity: 1; }
.marker { position: absolute; top: -2px; width: 8px; height: 19px; margin-left: -4px; border: 2px solid ${colors.panelSolid}; border-radius: 4px; background: ${colors.textPrimary}; }
.marker-track { position: absolute; top: 0; left: 4px; right: 4px; }

.bars { margin: 5px 0 2px; }
.bar-row { display: flex; align-items: center; height: 21px; font-size: 12.5px; color: ${colors.textSecondary}; }
.bar-label { width: 62px; }
.bar-track { flex: 1; }
.bar { height: 10px; border-radius: 0 4px 4px 0; background: var(--mark); }
.bar-value { width: 68px; text-align: right; font: 14px ${MONO_SEMI_BOLD}; color: ${colors.textPrimary}; }

table { width: 100%; border-collapse: collapse; table-layout: fixed; }
th, td { padding: 3.5px 0; border-bottom: 1px solid ${colors.separator}; text-align: right; font-size: 12px; }
td { font-family: ${MONO}; white-space: nowrap; color: ${colors.textSecondary}; }
td.emphasized { font-family: ${MONO_SEMI_BOLD}; color: ${colors.textPrimary}; }
th:first-child { width: 22%; text-align: left; }
thead th { font-size: 10.5px; line-height: 13px; color: ${colors.textSecondary}; }
thead { break-after: avoid; }
th small { margin-left: 4px; font: 10px ${REGULAR}; color: ${colors.textTertiary}; }
.compact tbody th, .compact td { padding: 1.5px 0; font-size: 11px; }
.wide-headings th:first-child { width: 40%; }
tr.statistic { break-before: avoid; }
tr.statistic > * { color: ${colors.primary}; }
tr.uncounted td { color: ${colors.textTertiary}; text-decoration: line-through; }
tr.subheading { break-after: avoid; }
tr.subheading th { padding-top: 7px; color: ${colors.primary}; }

.series-measure { display: flex; justify-content: space-between; align-items: center; height: 45px; border-bottom: 1px solid ${colors.separator}; }
.series-measure h3 { font-size: 12px; }
.series-measure b { font: 20px ${MONO_SEMI_BOLD}; }

.chart { margin-top: 6px; font-size: 10.5px; fill: ${colors.textTertiary}; }
.chart .value-tick { font-family: ${MONO}; }
.notes { margin-top: 12px; white-space: pre-wrap; }
footer { margin-top: 12px; padding-top: 6px; border-top: 1px solid ${colors.separator}; font-size: 9px; line-height: 12px; color: ${colors.textTertiary}; }
`;
