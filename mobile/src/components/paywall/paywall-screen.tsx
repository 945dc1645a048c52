import { t } from '@lingui/core/macro';
import { getMe, getPartner, listAccounts, type PlanId } from '@risk-guardian/core/wire';
import { Redirect, router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { Linking, View } from 'react-native';

import { useEntitled, useRead } from '@/api';
import { AmountsShown, Banner, Icon, Row, RowGroup, Screen, Skeleton, Text } from '@/components/ui';
import { describeBillingError, managePage } from '@/lib/billing';

import { Checkout } from './checkout';
import { LapseNotice } from './lapse-notice';
import { LapsedAccounts } from './lapsed-accounts';
import { LegalLinks } from './legal-links';
import { PlanOption } from './plan-option';
import { useEntitlement, useOffers } from './use-subscription';

export function PaywallScreen(): ReactElement {
  return useEntitled() ? <Redirect href="/" /> : <Paywall />;
}

function Paywall(): ReactElement {
  const offers = useOffers();
  const entitlement = useEntitlement().data;
  const hasPartner = Boolean(useRead(getPartner, {}).data?.partner);
  const [planId, setPlanId] = useState<PlanId>('yearly');
  const hasLapsed = entitlement !== undefined && !entitlement.active && entitlement.source !== null;
  const heldAt = entitlement?.isOnHold ? managePage(entitlement) : undefined;
  const offered = heldAt ? [] : offers.data;
  const offer = offered?.find((plan) => plan.planId === planId) ?? offered?.[0];

  const checkout = (
    <AmountsShown>
      <Checkout offer={offer} />
    </AmountsShown>
  );

  // After a lapse the buttons scroll with the page, so that they hide no position's Close.
  return (
    <Screen title={t`Choose a plan`} reads={[getMe, listAccounts]} footer={!hasLapsed && checkout}>
      {hasLapsed ? <LapseNotice entitlement={entitlement} /> : <Benefits />}
      <LapsedAccounts />
      {heldAt && (
        <Banner
          message={t`Your store has paused it or could not take the payment. Mend that there, then tap Restore purchases. Buying again would make you pay twice.`}
          action={{ label: t`Open the store`, onPress: () => Linking.openURL(heldAt) }}
        />
      )}
      {!offered && !offers.error && <Skeleton count={2} height={66} />}
      {!offered && offers.error && (
        <Banner
          tone="warning"
          title={t`No plans to show`}
          message={describeBillingError(offers.error)}
          action={{ label: t`Try again`, onPress: () => offers.refetch() }}
        />
      )}
      <AmountsShown>
        <View role="radiogroup" aria-label={t`Plan`} className="gap-2">
          {offered?.map((plan) => (
            <PlanOption
              key={plan.planId}
              offer={plan}
              chosen={plan === offer}
              onPress={() => setPlanId(plan.planId)}
            />
          ))}
        </View>
      </AmountsShown>
      {hasLapsed && <View className="gap-2 pb-2">{checkout}</View>}
      <RowGroup>
        {hasLapsed && <Row icon={Bell} title={t`Alerts`} onPress={() => router.push('/alerts')} />}
        {hasPartner && (
          <Row icon={Users} title={t`Your partner`} onPress={() => router.push('/settings/partner')} />
        )}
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
