import type { EventKind } from '@risk-guardian/core/wire';

export interface GuardTables {
  /** JSON. Rules and state are written apart, so that neither write undoes the other. */
  guards: { account_id: string; rules: string; state: string | null; history: string | null };
  /** Stretches of 30 s or more that the guard did not watch. `until_at` is null while one lasts. */
  unwatched: { account_id: string; from_at: number; until_at: number | null };
  /** One row: when the server was last running. */
  heartbeat: { id: number; at: number };
  /** Each closing deal of a trade, open or closed, in order. */
  trade_closes: {
    account_id: string;
    trade_id: string;
    part: number;
    at: number;
    volume: string;
    price: string;
    net: string;
  };
  /** Every order and partial close by the client's id, with its latest verdict as JSON. */
  orders: { account_id: string; id: string; at: number; request: string; verdict: string };
  /** `serial` rises within an account, and orders events of one instant. `detail` is JSON. */
  guard_events: {
    account_id: string;
    serial: number;
    kind: EventKind;
    reason: string;
    message: string;
    detail: string;
    at: number;
  };
  /** Open trades too, with `close_at` null. */
  trades: {
    account_id: string;
    id: string;
    ticket: string;
    symbol: string;
    side: 'buy' | 'sell';
    volume: string;
    open_at: number;
    close_at: number | null;
    open_price: string;
    close_price: string | null;
    sl: string | null;
    tp: string | null;
    profit: string;
    commission: string;
    swap: string;
    net: string;
  };
}
