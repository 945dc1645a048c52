import { pino } from 'pino';
import type { Database } from '../../../db/database';
import type { Clock } from '../../../time/clock';
import type { AccountGuard } from '../../account-guard';
import { Guards } from '../../guards';
import { type RiggedAccount, withConnect } from '../guard-rig';
import type { Auditor } from './auditor';
import { faultyDatabase } from './faulty-database';
import { FaultyLink } from './faulty-link';
import type { Life, World } from './world';

/** The production guard, in a process that can be killed at any instant. */
export class SimulatedServer {
  /** Undefined while the server is down or starting. */
  guard: AccountGuard | undefined;
  readonly #world: World;
  readonly #db: Database;
  readonly #rigged: RiggedAccount;
  readonly #auditor: Auditor;
  #life: Life = { hasEnded: true, failedWrites: 0, isBehind: false };

  constructor(world: World, db: Database, rigged: RiggedAccount, auditor: Auditor) {
    this.#world = world;
    this.#db = db;
    this.#rigged = rigged;
    this.#auditor = auditor;
  }

  async start(): Promise<void> {
    const world = this.#world;
    const life = (this.#life = { hasEnded: false, failedWrites: 0, isBehind: false });
    const clock: Clock = {
      now: () => world.clock.now(),
      stopwatchMs: () => world.clock.now(),
      after: (delayMs, run) => world.clock.after(delayMs, () => (life.hasEnded ? undefined : run())),
    };
    const guards = new Guards({
      clock,
      db: faultyDatabase(this.#db, world, life),
      bridge: withConnect(
        world.bridge,
        (id, listener) => new FaultyLink(world, life, this.#auditor, id, listener),
      ),
      calendar: world.timetable,
      outbox: {
        addAlert: async (_queries, { kind }) => world.trace(`alert: ${kind}`),
        sendUnstored() {},
        wake() {},
      },
      log: pino({ level: 'error' }, { write: (line) => this.#logged(line) }),
    });
    guards.events.on('logged', (_guard, { kind, message }) => world.trace(`logged ${kind}: ${message}`));
    world.trace('server starts');
    const guard = await guards.open(this.#rigged.guarded, 'UTC');
    guard.attach(this.#rigged.terminalId);
    this.guard = guard;
    this.#auditor.view = () => guard.view();
    this.#auditor.restarted(guard.view());
  }

  crash(downMs: number): void {
    if (this.#life.hasEnded) return;
    this.#world.trace('server is killed');
    this.#life.hasEnded = true;
    if (this.#life.isBehind) this.#auditor.exits.recordsLost();
    this.guard = undefined;
    void this.#world.bridge.close();
    this.#world.clock.after(downMs, () => void this.start());
  }

  /** As the account's screen does. */
  async show(): Promise<void> {
    const { guard } = this;
    const { failedWrites } = this.#life;
    const view = guard?.view();
    await guard?.flush();
    if (view && guard === this.guard && failedWrites === this.#life.failedWrites) this.#auditor.shown(view);
  }

  /** The guard keeps one account's exceptions from the others by logging them, which must not hide a fault here. */
  #logged(line: string): void {
    if (!line.includes('simulated disk')) this.#auditor.violation(`The guard logged an error: ${line}`);
  }
}
