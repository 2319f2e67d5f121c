import { createContext, use, useSyncExternalStore } from 'react';
import {
  StyleSheet,
  Appearance,
  type ImageStyle,
  type TextStyle,
  type ViewStyle,
} from 'react-native';

const light = {
  isDark: false,
  ground: '#FAF8F5',
  surface: '#FFFFFF',
  /** Wells, tracks and the space that a photo will fill. */
  sunken: '#F0ECE5',
  line: '#E4DED4',
  /** The edge of a field or control. */
  outline: '#8C8378',
  ink: '#26221E',
  muted: '#696157',
  accent: '#9A4A2B',
  accentSoft: '#F5E7DF',
  onAccent: '#FFFFFF',
  good: '#2C6742',
  goodSoft: '#E2EFE5',
  warn: '#77520E',
  warnSoft: '#F8EDD3',
  danger: '#B0261E',
  dangerSoft: '#FBE7E4',
  scrim: 'rgba(20, 16, 12, 0.5)',
};

export type Theme = typeof light;
export type Colour = Exclude<keyof Theme, 'isDark'>;

const dark: Theme = {
  isDark: true,
  ground: '#191614',
  surface: '#24201D',
  sunken: '#302B27',
  line: '#3A342F',
  outline: '#857B70',
  ink: '#F3EEE7',
  muted: '#B5AB9F',
  accent: '#E8A07D',
  accentSoft: '#402A1F',
  onAccent: '#2A1409',
  good: '#93D2A7',
  goodSoft: '#1F3527',
  warn: '#EBC673',
  warnSoft: '#3B3016',
  danger: '#FFA79E',
  dangerSoft: '#46221F',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

/** Surrounds a photo whose colour is being judged, so it has no hue of its own. */
const neutral: Theme = {
  ...dark,
  ground: '#1C1C1C',
  surface: '#282828',
  sunken: '#343434',
  line: '#3D3D3D',
  outline: '#828282',
  ink: '#F5F5F5',
  muted: '#B2B2B2',
  accent: '#F5F5F5',
  accentSoft: '#404040',
  onAccent: '#1C1C1C',
};

export const themes = { light, dark, neutral };

export const ThemeContext = createContext<Theme>(light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

function onSchemeChange(listener: () => void): () => void {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

/** For the root alone. In browsers `useColorScheme` misses a change that comes during a render. */
export function useSystemTheme(): Theme {
  return useSyncExternalStore(onSchemeChange, Appearance.getColorScheme) === 'dark' ? dark : light;
}

type Styles = Record<string, ViewStyle | TextStyle | ImageStyle>;

/** Makes a hook that returns styles for the current theme, built once per theme. */
export function themedStyles<T extends Styles>(make: (theme: Theme) => T): () => T {
  const sheets = new Map<Theme, T>();
  return function useStyles() {
    const theme = useTheme();
    const sheet = sheets.get(theme) ?? StyleSheet.create(make(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
}
