import { createContext, use } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { getFontFamily } from '@/platform/font-family';

export const LIGHT_COLORS = {
  pitch: '#0F5132',
  pitchStripe: '#16603C',
  chalk: '#FFFFFF',
  chalkMuted: '#CFE6D7',
  flag: '#F7D84A',
  onFlag: '#12211A',
  background: '#F3F6F2',
  surface: '#FFFFFF',
  surfaceMuted: '#E5ECE5',
  hairline: '#D3DDD4',
  outline: '#74867B',
  scrim: '#000000A6',
  text: '#12211A',
  textMuted: '#4E6056',
  primary: '#12663B',
  onPrimary: '#FFFFFF',
  primarySoft: '#DCF0E2',
  weed: '#963F12',
  weedSoft: '#FBE7DA',
  other: '#38557A',
  otherSoft: '#E2EAF5',
  caution: '#735200',
  cautionSoft: '#FDF1CB',
  danger: '#B0231C',
  dangerSoft: '#FDE6E3',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  pitch: '#0B3521',
  pitchStripe: '#104029',
  background: '#0C130F',
  surface: '#16201A',
  surfaceMuted: '#222F27',
  hairline: '#2C3A31',
  outline: '#71857A',
  text: '#EBF2EC',
  textMuted: '#A3B5A9',
  primary: '#7FDB9A',
  onPrimary: '#08210F',
  primarySoft: '#173423',
  weed: '#F5A877',
  weedSoft: '#3A2416',
  other: '#A6C3EA',
  otherSoft: '#1E2B3C',
  caution: '#F0CB62',
  cautionSoft: '#332A10',
  danger: '#FF9D94',
  dangerSoft: '#3D1B18',
};

/** Mid-tones that read on `surfaceMuted` in both colour schemes. `highlight` marks the part in question. */
export const DRAWING_COLORS = {
  leaf: '#55AD63',
  leafDark: '#256E3B',
  leafPale: '#B4DFA3',
  straw: '#E2C583',
  soil: '#74543A',
  red: '#C4405E',
  white: '#FFFBEF',
  ice: '#5C9BD6',
  highlight: '#E8872B',
};

/** A colour that has a matching `…Soft` background. */
export type Tone = 'primary' | 'weed' | 'other' | 'caution' | 'danger';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { badge: 4, panel: 6 } as const;
export const MIN_TARGET_SIZE = 44;
export const MAX_CONTENT_WIDTH = 720;

export const TYPOGRAPHY = {
  display: { fontFamily: 'BarlowSemiCondensed_700Bold', fontSize: 34, lineHeight: 38 },
  title: { fontFamily: 'BarlowSemiCondensed_700Bold', fontSize: 26, lineHeight: 30 },
  heading: { fontFamily: 'BarlowSemiCondensed_600SemiBold', fontSize: 20, lineHeight: 24 },
  button: { fontFamily: 'BarlowSemiCondensed_600SemiBold', fontSize: 18, lineHeight: 22 },
  label: {
    fontFamily: 'BarlowSemiCondensed_600SemiBold',
    fontSize: 14,
    lineHeight: 18,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
  body: { fontFamily: 'Barlow_400Regular', fontSize: 17, lineHeight: 24 },
  strong: { fontFamily: 'Barlow_600SemiBold', fontSize: 17, lineHeight: 24 },
  italic: { fontFamily: 'Barlow_400Regular_Italic', fontSize: 17, lineHeight: 24 },
  caption: { fontFamily: 'Barlow_400Regular', fontSize: 14, lineHeight: 19 },
} as const satisfies Record<string, TextStyle>;

/** TYPOGRAPHY as styles for the screen. */
export const TEXT_STYLES = StyleSheet.create(
  Object.fromEntries(
    Object.entries(TYPOGRAPHY).map(([variant, style]) => [
      variant,
      { ...style, fontFamily: getFontFamily(style.fontFamily) },
    ]),
  ) as Record<keyof typeof TYPOGRAPHY, TextStyle>,
);

/** A context, because `useColorScheme` would add a system listener for each text and icon. */
export const ColorsContext = createContext(LIGHT_COLORS);

export function useColors(): Colors {
  return use(ColorsContext);
}

/** Returns a hook that yields the style sheet of the current colour scheme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS));
  return function useStyles() {
    return useColors() === DARK_COLORS ? darkStyles : lightStyles;
  };
}
