import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { radius, size, type Tone } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';

type IconTileProps = { icon: IconName; tone?: Tone; isLarge?: boolean };

export function IconTile({ icon, tone = 'primary', isLarge = false }: IconTileProps) {
  const { text, tint } = useTheme().tones[tone];

  return (
    <View style={[styles.tile, isLarge && styles.large, { backgroundColor: tint }]}>
      <Icon name={icon} size={isLarge ? 36 : 24} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: size.touchTarget,
    height: size.touchTarget,
    borderRadius: radius.panel,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: 72, height: 72, borderRadius: radius.sheet },
});
