import { z } from 'zod';

import { GESTURE_NAMES, GESTURES } from '@/lib/gestures';
import type { GestureLabel } from '@/lib/recording/target';
import { sanitizeText } from '@/lib/sanitize-text';

export const NAMED_GESTURES = GESTURES.filter((gesture) => gesture !== 'custom');

const DROP_JUMP_PATTERN = /^drop jump,? (\d{1,3}) ?cm$/i;

/** A gesture's name, in any letter case, selects that gesture. Any other text is `custom`. */
export function parseGestureLabel(text: string): GestureLabel {
  const label = sanitizeText(text).trim().replace(/\s+/g, ' ');
  const gesture = NAMED_GESTURES.find(
    (candidate) => GESTURE_NAMES[candidate].toLowerCase() === label.toLowerCase(),
  );
  if (gesture) return { gesture, label: null };

  const boxHeightCm = parseBoxHeightCm(label);
  if (boxHeightCm !== null) return { gesture: 'DJ', label: formatDropJumpLabel(boxHeightCm) };
  return { gesture: 'custom', label: label || null };
}

function parseBoxHeightCm(text: string): number | null {
  const match = DROP_JUMP_PATTERN.exec(text.trim());
  return match ? Number(match[1]) : null;
}

function formatDropJumpLabel(boxHeightCm: number): string {
  return `${GESTURE_NAMES.DJ} ${boxHeightCm} cm`;
}

export const gestureFormSchema = z
  .object({ label: z.string(), boxHeightCm: z.string().trim() })
  .transform(({ label, boxHeightCm }, context) => {
    const gestureLabel = parseGestureLabel(label);
    if (gestureLabel.gesture !== 'DJ' || boxHeightCm === '') return gestureLabel;
    if (/^[1-9]\d{0,2}$/.test(boxHeightCm)) {
      return { ...gestureLabel, label: formatDropJumpLabel(Number(boxHeightCm)) };
    }
    context.addIssue({ code: 'custom', path: ['boxHeightCm'], message: 'Enter whole centimetres' });
    return z.NEVER;
  });

export function getGestureFormValues({
  gesture,
  label,
}: GestureLabel): z.input<typeof gestureFormSchema> {
  if (gesture === 'custom') return { label: label ?? '', boxHeightCm: '' };
  return {
    label: GESTURE_NAMES[gesture],
    boxHeightCm: String(parseBoxHeightCm(label ?? '') ?? ''),
  };
}
