import { createContext, useContext, useEffect, useMemo, type ReactNode } from 'react';
import {
  Appearance,
  Platform,
  StyleSheet,
  useColorScheme,
  useWindowDimensions,
} from 'react-native';

import { darkColors, lightColors, type Colors } from '@/constants/colors';
import { TABLET_MIN_WIDTH } from '@/constants/layout';
import { MAX_TEXT_SCALE } from '@/constants/typography';

import { usePreferences } from './PreferencesContext';

/** Text wraps badly in side-by-side layouts once the width, in text-scaled points, is below this. */
const STACKED_LAYOUT_MAX_WIDTH = 290;

export interface Theme {
  colors: Colors;
  isDark: boolean;
  /** The system's text scale times the learner's setting. `AppText` applies it. */
  textScale: number;
  isTablet: boolean;
  /** True where large text on a narrow screen needs rows to become columns. */
  isStacked: boolean;
}

const ThemeContext = createContext<Theme>({
  colors: lightColors,
  isDark: false,
  textScale: 1,
  isTablet: false,
  isStacked: false,
});

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export function ThemeProvider({ children }: { children: ReactNode }) {
  const preferences = usePreferences();
  const { appearance } = preferences;
  const systemScheme = useColorScheme();
  const { width, height, fontScale } = useWindowDimensions();

  // Keyboards and other system views follow the app's choice. The browser has no such setting.
  useEffect(() => {
    if (Platform.OS === 'web') return;
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const textScale = Math.min(MAX_TEXT_SCALE, fontScale * preferences.textScale);
  const isTablet = width >= TABLET_MIN_WIDTH && height >= TABLET_MIN_WIDTH * 0.75;
  const isStacked = width / textScale < STACKED_LAYOUT_MAX_WIDTH;
  const theme = useMemo(
    () => ({ colors: isDark ? darkColors : lightColors, isDark, textScale, isTablet, isStacked }),
    [isDark, textScale, isTablet, isStacked],
  );

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** Builds a style sheet for each theme, and returns a hook that gives the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  getStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(getStyles(lightColors));
  const darkStyles = StyleSheet.create(getStyles(darkColors));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
