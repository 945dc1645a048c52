import { plural, t } from '@lingui/core/macro';
import type { PlanId } from '@risk-guardian/core/wire';

import type { Offer, TrialLength } from '@/lib/billing';

export function planName(planId: PlanId): string {
  return planId === 'yearly' ? t`Yearly` : t`Monthly`;
}

export function priceText({ planId, price }: Offer): string {
  return planId === 'yearly' ? t`${price} a year` : t`${price} a month`;
}

export function trialText({ count, unit }: TrialLength): string {
  switch (unit) {
    case 'day':
      return plural(count, { one: '# day free', other: '# days free' });
    case 'week':
      return plural(count, { one: '# week free', other: '# weeks free' });
    case 'month':
      return plural(count, { one: '# month free', other: '# months free' });
    case 'year':
      return plural(count, { one: '# year free', other: '# years free' });
  }
}

export function termsText(offer: Offer): string {
  const price = priceText(offer);
  const trial = offer.trial && trialText(offer.trial);
  const cost = trial ? t`${trial}, then ${price}.` : `${price}.`;
  return offer.isSimulated
    ? t`${cost} Billing is simulated here, and no money is taken.`
    : t`${cost} It renews until you cancel in your store account, at least 24 hours before the period ends.`;
}
