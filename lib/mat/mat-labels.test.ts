import { formatBattery, getBatteryReading, getMatName } from '@/lib/mat/mat-labels';

const MAT = { id: 'C4:7F:51:0A:2F:4A', name: null, rssiDbm: null, batteryPct: null };

it('names an unnamed mat after the end of its id', () => {
  expect(getMatName(MAT)).toBe('Mat 2F4A');
});

it.each([
  [null, 'Unknown'],
  [0, '0 % · Low'],
  [20, '20 % · Low'],
  [21, '21 %'],
])('formats battery level %p as "%s"', (batteryPct, expected) => {
  expect(formatBattery({ batteryPct })).toBe(expected);
});

it('dates a remembered battery level when the mat advertises none', () => {
  const lastSeen = new Date(2020, 0, 8, 12).toISOString();

  const reading = getBatteryReading(MAT, [{ id: MAT.id, name: 'Mat', batteryPct: 64, lastSeen }]);

  expect(formatBattery(reading)).toBe('64 % on 8 Jan 2020');
});
