import { t } from '@lingui/core/macro';
import type { PlanId } from '@risk-guardian/core/wire';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useAccountId } from '@/api';
import { Banner, Button, Text } from '@/components/ui';
import { billing, describeBillingError, type Offer } from '@/lib/billing';

import { termsText } from './plan-text';
import { applyEntitlement } from './use-subscription';

/** The terms of the chosen plan, with Buy and Restore. Without an offer it only restores. */
export function Checkout({ offer }: { offer: Offer | undefined }): ReactElement {
  const hasAccount = useAccountId() !== undefined;
  const checkout = useMutation({
    mutationFn: (choice: PlanId | 'restore') =>
      choice === 'restore' ? billing.restore() : billing.buy(choice),
    onSuccess(bought) {
      applyEntitlement(bought);
      if (bought.active && !hasAccount) router.push('/connect');
    },
  });
  const isRestoring = checkout.variables === 'restore';
  return (
    <>
      {checkout.error && <Banner tone="danger" message={describeBillingError(checkout.error)} />}
      {checkout.data?.active === false && (
        <Banner tone="danger" message={t`No active subscription was found.`} />
      )}
      {offer && (
        <>
          <Text variant="caption" className="text-center">
            {termsText(offer)}
          </Text>
          <Button
            label={offer.trial ? t`Start free trial` : t`Subscribe`}
            loading={checkout.isPending && !isRestoring}
            disabled={checkout.isPending}
            onPress={() => checkout.mutate(offer.planId)}
          />
        </>
      )}
      <Button
        small
        variant="ghost"
        label={t`Restore purchases`}
        className="-mt-1 -mb-3"
        loading={checkout.isPending && isRestoring}
        disabled={checkout.isPending}
        onPress={() => checkout.mutate('restore')}
      />
    </>
  );
}
