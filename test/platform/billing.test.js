import {deriveEntitlement} from '../../src/platform/storeProducts';
import {startPhone} from './support/startPhone';

const getTime = date => new Date(`${date}T12:00:00`).getTime();
const NOW = getTime('2026-04-10');

test('grants nothing for an unknown product', () => {
  expect(deriveEntitlement([{storeProductId: 'other'}], NOW)).toEqual({
    isPro: false,
    product: null,
    expiresAt: null,
  });
});

test('prefers the lifetime purchase to a subscription', () => {
  const purchases = [
    {storeProductId: 'rollsift_pro_monthly', purchasedAt: NOW},
    {storeProductId: 'rollsift_pro_lifetime', purchasedAt: NOW},
  ];

  expect(deriveEntitlement(purchases, NOW)).toEqual({
    isPro: true,
    product: 'lifetime',
    expiresAt: null,
  });
});

test.each([
  ['rollsift_pro_monthly', '2026-01-31', '2026-04-30'],
  ['rollsift_pro_yearly', '2024-03-01', '2027-03-01'],
])(
  'estimates the next Play renewal of %s bought on %s',
  (storeProductId, purchaseDate, renewalDate) => {
    const purchase = {storeProductId, purchasedAt: getTime(purchaseDate)};

    expect(deriveEntitlement([purchase], NOW).expiresAt).toBe(
      getTime(renewalDate),
    );
  },
);

test('keeps a subscription active during the billing grace period', () => {
  const purchase = {
    storeProductId: 'rollsift_pro_monthly',
    expiresAt: getTime('2026-04-01'),
  };

  expect(deriveEntitlement([purchase], NOW).expiresAt).toBe(NOW);
});

test('lists offers from monthly to lifetime', async () => {
  const {platform, nativeModules} = await startPhone({os: 'android'});
  nativeModules.StoreBilling.getProducts.mockResolvedValue(
    ['yearly', 'lifetime', 'monthly'].map(productId => ({
      storeProductId: `rollsift_pro_${productId}`,
    })),
  );

  const offers = await platform.billing.getOffers();

  expect(offers.map(({productId}) => productId)).toEqual([
    'monthly',
    'yearly',
    'lifetime',
  ]);
});

test('returns the entitlement after a purchase', async () => {
  const {platform, nativeModules} = await startPhone({os: 'android'});
  nativeModules.StoreBilling.purchase.mockResolvedValue('purchased');
  nativeModules.StoreBilling.getPurchases.mockResolvedValue([
    {storeProductId: 'rollsift_pro_lifetime'},
  ]);

  expect(await platform.billing.purchase('lifetime')).toEqual({
    status: 'purchased',
    entitlement: {isPro: true, product: 'lifetime', expiresAt: null},
  });
});

test('returns no entitlement for a pending purchase', async () => {
  const {platform, nativeModules} = await startPhone({os: 'ios'});
  nativeModules.StoreBilling.purchase.mockResolvedValue('pending');

  expect(await platform.billing.purchase('monthly')).toEqual({
    status: 'pending',
  });
});
