import type { ClientRequest } from 'node:http';
import { Agent, request } from 'node:https';
import tls, { type TLSSocket } from 'node:tls';
import { MINUTE_MS } from '@risk-guardian/core/values';
import type { Clock } from '../../../time/clock';
import { requestedWaitMs } from './requested-wait';

export interface Origin {
  hostname: string;
  port: string;
}

/** Each has connections of its own, so that closes and cancels (`exit`) wait for nothing else, nor orders for reads. */
type Lane = 'exit' | 'order' | 'other';

export interface Call {
  origin: Origin;
  /** `OPTIONS` only keeps a connection open. It carries no token, so it is charged to no quota. */
  method: 'GET' | 'POST' | 'PUT' | 'DELETE' | 'OPTIONS';
  path: string;
  headers?: Record<string, string>;
  body?: object;
  /** Left out, it is `other`. */
  lane?: Lane;
  deadlineMs: number;
  /** A call that has no connection by then is dropped unsent. */
  startWithinMs?: number;
  onLeft?(): void;
}

export interface Answer {
  status: number;
  /** How long a 202 or 429 asks us to wait. */
  waitMs: number;
  /** Null unless it is JSON. */
  body: unknown;
}

export interface NoAnswer {
  status: null;
  /** False only when not one byte of the call left this machine. */
  mayHaveArrived: boolean;
  reason: string;
}

/** Each call is made once, within its deadline, and never rejects. */
export interface Sender {
  send(call: Call): Promise<Answer | NoAnswer>;
  close(): void;
}

export const EXIT_CONNECTIONS = 256;
const LATE_ANSWER_MS = 20_000;

/** The limits are for each host. Without them a rush of calls turns into a rush of handshakes, which stalls them all. */
function openLanes(): Record<Lane, Agent> {
  const shared = { keepAlive: true, timeout: MINUTE_MS, secureContext: tls.createSecureContext() };
  return {
    exit: new Agent({ ...shared, maxSockets: EXIT_CONNECTIONS }),
    order: new Agent({ ...shared, maxSockets: 64 }),
    other: new Agent({ ...shared, maxSockets: 32 }),
  };
}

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

/** HTTPS over kept-alive connections. */
export class Transport implements Sender {
  readonly #lanes = openLanes();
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
      const cancelDeadline = this.#clock.after(call.deadlineMs, () => {
        if (!mayHaveArrived) return giveUp('timed out');
        // A late answer frees the connection. Cutting it now would add a handshake to whatever made it late.
        finish({ status: null, mayHaveArrived, reason: 'timed out' });
        const cut = (): unknown => outgoing.destroy();
        outgoing.once('close', this.#clock.after(LATE_ANSWER_MS, cut));
      });
      const cancelStart =
        call.startWithinMs === undefined
          ? null
          : this.#clock.after(call.startWithinMs, () => mayHaveArrived || giveUp('no connection in time'));

      outgoing.on('error', fail);
      outgoing.once('socket', (socket) => {
        const leave = (): void => {
          mayHaveArrived = true;
          call.onLeft?.();
        };
        if ((socket as TLSSocket).getFinished()) leave();
        else socket.once('secureConnect', leave);
      });
      outgoing.once('response', (incoming) => {
        let text = '';
        incoming.setEncoding('utf8');
        incoming.on('data', (chunk: string) => (text += chunk));
        incoming.on('error', fail);
        incoming.on('end', () => {
          const body = parsed(text);
          finish({ status: incoming.statusCode ?? 0, waitMs: requestedWaitMs(incoming.headers, body), body });
        });
      });
      outgoing.end(call.body && JSON.stringify(call.body));
    });
  }

  close(): void {
    this.#isClosed = true;
    for (const agent of Object.values(this.#lanes)) agent.destroy();
  }

  #open({ origin, method, path, headers, body, lane = 'other' }: Call): ClientRequest {
    return request({
      hostname: origin.hostname,
      port: origin.port,
      method,
      path,
      agent: this.#lanes[lane],
      headers: {
        ...(method !== 'OPTIONS' && { 'auth-token': this.#token }),
        ...(body && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
  }
}
