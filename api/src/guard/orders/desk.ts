import { type Verdict, plainVerdict } from '@risk-guardian/core/orders';
import type { TradeOutcome } from '../../bridge/bridge';
import type { Account } from '../account/account';
import { findVerdict } from '../storage/queries';
import type { Intent } from '../state/intents';
import { UNCONFIRMED, closeIntent, recordVerdict } from './intents';

/** What the trader's requests need of the guard. */
export interface Desk {
  account: Account;
  /** Has the guard look at what just changed. */
  reconcile(): void;
  /** Requests under way, by the client's id. */
  working: Map<string, Promise<Verdict>>;
}

/** A request whose id is already under way shares that one's answer. */
export function once(
  { working }: Desk,
  id: string | undefined,
  work: () => Promise<Verdict>,
): Promise<Verdict> {
  if (id === undefined) return work();
  const running = working.get(id) ?? work().finally(() => working.delete(id));
  working.set(id, running);
  return running;
}

/** The current outcome of the request that had this id before. It rejects when the database cannot say. */
export async function earlierVerdict(
  { recorder, services, identity }: Account,
  id: string,
): Promise<Verdict | null> {
  const unwritten = recorder.unwrittenVerdict(id);
  if (unwritten) return unwritten;
  const stored = await findVerdict(services.db, identity.id, id);
  return recorder.unwrittenVerdict(id) ?? stored;
}

export function verdictOf(outcome: TradeOutcome, placed: Verdict): Verdict {
  if (outcome.status === 'done') return placed;
  if (outcome.status === 'unknown') return UNCONFIRMED;
  return {
    ...placed,
    ...plainVerdict('error', 'brokerRejected', `That did not go through. ${outcome.message}`),
    maxAllowedVolume: placed.maxAllowedVolume,
  };
}

/** Takes the broker's reply to an intent. The stream may have settled it first, and the stream knows better. */
export function answerIntent({ account, reconcile }: Desk, intent: Intent, outcome: TradeOutcome): Verdict {
  const isOpen = (): boolean => account.state.intents.all.includes(intent);
  if (outcome.status === 'refused') {
    const verdict = verdictOf(outcome, intent.placed);
    closeIntent(account, intent, verdict);
    reconcile();
    return verdict;
  }
  if (isOpen()) {
    account.state.intents.update(intent, { reply: outcome.status });
    if (outcome.status === 'done') {
      if (intent.kind === 'entry' && outcome.orderId !== null)
        account.state.intents.claimOrder(intent, outcome.orderId, account.broker?.orders ?? []);
      recordVerdict(account, intent, intent.placed);
    }
    reconcile();
  }
  return intent.reply === 'done' ? intent.placed : UNCONFIRMED;
}
