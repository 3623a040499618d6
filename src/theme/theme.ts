import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import {
  PRIMARY_COLORS,
  STATUS_COLORS,
  SURFACE_COLORS,
  type AppMode,
  type ColorPair,
  type ColorScheme,
  type Tone,
} from './colors';

export interface Theme {
  scheme: ColorScheme;
  mode: AppMode;
  colors: (typeof SURFACE_COLORS)['light'] & { primary: string; tint: string };
  tones: Record<Tone, ColorPair>;
}

function buildTheme(scheme: ColorScheme, mode: AppMode): Theme {
  const primary = PRIMARY_COLORS[scheme][mode];
  return {
    scheme,
    mode,
    colors: { ...SURFACE_COLORS[scheme], primary: primary.foreground, tint: primary.background },
    tones: { ...STATUS_COLORS[scheme], primary },
  };
}

export const THEMES: Record<ColorScheme, Record<AppMode, Theme>> = {
  light: { home: buildTheme('light', 'home'), travel: buildTheme('light', 'travel') },
  dark: { home: buildTheme('dark', 'home'), travel: buildTheme('dark', 'travel') },
};

export const ThemeContext = createContext(THEMES.light.home);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook for styles that depend on the theme. They are built once for each theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
