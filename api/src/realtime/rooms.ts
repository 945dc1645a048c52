import type { AccountView } from '@risk-guardian/core/wire';
import type { Guards } from '../guard/guards';
import { AccountRoom, type Listener, type RoomServices } from './room';

export interface RoomSources extends Pick<RoomServices, 'realClock' | 'log'> {
  guards: Pick<Guards, 'events' | 'get'>;
  accounts: {
    events: { on(name: 'changed' | 'removed', listener: (accountId: string) => void): unknown };
    view(accountId: string): AccountView | undefined;
  };
}

/** The rooms that somebody is in. A tick on any other account costs one look-up. */
export class Rooms {
  readonly #open = new Map<string, AccountRoom>();
  readonly #services: RoomServices;

  constructor({ realClock, log, guards, accounts }: RoomSources) {
    this.#services = {
      realClock,
      log,
      viewOf: (accountId) => accounts.view(accountId),
      figuresOf: (accountId) => guards.get(accountId)?.figures(),
    };
    guards.events.on('ticked', (guard, quotes) => this.#open.get(guard.account.id)?.ticked(quotes));
    guards.events.on('changed', (guard) => this.#open.get(guard.account.id)?.changed());
    guards.events.on('logged', (guard, event) =>
      this.#open.get(guard.account.id)?.send('guardEvent', { event }),
    );
    accounts.events.on('changed', (accountId) => this.#open.get(accountId)?.changed());
    accounts.events.on('removed', (accountId) => {
      this.#open.get(accountId)?.send('accountRemoved', {});
      this.#shut(accountId);
    });
  }

  /** Returns the number of the room's last event. */
  join(accountId: string, listener: Listener): number {
    const room = this.#open.get(accountId) ?? new AccountRoom(accountId, this.#services);
    this.#open.set(accountId, room);
    return room.admit(listener);
  }

  leave(accountId: string, listener: Listener): void {
    const room = this.#open.get(accountId);
    if (room?.listeners.delete(listener) && room.listeners.size === 0) this.#shut(accountId);
  }

  #shut(accountId: string): void {
    this.#open.get(accountId)?.close();
    this.#open.delete(accountId);
  }
}
