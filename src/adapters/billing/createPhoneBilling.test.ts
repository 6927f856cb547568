import CueshelfBilling from 'cueshelf-billing';
import {createPhoneBilling} from './createPhoneBilling';

jest.mock('cueshelf-billing', () => ({
  getFirstInstallTime: jest.fn(),
  getActiveSubscriptions: jest.fn(),
  purchaseSubscription: jest.fn(),
}));

const nativeModule = jest.mocked(CueshelfBilling);

beforeEach(() => {
  nativeModule.getFirstInstallTime.mockReset().mockResolvedValue(1000);
  nativeModule.getActiveSubscriptions.mockResolvedValue([]);
});

test('an unknown install date does not hide the subscription', async () => {
  nativeModule.getFirstInstallTime.mockRejectedValue(new Error('E_BILLING'));
  nativeModule.getActiveSubscriptions.mockResolvedValue([
    {familyShared: false},
  ]);
  expect(await createPhoneBilling().getEntitlement()).toEqual({
    firstInstallAt: null,
    subscription: {expiresAt: null, familyShared: false},
  });
});

test('a failed query rejects instead of reporting no subscription', async () => {
  nativeModule.getActiveSubscriptions.mockRejectedValue(new Error('E_BILLING'));
  await expect(createPhoneBilling().getEntitlement()).rejects.toThrow(
    'E_BILLING',
  );
});

test('an own subscription takes precedence over a shared one', async () => {
  nativeModule.getActiveSubscriptions.mockResolvedValue([
    {familyShared: true, expiresAt: 3000},
    {familyShared: false, expiresAt: 2000},
  ]);
  const {subscription} = await createPhoneBilling().getEntitlement();
  expect(subscription).toEqual({familyShared: false, expiresAt: 2000});
});

test('the install date is requested once', async () => {
  const billing = createPhoneBilling();
  await billing.getEntitlement();
  await billing.getEntitlement();
  expect(nativeModule.getFirstInstallTime).toHaveBeenCalledTimes(1);
});

test('an unknown purchase outcome rejects', async () => {
  nativeModule.purchaseSubscription.mockResolvedValue('unverified');
  await expect(createPhoneBilling().purchaseYearly()).rejects.toThrow();
});
