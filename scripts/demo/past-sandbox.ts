import { type Instant, big } from '@risk-guardian/core/values';
import type { AnswerOf, Endpoint, InputOf } from '@risk-guardian/core/wire';
import { z } from 'zod';
import { Broker } from '../../api/src/bridge/simulated/broker';
import { BrokerStore } from '../../api/src/bridge/simulated/broker-store';
import { LISTED_INSTRUMENTS } from '../../api/src/bridge/simulated/instruments';
import { Market } from '../../api/src/bridge/simulated/market';
import { onGrid, priceWalk } from '../../api/src/bridge/simulated/price-walk';
import { SANDBOX_SEED, brokerFileIn } from '../../api/src/bridge/simulated/sandbox-bridge';
import { SimulatedBridge } from '../../api/src/bridge/simulated/simulated-bridge';
import { assembleServer } from '../../api/src/cli/assemble';
import { type Settings, databaseUrlOf } from '../../api/src/cli/settings';
import type { Teardown } from '../../api/src/cli/teardown';
import { claimMode } from '../../api/src/db/migrate';
import { openDatabase } from '../../api/src/db/open';
import { WatchedDatabase } from '../../api/src/db/watched-database';
import { MemoryMailer } from '../../api/src/notify/mailer';
import { createLog } from '../../api/src/ops/log';
import { registerSimulatedAccountRoutes } from '../../api/src/sandbox/simulated-account-routes';
import { ManualClock, nextTurn } from '../../api/src/time/manual-clock';

export interface PastSandbox {
  now(): Instant;
  /** Moves the clock, and prices with it. */
  moveTo(at: Instant): Promise<void>;
  /** The bid that the sandbox's chart shows at any time, past or future. */
  bidAt(symbol: string, at: Instant): number;
  /** Calls the public API, as the user of the last token it answered with. */
  call<E extends Endpoint>(endpoint: E, input: Partial<InputOf<E>>): Promise<AnswerOf<E>>;
  lastMailTo(address: string): string;
}

/** A sandbox on its usual files, whose clock starts in the past and moves when told. */
export async function openPastSandbox(
  settings: Settings,
  start: Instant,
  teardown: Teardown,
): Promise<PastSandbox> {
  const clock = new ManualClock(start);
  const db = teardown.closes(new WatchedDatabase(await openDatabase(databaseUrlOf(settings))));
  await claimMode(db, 'sandbox');
  const store = teardown.closes(new BrokerStore(brokerFileIn(settings.TRG_DATA_DIR)));
  const broker = new Broker(clock, new Market(clock, LISTED_INSTRUMENTS), store);
  const bridge = teardown.closes(new SimulatedBridge(clock, broker, { store }));
  const mailer = new MemoryMailer();
  const log = createLog('error');
  // A scripted server sets no polling timers, which over three months would fire millions of times.
  const { app, guards, outbox } = await assembleServer(
    {
      mode: 'scripted',
      settings,
      log,
      clock,
      db,
      bridge,
      mailer,
      stores: {},
      hasRateLimits: false,
      publicUrl: () => '',
    },
    teardown,
  );
  registerSimulatedAccountRoutes(app, { clock, broker, isScripted: false });

  const walks = LISTED_INSTRUMENTS.map((instrument) => {
    const walk = priceWalk(instrument, SANDBOX_SEED);
    return { ...instrument, bidAt: (at: Instant) => onGrid(Number(instrument.bid) * walk(at), instrument) };
  });
  const tick = (): void =>
    broker.market.setPrices(
      walks.map(({ spec, spread, bidAt }) => {
        const bid = bidAt(clock.now());
        return { symbol: spec.name, bid, ask: big(bid).plus(spread).toFixed(spec.digits) };
      }),
    );
  const settle = (): Promise<void> =>
    db.untilQuiet(async () => {
      await nextTurn();
      await guards.flush();
      await outbox.idle();
    });

  let token = '';
  return {
    now: () => clock.now(),
    async moveTo(at) {
      await clock.advanceTo(at, { beforeTimers: tick, settle });
      tick();
      await settle();
    },
    bidAt: (symbol, at) => Number(walks.find(({ spec }) => spec.name === symbol)?.bidAt(at)),
    async call<E extends Endpoint>(endpoint: E, input: Partial<InputOf<E>>) {
      const { params = {}, body } = input as { params?: Record<string, string>; body?: object };
      const url = endpoint.path.replaceAll(/:(\w+)/g, (_match, name: string) => params[name] ?? '');
      const response = await app.inject({
        method: endpoint.method,
        url,
        headers: { authorization: `Bearer ${token}` },
        ...(endpoint.body && { payload: z.encode(endpoint.body, body ?? {}) as object }),
      });
      if (response.statusCode >= 300) throw new Error(`${endpoint.method} ${url}: ${response.body}`);
      token = response.json<{ token?: string }>().token ?? token;
      await settle();
      return endpoint.response.parse(response.json()) as AnswerOf<E>;
    },
    lastMailTo: (address) => mailer.messagesTo(address).at(-1)?.text ?? '',
  };
}
