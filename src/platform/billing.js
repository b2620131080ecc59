import {partition} from 'es-toolkit';
import {Linking, Platform} from 'react-native';
import {getBundleId} from 'react-native-device-info';
import {createError, ErrorCode} from '../utils/errors';
import {StoreBilling, subscribeToNativeEvent} from './nativeModules';
import {
  deriveEntitlement,
  isSubscription,
  STORE_PRODUCTS,
} from './storeProducts';

const getStoreProductIds = products =>
  products.map(({storeProductId}) => storeProductId);

const getEntitlement = async () =>
  deriveEntitlement(await StoreBilling.getPurchases(), Date.now());

export const billing = {
  getEntitlement,

  /** Monthly, yearly, then lifetime; a product that the store does not sell is left out. */
  async getOffers() {
    const [subscriptions, oneTimeProducts] = partition(
      STORE_PRODUCTS,
      isSubscription,
    );
    const listings = await StoreBilling.getProducts(
      getStoreProductIds(subscriptions),
      getStoreProductIds(oneTimeProducts),
    );
    if (listings.length === 0) {
      throw createError(
        ErrorCode.STORE_UNAVAILABLE,
        'The store returned no products',
      );
    }
    return STORE_PRODUCTS.flatMap(({productId, storeProductId}) =>
      listings
        .filter(listing => listing.storeProductId === storeProductId)
        .map(({price, priceAmount, currency}) => ({
          productId,
          price,
          priceAmount,
          currency,
        })),
    ).reverse();
  },

  async purchase(productId) {
    const product = STORE_PRODUCTS.find(
      candidate => candidate.productId === productId,
    );
    const status = await StoreBilling.purchase(
      product.storeProductId,
      isSubscription(product),
    );
    // On Android, reading the purchases also acknowledges the new one.
    return status === 'purchased'
      ? {status, entitlement: await getEntitlement()}
      : {status};
  },

  async restore() {
    if (Platform.OS === 'ios') {
      await StoreBilling.syncPurchases();
    }
    return getEntitlement();
  },

  subscribe: listener =>
    subscribeToNativeEvent(StoreBilling, 'StoreBilling.purchasesChanged', () =>
      listener(),
    ),

  openSubscriptionManagement: () =>
    Linking.openURL(
      Platform.OS === 'ios'
        ? 'https://apps.apple.com/account/subscriptions'
        : `https://play.google.com/store/account/subscriptions?package=${getBundleId()}`,
    ),
};
