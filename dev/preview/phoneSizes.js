/** Screen sizes and safe-area insets, in points. */
export const PHONE_SIZES = {
  '360x640': {width: 360, height: 640, topInset: 24, bottomInset: 16},
  '390x844': {width: 390, height: 844, topInset: 47, bottomInset: 34},
  '430x932': {width: 430, height: 932, topInset: 59, bottomInset: 34},
};

export const DEFAULT_PHONE_SIZE = '390x844';
