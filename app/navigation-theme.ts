import type { Theme as NavigationTheme } from '@react-navigation/native';

import { fontFamily, type Theme } from '@/constants/theme';

export function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.canvasBottom,
      card: colors.panelSolid,
      text: colors.textPrimary,
      border: colors.separator,
      notification: colors.criticalMark,
    },
    // Each weight is its own font family.
    fonts: {
      regular: { fontFamily: fontFamily.regular, fontWeight: 'normal' },
      medium: { fontFamily: fontFamily.medium, fontWeight: 'normal' },
      bold: { fontFamily: fontFamily.semiBold, fontWeight: 'normal' },
      heavy: { fontFamily: fontFamily.bold, fontWeight: 'normal' },
    },
  };
}
