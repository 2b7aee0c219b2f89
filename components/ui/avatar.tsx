import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { radius, size } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';

type AvatarProps = { name: string; isShared?: boolean; isSelected?: boolean };

function getInitials(name: string): string {
  // Array.from splits by code point, so an initial is never half of a surrogate pair.
  const initials = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0]);
  return [initials[0], initials.slice(1).at(-1)].join('').toUpperCase();
}

export function Avatar({ name, isShared = false, isSelected = false }: AvatarProps) {
  const { colors, tones } = useTheme();
  const tone = isShared ? tones.secondary : tones.primary;

  return (
    <View
      aria-hidden
      style={[styles.avatar, { backgroundColor: isSelected ? colors.primaryFill : tone.tint }]}
    >
      <AppText
        variant="smallBold"
        color={isSelected ? 'onPrimary' : tone.text}
        maxFontSizeMultiplier={1.4}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: size.touchTarget,
    height: size.touchTarget,
    borderRadius: radius.panel,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
