import { once } from 'node:events';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { type Server, createServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SANDBOX_SERVER } from '@risk-guardian/core/wire';
import type { Clock } from '../../../time/clock';
import type { Broker } from '../../simulated/broker';
import { type BrokerAccount, hashOf } from '../../simulated/broker-account';
import { type Certificate, STAND_IN_DOMAIN } from './loopback';
import {
  NOT_FOUND,
  type Reply,
  type RestCall,
  invalid,
  manageTerminal,
  ok,
  useTerminal,
} from './stand-in-routes';
import { StandInQuota } from './stand-in-quota';
import { StandInSockets } from './stand-in-sockets';
import { StandInTerminal } from './stand-in-terminal';

export const STAND_IN_TOKEN = 'stand.in.token-that-must-reach-no-log';
const STATUS_EVERY_MS = 10_000;
const NO_IGNORED_FIELDS = { specification: [], position: [], order: [] };

/** `usual` does what the provider would have done. Null drops the connection with no answer. */
type Interception = (call: RestCall, usual: () => Reply) => Reply | null | Promise<Reply | null>;

/**
 * The bridge provider on loopback, in front of the simulated broker. It is built from the SDK's source and the
 * provider's documentation, so it shows that the SDK and the adapter work together, and not that the real
 * service behaves this way.
 */
export class StandIn {
  readonly terminals = new Map<string, StandInTerminal>();
  readonly sockets: StandInSockets;
  readonly quota: StandInQuota;
  /** The resource slots that it asks for any new terminal. */
  neededSlots = 1;
  onCall: (call: RestCall) => void = () => {};
  connections = 0;
  readonly #broker: Broker;
  readonly #clock: Clock;
  readonly #server: Server;
  readonly #status: NodeJS.Timeout;
  #interceptions: { pattern: RegExp; times: number; answer: Interception }[] = [];

  constructor(broker: Broker, clock: Clock, certificate: Certificate, quotaClock = clock) {
    this.quota = new StandInQuota(quotaClock, () => this.terminals.size);
    this.#broker = broker;
    this.#clock = clock;
    this.#server = createServer({ ...certificate, keepAliveTimeout: 75_000 }, (request, response) => {
      void this.#respond(request, response);
    });
    this.#server.on('secureConnection', () => (this.connections += 1));
    this.sockets = new StandInSockets(this.#server, STAND_IN_TOKEN, this.terminals, this.quota);
    this.#status = setInterval(
      () => this.terminals.forEach((terminal) => terminal.sendStatus()),
      STATUS_EVERY_MS,
    );
  }

  get domain(): string {
    return `${STAND_IN_DOMAIN}:${(this.#server.address() as AddressInfo).port}`;
  }

  async listen(): Promise<this> {
    await once(this.#server.listen({ port: 0, host: '127.0.0.1', backlog: 4096 }), 'listening');
    return this;
  }

  close(): void {
    clearInterval(this.#status);
    this.sockets.close();
    this.#server.close();
    this.#server.closeAllConnections();
  }

  /** `pattern` is matched against, say, "POST /users/current/accounts". */
  intercept(pattern: RegExp, answer: Interception, times = 1): void {
    this.#interceptions.push({ pattern, answer, times });
  }

  stopIntercepting(): void {
    this.#interceptions = [];
  }

  addTerminal(
    account: BrokerAccount,
    password: string,
    settings: Record<string, unknown> = {},
  ): StandInTerminal {
    const named = { name: 'terminal', server: SANDBOX_SERVER, ...settings, passwordHash: hashOf(password) };
    const terminal = new StandInTerminal(account, named);
    this.terminals.set(terminal.id, terminal);
    return terminal;
  }

  async #respond(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const { method = '', headers } = request;
    const url = new URL(request.url ?? '', `https://${headers.host}`);
    const body = JSON.parse((await text(request).catch(() => '')) || '{}');
    const call = {
      method,
      host: url.hostname.split('.')[0]!,
      path: url.pathname,
      query: url.searchParams,
      headers,
      body,
    };
    this.onCall(call);
    const special = this.#interceptions.find(
      ({ pattern, times }) => times > 0 && pattern.test(`${method} ${call.path}`),
    );
    if (special) special.times -= 1;
    const reply = special ? await special.answer(call, () => this.#answer(call)) : this.#answer(call);
    if (!reply) return void response.destroy();
    response.writeHead(reply.status, { 'content-type': 'application/json', ...reply.headers });
    response.end(reply.body === undefined ? undefined : JSON.stringify(reply.body));
  }

  #answer(call: RestCall): Reply {
    const { method, host, path } = call;
    // Its SDK runs in browsers, so it must answer their preflights, which carry no token.
    if (method === 'OPTIONS') return { status: 204 };
    if (call.headers['auth-token'] !== STAND_IN_TOKEN) {
      return { status: 401, body: { error: 'UnauthorizedError', message: 'Invalid auth-token header' } };
    }
    const isProvisioning = host === 'mt-provisioning-api-v1';
    if (path === '/hashing-ignored-field-lists') return ok({ g1: NO_IGNORED_FIELDS, g2: NO_IGNORED_FIELDS });
    if (path === '/users/current/servers/mt-client-api')
      return ok({ hostname: 'mt-client-api-v1', domain: this.domain });
    if (path === '/users/current/accounts' && isProvisioning) {
      if (method === 'POST') return this.#create(call);
      const records = [...this.terminals.values()].map((terminal) => terminal.record());
      return ok(records.filter(({ name }) => name.includes(call.query.get('query') ?? '')));
    }
    const [, id = '', action = ''] = /^\/users\/current\/accounts\/([^/]+)\/?(.*)$/.exec(path) ?? [];
    const terminal = this.terminals.get(id);
    if (!terminal) return NOT_FOUND;
    if (!isProvisioning)
      return this.quota.meter(id, action, call, () => useTerminal(terminal, action, call, this.#clock.now()));
    if (method !== 'DELETE') return manageTerminal(terminal, action, call);
    terminal.setState('DELETING');
    this.terminals.delete(id);
    return { status: 204 };
  }

  /** It forgets finished transactions, the least that the documentation allows: each success is a new terminal. */
  #create({ headers, body }: RestCall): Reply {
    const { password, ...settings } = body;
    if (String(headers['transaction-id']).length !== 32) return invalid([{ parameter: 'transaction-id' }]);
    if (body.server !== SANDBOX_SERVER) {
      return invalid({ code: 'E_SRV_NOT_FOUND', serversByBrokers: { 'Simulated Ltd': [SANDBOX_SERVER] } });
    }
    const account = this.#broker.account(String(body.login));
    const isRight =
      account?.record.platform.toLowerCase() === body.platform && account?.modeFor(hashOf(String(password)));
    if (!account || !isRight) return invalid('E_AUTH');
    if (Number(body.resourceSlots ?? 1) < this.neededSlots)
      return invalid({ code: 'E_RESOURCE_SLOTS', recommendedResourceSlots: this.neededSlots });
    return {
      status: 201,
      body: { id: this.addTerminal(account, String(password), settings).id, state: 'DEPLOYED' },
    };
  }
}
