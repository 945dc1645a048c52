import { type Verdict, plainVerdict } from '@risk-guardian/core/orders';
import { type Instant, SECOND_MS, big, lotsText } from '@risk-guardian/core/values';
import type { TradeOutcome } from '../../bridge/bridge';
import type { Account, BrokerState } from '../account/account';
import type { Feed } from '../account/feed';
import type { EntryIntent, ExitIntent, Intent } from '../state/intents';
import { findAtBroker, hasLookAlike } from './matching';
import { unconfirmed, verdictOf } from './outcomes';
import { recordVerdict } from './requests';

const FIRST_READ_AFTER_MS = SECOND_MS;
/** Longer than the bridge's own deadline, so a request that a later read does not show was never executed. */
const GIVE_UP_AFTER_MS = 8 * SECOND_MS;

const NOT_FOUND = 'The broker did not answer, and shows no sign of this.';
const NEVER_ARRIVED = plainVerdict('error', 'brokerRejected', `${NOT_FOUND} Nothing was traded.`);
const ONLY_A_LOOK_ALIKE = plainVerdict(
  'error',
  'brokerRejected',
  `${NOT_FOUND} It does show a similar trade from that moment, so check your positions before you send this again.`,
);

/** From now until it is closed, the intent holds its slot and risk, and its id answers "unconfirmed". */
export function openIntent(account: Account, intent: Intent): void {
  account.state.intents.add(intent);
  recordVerdict(account, intent, unconfirmed(intent.placed));
}

export function closeIntent(account: Account, intent: Intent, verdict: Verdict): Verdict {
  account.state.intents.remove(intent);
  recordVerdict(account, intent, verdict);
  return verdict;
}

/** Takes the broker's reply and gives the trader's answer. If the stream has settled the intent first, that outcome stands. */
export function takeReply(account: Account, intent: Intent, outcome: TradeOutcome): Verdict {
  const { intents } = account.state;
  if (outcome.status === 'refused') return closeIntent(account, intent, verdictOf(outcome, intent.placed));
  if (intents.all.includes(intent)) {
    intents.update(intent, { reply: outcome.status });
    if (outcome.status === 'done') {
      if (intent.kind === 'entry' && outcome.orderId !== null)
        intents.claimOrder(intent, outcome.orderId, account.broker?.orders ?? []);
      recordVerdict(account, intent, intent.placed);
    }
  }
  return intent.reply === 'done' ? intent.placed : unconfirmed(intent.placed);
}

/** Claims what the stream shows of an order, and tells whether that is all of it. */
function claimEntry(account: Account, broker: BrokerState, intent: EntryIntent): boolean {
  const { intents } = account.state;
  const found = findAtBroker(account, broker, intent);
  if (!found) return false;
  intents.claimOrder(intent, found.orderId, broker.orders);
  if (broker.orders.some(({ id }) => id === found.orderId)) return true;
  intents.update(intent, { filled: found.volume });
  return big(found.volume).gte(intent.request.volume);
}

function isExitShown({ positions }: BrokerState, intent: ExitIntent): boolean {
  const position = positions.find(({ id, side }) => id === intent.positionId && side === intent.side);
  return !position || big(position.volume).lte(intent.volumeAfter);
}

/** The answer for a request that the broker shows only in part, or not at all, once the deadline has passed. */
function verdictAtGivingUp(account: Account, broker: BrokerState, intent: Intent): Verdict {
  if (intent.kind === 'entry' && intent.filled !== '0') {
    const { filled, request } = intent;
    const message = `The broker filled only ${filled} of ${lotsText(request.volume)} of ${request.symbol}.`;
    return { ...intent.placed, volume: filled, message };
  }
  if (intent.reply === 'done') return intent.placed;
  return intent.kind === 'entry' && hasLookAlike(account, broker, intent) ? ONLY_A_LOOK_ALIKE : NEVER_ARRIVED;
}

/** Settles what was sent by what the broker shows, and returns when to look again. */
export function settleIntents(account: Account, broker: BrokerState, feed: Feed, now: Instant): Instant {
  const { intents } = account.state;
  let recheckAt = Infinity;
  for (const intent of intents.all) {
    if (intent.kind === 'entry' ? claimEntry(account, broker, intent) : isExitShown(broker, intent)) {
      intents.update(intent, { reply: 'done' });
      closeIntent(account, intent, intent.placed);
      continue;
    }
    if (intent.reply === 'awaited') continue;
    const giveUpAt = intent.sentAt + GIVE_UP_AFTER_MS;
    if (feed.readAt >= giveUpAt) {
      closeIntent(account, intent, verdictAtGivingUp(account, broker, intent));
      continue;
    }
    const firstReadAt = intent.sentAt + FIRST_READ_AFTER_MS;
    const readDueAt = feed.readAt < firstReadAt ? firstReadAt : giveUpAt;
    if (now >= readDueAt) feed.askForRead();
    recheckAt = Math.min(recheckAt, now >= readDueAt ? now + SECOND_MS : readDueAt);
  }
  return recheckAt;
}
