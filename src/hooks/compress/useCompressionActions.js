import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useProAction} from '../useEntitlement';
import {useServices} from '../useServices';
import {useToast} from '../useToast';

/** The user's actions on the batch of `kind`. A failure is shown as a toast. */
export function useCompressionActions(kind) {
  const navigation = useNavigation();
  const {compression, platform} = useServices();
  const {showError} = useToast();
  const runProAction = useProAction();

  const trashMutation = useMutation({
    mutationFn: () => compression.trashOriginals(kind),
    onError: showError,
  });

  async function runQueue() {
    const isComplete = await compression.runQueue(kind);
    // The system confirmation appears by itself only over this screen. Otherwise its button does it later.
    if (
      isComplete &&
      navigation.isFocused() &&
      platform.lifecycle.getState() === 'active'
    ) {
      trashMutation.mutate();
    }
  }

  async function startBatch(items, keepOriginal) {
    const assetIds = items.map(item => item.assetId);
    await compression.enqueueJobs(kind, assetIds, {keepOriginal});
    await runQueue();
  }

  return {
    startBatch: (items, keepOriginal) =>
      runProAction(() => startBatch(items, keepOriginal).catch(showError)),
    resumeBatch: () => runProAction(() => runQueue().catch(showError)),
    stopBatch: () => compression.cancelQueue(kind).catch(showError),
    trashOriginals: () => trashMutation.mutate(),
    isTrashing: trashMutation.isPending,
    keepOriginals: () => compression.keepOriginals(kind).catch(showError),
    closeBatch: () =>
      compression.closeBatch(kind).then(() => navigation.goBack(), showError),
  };
}
