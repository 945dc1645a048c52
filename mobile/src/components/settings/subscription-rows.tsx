import { t } from '@lingui/core/macro';
import { endLocalSubscription, type Entitlement } from '@risk-guardian/core/wire';
import { router } from 'expo-router';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { useEntitled, useWrite } from '@/api';
import { planName } from '@/components/paywall/plan-text';
import { applyEntitlement, useEntitlement } from '@/components/paywall/use-subscription';
import { Badge, confirm, Icon, Row, RowGroup, toastFailure } from '@/components/ui';
import { managePage } from '@/lib/billing';
import { formatInstant } from '@/lib/format';

function periodText({ active, isTrial, willRenew, isOnHold, expiresAt }: Entitlement): string | undefined {
  if (isOnHold) return t`On hold in your store`;
  if (expiresAt === null) return undefined;
  const day = formatInstant(expiresAt, 'd MMM yyyy');
  if (!active) return t`Ended ${day}`;
  if (isTrial) return t`Free trial until ${day}`;
  return willRenew ? t`Renews ${day}` : t`Ends ${day}`;
}

export function SubscriptionRows(): ReactElement {
  const entitled = useEntitled();
  const entitlement = useEntitlement().data;
  const plan = entitlement?.planId && planName(entitlement.planId);
  const manageAt = entitlement && managePage(entitlement);
  const otherAccess = entitlement?.source === 'operator' ? t`Granted by the operator` : t`Status`;
  return (
    <RowGroup label={t`Subscription`}>
      <Row
        title={plan ? t`${plan} plan` : otherAccess}
        subtitle={entitlement && periodText(entitlement)}
        trailing={
          <Badge label={entitled ? t`Active` : t`Not active`} tone={entitled ? 'success' : 'warning'} />
        }
      />
      {!entitled && <Row tone="accent" title={t`See plans`} onPress={() => router.navigate('/paywall')} />}
      {entitled && entitlement?.source === 'local' && <EndSimulatedRow isTrial={entitlement.isTrial} />}
      {manageAt && (
        <Row
          title={t`Change or cancel`}
          trailing={<Icon icon={ExternalLink} tone="muted" size={18} />}
          onPress={() => void Linking.openURL(manageAt)}
        />
      )}
    </RowGroup>
  );
}

/** Lets a lapse be tried without waiting a week for one. */
function EndSimulatedRow({ isTrial }: { isTrial: boolean }): ReactElement {
  const ending = useWrite(endLocalSubscription, {
    onSuccess(entitlement) {
      applyEntitlement(entitlement);
      router.navigate('/paywall');
    },
    onError: (error) => toastFailure(t`Not ended`, error),
  });

  async function askToEnd(): Promise<void> {
    const ends = await confirm({
      title: t`End it now?`,
      message: t`Billing is simulated here. You will see what a lapse does, and can subscribe again at no cost.`,
      confirmLabel: t`End now`,
      destructive: true,
    });
    if (ends) ending.mutate({});
  }

  return (
    <Row
      tone="accent"
      title={isTrial ? t`End the trial now` : t`End the subscription now`}
      subtitle={t`Sandbox only`}
      trailing={null}
      disabled={ending.isPending}
      onPress={askToEnd}
    />
  );
}
