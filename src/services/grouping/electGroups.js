import {groupBy} from 'es-toolkit';
import {BURST_INTERVAL_MS} from './pairRules';
import {compareAge, compareSize, selectKeeper} from './selectKeeper';

const DUPLICATE_REASON_ORDER = [
  'sharpest',
  'highestResolution',
  'original',
  'newest',
];

/** Splits `items` into the sets that the `comparisons` connect. */
function findComponents(items, comparisons) {
  const componentsById = new Map(items.map(item => [item.mediaId, [item]]));
  for (const {firstId, secondId} of comparisons) {
    const first = componentsById.get(firstId);
    const second = componentsById.get(secondId);
    if (first && second && first !== second) {
      const [target, source] =
        first.length >= second.length ? [first, second] : [second, first];
      for (const item of source) {
        target.push(item);
        componentsById.set(item.mediaId, target);
      }
    }
  }
  return [...new Set(componentsById.values())];
}

/** Returns `{item, reason}` for each candidate that matches the keeper directly. */
async function findMatches(matcher, kind, keeper, candidates) {
  const matches = [];
  for (const item of candidates.filter(candidate => candidate !== keeper)) {
    const {isMatch, reason} = await matcher.compareItems(kind, keeper, item);
    if (isMatch) {
      matches.push({item, reason});
    }
  }
  return matches;
}

async function electDuplicateKeeper(matcher, [firstItem, ...challengers]) {
  let keeper = firstItem;
  for (const challenger of challengers) {
    const {preferredId} = await matcher.compareItems(
      'duplicate',
      keeper,
      challenger,
    );
    keeper = preferredId === challenger.mediaId ? challenger : keeper;
  }
  return keeper;
}

async function electDuplicateGroups(matcher, component) {
  const groups = [];
  let remainingItems = [...component].sort(
    (first, second) =>
      compareSize(first, second) ||
      compareAge(first, second) ||
      first.mediaId - second.mediaId,
  );
  while (remainingItems.length > 1) {
    const keeper = await electDuplicateKeeper(matcher, remainingItems);
    const matches = await findMatches(
      matcher,
      'duplicate',
      keeper,
      remainingItems,
    );
    const members = new Set([keeper, ...matches.map(match => match.item)]);
    if (matches.length > 0) {
      const reason = DUPLICATE_REASON_ORDER.find(candidate =>
        matches.some(match => match.reason === candidate),
      );
      groups.push({kind: 'duplicate', keeper, reason, members: [...members]});
    }
    remainingItems = remainingItems.filter(item => !members.has(item));
  }
  return groups;
}

/** A time-lapse chains thousands of frames, so each keeper is compared with its neighbours in time only. */
async function electBurstGroups(matcher, frames) {
  const getInterval = frame => Math.floor(frame.takenAt / BURST_INTERVAL_MS);
  const framesByInterval = groupBy(
    frames,
    frame => `interval${getInterval(frame)}`,
  );
  const framesByBurstId = groupBy(
    frames.filter(frame => frame.burstId !== null),
    frame => frame.burstId,
  );
  const remainingFrames = new Set(frames);
  const listCandidates = frame =>
    [
      ...new Set([
        ...[-1, 0, 1].flatMap(
          offset =>
            framesByInterval[`interval${getInterval(frame) + offset}`] ?? [],
        ),
        ...(framesByBurstId[frame.burstId] ?? []),
      ]),
    ].filter(candidate => remainingFrames.has(candidate));

  const groups = [];
  for (const frame of [...frames].sort(
    (first, second) =>
      second.sharpness - first.sharpness || first.mediaId - second.mediaId,
  )) {
    const matches = remainingFrames.has(frame)
      ? await findMatches(matcher, 'burst', frame, listCandidates(frame))
      : [];
    const members = [frame, ...matches.map(match => match.item)];
    members.forEach(member => remainingFrames.delete(member));
    if (matches.length > 0) {
      groups.push({
        kind: 'burst',
        ...(await electBurstKeeper(matcher, members)),
        members,
      });
    }
  }
  return groups;
}

/** The sharpest frame is first and matches all others; a frame that ties with it replaces it only if it does too. */
async function electBurstKeeper(matcher, members) {
  const selection = selectKeeper(members);
  const matches = await findMatches(
    matcher,
    'burst',
    selection.keeper,
    members,
  );
  return matches.length === members.length - 1
    ? selection
    : {keeper: members[0], reason: 'sharpest'};
}

function toSimilarGroup({kind, keeper, reason, members}, keeperChoices) {
  const memberIds = members
    .map(member => member.mediaId)
    .sort((first, second) => first - second);
  const choice = keeperChoices.find(
    candidate =>
      candidate.kind === kind && memberIds.includes(candidate.mediaId),
  );
  return {
    kind,
    keeperId: choice?.mediaId ?? keeper.mediaId,
    keeperReason: choice ? 'chosen' : reason,
    memberIds,
  };
}

/**
 * Partitions the matcher's items into groups whose members all match the elected
 * keeper directly. Only the keeper of a duplicate group can join a burst.
 */
export async function electGroups(matcher, keeperChoices) {
  const items = [...matcher.itemsById.values()];
  const duplicateMatches = matcher.storedComparisons.filter(
    ({kind, isMatch}) => kind === 'duplicate' && isMatch,
  );
  const duplicateGroups = [];
  for (const component of findComponents(items, duplicateMatches)) {
    const groups = await electDuplicateGroups(matcher, component);
    duplicateGroups.push(
      ...groups.map(group => toSimilarGroup(group, keeperChoices)),
    );
  }

  const copyIds = new Set(
    duplicateGroups.flatMap(({keeperId, memberIds}) =>
      memberIds.filter(mediaId => mediaId !== keeperId),
    ),
  );
  const frames = items.filter(
    item => item.type === 'photo' && !copyIds.has(item.mediaId),
  );
  const burstGroups = await electBurstGroups(matcher, frames);
  return [
    ...duplicateGroups,
    ...burstGroups.map(group => toSimilarGroup(group, keeperChoices)),
  ];
}
