import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { themes, type Theme } from '@/constants/theme';
import { createRequiredContext } from '@/context/create-required-context';
import { useSetting } from '@/context/settings-context';

const [ThemeContext, useTheme] = createRequiredContext<Theme>('ThemeContext');

export { ThemeContext, useTheme };

type ThemeProviderProps = { children: ReactNode };

export function ThemeProvider({ children }: ThemeProviderProps) {
  const preference = useSetting('theme');
  const systemThemeName = useColorScheme() === 'light' ? 'light' : 'dark';
  const theme = themes[preference === 'auto' ? systemThemeName : preference];

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

const darkStyleCache = new WeakMap<object, unknown>();
const lightStyleCache = new WeakMap<object, unknown>();

/** Calls `createStyles`, a module-level function, once per theme for all component instances. */
export function useStyles<Styles>(createStyles: (theme: Theme) => Styles): Styles {
  const theme = useTheme();
  const cache = theme.isDark ? darkStyleCache : lightStyleCache;
  if (!cache.has(createStyles)) cache.set(createStyles, createStyles(theme));
  return cache.get(createStyles) as Styles;
}
