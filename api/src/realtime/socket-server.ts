import { SECOND_MS } from '@risk-guardian/core/values';
import {
  type JoinAnswer,
  type Notification,
  roomRequest,
  socketAuth,
  socketEvents,
} from '@risk-guardian/core/wire';
import type { FastifyInstance } from 'fastify';
import { Server, type ServerOptions, type Socket } from 'socket.io';
import { z } from 'zod';
import type { Caller } from '../http/access';
import type { Clock } from '../time/clock';
import { Rooms, type RoomSources } from './rooms';

/** The app sends nothing longer than a token or an account's id. */
const LARGEST_MESSAGE_BYTES = 4096;
const SOCKETS_A_USER = 20;
const MESSAGE_LIMIT = { max: 100, windowMs: 10 * SECOND_MS };
const SIGN_IN_WITHIN_MS = 10 * SECOND_MS;

interface SocketServices extends RoomSources {
  sessions: { events: { on(name: 'signedOut', listener: (sessionId: string) => void): unknown } };
  outbox: {
    events: { on(name: 'notified', listener: (userId: string, sent: Notification) => void): unknown };
  };
  /** The web origins that may connect besides our own. */
  corsOrigins: readonly (string | RegExp)[];
}

const userGroup = (userId: string): string => `user ${userId}`;
const sessionGroup = (sessionId: string): string => `session ${sessionId}`;

/** Serves Socket.IO beside the API, under the same sessions and ownership. Nothing a client says changes any data. */
export function registerSocket(app: FastifyInstance, services: SocketServices): void {
  const rooms = new Rooms(services);
  const options: Partial<ServerOptions> = {
    serveClient: false,
    maxHttpBufferSize: LARGEST_MESSAGE_BYTES,
    connectTimeout: SIGN_IN_WITHIN_MS,
    cors: { origin: [...services.corsOrigins] },
  };
  const io = new Server(app.server, options);

  const callerOf = (socket: Socket): Caller | undefined => {
    const auth = socketAuth.safeParse(socket.handshake.auth);
    return auth.success ? app.access.sessionOf(auth.data.token) : undefined;
  };

  io.use((socket, next) => next(callerOf(socket) ? undefined : new Error('unauthorized')));
  io.on('connection', (socket) => {
    // Asked again, since the session may have ended since the handshake.
    const caller = callerOf(socket);
    if (!caller) {
      socket.disconnect(true);
      return;
    }
    const others = [...(io.sockets.adapter.rooms.get(userGroup(caller.userId)) ?? [])];
    // The oldest is the likeliest to be a phone that left without a word.
    if (others.length >= SOCKETS_A_USER) io.in(others.slice(0, 1)).disconnectSockets(true);
    void socket.join([userGroup(caller.userId), sessionGroup(caller.sessionId)]);
    limitMessages(socket, services.realClock);
    serveRooms(socket, rooms, (accountId) => app.access.ownsAccount(caller.userId, accountId));
  });

  services.sessions.events.on('signedOut', (sessionId) =>
    io.in(sessionGroup(sessionId)).disconnectSockets(true),
  );
  services.outbox.events.on('notified', (userId, notification) => {
    io.to(userGroup(userId)).emit('notification', z.encode(socketEvents.notification, { notification }));
  });

  // Closing only the transports lets the HTTP server stop, and leaves the apps trying to reconnect.
  app.addHook('preClose', (done) => {
    io.engine.close();
    done();
  });
}

/** The API's rate limits do not see socket messages. */
function limitMessages(socket: Socket, clock: Clock): void {
  let windowEndsMs = 0;
  let count = 0;
  socket.onAny(() => {
    if (clock.stopwatchMs() >= windowEndsMs) {
      windowEndsMs = clock.stopwatchMs() + MESSAGE_LIMIT.windowMs;
      count = 0;
    }
    if (++count > MESSAGE_LIMIT.max) socket.disconnect(true);
  });
}

function serveRooms(socket: Socket, rooms: Rooms, owns: (accountId: string) => boolean): void {
  const joined = new Set<string>();

  function join(request: unknown): JoinAnswer {
    const accountId = roomRequest.safeParse(request).data?.accountId;
    if (accountId === undefined) return { error: { code: 'invalid', message: 'Give an accountId to join.' } };
    if (!owns(accountId)) return { error: { code: 'notFound', message: 'There is no such account.' } };
    joined.add(accountId);
    return { sequence: rooms.join(accountId, socket) };
  }

  socket.on('join', (request: unknown, answer: unknown) => {
    const outcome = join(request);
    if (typeof answer === 'function') answer(outcome);
  });
  socket.on('leave', (request: unknown) => {
    const accountId = roomRequest.safeParse(request).data?.accountId;
    if (accountId !== undefined && joined.delete(accountId)) rooms.leave(accountId, socket);
  });
  socket.on('disconnect', () => {
    for (const accountId of joined) rooms.leave(accountId, socket);
  });
}
