/** In display order. The total attributes an item to the first category that contains it. */
export const CATEGORIES = [
  'duplicates',
  'bursts',
  'blurry',
  'dark',
  'oldScreenshots',
  'largeVideos',
];

/** The kind of SimilarGroup behind each category that is reviewed in groups. */
export const GROUP_KINDS = {duplicates: 'duplicate', bursts: 'burst'};
