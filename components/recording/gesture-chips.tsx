import { ChoiceChip } from '@/components/ui';
import { GESTURE_NAMES, type Gesture } from '@/lib/gestures';
import { NAMED_GESTURES } from '@/lib/recording/gesture-label';

type GestureChipsProps = { selected: Gesture; onSelect: (gesture: Gesture) => void };

export function GestureChips({ selected, onSelect }: GestureChipsProps) {
  return NAMED_GESTURES.map((gesture) => (
    <ChoiceChip
      key={gesture}
      label={GESTURE_NAMES[gesture]}
      isSelected={gesture === selected}
      onPress={() => onSelect(gesture)}
    />
  ));
}
