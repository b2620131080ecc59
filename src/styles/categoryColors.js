import {colors} from './theme';

/** Identifies each cleanup category in the ring and on its card. */
export const categoryColors = {
  duplicates: colors.accent,
  bursts: '#B9F08C',
  blurry: '#7CC4FF',
  dark: '#B9A5FF',
  oldScreenshots: '#F5D98B',
  largeVideos: colors.trash,
};
