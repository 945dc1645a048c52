import { t } from '@lingui/core/macro';
import { isBlock, type Verdict } from '@risk-guardian/core/orders';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import ShieldX from 'lucide-react-native/icons/shield-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner, Countdown, Text } from '@/components/ui';
import { reasonLabel } from '@/lib/trade/labels';

export function EndsIn({ until }: { until: number }): ReactElement {
  return (
    <View className="flex-row gap-1">
      <Text variant="small">{t`Ends in`}</Text>
      <Countdown until={until} variant="small" className="font-semibold" />
    </View>
  );
}

/** What the guard would say to the order as it stands. */
export function VerdictNotice({ verdict, isArmed }: { verdict: Verdict; isArmed: boolean }): ReactElement {
  const { reason, message, until, warnings } = verdict;
  const rule = reasonLabel(verdict);

  if (reason === null) {
    return (
      <>
        <Banner
          tone={isArmed ? 'success' : 'warning'}
          icon={isArmed ? ShieldCheck : ShieldOff}
          message={message}
        />
        {warnings.map((warning) => (
          <Banner key={warning.code} tone="warning" message={warning.message} />
        ))}
      </>
    );
  }
  // A ticket opens without a stop, and should not open in red.
  if (reason === 'stopLoss')
    return <Banner tone="muted" message={t`Your rules refuse this without a stop-loss.`} />;
  if (!isBlock(reason)) return <Banner tone="warning" title={rule} message={message} />;
  return (
    <Banner tone="danger" icon={ShieldX} title={t`Would be refused · ${rule}`} message={message}>
      {until !== undefined && <EndsIn until={until} />}
    </Banner>
  );
}
