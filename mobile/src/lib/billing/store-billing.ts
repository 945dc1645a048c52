import { t } from '@lingui/core/macro';
import { getEntitlement, recordPurchase, restorePurchases, type Entitlement } from '@risk-guardian/core/wire';

import { call, failureMessage } from '@/api';

import { BillingError, type Billing, type Catalogue } from './billing';
import type { Store, StorePurchase } from './store';

/** An entitlement that the server has accepted stands, even if the store cannot be told just now. */
const finish = (purchases: StorePurchase[]): Promise<unknown> =>
  Promise.allSettled(purchases.map((purchase) => purchase.finish()));

/** The server verifies each purchase first. One that it has not accepted stays unfinished, and is offered again. */
export function storeBilling({ plans, stores, buyerToken }: Catalogue, phoneStore: Store | null): Billing {
  const store = phoneStore && stores.includes(phoneStore.name) ? phoneStore : null;

  function sellingStore(): Store {
    if (store) return store;
    throw new BillingError(
      phoneStore
        ? t`This server cannot take purchases from your phone’s store. Ask its operator for access.`
        : t`Subscriptions are sold in the phone app. Buy one there, then tap Restore purchases here.`,
    );
  }

  async function held(options: { sync: boolean }): Promise<StorePurchase[]> {
    const purchases = (await store?.held(options)) ?? [];
    return purchases.filter(({ productId }) => plans.some((plan) => plan.productId === productId));
  }

  async function claim(purchases: StorePurchase[]): Promise<Entitlement> {
    const receipts = store ? purchases.map(({ token }) => ({ store: store.name, token })) : [];
    const entitlement = await call(restorePurchases, { body: { receipts } });
    if (entitlement.active) await finish(purchases);
    return entitlement;
  }

  /** The store would sell the other plan as well, and charge for both once the hold is lifted. */
  async function refuseWhileOnHold(): Promise<void> {
    const [entitlement, purchases] = await Promise.all([call(getEntitlement), held({ sync: false })]);
    if (!entitlement.isOnHold && !purchases.some(({ isOnHold }) => isOnHold)) return;
    throw new BillingError(
      t`You have a subscription on hold. Resume it under Subscriptions in your store, so that you do not pay twice.`,
    );
  }

  return {
    async getPlans() {
      const products = await sellingStore().products(plans.map((plan) => plan.productId));
      if (products.length === 0) throw new BillingError(t`No plan is on sale in your store.`);
      return plans.flatMap(({ id, productId }) => {
        const product = products.find((offered) => offered.productId === productId);
        return product ? { planId: id, price: product.price, trial: product.trial, isSimulated: false } : [];
      });
    },

    async buy(planId) {
      const seller = sellingStore();
      const plan = plans.find(({ id }) => id === planId);
      if (!plan) throw new BillingError(t`This plan is no longer on sale.`);
      await refuseWhileOnHold();
      const purchase = await seller.purchase(plan.productId, buyerToken);
      const receipt = { store: seller.name, token: purchase.token };
      const entitlement = await call(recordPurchase, { body: { planId, receipt } }).catch(
        (error: unknown) => {
          const reason = failureMessage(error);
          throw new BillingError(
            t`The store took your order, but we could not confirm it. ${reason} Tap Restore purchases to try again; you will not pay twice.`,
          );
        },
      );
      if (entitlement.active) await finish([purchase]);
      return entitlement;
    },

    restore: async () => claim(await held({ sync: true })),

    /** Also delivers a purchase that was paid for while the app was closed, or in the store itself. */
    async getEntitlement() {
      const entitlement = await call(getEntitlement);
      const purchases = await held({ sync: false }).catch(() => []);
      // The server finds out whose a purchase without a token is.
      const undelivered = purchases
        .filter((purchase) => (purchase.buyerToken ?? buyerToken) === buyerToken && !purchase.isOnHold)
        .filter((purchase) => purchase.isUnfinished || !entitlement.active);
      return undelivered.length > 0 ? claim(undelivered).catch(() => entitlement) : entitlement;
    },
  };
}
