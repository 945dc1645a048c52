import type { ClientRequest } from 'node:http';
import { Agent, request } from 'node:https';
import type { TLSSocket } from 'node:tls';
import { MINUTE_MS } from '@risk-guardian/core/values';
import type { Clock } from '../../../time/clock';

export interface Origin {
  hostname: string;
  port: string;
}

export interface Call {
  origin: Origin;
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  headers?: Record<string, string>;
  body?: object;
  /** Closes and cancels have connections of their own, so nothing else can hold them up. */
  isExit?: boolean;
  deadlineMs: number;
  /** A call that has no connection by then is dropped unsent. */
  startWithinMs?: number;
}

export interface Answer {
  status: number;
  retryAfter: string | undefined;
  /** Null unless it is JSON. */
  body: unknown;
}

export interface NoAnswer {
  status: null;
  /** False only when not one byte of the call left this machine. */
  mayHaveArrived: boolean;
  reason: string;
}

const MOST_EXIT_CONNECTIONS = 256;
const KEPT_ALIVE = { keepAlive: true, timeout: MINUTE_MS };

export function originOf(host: string): Origin {
  const { hostname, port } = new URL(`https://${host}`);
  return { hostname, port };
}

function parsed(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** HTTPS over kept-alive connections. Each call is made once, within its deadline, and never rejects. */
export class Transport {
  readonly #exits = new Agent({ ...KEPT_ALIVE, maxSockets: MOST_EXIT_CONNECTIONS });
  readonly #others = new Agent(KEPT_ALIVE);
  readonly #token: string;
  readonly #clock: Clock;
  #isClosed = false;

  constructor(token: string, clock: Clock) {
    this.#token = token;
    this.#clock = clock;
  }

  get isClosed(): boolean {
    return this.#isClosed;
  }

  send(call: Call): Promise<Answer | NoAnswer> {
    if (this.#isClosed) return Promise.resolve({ status: null, mayHaveArrived: false, reason: 'closed' });
    return new Promise((resolve) => {
      const outgoing = this.#open(call);
      let mayHaveArrived = false;
      const finish = (result: Answer | NoAnswer): void => {
        cancelDeadline();
        cancelStart?.();
        resolve(result);
      };
      const giveUp = (reason: string): void => {
        outgoing.destroy();
        finish({ status: null, mayHaveArrived, reason });
      };
      const fail = (error: NodeJS.ErrnoException): void => giveUp(error.code ?? error.name);
      const cancelDeadline = this.#clock.after(call.deadlineMs, () => giveUp('timed out'));
      const cancelStart =
        call.startWithinMs === undefined
          ? null
          : this.#clock.after(call.startWithinMs, () => mayHaveArrived || giveUp('no connection in time'));

      outgoing.on('error', fail);
      outgoing.once('socket', (socket) => {
        if ((socket as TLSSocket).getFinished()) mayHaveArrived = true;
        else socket.once('secureConnect', () => (mayHaveArrived = true));
      });
      outgoing.once('response', (incoming) => {
        let text = '';
        incoming.setEncoding('utf8');
        incoming.on('data', (chunk: string) => (text += chunk));
        incoming.on('error', fail);
        incoming.on('end', () => {
          const retryAfter = incoming.headers['retry-after'];
          finish({ status: incoming.statusCode ?? 0, retryAfter, body: parsed(text) });
        });
      });
      outgoing.end(call.body && JSON.stringify(call.body));
    });
  }

  close(): void {
    this.#isClosed = true;
    this.#exits.destroy();
    this.#others.destroy();
  }

  #open({ origin, method, path, headers, body, isExit }: Call): ClientRequest {
    return request({
      hostname: origin.hostname,
      port: origin.port,
      method,
      path,
      agent: isExit ? this.#exits : this.#others,
      headers: { 'auth-token': this.#token, ...(body && { 'content-type': 'application/json' }), ...headers },
    });
  }
}
