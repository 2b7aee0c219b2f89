import {
  calculateEnergyJ,
  calculateHeightCm,
  calculateQ,
  calculateRsi,
  isValidFlight,
} from '@/lib/metrics/measures';

it('derives 30.66 cm from a flight of 500 ms', () => {
  expect(calculateHeightCm(500)).toBeCloseTo(30.65625, 5);
});

it('derives 134.7 J from 70 kg and a flight of 400 ms', () => {
  expect(calculateEnergyJ(400, 70)).toBeCloseTo(134.73054, 5);
});

it.each([
  [400, 250, 1.6],
  [201, 200, 1.01],
  [200.875, 200, 1],
  [229, 200, 1.15],
])('rounds Q half up: %d / %d is %d', (flightMs, contactMs, expected) => {
  expect(calculateQ(flightMs, contactMs)).toBe(expected);
});

it('divides metres by seconds for RSI', () => {
  expect(calculateRsi({ heightCm: 30, contactMs: 200 })).toBeCloseTo(1.5);
});

it('has no RSI for a standing start', () => {
  expect(calculateRsi({ heightCm: 30, contactMs: null })).toBeNull();
});

it.each([
  [99.875, false],
  [100, true],
  [1200, true],
  [1200.125, false],
])('classifies a flight of %d ms as valid: %s', (flightMs, expected) => {
  expect(isValidFlight(flightMs)).toBe(expected);
});
