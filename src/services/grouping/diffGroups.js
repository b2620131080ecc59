import {isEqual} from 'es-toolkit';

const createKeeperKey = group => `${group.kind}:keeper:${group.keeperId}`;
const createMemberKey = group =>
  `${group.kind}:members:${group.memberIds.join()}`;

/**
 * Returns the changes that turn `storedGroups` into `electedGroups`. A group
 * keeps its groupId while its keeper or its members stay the same.
 */
export function diffGroups(storedGroups, electedGroups) {
  const storedByKey = new Map(
    storedGroups.flatMap(group => [
      [createKeeperKey(group), group],
      [createMemberKey(group), group],
    ]),
  );
  const unusedGroupIds = new Set(storedGroups.map(group => group.groupId));
  const removedGroupIds = new Set(unusedGroupIds);
  const insertedGroups = [];
  for (const electedGroup of electedGroups) {
    const storedGroup =
      storedByKey.get(createKeeperKey(electedGroup)) ??
      storedByKey.get(createMemberKey(electedGroup));
    const group = {
      ...electedGroup,
      groupId: unusedGroupIds.delete(storedGroup?.groupId)
        ? storedGroup.groupId
        : null,
    };
    if (isEqual(group, storedGroup)) {
      removedGroupIds.delete(group.groupId);
    } else {
      insertedGroups.push(group);
    }
  }
  return {removedGroupIds: [...removedGroupIds], insertedGroups};
}
