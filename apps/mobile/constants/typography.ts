export const FONTS = {
  light: 'Oswald_300Light',
  regular: 'Oswald_400Regular',
  medium: 'Oswald_500Medium',
  bold: 'Oswald_700Bold',
} as const;
export type FontWeight = keyof typeof FONTS;

const role = (fontSize: number, lineHeight: number, weight: FontWeight) => ({
  fontSize,
  lineHeight,
  fontFamily: FONTS[weight],
});

export const TYPE = {
  hero: role(48, 64, 'bold'),
  score: role(28, 38, 'bold'),
  heading: role(24, 32, 'medium'),
  title: role(20, 28, 'regular'),
  row: role(18, 26, 'regular'),
  body: role(16, 24, 'regular'),
  detail: role(14, 20, 'regular'),
  caption: role(12, 18, 'regular'),
};
export type TextVariant = keyof typeof TYPE;
