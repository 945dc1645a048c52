import type { Quote } from '@risk-guardian/core/market';
import {
  type AccountEventName,
  accountEvents,
  type AccountView,
  type Figures,
  figures,
  type SocketEvent,
} from '@risk-guardian/core/wire';
import type { Logger } from 'pino';
import { z } from 'zod';
import type { Cancel, Clock } from '../time/clock';

/** A phone gains nothing from more than four updates a second. */
const UPDATE_GAP_MS = 250;

const SENT_APART = new Set([...Object.keys(figures.shape), 'orders', 'lockouts', 'nextBlackout']);

type Content<Name extends AccountEventName> = Omit<SocketEvent<Name>, 'accountId' | 'sequence'>;
type Subject = 'account' | 'position' | 'lockout' | 'news';

export interface RoomServices {
  /** Runs also where the guard's clock stands still. */
  realClock: Clock;
  log: Logger;
  viewOf(accountId: string): AccountView | undefined;
  figuresOf(accountId: string): Figures | undefined;
}

export interface Listener {
  emit(name: string, event: unknown): unknown;
}

/** Each subject without what moves with prices, so that a tick alone changes none. */
function outlinesOf(view: AccountView): Record<Subject, string> {
  const held = view.positions.map(({ id, volume, openPrice, sl, tp }) => [id, volume, openPrice, sl, tp]);
  return {
    account: JSON.stringify(Object.entries(view).filter(([field]) => !SENT_APART.has(field))),
    position: JSON.stringify([held, view.orders]),
    lockout: JSON.stringify(view.lockouts),
    news: JSON.stringify(view.nextBlackout),
  };
}

/** Tells one account's listeners what has changed, numbered and thinned. It exists only while somebody listens. */
export class AccountRoom {
  readonly listeners = new Set<Listener>();
  readonly #accountId: string;
  readonly #services: RoomServices;
  readonly #quotes = new Map<string, Quote>();
  #outlines: Record<Subject, string> | undefined;
  #sequence = 0;
  #blackoutEndsAt = Infinity;
  #hasChanged = false;
  #mustSendAccount = false;
  #updatedAtMs = -Infinity;
  #cancelUpdate: Cancel | undefined;

  constructor(accountId: string, services: RoomServices) {
    this.#accountId = accountId;
    this.#services = services;
  }

  /** Returns the number of the last event. */
  admit(listener: Listener): number {
    this.listeners.add(listener);
    this.#mustSendAccount = true;
    this.changed();
    return this.#sequence;
  }

  /** On the tick's path, so it only takes note. */
  ticked(quotes: readonly Quote[]): void {
    for (const quote of quotes) this.#quotes.set(quote.symbol, quote);
    this.#updateSoon();
  }

  changed(): void {
    // Two changes may cancel out, and a phone may have fetched the account between them.
    this.#mustSendAccount ||= this.#hasChanged;
    this.#hasChanged = true;
    this.#updateSoon();
  }

  send<Name extends AccountEventName>(name: Name, content: Content<Name>): void {
    const schema: z.ZodType = accountEvents[name];
    try {
      // An event that cannot be sent still takes its number, and the gap makes the app fetch again.
      const event = z.encode(schema, { accountId: this.#accountId, sequence: ++this.#sequence, ...content });
      for (const listener of this.listeners) listener.emit(name, event);
    } catch (error) {
      this.#services.log.error(
        { err: error, accountId: this.#accountId, name },
        'A socket event was not sent',
      );
    }
  }

  close(): void {
    this.#cancelUpdate?.();
  }

  #updateSoon(): void {
    if (this.#cancelUpdate) return;
    const { realClock, log } = this.#services;
    const waitMs = Math.max(0, this.#updatedAtMs + UPDATE_GAP_MS - realClock.stopwatchMs());
    this.#cancelUpdate = realClock.after(waitMs, () => {
      this.#cancelUpdate = undefined;
      this.#updatedAtMs = realClock.stopwatchMs();
      try {
        this.#update();
      } catch (error) {
        log.error({ err: error, accountId: this.#accountId }, 'An account’s room was not updated');
      }
    });
  }

  #update(): void {
    const view = this.#hasChanged ? this.#services.viewOf(this.#accountId) : undefined;
    if (view) this.#sendChanges(view);
    if (this.#quotes.size > 0) this.send('quotes', { quotes: [...this.#quotes.values()] });
    this.#quotes.clear();
    const latest = view ?? this.#services.figuresOf(this.#accountId);
    if (latest) this.send('equity', { figures: latest });
    // Nothing happens in the guard when a blackout ends.
    if (latest && latest.serverTime > this.#blackoutEndsAt) this.changed();
  }

  #sendChanges(view: AccountView): void {
    const outlines = outlinesOf(view);
    const before = this.#outlines ?? outlines;
    if (this.#mustSendAccount || outlines.account !== before.account) this.send('account', { account: view });
    if (outlines.position !== before.position)
      this.send('position', { positions: view.positions, orders: view.orders });
    if (outlines.lockout !== before.lockout) this.send('lockout', { lockouts: view.lockouts });
    if (outlines.news !== before.news) this.send('news', { nextBlackout: view.nextBlackout });
    this.#outlines = outlines;
    this.#blackoutEndsAt = view.nextBlackout?.until ?? Infinity;
    this.#hasChanged = false;
    this.#mustSendAccount = false;
  }
}
