import { useContext } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import { MaxFontScaleContext } from '@/components/ui/compact-text';
import {
  maxFontScales,
  typography,
  type ColorName,
  type TextVariant,
  type Theme,
} from '@/constants/theme';
import { useStyles } from '@/context/theme-context';

type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: keyof typeof alignStyles;
};

export function AppText({
  variant = 'paragraph',
  color = 'textPrimary',
  align,
  style,
  ...textProps
}: AppTextProps) {
  const colorStyles = useStyles(createColorStyles);
  const maxFontScale = useContext(MaxFontScaleContext) ?? maxFontScales[variant];

  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
      style={[variantStyles[variant], colorStyles[color], align && alignStyles[align], style]}
    />
  );
}

// A screen has hundreds of texts, so each style is created once.
const variantStyles = StyleSheet.create(typography);

const alignStyles = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

const createColorStyles = ({ colors }: Theme) =>
  StyleSheet.create(
    Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
  ) as Record<ColorName, TextStyle>;
