const ALL_WEIGHTS = {
  Regular: 'Regular',
  Medium: 'Medium',
  SemiBold: 'SemiBold',
  Bold: 'Bold',
};
// The large families ship in two weights.
const TWO_WEIGHTS = {
  Regular: 'Regular',
  Medium: 'Regular',
  SemiBold: 'Bold',
  Bold: 'Bold',
};

/** The font of each script. `weights` maps a typography weight to a bundled one. */
export const SCRIPT_FONTS = {
  latin: {family: 'PlusJakartaSans', weights: ALL_WEIGHTS},
  cyrillic: {family: 'Manrope', weights: ALL_WEIGHTS},
  // Arabic descenders extend below the line heights of `typography`.
  arabic: {
    family: 'NotoSansArabic',
    weights: TWO_WEIGHTS,
    minLineHeightRatio: 1.6,
  },
  japanese: {family: 'NotoSansJP', weights: TWO_WEIGHTS},
  korean: {family: 'NotoSansKR', weights: TWO_WEIGHTS},
  chinese: {family: 'NotoSansSC', weights: TWO_WEIGHTS},
};

/** Returns the name of a file in src/assets/fonts, which is also the font's PostScript name. */
export function getFontFamily(script, weight) {
  const {family, weights} = SCRIPT_FONTS[script];
  return `${family}-${weights[weight]}`;
}
