import { once } from 'node:events';
import { createServer } from 'node:http';
import type { Instant } from '@risk-guardian/core/values';
import { Mutex } from 'async-mutex';
import type { Logger } from 'pino';
import { Broker } from '../bridge/simulated/broker';
import { SimulatedBridge } from '../bridge/simulated/simulated-bridge';
import { openDatabase } from '../db/open';
import { IN_MEMORY } from '../db/sqlite';
import { WatchedDatabase } from '../db/watched-database';
import { MemoryMailer } from '../notify/mailer';
import { registerSandboxRoutes } from '../sandbox/scripted-routes';
import { registerSimulatedAccountRoutes } from '../sandbox/simulated-account-routes';
import { registerSimulationRoutes } from '../sandbox/simulation-routes';
import { systemClock } from '../time/clock';
import { ManualClock } from '../time/manual-clock';
import { type AssembledServer, assembleServer } from './assemble';
import type { Dependencies } from './dependencies';
import { listenAsSet } from './listen';
import type { Settings } from './settings';
import { Teardown } from './teardown';

interface ScriptedOptions {
  settings: Settings;
  log: Logger;
  now?: Instant;
  /** Tests may give an empty database, and dependencies of their own. */
  databaseUrl?: string;
  overrides?: Partial<Pick<Dependencies, 'mailer' | 'stores' | 'hasRateLimits'>>;
}

/** What a restart keeps and a reset does not. */
interface ScriptedWorld {
  clock: ManualClock;
  db: WatchedDatabase;
  bridge: SimulatedBridge;
  mailer: MemoryMailer;
}

/** A reset builds a whole new server behind the same port, so no part needs a way to forget. */
export class ScriptedServer {
  url = '';
  world!: ScriptedWorld;
  parts!: AssembledServer;
  readonly #options: ScriptedOptions;
  readonly #worldTeardown = new Teardown();
  readonly #partsTeardown = new Teardown();
  readonly #front = createServer({ keepAliveTimeout: 72_000 });
  readonly #rebuilding = new Mutex();

  private constructor(options: ScriptedOptions) {
    this.#options = options;
    for (const event of ['request', 'upgrade']) {
      this.#front.on(event, (...given: unknown[]) => {
        void this.#rebuilding.waitForUnlock().then(() => this.parts.app.server.emit(event, ...given));
      });
    }
  }

  static async start(options: ScriptedOptions): Promise<ScriptedServer> {
    const server = new ScriptedServer(options);
    const front = server.#front;
    await server.reset(options.now ?? systemClock.now());
    server.url = await listenAsSet(options.settings, front, (address) =>
      once(front.listen(address), 'listening'),
    );
    return server;
  }

  reset(now: Instant): Promise<void> {
    return this.#rebuild(async () => {
      await this.#worldTeardown.run();
      const clock = new ManualClock(now);
      const db = new WatchedDatabase(await openDatabase(this.#options.databaseUrl ?? IN_MEMORY));
      const bridge = new SimulatedBridge(clock, new Broker(clock));
      this.world = {
        clock,
        db: this.#worldTeardown.closes(db),
        bridge: this.#worldTeardown.closes(bridge),
        mailer: new MemoryMailer(),
      };
    });
  }

  /** Stops the server, runs `whileDown`, and starts it again on the same database, broker and clock. */
  restart(whileDown: () => unknown = () => {}): Promise<void> {
    return this.#rebuild(whileDown);
  }

  /** Resolves once the server has finished reacting to all that has happened. */
  async settle(): Promise<void> {
    const { guards, outbox, weeklyJob } = this.parts;
    await this.world.db.untilQuiet(async () => {
      await guards.flush();
      await weeklyJob.idle();
      await outbox.idle();
    });
  }

  async close(): Promise<void> {
    await this.#rebuilding.waitForUnlock();
    this.#front.close().closeAllConnections();
    await this.#partsTeardown.run();
    await this.#worldTeardown.run();
  }

  #rebuild(between: () => unknown): Promise<void> {
    return this.#rebuilding.runExclusive(async () => {
      await this.#partsTeardown.run();
      await between();
      await this.#assemble();
    });
  }

  async #assemble(): Promise<void> {
    const { settings, log, overrides } = this.#options;
    const publicUrl = (): string => settings.TRG_PUBLIC_URL ?? this.url;
    this.parts = await assembleServer(
      {
        mode: 'scripted',
        settings,
        log,
        stores: {},
        hasRateLimits: false,
        publicUrl,
        ...this.world,
        ...overrides,
      },
      this.#partsTeardown,
    );
    const { accounts, app, calendar } = this.parts;
    const { clock, bridge, mailer } = this.world;
    registerSimulatedAccountRoutes(app, { clock, broker: bridge.broker, isScripted: true });
    registerSimulationRoutes(app, { bridge, accounts });
    registerSandboxRoutes(app, {
      clock,
      bridge,
      mail: mailer,
      news: calendar,
      reset: (now) => this.reset(now),
      settle: () => this.settle(),
    });
    await app.ready();
    await this.settle();
  }
}
