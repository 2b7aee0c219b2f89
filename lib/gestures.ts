/** The steps of the Smart protocol, in order. */
export const SMART_GESTURES = ['SJ', 'CMJ', 'CMJ_L', 'CMJ_R', 'ABK'] as const;
export const GESTURES = [...SMART_GESTURES, 'DJ', 'RJ', 'custom'] as const;

export type SmartGesture = (typeof SMART_GESTURES)[number];
export type Gesture = (typeof GESTURES)[number];

export const TRIALS_PER_STEP = 3;

export const GESTURE_NAMES: Record<Gesture, string> = {
  SJ: 'SJ',
  CMJ: 'CMJ',
  CMJ_L: 'CMJ left',
  CMJ_R: 'CMJ right',
  ABK: 'Abalakov',
  DJ: 'Drop jump',
  RJ: 'Repeated jumps',
  custom: 'Jump',
};

export const SMART_STEP_TITLES: Record<SmartGesture, string> = {
  SJ: 'Squat jump',
  CMJ: 'Countermovement jump',
  CMJ_L: 'CMJ, left leg',
  CMJ_R: 'CMJ, right leg',
  ABK: 'Abalakov jump',
};

/** Reactive gestures are judged by their contact time, so they also show RSI. */
export function isReactiveGesture(gesture: Gesture): boolean {
  return gesture === 'DJ' || gesture === 'RJ';
}
