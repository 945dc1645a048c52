import { t } from '@lingui/core/macro';
import type { AccountView } from '@risk-guardian/core/wire';
import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Newspaper from 'lucide-react-native/icons/newspaper';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';

import { LinkRow } from '@/components/connect/link-row';
import { Badge, Countdown, Row, RowGroup } from '@/components/ui';
import { formatDateTime, formatTime } from '@/lib/format';
import { useServerNow } from '@/lib/server-clock';

export function TodayRows({ account }: { account: AccountView }): ReactElement {
  const { tradesToday, resetsAt } = account;
  const most = account.rules.maxTradesPerDay;
  return (
    <RowGroup>
      <Row
        icon={ArrowLeftRight}
        title={t`Trades today`}
        value={most === null ? String(tradesToday) : t`${tradesToday} of ${most}`}
      />
      <BlackoutRow account={account} />
      <Row
        icon={RotateCcw}
        title={t`Daily reset`}
        subtitle={formatDateTime(resetsAt)}
        trailing={<Countdown until={resetsAt} tone="muted" />}
      />
      <LinkRow account={account} icon={RadioTower} onPress={() => router.push('/connection')} />
    </RowGroup>
  );
}

function BlackoutRow({ account: { nextBlackout, warnings, rules } }: { account: AccountView }): ReactElement {
  const now = useServerNow();
  const row = { icon: Newspaper, title: t`News blackout` };
  if (nextBlackout) {
    const { event, from, until } = nextBlackout;
    return (
      <Row
        {...row}
        subtitle={`${event.currency} ${event.title}\n${formatDateTime(from)}–${formatTime(until)}`}
        trailing={from <= now && now <= until ? <Badge label={t`Now`} tone="warning" /> : null}
      />
    );
  }
  const unknown = warnings.find(({ code }) => code === 'newsUnknown');
  if (unknown) {
    return <Row {...row} subtitle={unknown.message} trailing={<Badge label={t`Unknown`} tone="warning" />} />;
  }
  return <Row {...row} value={rules.newsBlackoutMinutes ? t`None ahead` : t`Off`} />;
}
