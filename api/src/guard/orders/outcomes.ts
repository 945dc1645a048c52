import { MONITOR_ONLY, type Verdict, guardUnavailable, plainVerdict } from '@risk-guardian/core/orders';
import type { BrokerLink, TradeOutcome } from '../../bridge/bridge';
import type { Account } from '../account/account';

const UNCONFIRMED = plainVerdict(
  'error',
  'unconfirmed',
  'The broker has not confirmed this yet. It will not be sent again; the guard is checking whether it went through.',
);

export function unconfirmed({ maxAllowedVolume }: Verdict): Verdict {
  return { ...UNCONFIRMED, maxAllowedVolume };
}

export function placed(message: string): Verdict {
  return plainVerdict('placed', null, message);
}

export function isVerdict<Other extends object>(answer: Other | Verdict): answer is Verdict {
  return 'result' in answer;
}

/** A way out needs no sync and no quote, only a link and a password that may trade. */
export function linkForExit({ link, broker }: Account): BrokerLink | Verdict {
  if (broker?.mode === 'monitor') return MONITOR_ONLY;
  return link ?? guardUnavailable('this account is not connected. Use MetaTrader.');
}

/** The trader's answer for the broker's reply. Only what the broker itself turned down is called rejected. */
export function verdictOf(outcome: TradeOutcome, onSuccess: Verdict): Verdict {
  if (outcome.status === 'done') return onSuccess;
  if (outcome.status === 'unknown') return unconfirmed(onSuccess);
  if (outcome.cause === 'unreachable')
    return guardUnavailable('the link to your broker is down, so this did not reach it. Use MetaTrader.');
  if (outcome.cause === 'rateLimited')
    return guardUnavailable(
      'the bridge is taking no more requests just now, so this did not reach your broker. Use MetaTrader.',
    );
  const { maxAllowedVolume } = onSuccess;
  return {
    ...plainVerdict('error', 'brokerRejected', `That did not go through. ${outcome.message}`),
    maxAllowedVolume,
  };
}
