import {millisecondsInDay} from 'date-fns/constants';
import {STORE_TIMEOUT_MS} from '../../../src/services/billing/createEntitlementService';
import {createError, ErrorCode} from '../../../src/utils/errors';
import {createTestServices} from '../../support/createTestServices';
import {waitUntil} from '../../support/waitUntil';

afterEach(() => jest.useRealTimers());

async function isProOfflineAfterExpiry(dayCount) {
  const {services, controls} = await createTestServices({
    isPro: true,
    isOnline: false,
  });
  controls.setTime(
    services.entitlement.getEntitlement().expiresAt +
      dayCount * millisecondsInDay,
  );
  await services.entitlement.refreshEntitlement();
  return services.entitlement.isPro();
}

test('stays Pro offline within 3 days after the cached expiry', async () => {
  expect(await isProOfflineAfterExpiry(2.99)).toBe(true);
});

test('ends Pro offline 3 days after the cached expiry', async () => {
  expect(await isProOfflineAfterExpiry(3.01)).toBe(false);
});

test('never expires a one-time purchase offline', async () => {
  const {services, controls} = await createTestServices();
  await services.entitlement.purchase('lifetime');
  controls.update({isOnline: false});
  controls.advanceTime(4000 * millisecondsInDay);
  expect(services.entitlement.isPro()).toBe(true);
});

test('ends Pro when the store reports a refund', async () => {
  const {services, controls} = await createTestServices({
    isPro: true,
    isStarted: true,
  });
  controls.setPurchase(null);
  await waitUntil(() => expect(services.entitlement.isPro()).toBe(false));
});

test('grants a pending purchase only after its approval', async () => {
  const {services, controls} = await createTestServices({
    isStarted: true,
    storeBehavior: 'pending',
  });
  expect(await services.entitlement.purchase('monthly')).toBe('pending');
  expect(services.entitlement.isPro()).toBe(false);
  controls.approvePendingPurchase();
  await waitUntil(() => expect(services.entitlement.isPro()).toBe(true));
});

test('leaves the entitlement unchanged when the store refuses a purchase', async () => {
  const {services} = await createTestServices({storeBehavior: 'refuse'});
  await expect(services.entitlement.purchase('yearly')).rejects.toMatchObject({
    code: 'PURCHASE_REFUSED',
  });
  expect(services.entitlement.isPro()).toBe(false);
});

test('restores a purchase that the store account holds', async () => {
  const {services, controls} = await createTestServices();
  controls.setPurchase('lifetime', {needsRestore: true});
  expect(await services.entitlement.restorePurchases()).toBe(true);
});

test('keeps a purchase that completes while an older store request is pending', async () => {
  const {services, platform} = await createTestServices();
  let answerRequest;
  jest
    .spyOn(platform.billing, 'getEntitlement')
    .mockReturnValue(new Promise(resolve => (answerRequest = resolve)));
  const refresh = services.entitlement.refreshEntitlement();
  await services.entitlement.purchase('yearly');
  answerRequest({isPro: false, product: null, expiresAt: null});
  await refresh;
  expect(services.entitlement.isPro()).toBe(true);
});

test('rejects with STORE_UNAVAILABLE when the store exceeds the timeout', async () => {
  const {services} = await createTestServices({storeBehavior: 'timeout'});
  jest.useFakeTimers();
  const offers = services.entitlement.getOffers();
  jest.advanceTimersByTime(STORE_TIMEOUT_MS);
  await expect(offers).rejects.toMatchObject({code: 'STORE_UNAVAILABLE'});
});

test('reports a purchase as made when the disk is too full to cache it', async () => {
  const {services, platform} = await createTestServices();
  jest
    .spyOn(platform.keyValueStore, 'setItem')
    .mockRejectedValue(createError(ErrorCode.DISK_FULL, 'The disk is full'));
  expect(await services.entitlement.purchase('yearly')).toBe('purchased');
});
