import {
  buildBlurryPredicate,
  buildDarkPredicate,
  buildRawPairPredicate,
} from './mediaPredicates';

// Every expression here refers to the mediaItems table as `item`.

const OLD_SCREENSHOT_AGE_MS = 30 * 24 * 60 * 60 * 1000;
const LARGE_VIDEO_BYTES = 100e6;

/** The local storage of an item. A cloud-only item has none. */
export const LOCAL_BYTES = '(item.bytes * (1 - item.isCloudOnly))';

export const IS_KEPT =
  'EXISTS (SELECT 1 FROM keptItems WHERE keptItems.assetId = item.assetId)';

/** The reason why a group member is not preselected, or NULL. */
export const PROTECTION = `CASE
  WHEN NOT item.isDeletable THEN 'undeletable'
  WHEN item.isFavorite THEN 'favorite'
  WHEN ${buildRawPairPredicate('item')} THEN 'rawPair'
  WHEN ${IS_KEPT} THEN 'kept'
END`;

export const GROUP_MEMBERS = `similarGroups
  CROSS JOIN groupMembers USING (groupId)
  CROSS JOIN mediaItems AS item USING (mediaId)`;

export const IS_LOOK_ALIKE = `(item.mediaId != keeperId AND ${PROTECTION} IS NULL)`;

const buildGroupSource = kind =>
  `${GROUP_MEMBERS} WHERE kind = '${kind}' AND ${IS_LOOK_ALIKE}`;
const buildItemSource = predicate =>
  `mediaItems AS item WHERE ${predicate} AND item.isDeletable AND NOT item.isFavorite AND NOT ${IS_KEPT}`;

/** Returns the FROM and WHERE clauses that select the suggestions of `category` at the time `now`. */
export function buildCategorySource(category, now) {
  switch (category) {
    case 'duplicates':
      return buildGroupSource('duplicate');
    case 'bursts':
      return buildGroupSource('burst');
    case 'blurry':
      return buildItemSource(buildBlurryPredicate('item'));
    case 'dark':
      return buildItemSource(buildDarkPredicate('item'));
    case 'oldScreenshots':
      // The unary plus makes the planner use screenshotItems instead of the index on takenAt.
      return buildItemSource(
        `item.isScreenshot = 1 AND +item.takenAt < ${now - OLD_SCREENSHOT_AGE_MS}`,
      );
    case 'largeVideos':
      return buildItemSource(
        `item.type = 'video' AND item.bytes >= ${LARGE_VIDEO_BYTES}`,
      );
    default:
      throw new RangeError(`Unknown cleanup category "${category}"`);
  }
}
