import Ionicons from '@expo/vector-icons/Ionicons';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** Hidden from screen readers: the adjacent text or the enclosing control carries the label. */
export function Icon({ name, size = 20, color = 'textPrimary' }: IconProps) {
  const { colors } = useTheme();

  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
