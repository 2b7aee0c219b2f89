import type { IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';

type ContactAppearance = { label: string; hint: string; tone: Tone; icon: IconName };

export function getContactAppearance(isOnMat: boolean | null): ContactAppearance {
  if (isOnMat) {
    return {
      label: 'On mat',
      hint: 'Step off to test the sensor',
      tone: 'positive',
      icon: 'footsteps',
    };
  }
  return {
    label: isOnMat === null ? 'Ready' : 'Off mat',
    hint: 'Step on to test the sensor',
    tone: 'secondary',
    icon: 'footsteps-outline',
  };
}
