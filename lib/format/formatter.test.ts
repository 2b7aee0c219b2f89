import { createFormatter } from '@/lib/format/formatter';

const formatter = createFormatter({ locale: 'en-GB', heightUnit: 'cm' });

it.each([
  ['formatHeight', 30.65625, '30.7'],
  ['formatHeightWithUnit', 30, '30.0 cm'],
  ['formatHeightChange', 1.25, '+1.3'],
  ['formatMs', 1199.5, '1200'],
  ['formatEnergy', 134.73054, '134.7'],
  ['formatRatio', 1.005, '1.01'],
  ['formatPercent', 4, '4.0'],
  ['formatIndicator', 79.97, '80'],
  ['formatIndicator', -6.25, '−6.3'],
  ['formatSignedIndicator', 20, '+20'],
  ['formatChange', 6.5, '+6.5'],
  ['formatChange', -0.04, '0.0'],
  ['formatBodyMeasure', 72.5, '72.5'],
] as const)('%s shows %d as %s', (method, value, expected) => {
  expect(formatter[method](value)).toBe(expected);
});

it('shows a missing value as a dash without a unit', () => {
  expect(formatter.formatHeightWithUnit(null)).toBe('–');
});

it('shows jump heights in whole millimetres when the unit is mm', () => {
  const mmFormatter = createFormatter({ locale: 'en-GB', heightUnit: 'mm' });

  expect(mmFormatter.formatHeightWithUnit(30.65625)).toBe('307 mm');
});

it('uses the decimal separator of the locale', () => {
  const germanFormatter = createFormatter({ locale: 'de-DE', heightUnit: 'cm' });

  expect(germanFormatter.formatHeight(30.65625)).toBe('30,7');
});
