import { View } from 'react-native';
import { parse, SvgAst } from 'react-native-svg';

import { LOGO_SVG } from '@/assets/artwork/logo';
import { LOGO_MARK_SVG } from '@/assets/artwork/logo-mark';
import { useTheme } from '@/context/theme-context';

const LOGO_AST = parse(LOGO_SVG);
const LOGO_MARK_AST = parse(LOGO_MARK_SVG);
const LOGO_ASPECT_RATIO = 254 / 64;

type LogoProps = { height?: number };

export function Logo({ height = 52 }: LogoProps) {
  const color = useTheme().colors.textPrimary;

  return (
    <View accessible role="img" aria-label="Saltus">
      <SvgAst ast={LOGO_AST} override={{ width: height * LOGO_ASPECT_RATIO, height, color }} />
    </View>
  );
}

export function LogoMark({ height = 44 }: LogoProps) {
  const color = useTheme().colors.textPrimary;

  return (
    <View aria-hidden>
      <SvgAst ast={LOGO_MARK_AST} override={{ width: height, height, color }} />
    </View>
  );
}
