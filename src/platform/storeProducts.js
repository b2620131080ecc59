import {addMonths} from 'date-fns/addMonths';

/** The products as both store consoles name them, from the most to the least valuable. */
export const STORE_PRODUCTS = [
  {productId: 'lifetime', storeProductId: 'rollsift_pro_lifetime'},
  {
    productId: 'yearly',
    storeProductId: 'rollsift_pro_yearly',
    periodMonths: 12,
  },
  {
    productId: 'monthly',
    storeProductId: 'rollsift_pro_monthly',
    periodMonths: 1,
  },
];

export const isSubscription = product => product.periodMonths !== undefined;

/** Google Play reports no expiry, and `purchasedAt` stays the same across renewals. */
function estimateNextRenewal(purchasedAt, periodMonths, now) {
  let monthCount = periodMonths;
  while (addMonths(purchasedAt, monthCount).getTime() <= now) {
    monthCount += periodMonths;
  }
  return addMonths(purchasedAt, monthCount).getTime();
}

function getExpiry(product, purchase, now) {
  if (!isSubscription(product)) {
    return null;
  }
  if (purchase.expiresAt === undefined) {
    return estimateNextRenewal(purchase.purchasedAt, product.periodMonths, now);
  }
  // In Apple's billing grace period a subscription is active after its expiry date.
  return Math.max(purchase.expiresAt, now);
}

/** `purchases` are those that the store reports as active at `now`. */
export function deriveEntitlement(purchases, now) {
  for (const product of STORE_PRODUCTS) {
    const purchase = purchases.find(
      ({storeProductId}) => storeProductId === product.storeProductId,
    );
    if (purchase) {
      return {
        isPro: true,
        product: product.productId,
        expiresAt: getExpiry(product, purchase, now),
      };
    }
  }
  return {isPro: false, product: null, expiresAt: null};
}
