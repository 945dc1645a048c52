import { t } from '@lingui/core/macro';
import * as iap from 'expo-iap';
import { Platform } from 'react-native';

import { BillingError, type TrialLength } from './billing';
import type { Store, StoreProduct, StorePurchase } from './store';

const PERIOD_UNITS = { D: 'day', W: 'week', M: 'month', Y: 'year' } as const;

function reasonFor(failure: unknown): string {
  switch ((failure as { code?: iap.ErrorCode }).code) {
    case iap.ErrorCode.UserCancelled:
      return t`You cancelled in the store. Nothing was charged.`;
    case iap.ErrorCode.Pending:
    case iap.ErrorCode.DeferredPayment:
      return t`The store is waiting for the payment to be approved. Once it is, tap Restore purchases.`;
    case iap.ErrorCode.AlreadyOwned:
    case iap.ErrorCode.DuplicatePurchase:
      return t`This store account already has the subscription. Tap Restore purchases.`;
    case iap.ErrorCode.NetworkError:
    case iap.ErrorCode.ServiceTimeout:
    case iap.ErrorCode.ServiceDisconnected:
      return t`The store did not answer. Check your connection and try again.`;
    case iap.ErrorCode.BillingUnavailable:
    case iap.ErrorCode.IapNotAvailable:
    case iap.ErrorCode.InitConnection:
      return t`Purchases are not available on this phone. Check that it is signed in to its app store.`;
    case iap.ErrorCode.ItemUnavailable:
    case iap.ErrorCode.SkuNotFound:
      return t`This plan is not on sale in your store.`;
    default: {
      const { message } = failure as Error;
      return t`The store turned this down: ${message}`;
    }
  }
}

/** Connecting again while connected does nothing, and mends a connection that the system dropped. */
async function askStore<Answer>(ask: () => Promise<Answer>): Promise<Answer> {
  try {
    await iap.initConnection();
    return await ask();
  } catch (failure) {
    throw new BillingError(reasonFor(failure));
  }
}

async function subscriptions(skus: string[]): Promise<iap.ProductSubscription[]> {
  return ((await iap.fetchProducts({ skus, type: 'subs' })) ?? []) as iap.ProductSubscription[];
}

const phasesOf = (offer?: iap.SubscriptionOffer): iap.PricingPhaseAndroid[] =>
  offer?.pricingPhasesAndroid?.pricingPhaseList ?? [];

/** Play lists only the offers that this buyer may take: a free trial if there is one, else the base plan. */
function playOffer({ subscriptionOffers }: iap.ProductSubscription): iap.SubscriptionOffer | undefined {
  const offers = subscriptionOffers ?? [];
  return (
    offers.find((offer) => phasesOf(offer).length === 2 && phasesOf(offer)[0]?.priceAmountMicros === '0') ??
    offers.find((offer) => phasesOf(offer).length === 1)
  );
}

function playTrial({ billingPeriod, billingCycleCount }: iap.PricingPhaseAndroid): TrialLength | null {
  const [, count, unit] = /^P(\d+)([DWMY])$/.exec(billingPeriod) ?? [];
  if (!unit) return null;
  return { count: Number(count) * billingCycleCount, unit: PERIOD_UNITS[unit as keyof typeof PERIOD_UNITS] };
}

/** Apple lists the introductory offer also for a buyer who has used it. */
async function appleTrial(product: iap.ProductSubscriptionIOS): Promise<TrialLength | null> {
  const offer = product.subscriptionOffers?.find(
    ({ type, paymentMode }) => type === 'introductory' && paymentMode === 'free-trial',
  );
  const group = product.subscriptionGroupIdIOS;
  if (!offer?.period || offer.period.unit === 'unknown' || !group) return null;
  if (!(await iap.isEligibleForIntroOfferIOS(group))) return null;
  return { count: offer.period.value * (offer.periodCount ?? 1), unit: offer.period.unit };
}

async function describeProduct(product: iap.ProductSubscription): Promise<StoreProduct> {
  if (product.platform === 'ios') {
    return { productId: product.id, price: product.displayPrice, trial: await appleTrial(product) };
  }
  const [regular, free] = [...phasesOf(playOffer(product))].reverse();
  return {
    productId: product.id,
    price: regular?.formattedPrice ?? product.displayPrice,
    trial: free ? playTrial(free) : null,
  };
}

function paid(purchase: iap.Purchase): StorePurchase | null {
  if (purchase.purchaseState !== 'purchased' || !purchase.purchaseToken) return null;
  const { appAccountToken, obfuscatedAccountIdAndroid, isAcknowledgedAndroid, isSuspendedAndroid } =
    purchase as iap.PurchaseIOS & iap.PurchaseAndroid;
  return {
    productId: purchase.productId,
    token: purchase.purchaseToken,
    // Apple hands a UUID back in capitals.
    buyerToken: appAccountToken?.toLowerCase() ?? obfuscatedAccountIdAndroid ?? null,
    isUnfinished: isAcknowledgedAndroid === false,
    isOnHold: isSuspendedAndroid === true,
    finish: () => iap.finishTransaction({ purchase, isConsumable: false }),
  };
}

/** The outcome of a purchase comes to listeners, not as the request's answer. */
async function purchase(sku: string, buyerToken: string): Promise<StorePurchase> {
  const [product] = await subscriptions([sku]);
  const offerToken = product && playOffer(product)?.offerTokenAndroid;
  const listeners: { remove(): void }[] = [];
  return new Promise<StorePurchase>((resolve, reject) => {
    const onUpdate = (update: iap.Purchase): void => {
      if (update.productId !== sku) return;
      const bought = paid(update);
      if (bought) resolve(bought);
      else reject({ code: iap.ErrorCode.Pending });
    };
    listeners.push(iap.purchaseUpdatedListener(onUpdate), iap.purchaseErrorListener(reject));
    const apple = { sku, appAccountToken: buyerToken };
    const google = {
      skus: [sku],
      obfuscatedAccountId: buyerToken,
      subscriptionOffers: offerToken ? [{ sku, offerToken }] : null,
    };
    iap.requestPurchase({ type: 'subs', request: { apple, google } }).catch(reject);
  }).finally(() => listeners.forEach((listener) => listener.remove()));
}

export const phoneStore: Store | null = {
  name: Platform.OS === 'ios' ? 'apple' : 'google',
  products: (productIds) =>
    askStore(async () => Promise.all((await subscriptions(productIds)).map(describeProduct))),
  purchase: (productId, buyerToken) => askStore(() => purchase(productId, buyerToken)),
  held: ({ sync }) =>
    askStore(async () => {
      if (sync) await iap.restorePurchases();
      const purchases = await iap.getAvailablePurchases({
        onlyIncludeActiveItemsIOS: true,
        includeSuspendedAndroid: true,
      });
      return purchases.flatMap((held) => paid(held) ?? []);
    }),
};
