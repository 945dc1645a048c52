import { z } from 'zod';
import { type ResetClock, tradingDayFinder } from '../limits';
import { type Deal, dealNet, isPnl } from '../market';
import { type Big, type Instant, big, decimal, greatest, least, sum } from '../values';

const day = z.object({ startsAt: z.number(), resetsAt: z.number(), net: decimal, hasEntry: z.boolean() });
export type HistoryDay = z.output<typeof day>;

const transfer = z.object({ at: z.number(), kind: z.enum(['cash', 'adjustment']), amount: decimal });
export type Transfer = z.output<typeof transfer>;

/** A summary of an account's deals: enough for passing, payouts and the balance curve. */
export const accountHistory = z.object({
  /** The clock by which `days` were cut. */
  clock: z.object({ resetTimezone: z.string(), resetTime: z.string() }),
  /** This phase's days with an entry or any closed P&L, oldest first. */
  days: z.array(day),
  /** Of every phase, oldest first. */
  transfers: z.array(transfer),
  /** When the trader went on to this phase on the same login; null for the account's first. */
  phaseStartedAt: z.number().nullable(),
  /** The broker's deals did not add up to the balance. */
  isCutShort: z.boolean(),
});
export type AccountHistory = Readonly<z.output<typeof accountHistory>>;

export function emptyHistory({ resetTimezone, resetTime }: ResetClock): AccountHistory {
  return {
    clock: { resetTimezone, resetTime },
    days: [],
    transfers: [],
    phaseStartedAt: null,
    isCutShort: false,
  };
}

export function isInPhase({ phaseStartedAt }: AccountHistory, at: Instant): boolean {
  return phaseStartedAt === null || at > phaseStartedAt;
}

export function transfersOf(deals: readonly Deal[]): Transfer[] {
  return deals.flatMap((deal) =>
    deal.kind === 'cash' || deal.kind === 'adjustment'
      ? [{ at: deal.at, kind: deal.kind, amount: dealNet(deal).toFixed() }]
      : [],
  );
}

/** Puts `later` after `days`. A day that lies in both becomes one. */
export function joinDays(days: readonly HistoryDay[], later: readonly HistoryDay[]): HistoryDay[] {
  const joined = [...days];
  for (const next of later) {
    const last = joined.at(-1);
    if (last?.startsAt !== next.startsAt) joined.push(next);
    else {
      const net = sum([last.net, next.net]).toFixed();
      joined[joined.length - 1] = { ...last, net, hasEntry: last.hasEntry || next.hasEntry };
    }
  }
  return joined;
}

/** `deals` are oldest first, and later than all that `history` holds. */
export function withDeals(history: AccountHistory, deals: readonly Deal[]): AccountHistory {
  const dayAt = tradingDayFinder(history.clock);
  const parts = deals
    .filter((deal) => isPnl(deal) && isInPhase(history, deal.at))
    .map((deal): HistoryDay => {
      const { startsAt, resetsAt } = dayAt(deal.at);
      const hasEntry = deal.kind === 'trade' && deal.entry !== 'out' && deal.previousPositionId === null;
      return { startsAt, resetsAt, net: dealNet(deal).toFixed(), hasEntry };
    });
  const transfers = [...history.transfers, ...transfersOf(deals)];
  return { ...history, days: joinDays(history.days, parts), transfers };
}

/**
 * The balance over the start balance, less what was deposited on top of it. Where history was cut short, the first
 * deposit in sight is not the account's first.
 */
export function profitOverStart(
  balance: Big,
  start: Big,
  transfers: readonly Transfer[],
  isCutShort: boolean,
): Big {
  const deposits = transfers.filter(({ kind, amount }) => kind === 'cash' && Number(amount) > 0);
  const [first, ...topUps] = [...(isCutShort ? [start] : []), ...deposits.map(({ amount }) => big(amount))];
  const paidIn = least(first ?? start, start).plus(sum(topUps));
  return balance.minus(greatest(start, paidIn));
}
