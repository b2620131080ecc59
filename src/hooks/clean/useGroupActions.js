import {useServices} from '../useServices';
import {useToast} from '../useToast';

/** Only the user's own decision can be reverted; other protections are fixed. */
export const isToggleable = member =>
  member.isLookAlike || (!member.isKeeper && member.protection === 'kept');

export function useGroupActions() {
  const {cleanup, platform} = useServices();
  const {showError} = useToast();

  function saveDecision(change) {
    platform.haptics.trigger('selection');
    change.catch(showError);
  }

  return {
    setKeeper: (group, member) =>
      saveDecision(cleanup.setKeeper(group.groupId, member.assetId)),
    setKept: (members, isKept) =>
      saveDecision(
        cleanup.setKept(
          members.map(member => member.assetId),
          isKept,
        ),
      ),
  };
}
