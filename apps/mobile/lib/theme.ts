import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { Appearance, StyleSheet, useWindowDimensions } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { create } from 'zustand';

const light = {
  page: '#f4f7fb',
  glow: '#dde8f8',
  card: '#ffffff',
  field: '#eef2f7',
  line: '#d4dce8',
  title: '#1a2744',
  body: '#334155',
  quiet: '#55657c',
  faint: '#aab6c7',
  accent: '#4a7fd4',
  accentSoft: '#9dbcf0',
  action: '#3263b0',
  onAction: '#ffffff',
  onBrand: '#ffffff',
  good: '#166534',
  waiting: '#92400e',
  bad: '#b91c1c',
  scrim: '#0b122066',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  page: '#080d18',
  glow: '#131f35',
  card: '#1a2332',
  field: '#111827',
  line: '#2a3548',
  title: '#f0f4f8',
  body: '#c8d4e3',
  quiet: '#8b9cb3',
  faint: '#56647a',
  accent: '#6b9ae8',
  accentSoft: '#a9c3f2',
  action: '#6b9ae8',
  onAction: '#080d18',
  onBrand: '#ffffff',
  good: '#86efac',
  waiting: '#fcd34d',
  bad: '#fca5a5',
  scrim: '#000000a6',
};

/** What a state means, and so its colour. */
export type Tone = 'good' | 'waiting' | 'bad' | 'action' | 'quiet';

/** The same in both schemes, under `onBrand` text. */
export const BRAND = {
  gradient: ['#3263b0', '#3a6cc0', '#1a2744'],
  avatar: ['#3f72c4', '#243c6b'],
} as const;

export const space = { xs: 4, sm: 8, gap: 12, md: 16, lg: 24, xl: 32 } as const;
export const radius = { sm: 10, field: 14, card: 20, sheet: 24, pill: 999 } as const;
export const TARGET = 44;
export const CONTENT_WIDTH = 720;
const RAIL_FROM_WIDTH = 900;

export const font = { regular: 'JakartaRegular', medium: 'JakartaSemiBold', bold: 'JakartaBold' } as const;
export const FONT_FILES = {
  [font.regular]: PlusJakartaSans_400Regular,
  [font.medium]: PlusJakartaSans_600SemiBold,
  [font.bold]: PlusJakartaSans_700Bold,
};

/** A faint wash of a colour, behind text in that colour. */
export const tint = (color: string): string => `${color}14`;

// One listener for all: `useColorScheme` adds one for each reader, and a long list has thousands.
const useScheme = create(() => ({ scheme: Appearance.getColorScheme() }));
Appearance.addChangeListener(({ colorScheme }) => useScheme.setState({ scheme: colorScheme }));

export function useIsDark(): boolean {
  return useScheme(({ scheme }) => scheme === 'dark');
}

/** A tablet or a desktop, where the tabs become a side rail. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= RAIL_FROM_WIDTH;
}

export function useColors(): Colors {
  return useIsDark() ? dark : light;
}

/**
 * A hook for styles that depend on the scheme. For parts that a screen repeats: in a browser
 * these become shared classes, whereas an inline style is converted and set for each element.
 */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  make: (colors: Colors) => Styles,
): () => Styles {
  const sheets = { light: StyleSheet.create(make(light)), dark: StyleSheet.create(make(dark)) };
  return function useStyles() {
    return sheets[useIsDark() ? 'dark' : 'light'];
  };
}

/** One style for each entry of a table such as `space`. */
export function styleEach<Name extends string, Value, Style>(
  table: Record<Name, Value>,
  style: (value: Value) => Style,
): Record<Name, Style> {
  const entries = Object.entries<Value>(table).map(([name, value]) => [name, style(value)]);
  return Object.fromEntries(entries) as Record<Name, Style>;
}

function paperTheme(base: MD3Theme, colors: Colors): MD3Theme {
  return {
    ...base,
    fonts: configureFonts({ config: { fontFamily: font.regular, fontWeight: 'normal', letterSpacing: 0 } }),
    colors: {
      ...base.colors,
      primary: colors.action,
      onPrimary: colors.onAction,
      background: colors.page,
      surface: colors.card,
      onSurface: colors.title,
      surfaceVariant: colors.field,
      onSurfaceVariant: colors.quiet,
      outline: colors.line,
      outlineVariant: colors.line,
      error: colors.bad,
      backdrop: colors.scrim,
    },
  };
}

export const PAPER_THEMES = { light: paperTheme(MD3LightTheme, light), dark: paperTheme(MD3DarkTheme, dark) };
