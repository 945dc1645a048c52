import { t } from '@lingui/core/macro';
import type { PlanId } from '@risk-guardian/core/wire';
import { useMutation } from '@tanstack/react-query';
import { Redirect, router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useAccountId, useEntitled } from '@/api';
import { Banner, Button, Icon, Row, RowGroup, Screen, Skeleton, Text } from '@/components/ui';
import { billing, describeBillingError } from '@/lib/billing';

import { LapseNotice } from './lapse-notice';
import { LegalLinks } from './legal-links';
import { PlanOption } from './plan-option';
import { termsText } from './plan-text';
import { StillOpen } from './still-open';
import { applyEntitlement, useEntitlement, useOffers } from './use-subscription';

export function PaywallScreen(): ReactElement {
  return useEntitled() ? <Redirect href="/" /> : <Paywall />;
}

function Paywall(): ReactElement {
  const offers = useOffers();
  const entitlement = useEntitlement().data;
  const hasAccount = useAccountId() !== undefined;
  const [planId, setPlanId] = useState<PlanId>('yearly');
  const offer = offers.data?.find((offered) => offered.planId === planId) ?? offers.data?.[0];
  const hasLapsed = entitlement !== undefined && !entitlement.active && entitlement.source !== null;

  const checkout = useMutation({
    mutationFn: (choice: PlanId | 'restore') =>
      choice === 'restore' ? billing.restore() : billing.buy(choice),
    onSuccess(bought) {
      applyEntitlement(bought);
      if (bought.active && !hasAccount) router.push('/connect');
    },
  });
  const isRestoring = checkout.variables === 'restore';

  const purchase = (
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

  // After a lapse the buttons scroll with the page, so that they hide no position's Close.
  return (
    <Screen title={t`Choose a plan`} footer={!hasLapsed && purchase}>
      {hasLapsed ? <LapseNotice protectionEndsBy={entitlement.protectionEndsBy} /> : <Benefits />}
      <StillOpen />
      {offers.isPending && <Skeleton count={2} height={66} />}
      {offers.error && !offers.data && (
        <Banner
          tone="warning"
          title={t`No plans to show`}
          message={describeBillingError(offers.error)}
          action={{ label: t`Try again`, onPress: () => void offers.refetch() }}
        />
      )}
      <View role="radiogroup" aria-label={t`Plan`} className="gap-2">
        {offers.data?.map((offered) => (
          <PlanOption
            key={offered.planId}
            offer={offered}
            chosen={offered === offer}
            disabled={checkout.isPending}
            onPress={() => setPlanId(offered.planId)}
          />
        ))}
      </View>
      {hasLapsed && <View className="gap-2 pb-2">{purchase}</View>}
      <RowGroup>
        <Row icon={Play} title={t`Watch demo`} onPress={() => router.push('/demo')} />
        <Row icon={Settings} title={t`Settings`} onPress={() => router.navigate('/settings')} />
      </RowGroup>
      <LegalLinks />
    </Screen>
  );
}

function Benefits(): ReactElement {
  const benefits = [
    t`Orders checked against your rules`,
    t`Auto-close ahead of your firm’s limits`,
    t`Coach, journal and discipline reports`,
  ];
  return (
    <View className="gap-1.5 pb-1">
      {benefits.map((benefit) => (
        <View key={benefit} className="flex-row items-center gap-2">
          <Icon icon={Check} tone="accent" size={18} />
          <Text variant="small" className="flex-1">
            {benefit}
          </Text>
        </View>
      ))}
    </View>
  );
}
