import {addMonths} from 'date-fns/addMonths';
import {delay} from 'es-toolkit';
import {createError, ErrorCode} from '../src/utils/errors';

const OFFERS = [
  {productId: 'monthly', price: '$2.99', priceAmount: 2.99, currency: 'USD'},
  {productId: 'yearly', price: '$17.99', priceAmount: 17.99, currency: 'USD'},
  {productId: 'lifetime', price: '$39.99', priceAmount: 39.99, currency: 'USD'},
];
const PERIOD_MONTHS = {monthly: 1, yearly: 12};

function createPurchase(product, time) {
  const monthCount = PERIOD_MONTHS[product];
  return {
    product,
    expiresAt: monthCount ? addMonths(time, monthCount).getTime() : null,
  };
}

/** Changes the store's records from outside the app. */
export function createBillingControls({state, update, getTime}) {
  /** `product` is a productId or null (free, or refunded). `overrides` are `expiresAt` and `needsRestore`. */
  function setPurchase(product, overrides) {
    update({
      pendingProductId: null,
      purchase: product && {
        ...createPurchase(product, getTime()),
        ...overrides,
      },
    });
  }
  return {
    setPurchase,
    approvePendingPurchase: () => setPurchase(state.pendingProductId),
  };
}

/**
 * Stands in for the StoreBilling module. The device's `storeBehavior` is
 * 'normal', 'timeout', 'unavailable', 'refuse' or 'pending'. Subscriptions do not renew.
 */
export function createFakeBilling(device, {subscribe}) {
  const {state, update, getTime, showDialog} = device;

  async function connectToStore(requestName) {
    device.networkLog.push(`store:${requestName}`);
    if (state.storeDelayMs > 0) {
      await delay(state.storeDelayMs);
    }
    if (state.storeBehavior === 'timeout') {
      await new Promise(() => {});
    }
    if (!state.isOnline || state.storeBehavior === 'unavailable') {
      throw createError(
        ErrorCode.STORE_UNAVAILABLE,
        `The store did not answer request ${requestName}`,
      );
    }
  }

  function readEntitlement() {
    const {purchase} = state;
    const isPro =
      purchase !== null &&
      !purchase.needsRestore &&
      (purchase.expiresAt ?? Infinity) > getTime();
    return isPro
      ? {isPro, product: purchase.product, expiresAt: purchase.expiresAt}
      : {isPro, product: null, expiresAt: null};
  }

  return {
    subscribe: listener => subscribe('purchase', () => listener()),
    openSubscriptionManagement: async () => void showDialog('subscriptions'),

    async getOffers() {
      await connectToStore('getOffers');
      return OFFERS;
    },

    async getEntitlement() {
      await connectToStore('getEntitlement');
      return readEntitlement();
    },

    async restore() {
      await connectToStore('restore');
      update({
        purchase: state.purchase && {...state.purchase, needsRestore: false},
      });
      return readEntitlement();
    },

    async purchase(productId) {
      await connectToStore('purchase');
      const offer = OFFERS.find(candidate => candidate.productId === productId);
      if (offer && (await showDialog('purchase', {offer})) !== 'confirm') {
        return {status: 'cancelled'};
      }
      if (!offer || state.storeBehavior === 'refuse') {
        throw createError(
          ErrorCode.PURCHASE_REFUSED,
          `The store refused productId "${productId}"`,
        );
      }
      if (state.storeBehavior === 'pending') {
        update({pendingProductId: productId});
        return {status: 'pending'};
      }
      update({purchase: createPurchase(productId, getTime())});
      return {status: 'purchased', entitlement: readEntitlement()};
    },
  };
}
