import {noop} from 'es-toolkit';
import {createExclusiveRunner} from '../../utils/createExclusiveRunner';
import {createSubscriptionList} from '../../utils/createSubscriptionList';
import {createError, ErrorCode} from '../../utils/errors';
import {subscribeToForeground} from '../../utils/subscribeToForeground';
import {createKeyManager} from './createKeyManager';
import {createLockGuard} from './createLockGuard';
import {createMover} from './createMover';
import {createSession} from './createSession';
import {createVaultStorage} from './createVaultStorage';
import {processItems} from './processItems';
import {formatRecoveryCode} from './recoveryCode';
import {restoreItem} from './restoreItem';
import {VaultErrorCode} from './vaultErrors';

/**
 * The encrypted vault. Its state is in its files and the keychain, never in the database.
 *
 * `prompt` is the text of the system's authentication prompt. Move, restore and delete take `{signal, onProgress}`
 * and resolve to `{isCancelled, completedCount, failures: [{fileName, code}]}`.
 */
export function createVaultService({
  platform,
  events,
  entitlement,
  library,
  sensitive,
  trash,
}) {
  const storage = createVaultStorage(platform.files);
  const lockGuard = createLockGuard({
    platform,
    isUnlocked: () => session !== null,
    lock,
  });
  const keyManager = createKeyManager({platform, storage, lockGuard});
  const mover = createMover({
    platform,
    storage,
    lockGuard,
    library,
    sensitive,
    trash,
  });
  const runExclusive = createExclusiveRunner();
  const subscriptions = createSubscriptionList();
  let status = {phase: 'loading', items: []};
  let session = null;
  let sessionClosure = Promise.resolve();
  let lockCount = 0;

  function setPhase(phase) {
    status = {phase, items: session?.listItems() ?? []};
    events.emit('vaultChanged');
  }

  function requireSession() {
    if (!session) {
      throw createError(
        VaultErrorCode.VAULT_LOCKED,
        `The vault must be unlocked, but its phase is "${status.phase}"`,
      );
    }
    return session;
  }

  /** Hides the items at once. The promise resolves when running work has stopped and the plaintext is removed. */
  function lock() {
    lockCount++;
    if (session) {
      sessionClosure = session.close();
      session = null;
      setPhase('locked');
    }
    return sessionClosure;
  }

  async function refreshStatus() {
    const [hasScreenLock, hasVault] = await Promise.all([
      platform.keychain.hasScreenLock(),
      storage.hasVault(),
    ]);
    if (!hasScreenLock) {
      lock();
      setPhase('unavailable');
    } else if (!session) {
      const closedPhase =
        status.phase === 'needsRecovery' ? 'needsRecovery' : 'locked';
      setPhase(hasVault ? closedPhase : 'needsSetup');
    }
    return status;
  }

  function openSession(obtainKeys) {
    const initialLockCount = lockCount;
    return runExclusive(async () => {
      if (session) {
        return;
      }
      const keys = await obtainKeys();
      const newSession = createSession({
        platform,
        storage,
        keys,
        onItemsChanged: () => session && setPhase('unlocked'),
      });
      await newSession.reloadItems();
      // The user can leave while the prompt shows or the files are read.
      session = lockCount === initialLockCount ? newSession : null;
      setPhase(session ? 'unlocked' : 'locked');
    });
  }

  async function unlock(prompt) {
    try {
      await openSession(() => keyManager.readKeys(prompt));
    } catch (error) {
      if (error.code !== ErrorCode.KEY_INVALIDATED) {
        throw error;
      }
      setPhase('needsRecovery');
    }
  }

  function changeItems(change) {
    return runExclusive(async () => {
      try {
        return await change(requireSession());
      } finally {
        await session?.reloadItems();
      }
    });
  }

  function processVaultItems(itemIds, options, processItem) {
    return changeItems(async activeSession => {
      const items = itemIds.map(activeSession.getItem).filter(Boolean);
      const {results, ...outcome} = await processItems(
        items,
        {...options, session: activeSession},
        (item, reportFraction) =>
          processItem(
            {platform, storage, session: activeSession},
            {item, reportFraction},
          ),
      );
      return {...outcome, completedCount: results.length};
    });
  }

  return {
    /** `{phase, items}`; `phase` is loading, unavailable, needsSetup, locked, needsRecovery or unlocked. */
    getStatus: () => status,
    refreshStatus,
    registerScreen: lockGuard.registerScreen,
    lock,
    unlock,

    createRecoveryCode: keyManager.createRecoveryCode,
    getRecoveryCode: () =>
      formatRecoveryCode(requireSession().keys.recoverySecret),
    recover: (recoveryCode, prompt) =>
      openSession(() => keyManager.recoverKeys(recoveryCode, prompt)),
    async setUp(recoveryCode, prompt) {
      entitlement.requirePro();
      await openSession(() => keyManager.createKeys(recoveryCode, prompt));
    },

    /** Deletes a vault whose key and recovery code are both lost. */
    async eraseVault() {
      if (status.phase !== 'needsRecovery') {
        throw new Error(
          `eraseVault requires the phase "needsRecovery", found "${status.phase}"`,
        );
      }
      await storage.removeVault();
      await platform.keychain.removeKey();
      await refreshStatus();
    },

    getThumbnailUri: async itemId => requireSession().getThumbnailUri(itemId),
    /** Resolves to `{uri, release}`. The decrypted file exists until `release()` or the next lock. */
    openItem: async (itemId, options) =>
      requireSession().openItem(itemId, options),

    planMove: mover.planMove,
    async moveAssets(assetIds, options) {
      entitlement.requirePro();
      return changeItems(activeSession =>
        mover.moveAssets(assetIds, {...options, session: activeSession}),
      );
    },
    restoreItems: (itemIds, options) =>
      processVaultItems(itemIds, options, restoreItem),
    deleteItems: (itemIds, options) =>
      processVaultItems(itemIds, options, (_context, {item}) =>
        storage.removeItem(item.id),
      ),

    async start() {
      lockGuard.start();
      // A background launch defers this step. After a failure the journal entry remains for the next attempt.
      subscriptions.add(
        subscribeToForeground(platform.lifecycle, () =>
          runExclusive(mover.completeInterruptedMoves).catch(noop),
        ),
      );
      await runExclusive(async () => {
        await storage.removeTemporaryFiles();
        await mover.completeInterruptedMoves();
      });
    },

    async stop() {
      lockGuard.stop();
      subscriptions.clear();
      const closure = lock();
      await runExclusive(() => closure);
    },
  };
}
