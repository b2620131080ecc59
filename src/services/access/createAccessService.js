import {createSubscriptionList} from '../../utils/createSubscriptionList';
import {subscribeToForeground} from '../../utils/subscribeToForeground';

/** Tracks the photo library permission, which the user can change in system settings at any time. */
export function createAccessService({platform, events}) {
  const subscriptions = createSubscriptionList();
  let status = 'undetermined';

  function setStatus(nextStatus) {
    if (nextStatus !== status) {
      status = nextStatus;
      events.emit('accessChanged', status);
    }
    return status;
  }

  const refreshStatus = async () =>
    setStatus(await platform.permissions.getLibraryAccess());

  return {
    load: refreshStatus,
    start: () =>
      subscriptions.add(
        subscribeToForeground(platform.lifecycle, refreshStatus),
      ),
    stop: subscriptions.clear,
    getStatus: () => status,
    refreshStatus,
    requestAccess: async () =>
      setStatus(await platform.permissions.requestLibraryAccess()),
    openSettings: () => platform.permissions.openSettings(),
  };
}
