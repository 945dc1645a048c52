import type { Decimal } from '@risk-guardian/core/values';
import { type PlanId, planId } from '@risk-guardian/core/wire';

export const LOCAL_TRIAL_DAYS = 7;
export const LOCAL_CURRENCY = 'USD';

/** The stores hold their own prices and trials; `localPrice` is only shown by local billing. */
export const PLANS: Record<PlanId, { productId: string; months: number; localPrice: Decimal }> = {
  monthly: { productId: 'risk_guardian_monthly', months: 1, localPrice: '19.99' },
  yearly: { productId: 'risk_guardian_yearly', months: 12, localPrice: '149.99' },
};

export function planOfProduct(productId: string | null | undefined): PlanId | undefined {
  return planId.options.find((id) => PLANS[id].productId === productId);
}
