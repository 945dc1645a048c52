import { z } from 'zod';
import { lockout } from '../limits';
import { pendingOrder, position, quote } from '../market';
import { accountView } from './accounts';
import { accountParams } from './endpoint';
import { errorAnswer } from './errors';
import { guardEvent } from './events';
import { figures, nextBlackout } from './guard-view';
import { notification } from './notifications';

/** The handshake's `auth`. A refused token is a `connect_error` whose message is `unauthorized`. */
export const socketAuth = z.object({ token: z.string().max(256) });

/** `sequence` rises by one with each event of a room, whatever its name. After a gap, fetch again. */
const inRoom = { accountId: z.string(), sequence: z.number() };

/** What an account's room hears. Each event but `guardEvent` carries the whole of its subject, never a difference. */
export const accountEvents = {
  /** About four a second at most; the last always arrives. */
  equity: z.object({ ...inRoom, figures }),
  /** The symbols that ticked since the last one, as often as `equity`. */
  quotes: z.object({ ...inRoom, quotes: z.array(quote) }),
  /** A position or pending order came, went or was changed. Prices and profits move in `equity`. */
  position: z.object({ ...inRoom, positions: z.array(position), orders: z.array(pendingOrder) }),
  lockout: z.object({ ...inRoom, lockouts: z.array(lockout) }),
  news: z.object({ ...inRoom, nextBlackout: nextBlackout.nullable() }),
  /** On joining, and when anything else changes: status, protection, rules, warnings, the day. */
  account: z.object({ ...inRoom, account: accountView }),
  /** An auto-close comes again under the same id as its receipt fills. */
  guardEvent: z.object({ ...inRoom, event: guardEvent }),
  /** The room's last event. */
  accountRemoved: z.object(inRoom),
};

export const socketEvents = {
  ...accountEvents,
  /** Needs no room. A notification's id is its number among the user's. */
  notification: z.object({ notification }),
};

export type SocketEventName = keyof typeof socketEvents;
export type AccountEventName = keyof typeof accountEvents;
/** An event as code sees it, after `socketEvents[name].parse`. */
export type SocketEvent<Name extends SocketEventName> = z.output<(typeof socketEvents)[Name]>;

export const roomRequest = accountParams;

/** The number of the room's last event. The next one follows it. */
const joinAnswer = z.union([z.object({ sequence: z.number() }), errorAnswer]);
export type JoinAnswer = z.output<typeof joinAnswer>;

export type ServerToApp = {
  [Name in SocketEventName]: (event: z.input<(typeof socketEvents)[Name]>) => void;
};

/** All that the app can say. Rooms are joined again after each reconnection. */
export interface AppToServer {
  join(request: z.input<typeof roomRequest>, answer?: (answer: JoinAnswer) => void): void;
  leave(request: z.input<typeof roomRequest>): void;
}
