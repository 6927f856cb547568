import {millisecondsInDay} from 'date-fns/constants';
import {FakeBilling} from '../../../test/fakes/FakeBilling';
import {createTestStores} from '../../../test/support/createTestStores';
import {flushPromises} from '../../../test/support/flushPromises';
import {
  checkPlaybackAccess,
  purchaseSubscription,
  refreshEntitlementInBackground,
  restorePurchases,
} from './billingWorkflows';

async function createDevice() {
  const {stores, clock} = await createTestStores();
  const billing = new FakeBilling(clock);
  const context = {billing, clock, entitlement: stores.entitlement};
  const installedAt = clock.now();
  return {
    ...context,
    setDay: (dayIndex: number, offsetMs = 0) =>
      clock.setTime(installedAt + dayIndex * millisecondsInDay + offsetMs),
    refreshEntitlement: async () => {
      refreshEntitlementInBackground(context);
      await flushPromises();
    },
  };
}

let device: Awaited<ReturnType<typeof createDevice>>;

beforeEach(async () => {
  device = await createDevice();
});

describe('the trial', () => {
  test('ends exactly 90 days after the first install', async () => {
    await device.refreshEntitlement();
    device.setDay(90, -1);
    expect(checkPlaybackAccess(device)).toBe(true);
    device.setDay(90);
    expect(checkPlaybackAccess(device)).toBe(false);
  });

  test('starts from the local date when the app store is unreachable', async () => {
    device.billing.failure = 'unreachable';
    await device.refreshEntitlement();
    device.setDay(90);
    expect(checkPlaybackAccess(device)).toBe(false);
  });

  test('is not extended by a later date from the app store', async () => {
    device.billing.firstInstallAt = device.clock.now() + 30 * millisecondsInDay;
    await device.refreshEntitlement();
    device.setDay(90);
    expect(checkPlaybackAccess(device)).toBe(false);
  });

  test.each([91, 375])(
    'continues after a clock that was wrongly at day %d is corrected',
    async dayIndex => {
      await device.refreshEntitlement();
      device.setDay(dayIndex);
      await device.refreshEntitlement();
      device.setDay(10);
      expect(checkPlaybackAccess(device)).toBe(true);
    },
  );

  test('continues after a clock that was behind at the first launch is corrected', async () => {
    device.setDay(-200);
    await device.refreshEntitlement();
    device.setDay(10);
    expect(checkPlaybackAccess(device)).toBe(true);
  });

  test('ignores an install date from an unset clock', async () => {
    device.clock.setTime(0);
    device.billing.firstInstallAt = 0;
    await device.refreshEntitlement();
    device.setDay(0);
    expect(checkPlaybackAccess(device)).toBe(true);
  });
});

describe('the subscription', () => {
  test.each(['unreachable', 'timeout'] as const)(
    'stays active after the failure "%s"',
    async failure => {
      device.billing.setStatus('active');
      await device.refreshEntitlement();
      device.billing.failure = failure;
      await device.refreshEntitlement();
      expect(checkPlaybackAccess(device)).toBe(true);
    },
  );

  test('stays active in a grace period, when expiresAt has passed', async () => {
    device.billing.setStatus('active');
    device.setDay(370);
    await device.refreshEntitlement();
    expect(checkPlaybackAccess(device)).toBe(true);
  });

  test('ends when the app store stops reporting it', async () => {
    device.billing.setStatus('active');
    await device.refreshEntitlement();
    device.billing.setStatus('expired');
    await device.refreshEntitlement();
    expect(checkPlaybackAccess(device)).toBe(false);
  });

  test('is not revoked by a response that was requested before the purchase', async () => {
    device.billing.setStatus('expired');
    const staleResponse = await device.billing.getEntitlement();
    let sendResponse = () => {};
    jest.spyOn(device.billing, 'getEntitlement').mockReturnValueOnce(
      new Promise(resolve => {
        sendResponse = () => resolve(staleResponse);
      }),
    );
    await device.refreshEntitlement();
    await purchaseSubscription(device);
    await flushPromises();
    sendResponse();
    await flushPromises();
    expect(checkPlaybackAccess(device)).toBe(true);
  });

  test('is not reported missing when the user cancels the restore', async () => {
    device.billing.restore = async () => 'canceled';
    expect(await restorePurchases(device)).toBe('canceled');
  });
});
