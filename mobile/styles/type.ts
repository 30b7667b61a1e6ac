import { MonaSans_400Regular as regular } from '@expo-google-fonts/mona-sans/400Regular';
import { MonaSans_600SemiBold as semibold } from '@expo-google-fonts/mona-sans/600SemiBold';
import { MonaSans_700Bold as bold } from '@expo-google-fonts/mona-sans/700Bold';
import { Platform } from 'react-native';

export const fontFiles = {
  MonaSans: regular,
  MonaSansSemiBold: semibold,
  MonaSansBold: bold,
};

// A browser would otherwise draw Greek or Cyrillic names in a serif face.
const family = (name: keyof typeof fontFiles): string =>
  Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name;

export const fonts = {
  regular: family('MonaSans'),
  semibold: family('MonaSansSemiBold'),
  bold: family('MonaSansBold'),
};

/** Large-text settings enlarge everything, but nothing past this size. */
export const LARGEST_TEXT = 40;

export const typeScale = {
  balance: { fontFamily: fonts.bold, fontSize: 32 },
  title: { fontFamily: fonts.bold, fontSize: 28 },
  figure: { fontFamily: fonts.semibold, fontSize: 20 },
  heading: { fontFamily: fonts.semibold, fontSize: 18 },
  strong: { fontFamily: fonts.semibold, fontSize: 16 },
  body: { fontFamily: fonts.regular, fontSize: 16 },
  label: { fontFamily: fonts.semibold, fontSize: 14 },
  small: { fontFamily: fonts.regular, fontSize: 14 },
  tag: { fontFamily: fonts.semibold, fontSize: 12 },
  // Spaced, or a decimal point is lost between its digits at this size.
  caption: { fontFamily: fonts.regular, fontSize: 12, letterSpacing: 0.3 },
} as const;
export type TextVariant = keyof typeof typeScale;
