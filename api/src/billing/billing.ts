import {
  type AnswerOf,
  type AppStore,
  appStore,
  type Entitlement,
  type listPlans,
  type PlanId,
  planId,
  RequestError,
  type StoreReceipt,
} from '@risk-guardian/core/wire';
import type { Queries } from '../db/database';
import { Entitlements, type EntitlementServices } from './entitlements';
import { LOCAL_CURRENCY, LOCAL_TRIAL_DAYS, PLANS } from './plans';
import { acknowledge, askStore, Renewals, type RenewalServices } from './renewals';
import { STORE_NAMES, type StoreStanding } from './store';
import { ended, fromStanding, localPeriod, storeSubscription, type Subscription } from './subscription';

interface BillingServices extends EntitlementServices, RenewalServices {
  /** Local billing entitles without payment, so it is never on in live mode. */
  isLocal: boolean;
}

/** Purchases, whether made with local billing or in a store. */
export class Billing {
  readonly entitlements: Entitlements;
  readonly #services: BillingServices;
  readonly #renewals: Renewals;

  constructor(services: BillingServices) {
    this.#services = services;
    this.entitlements = new Entitlements(services);
    this.#renewals = new Renewals(services, this.entitlements);
  }

  async start(): Promise<void> {
    await this.entitlements.load();
    this.#renewals.start();
  }

  close(): void {
    this.#renewals.close();
  }

  offer(userId: string): AnswerOf<typeof listPlans> {
    const { isLocal, stores } = this.#services;
    return {
      billing: isLocal ? 'local' : 'stores',
      stores: appStore.options.filter((store) => stores[store]),
      buyerToken: userId,
      plans: planId.options.map((id) => ({
        id,
        productId: PLANS[id].productId,
        price: isLocal ? { amount: PLANS[id].localPrice, currency: LOCAL_CURRENCY } : null,
        trialDays: isLocal && !this.#localSubscription(userId) ? LOCAL_TRIAL_DAYS : null,
      })),
    };
  }

  async purchase(userId: string, plan: PlanId, receipt: StoreReceipt | undefined): Promise<Entitlement> {
    if (!receipt) {
      await this.#buyLocally(userId, plan);
      return this.entitlements.describe(userId);
    }
    const { state } = await this.#redeem(userId, receipt);
    if (state === 'active') return this.entitlements.describe(userId);
    const store = STORE_NAMES[receipt.store];
    throw new RequestError(
      'conflict',
      state === 'waiting'
        ? `The payment has not gone through in ${store} yet. Once it has, tap Restore.`
        : `That subscription has expired or been refunded in ${store}.`,
    );
  }

  async restore(userId: string, receipts: readonly StoreReceipt[]): Promise<Entitlement> {
    const known = this.entitlements
      .subscriptionsOf(userId)
      .filter(({ source, check_at: checkAt }) => source in this.#services.stores && checkAt !== null);
    await Promise.all(known.map((subscription) => this.#renewals.recheck(subscription)));
    const outcomes = await Promise.allSettled(receipts.map((receipt) => this.#redeem(userId, receipt)));
    const refusal = outcomes.find((outcome) => outcome.status === 'rejected');
    if (refusal && !this.entitlements.isEntitled(userId)) throw refusal.reason;
    return this.entitlements.describe(userId);
  }

  async endLocal(userId: string): Promise<Entitlement> {
    const current = this.#localSubscription(userId);
    if (!current) throw new RequestError('conflict', 'You have no sandbox subscription to end.');
    if (current.is_active) {
      const over = { ...ended(current), expires_at: this.#services.clock.now() };
      await this.entitlements.settle(userId, (queries) => storeSubscription(queries, over));
    }
    return this.entitlements.describe(userId);
  }

  #localSubscription(userId: string): Subscription | undefined {
    return this.entitlements.subscriptionsOf(userId).find(({ source }) => source === 'local');
  }

  async #buyLocally(userId: string, plan: PlanId): Promise<void> {
    const { clock, isLocal } = this.#services;
    if (!isLocal) throw new RequestError('invalid', 'A purchase needs the store’s receipt.', ['receipt']);
    const current = this.#localSubscription(userId);
    // A change of plan keeps the running period, so that a trial is neither lost nor had twice.
    const subscription = current?.is_active
      ? { ...current, plan_id: plan }
      : localPeriod(userId, plan, clock.now(), !current);
    await this.entitlements.settle(userId, (queries) => storeSubscription(queries, subscription));
  }

  async #redeem(userId: string, { store, token }: StoreReceipt): Promise<StoreStanding> {
    const name = STORE_NAMES[store];
    const verifier = this.#services.stores[store];
    if (!verifier)
      throw new RequestError('invalid', `This server takes no purchases from ${name}.`, ['receipt']);
    const standing = await askStore(this.#services, verifier.verify(token));
    if (standing === undefined) {
      throw new RequestError(
        'unavailable',
        `We could not reach ${name} to confirm the purchase. It is not lost: tap Restore in a few minutes.`,
      );
    }
    if (standing === null) {
      throw new RequestError('invalid', `That is not a subscription to this app in ${name}.`, ['receipt']);
    }
    if (standing.state !== 'active') return standing;

    let formerOwner: string | undefined;
    await this.entitlements.settle(userId, async (queries) => {
      formerOwner = await this.#tie(queries, userId, store, standing);
    });
    if (formerOwner) await this.entitlements.settle(formerOwner);
    await acknowledge(this.#services, standing);
    return standing;
  }

  /**
   * A purchase belongs to the user who made it; failing that, to the first who presented it. Apple keeps a
   * subscription's reference when it is bought again for another user, so it can move: this answers from whom.
   */
  async #tie(
    queries: Queries,
    userId: string,
    store: AppStore,
    standing: StoreStanding,
  ): Promise<string | undefined> {
    const buyer = await queries
      .selectFrom('users')
      .select('id')
      .where('id', '=', standing.buyerToken?.toLowerCase() ?? '')
      .executeTakeFirst();
    const stored = await queries
      .selectFrom('subscriptions')
      .selectAll()
      .where('source', '=', store)
      .where('reference', '=', standing.reference)
      .executeTakeFirst();
    if ((buyer?.id ?? stored?.user_id ?? userId) !== userId) {
      throw new RequestError(
        'conflict',
        'This purchase belongs to another user. Sign in as that user to use it.',
      );
    }
    await storeSubscription(queries, fromStanding(store, userId, standing, this.#services.clock.now()));
    if (!stored || stored.user_id === userId) return undefined;
    await storeSubscription(queries, {
      ...ended(stored),
      reference: `${stored.reference} ${stored.user_id}`,
    });
    return stored.user_id;
  }
}
