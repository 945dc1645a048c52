import type { Server as HttpsServer } from 'node:https';
import { Server, type Socket } from 'socket.io';
import type { StandInQuota } from './stand-in-quota';
import { Instance, type Subscriber, type StandInTerminal, type SyncRequest } from './stand-in-terminal';

interface SocketRequest extends SyncRequest {
  type: string;
  accountId: string;
  instanceIndex?: number;
  sessionId: string;
  symbol: string;
  subscriptions: { symbol: string }[];
}

/** The provider's streaming side. */
export class StandInSockets {
  /** Sockets that stay open but neither hear nor say anything, as when a network drops them unnoticed. */
  readonly #dead = new WeakSet<Socket>();
  readonly #io: Server;
  readonly #terminals: ReadonlyMap<string, StandInTerminal>;
  readonly #quota: StandInQuota;
  /** Errors to give in place of the next answers to a type of request. */
  readonly errors = new Map<string, object[]>();
  readonly requests: Record<string, number> = {};

  constructor(
    server: HttpsServer,
    token: string,
    terminals: ReadonlyMap<string, StandInTerminal>,
    quota: StandInQuota,
  ) {
    this.#quota = quota;
    this.#terminals = terminals;
    this.#io = new Server(server, {
      path: '/ws',
      allowEIO3: true,
      maxHttpBufferSize: 1e8,
      httpCompression: false,
    });
    this.#io.on('connection', (socket) => {
      const { query } = socket.handshake;
      if (query['auth-token'] !== token) socket.disconnect(true);
      else if (query.restoreStickyConnection) socket.emit('restore_connection', { restored: false });
      else this.#serve(socket);
    });
  }

  /** Zone `a` carries instance 0, and `b` instance 1. */
  silence(zones = 'ab'): void {
    for (const socket of this.#io.sockets.sockets.values()) {
      const zone = /-([ab])\./.exec(
        socket.handshake.headers.host?.replace('mt-client-api-v1', '') ?? '',
      )?.[1];
      if (zone && zones.includes(zone)) this.#dead.add(socket);
    }
  }

  cut(): void {
    for (const socket of this.#io.sockets.sockets.values()) socket.conn.close();
  }

  close(): void {
    this.#io.engine.close();
  }

  #serve(socket: Socket): void {
    let index = 0;
    const emit = (event: string, data: object): void => {
      if (!this.#dead.has(socket)) socket.emit(event, { index: index++, data: [data] });
    };
    socket.on('request', ({ data: [request] }: { data: [SocketRequest] }) => {
      if (this.#dead.has(socket)) return;
      const { requestId, accountId, type } = request;
      this.requests[type] = (this.requests[type] ?? 0) + 1;
      const terminal = this.#terminals.get(accountId);
      // What a probe costs is not published. Here it costs as much as a trade.
      const overQuota =
        type === 'waitSynchronized' &&
        this.#quota.charge(accountId, String(socket.handshake.query.clientId), 10);
      const error = terminal
        ? (overQuota && overQuota.body) || this.errors.get(type)?.shift()
        : { error: 'NotFoundError' };
      if (error || !terminal) return emit('processingError', { requestId, message: 'Refused', ...error });
      emit('response', { type: 'response', requestId, accountId });
      this.#act(terminal, request, { id: request.sessionId, emit });
    });
  }

  #act(terminal: StandInTerminal, request: SocketRequest, session: Subscriber): void {
    const index = request.instanceIndex ?? 0;
    if (request.type === 'subscribe') {
      const fresh = new Instance(terminal.id, index, session);
      terminal.instances.set(index, fresh);
      return terminal.authenticate(fresh);
    }
    const instance = terminal.instances.get(index);
    if (instance?.session.emit !== session.emit) return;
    switch (request.type) {
      case 'synchronize':
        return terminal.synchronize(instance, request);
      case 'refreshMarketDataSubscriptions':
        return terminal.quote(
          instance,
          request.subscriptions.map(({ symbol }) => symbol).filter((symbol) => !instance.symbols.has(symbol)),
        );
      case 'subscribeToMarketData':
        return terminal.quote(instance, [request.symbol]);
      case 'unsubscribeFromMarketData':
        return void instance.symbols.delete(request.symbol);
      case 'unsubscribe':
        return void terminal.instances.delete(index);
    }
  }
}
