import { formatBandLimits } from '@/lib/format/band-limits';
import { createFormatter } from '@/lib/format/formatter';
import { BANDS } from '@/lib/metrics/bands';

it('labels the bands of a scale without a gap or an overlap', () => {
  const formatter = createFormatter({ locale: 'en-GB', heightUnit: 'cm' });

  const labels = BANDS.symmetry.map((band) => formatBandLimits('symmetry', band, formatter));

  expect(labels).toEqual(['Attention <85', 'Watch 85–89.9', 'Good ≥90']);
});
