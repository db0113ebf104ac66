import { Anuphan_400Regular } from '@expo-google-fonts/anuphan/400Regular';
import { Anuphan_600SemiBold } from '@expo-google-fonts/anuphan/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';

export const FONT_FAMILIES = {
  regular: 'Anuphan_400Regular',
  semibold: 'Anuphan_600SemiBold',
} as const;

/** The argument for expo-font's `useFonts`. */
export const FONT_ASSETS = {
  [FONT_FAMILIES.regular]: Anuphan_400Regular,
  [FONT_FAMILIES.semibold]: Anuphan_600SemiBold,
  ...Ionicons.font,
};

/** Thai vowel and tone marks clip below this ratio, and road numbers are Thai in both languages. */
const LINE_HEIGHT_RATIO = 1.5;

interface FontStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

function createFontStyle(fontSize: number, weight: keyof typeof FONT_FAMILIES): FontStyle {
  return { fontFamily: FONT_FAMILIES[weight], fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO };
}

export const textVariants = {
  display: createFontStyle(34, 'semibold'),
  headline: createFontStyle(28, 'semibold'),
  title: createFontStyle(22, 'semibold'),
  heading: createFontStyle(18, 'semibold'),
  body: createFontStyle(16, 'regular'),
  bodyStrong: createFontStyle(16, 'semibold'),
  label: createFontStyle(14, 'regular'),
  labelStrong: createFontStyle(14, 'semibold'),
  caption: createFontStyle(12, 'regular'),
  captionStrong: createFontStyle(12, 'semibold'),
};

export type TextVariant = keyof typeof textVariants;
