import { type Order, type Verdict, isBlock } from '@risk-guardian/core/orders';
import type { Account } from '../account/account';
import { findVerdict } from '../storage/queries';

/** What the trader's requests need of the guard. */
export interface OrderDependencies {
  account: Account;
  /** Has the guard take in what just changed. */
  reconcile(): void;
  /** Requests under way, by the client's id. */
  underWay: Map<string, Promise<Verdict>>;
}

/** A request whose id is already under way shares that one's answer. */
export function once(
  { underWay }: OrderDependencies,
  id: string | undefined,
  work: () => Promise<Verdict>,
): Promise<Verdict> {
  if (id === undefined) return work();
  const running = underWay.get(id) ?? work().finally(() => underWay.delete(id));
  underWay.set(id, running);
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

/** Keeps the answer, for when the same id is sent again. */
export function recordVerdict(
  account: Account,
  { id, sentAt, request }: { id: string | null; sentAt: number; request: unknown },
  verdict: Verdict,
): void {
  if (id !== null) account.recorder.saveOrder({ id, at: sentAt, request, verdict });
}

export function orderText({ side, type, volume, symbol, price }: Order): string {
  return `${side === 'buy' ? 'Buy' : 'Sell'} ${volume} ${symbol}${type === 'market' ? '' : ` ${type} at ${price}`}`;
}

export function logIfBlocked(account: Account, what: string, verdict: Verdict, order?: Order): void {
  if (!isBlock(verdict.reason)) return;
  const { maxAllowedVolume, until } = verdict;
  account.log('blocked', verdict.reason, `${what} was refused. ${verdict.message}`, {
    order,
    maxAllowedVolume,
    until,
  });
}
