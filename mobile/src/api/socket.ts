import {
  socketEvents,
  type AppToServer,
  type ServerToApp,
  type SocketEvent,
  type SocketEventName,
} from '@risk-guardian/core/wire';
import { io, type Socket } from 'socket.io-client';

import { serverAddress } from './server-address';

const FIRST_BACKOFF_MS = 500;
const LONGEST_BACKOFF_MS = 8000;

/** An event with its name, so that a `switch` narrows it. */
export type Heard = { [Name in SocketEventName]: { name: Name } & SocketEvent<Name> }[SocketEventName];

export interface SocketListener {
  onEvent(event: Heard): void;
  /** Events were lost, so everything must be read again. */
  onGap(): void;
  onLink(isUp: boolean): void;
  onUnauthorized(): void;
}

export interface LiveLink {
  /** Hears this account's room, and no other. */
  follow(accountId: string | undefined): void;
  close(): void;
}

export function openLink(token: string, listener: SocketListener): LiveLink {
  const socket: Socket<ServerToApp, AppToServer> = io(serverAddress, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    timeout: 5000,
    reconnectionDelay: FIRST_BACKOFF_MS,
    reconnectionDelayMax: LONGEST_BACKOFF_MS,
  });
  let followed: string | undefined;
  let lastSequence: number | undefined;
  let wasDown = false;
  let backoffMs = FIRST_BACKOFF_MS;
  let retry: ReturnType<typeof setTimeout> | undefined;

  function join(): void {
    lastSequence = undefined;
    if (followed !== undefined && socket.connected) socket.emit('join', { accountId: followed });
  }

  function hear(event: Heard): void {
    if (event.name !== 'notification') {
      if (event.accountId !== followed) return;
      if (lastSequence !== undefined && event.sequence !== lastSequence + 1) listener.onGap();
      lastSequence = event.sequence;
    }
    listener.onEvent(event);
  }

  function goDown(): void {
    wasDown = true;
    listener.onLink(false);
    // The library retries a lost link by itself, but not one that the server refused or ended.
    if (socket.active) return;
    retry = setTimeout(() => socket.connect(), backoffMs);
    backoffMs = Math.min(2 * backoffMs, LONGEST_BACKOFF_MS);
  }

  for (const name of Object.keys(socketEvents) as SocketEventName[]) {
    socket.on(name, (payload: unknown) => hear({ name, ...socketEvents[name].parse(payload) } as Heard));
  }
  socket.on('connect', () => {
    join();
    listener.onLink(true);
    if (wasDown) listener.onGap();
  });
  socket.on('disconnect', goDown);
  socket.on('connect_error', (error) =>
    error.message === 'unauthorized' ? listener.onUnauthorized() : goDown(),
  );

  return {
    follow(accountId) {
      if (followed !== undefined && socket.connected) socket.emit('leave', { accountId: followed });
      followed = accountId;
      join();
    },
    close() {
      clearTimeout(retry);
      socket.removeAllListeners();
      socket.disconnect();
    },
  };
}
