import { t } from '@lingui/core/macro';
import { isBlock, type Verdict } from '@risk-guardian/core/orders';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import ShieldX from 'lucide-react-native/icons/shield-x';
import type { ComponentProps, ReactElement } from 'react';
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

/** A banner that is one line high when its text is. */
export function Remark(props: ComponentProps<typeof Banner>): ReactElement {
  return <Banner className="py-2" {...props} />;
}

interface VerdictNoticeProps {
  verdict: Verdict;
  isArmed: boolean;
  /** Names the rule without explaining it, where room is short. */
  isBrief?: boolean;
}

/** What the guard would say to the order as it stands. */
export function VerdictNotice({ verdict, isArmed, isBrief }: VerdictNoticeProps): ReactElement {
  const { reason, message, until, warnings } = verdict;

  if (reason === null) {
    return (
      <>
        <Remark
          tone={isArmed ? 'success' : 'warning'}
          icon={isArmed ? ShieldCheck : ShieldOff}
          message={message}
        />
        {!isBrief &&
          warnings.map((warning) => <Remark key={warning.code} tone="warning" message={warning.message} />)}
      </>
    );
  }
  // A ticket opens without a stop, and should not open in red.
  if (reason === 'stopLoss') return <Remark tone="muted" message={t`Your rules need a stop-loss.`} />;
  if (!isBlock(reason)) return <Remark tone="warning" message={message} />;
  const rule = reasonLabel(verdict);
  return (
    <Remark
      tone="danger"
      icon={ShieldX}
      title={t`Would be refused · ${rule}`}
      message={isBrief ? undefined : message}
    >
      {until !== undefined && !isBrief && <EndsIn until={until} />}
    </Remark>
  );
}
