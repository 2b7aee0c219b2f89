export const TICK_MS = 0.125;
export const MIN_VALID_FLIGHT_MS = 100;
export const MAX_VALID_FLIGHT_MS = 1200;

const GRAVITY_M_PER_S2 = 9.81;

export function isValidFlight(flightMs: number): boolean {
  return flightMs >= MIN_VALID_FLIGHT_MS && flightMs <= MAX_VALID_FLIGHT_MS;
}

/** h = g·t² / 8 */
export function calculateHeightCm(flightMs: number): number {
  const flightSeconds = flightMs / 1000;
  return ((GRAVITY_M_PER_S2 * flightSeconds ** 2) / 8) * 100;
}

/** Kinetic energy at takeoff: ½·m·v², where v = g·t / 2. */
export function calculateEnergyJ(flightMs: number, massKg: number): number {
  const takeoffSpeedMPerS = (GRAVITY_M_PER_S2 * (flightMs / 1000)) / 2;
  return (massKg * takeoffSpeedMPerS ** 2) / 2;
}

/** Flight over contact, rounded half up to two decimals. */
export function calculateQ(flightMs: number, contactMs: number): number {
  // Tick multiples are exact in binary, so multiplying before dividing keeps a tie such as
  // 201 / 200 at exactly 100.5.
  return Math.round((flightMs * 100) / contactMs) / 100;
}

/** Reactive strength index: height in metres over contact in seconds. Null without a contact. */
export function calculateRsi(jump: { heightCm: number; contactMs: number | null }): number | null {
  return jump.contactMs === null ? null : jump.heightCm / 100 / (jump.contactMs / 1000);
}
