import CueshelfBilling from 'cueshelf-billing';
import {Platform} from 'react-native';
import {z} from 'zod';
import type {Billing, Subscription} from '../../types/billing';

/** The same identifier in App Store Connect and in the Play Console. */
const YEARLY_PRODUCT_ID = 'app.cueshelf.premium.yearly';

const purchaseOutcomeSchema = z.enum(['purchased', 'pending', 'canceled']);

async function getSubscription(): Promise<Subscription | null> {
  const subscriptions = await CueshelfBilling.getActiveSubscriptions(
    YEARLY_PRODUCT_ID,
  );
  // The user's own purchase takes precedence, since only it can be managed.
  const subscription =
    subscriptions.find(({familyShared}) => !familyShared) ?? subscriptions[0];
  return subscription ? {expiresAt: null, ...subscription} : null;
}

export function createPhoneBilling(): Billing {
  let firstInstallRequest: Promise<number | null> | undefined;

  return {
    provider: Platform.OS === 'ios' ? 'appStore' : 'googlePlay',
    getEntitlement: async () => {
      // Once for each launch, because StoreKit can display a sign-in prompt.
      firstInstallRequest ??= CueshelfBilling.getFirstInstallTime().catch(
        () => null,
      );
      return {
        firstInstallAt: await firstInstallRequest,
        subscription: await getSubscription(),
      };
    },
    getYearlyPrice: () => CueshelfBilling.getFormattedPrice(YEARLY_PRODUCT_ID),
    purchaseYearly: async () =>
      purchaseOutcomeSchema.parse(
        await CueshelfBilling.purchaseSubscription(YEARLY_PRODUCT_ID),
      ),
    restore: async () =>
      (await CueshelfBilling.syncPurchases()) ? 'completed' : 'canceled',
    onChange: listener => {
      const eventSubscription = CueshelfBilling.onPurchasesChanged(listener);
      return () => eventSubscription.remove();
    },
  };
}
