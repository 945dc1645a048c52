import { t } from '@lingui/core/macro';
import { eventsText, type Blackout } from '@risk-guardian/core/schedule';
import type { NextClose } from '@risk-guardian/core/wire';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Newspaper from 'lucide-react-native/icons/newspaper';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';

import { Badge, Countdown, Row, RowGroup } from '@/components/ui';
import { formatDateTime, formatTime } from '@/lib/format';
import { useServerNow } from '@/lib/server-clock';

interface ComingUpProps {
  nextClose: NextClose | null;
  blackouts: Blackout[];
  hasBlackoutRule: boolean;
  isCalendarKnown: boolean;
  resetsAt: number;
}

function closeReason({ reason }: NextClose): string {
  switch (reason) {
    case 'news':
      return t`Before the news`;
    case 'marketBreak':
      return t`Before the market’s break`;
    case 'resetRisk':
      return t`Before the reset raises the floor`;
  }
}

export function ComingUp({
  nextClose,
  blackouts,
  hasBlackoutRule,
  isCalendarKnown,
  resetsAt,
}: ComingUpProps): ReactElement {
  const now = useServerNow();
  const ahead = blackouts.filter(({ until }) => until >= now);
  const symbols = nextClose?.symbols.join(', ') ?? '';
  return (
    <RowGroup label={t`Coming up`}>
      {nextClose && (
        <Row
          icon={AlarmClock}
          tone="warning"
          title={t`The guard closes ${symbols}`}
          subtitle={`${closeReason(nextClose)}\n${formatDateTime(nextClose.at)}`}
          trailing={<Countdown until={nextClose.at} tone="warning" className="font-semibold" />}
        />
      )}
      {ahead.map(({ from, until, events }) => (
        <Row
          key={from}
          icon={Newspaper}
          title={`${formatDateTime(from)}–${formatTime(until)}`}
          subtitle={t`Blackout: ${eventsText(events)}`}
          trailing={from <= now && <Badge label={t`Now`} tone="warning" />}
        />
      ))}
      {ahead.length === 0 && (
        <Row
          icon={Newspaper}
          title={t`News blackout`}
          subtitle={hasBlackoutRule && isCalendarKnown ? t`None today or tomorrow` : undefined}
          value={hasBlackoutRule ? undefined : t`Off`}
          trailing={hasBlackoutRule && !isCalendarKnown && <Badge label={t`Unknown`} tone="warning" />}
        />
      )}
      <Row
        icon={RotateCcw}
        title={t`Daily reset`}
        subtitle={formatDateTime(resetsAt)}
        trailing={<Countdown until={resetsAt} tone="muted" />}
      />
    </RowGroup>
  );
}
