import type { AnswerOf, Entitlement, listPlans, PlanId } from '@risk-guardian/core/wire';

import { failureMessage } from '@/api';

export interface TrialLength {
  count: number;
  unit: 'day' | 'week' | 'month' | 'year';
}

/** A plan as this buyer would get it. */
export interface Offer {
  planId: PlanId;
  /** For one period, written as the seller writes it. */
  price: string;
  trial: TrialLength | null;
  /** Local billing takes no money. */
  isSimulated: boolean;
}

/** The server holds the entitlement, so a purchase that it has not accepted changes nothing. */
export interface Billing {
  getPlans(): Promise<Offer[]>;
  buy(planId: PlanId): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}

/** What the server has on sale, and how it is paid for. */
export type Catalogue = AnswerOf<typeof listPlans>;

/** A purchase that did not go through, with a reason meant for the trader. */
export class BillingError extends Error {}

export function describeBillingError(error: unknown): string {
  return error instanceof BillingError ? error.message : failureMessage(error);
}

/** Only the store that sold a subscription can change, resume or cancel it. */
export function managePage({ source }: Entitlement): string | undefined {
  if (source === 'apple') return 'https://apps.apple.com/account/subscriptions';
  return source === 'google' ? 'https://play.google.com/store/account/subscriptions' : undefined;
}
