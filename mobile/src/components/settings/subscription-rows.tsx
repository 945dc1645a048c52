import { t } from '@lingui/core/macro';
import type { Entitlement } from '@risk-guardian/core/wire';
import { router } from 'expo-router';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { useEntitled } from '@/api';
import { planName } from '@/components/paywall/plan-text';
import { useEntitlement } from '@/components/paywall/use-subscription';
import { Badge, Icon, Row, RowGroup } from '@/components/ui';
import { formatInstant } from '@/lib/format';

/** Only the store that sold a subscription can change or cancel it. */
const MANAGE_AT: Record<string, string> = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

function periodText({ active, isTrial, willRenew, expiresAt }: Entitlement): string | undefined {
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
  const manageAt = entitlement?.source && MANAGE_AT[entitlement.source];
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
