import { createFormatter } from '@/lib/format/formatter';
import { formatProfileLine } from '@/lib/format/profile';

const NOW = new Date(2027, 0, 11);
const formatter = createFormatter({ locale: 'en-GB', heightUnit: 'mm' });

it('lists every field, with body height in cm whatever the jump height unit', () => {
  const profile = {
    sex: 'F',
    birthDate: '2003-05-01',
    massKg: 68,
    heightCm: 178,
    dominantLeg: 'left',
  } as const;

  expect(formatProfileLine(profile, formatter, NOW)).toBe(
    'Female · 23 y · 68 kg · 178 cm · Left dominant',
  );
});

it('omits empty fields', () => {
  const profile = { sex: null, birthDate: null, massKg: 72.5, heightCm: null, dominantLeg: null };

  expect(formatProfileLine(profile, formatter, NOW)).toBe('72.5 kg');
});
