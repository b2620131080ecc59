import {millisecondsInDay} from 'date-fns/constants';
import {noop, withTimeout} from 'es-toolkit';
import {createSubscriptionList} from '../../utils/createSubscriptionList';
import {createError, ErrorCode} from '../../utils/errors';
import {subscribeToForeground} from '../../utils/subscribeToForeground';

export const STORE_TIMEOUT_MS = 8000;
const GRACE_PERIOD_MS = 3 * millisecondsInDay;
const CACHE_KEY = 'entitlement';
const FREE_ENTITLEMENT = {
  isPro: false,
  product: null,
  expiresAt: null,
  lastCheckedAt: null,
};

async function callStore(request) {
  try {
    return await withTimeout(request, STORE_TIMEOUT_MS);
  } catch (error) {
    throw createError(
      ErrorCode.STORE_UNAVAILABLE,
      `Store request failed: ${error.message}`,
      error,
    );
  }
}

/** Keeps the store's entitlement in a cache that stays valid offline until its expiry plus the grace period. */
export function createEntitlementService({platform, events}) {
  const {billing, clock, keyValueStore} = platform;
  const subscriptions = createSubscriptionList();
  let cache = FREE_ENTITLEMENT;
  let saveCount = 0;

  const isProAt = time =>
    cache.isPro &&
    (cache.expiresAt === null || time <= cache.expiresAt + GRACE_PERIOD_MS);
  const isPro = () => isProAt(clock.now());
  const getEntitlement = () => ({...cache, isPro: isPro()});
  const emitChange = () => events.emit('entitlementChanged', getEntitlement());

  async function saveEntitlement({isPro: isActive, product, expiresAt}) {
    saveCount++;
    cache = {isPro: isActive, product, expiresAt, lastCheckedAt: clock.now()};
    emitChange();
    // A full disk must not report a paid purchase as failed. The next refresh writes the cache again.
    await keyValueStore.setItem(CACHE_KEY, JSON.stringify(cache)).catch(noop);
  }

  /** Asks the store. When it does not answer, the cache stays and only its expiry is re-evaluated. */
  async function refreshEntitlement() {
    const saveCountAtRequest = saveCount;
    try {
      const entitlement = await callStore(() => billing.getEntitlement());
      // A purchase that completed during the request is newer than this answer.
      if (saveCount === saveCountAtRequest || entitlement.isPro) {
        await saveEntitlement(entitlement);
      }
    } catch {
      emitChange();
    }
  }

  return {
    async load() {
      cache =
        JSON.parse(await keyValueStore.getItem(CACHE_KEY)) ?? FREE_ENTITLEMENT;
    },

    start() {
      subscriptions.add(
        billing.subscribe(refreshEntitlement),
        subscribeToForeground(platform.lifecycle, refreshEntitlement),
      );
      refreshEntitlement();
    },

    stop: subscriptions.clear,
    isPro,
    isProAt,
    getEntitlement,
    refreshEntitlement,
    getOffers: () => callStore(() => billing.getOffers()),
    openSubscriptionManagement: () => billing.openSubscriptionManagement(),

    requirePro() {
      if (!isPro()) {
        throw createError(
          ErrorCode.PRO_REQUIRED,
          'The operation requires an active Pro entitlement',
        );
      }
    },

    /** Has no timeout, because the store's sheet waits for the user. Resolves to the purchase status. */
    async purchase(productId) {
      const {status, entitlement} = await billing.purchase(productId);
      if (status === 'purchased') {
        await saveEntitlement(entitlement);
      }
      return status;
    },

    /** Resolves to whether a purchase was found. One that arrives after the timeout comes through `billing.subscribe`. */
    async restorePurchases() {
      await saveEntitlement(await callStore(() => billing.restore()));
      return isPro();
    },
  };
}
