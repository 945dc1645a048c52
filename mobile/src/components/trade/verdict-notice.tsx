import { t } from '@lingui/core/macro';
import { isBlock, type Verdict } from '@risk-guardian/core/orders';
import type { Decimal } from '@risk-guardian/core/values';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import ShieldX from 'lucide-react-native/icons/shield-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner, Button, Countdown, Text } from '@/components/ui';
import { sizeOnOffer } from '@/lib/trade/draft';
import { reasonLabel } from '@/lib/trade/labels';
import { formatLots } from '@/lib/trade/levels';

import { editDraft } from './ticket-state';

export function OfferButton({ volume, small }: { volume: Decimal; small?: boolean }): ReactElement {
  const lots = formatLots(volume);
  return (
    <Button
      small={small}
      label={t`Use ${lots} lots`}
      onPress={() => editDraft({ size: { by: 'lots', text: lots } })}
    />
  );
}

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
  const offered = sizeOnOffer(verdict);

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
  if (!isBlock(reason)) return <Banner tone="warning" title={rule} message={message} />;
  return (
    <Banner tone="danger" icon={ShieldX} title={t`Would be refused · ${rule}`} message={message}>
      {offered ? <OfferButton small volume={offered} /> : until !== undefined && <EndsIn until={until} />}
    </Banner>
  );
}
