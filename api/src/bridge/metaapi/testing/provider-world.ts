import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { setTimeout } from 'node:timers/promises';
import { pino } from 'pino';
import { expect, onTestFinished, vi } from 'vitest';
import { bundled } from '../../../testing/bundled';
import { COMMAND } from '../../../testing/server-process';
import { type Clock, systemClock } from '../../../time/clock';
import { ManualClock } from '../../../time/manual-clock';
import { type AccountTerms, Broker } from '../../simulated/broker';
import { LISTED_INSTRUMENTS, roundTheClock } from '../../simulated/instruments';
import { Market } from '../../simulated/market';
import { marketBuy } from '../../testing/market-buy';
import { RecordingListener } from '../../testing/recording-listener';
import { MetaApiBridge } from '../metaapi-bridge';
import { ExitQueue } from '../rest/exit-queue';
import { Transport } from '../rest/transport';
import { type Certificate, confineToLoopback, makeCertificate } from './loopback';
import { STAND_IN_TOKEN, StandIn } from './stand-in';
import type { RestCall } from './stand-in-routes';

export const PASSWORD = 'master-password-that-must-reach-no-log';
export const BUY = marketBuy({ clientId: 'a1B2c3D4e5F6g7H8' });
/** The same order, made in another terminal. */
export const OUTSIDE_BUY = marketBuy();

const STEP_MS = 250;

export const certificate: Certificate = makeCertificate();
confineToLoopback(certificate.cert);

export const until = <T>(check: () => T): Promise<T> => vi.waitFor(check, { timeout: 25_000, interval: 5 });

export async function openProvider<C extends Clock>(clock: C, brokerClock: Clock = clock) {
  const broker = new Broker(brokerClock);
  const standIn = await new StandIn(broker, brokerClock, certificate, clock).listen();
  const calls: RestCall[] = [];
  standIn.onCall = (call) => calls.push(call);
  const logLines: string[] = [];
  const log = pino({ level: 'trace' }, { write: (line) => void logLines.push(line) });
  const bridges: MetaApiBridge[] = [];
  let logins = 700_000;

  function newBridge(token = STAND_IN_TOKEN, options = {}) {
    // In this thread, so that the test's clock sets its deadlines.
    const exits = new ExitQueue(new Transport(token, clock), clock);
    bridges.push(new MetaApiBridge({ token, domain: standIn.domain, exits, clock, log, ...options }));
    return bridges.at(-1)!;
  }

  function openAccount(terms: Partial<AccountTerms> = {}) {
    const market = terms.market ?? new Market(brokerClock, LISTED_INSTRUMENTS.map(roundTheClock));
    const login = String((logins += 1));
    const account = broker.openAccount({
      login,
      password: PASSWORD,
      investorPassword: 'investor',
      market,
      ...terms,
    });
    const price = (bid: string, symbol = 'EURUSD') => market.setPrices([{ symbol, bid, ask: bid }]);
    price('1.1');
    const { platform } = account.record;
    return {
      account,
      price,
      credentials: { platform, server: 'Sandbox', login: account.record.login, password: PASSWORD },
    };
  }

  async function close() {
    for (const bridge of bridges) await bridge.close();
    standIn.close();
  }

  return { clock, broker, standIn, calls, log, logLines, newBridge, openAccount, close };
}

/**
 * A provider and a bridge for one test. The bridge's clock stands still until the test moves it, so no deadline can
 * pass because the machine is busy. The broker keeps real time, unless it is given an instant to share the clock from.
 */
export async function providerWorld(sharedFrom?: number) {
  const clock = new ManualClock(sharedFrom ?? Date.now());
  const provider = await openProvider(clock, sharedFrom === undefined ? systemClock : clock);
  onTestFinished(provider.close);
  const bridge = provider.newBridge();

  let callsInFlight = 0;
  const callsUnderWay = () => callsInFlight;
  function countCall({ request }) {
    if (request.path.startsWith('/ws')) return;
    callsInFlight += 1;
    request.once('close', () => (callsInFlight -= 1));
  }
  subscribe('http.client.request.start', countCall);
  onTestFinished(() => void unsubscribe('http.client.request.start', countCall));

  /** Moves the bridge's clock a step at a time until the check passes, but never while a REST call is under way. */
  function eventually<T>(check: () => T, stepMs = 100): Promise<T> {
    return until(async () => {
      try {
        return check();
      } catch (error) {
        if (callsInFlight === 0) await clock.advanceBy(stepMs);
        throw error;
      }
    });
  }

  /** Lets time pass a step at a time, each after the REST calls of the last have been answered. */
  async function pass(delayMs: number, eachStep = () => {}): Promise<void> {
    for (let passedMs = 0; passedMs < delayMs; passedMs += STEP_MS) {
      eachStep();
      do await setTimeout(1);
      while (callsUnderWay() > 0);
      await clock.advanceBy(STEP_MS);
    }
  }

  async function awaited<T>(work: Promise<T>, stepMs?: number): Promise<T> {
    let isSettled = false;
    const settle = () => (isSettled = true);
    void work.then(settle, settle);
    await eventually(() => expect(isSettled).toBe(true), stepMs);
    return work;
  }

  function prepared(terms: Partial<AccountTerms> = {}) {
    const opened = provider.openAccount(terms);
    const terminal = provider.standIn.addTerminal(opened.account, PASSWORD);
    const listener = new RecordingListener();
    const replica = (index: number) => terminal.instances.get(index)!;
    const held = (count: number) =>
      until(() => {
        expect(listener.latest?.positions).toHaveLength(count);
        return listener.latest?.positions[0]?.id ?? '';
      });

    /** Resolves once both replicas are in sync and stream the held symbols. */
    async function connect() {
      const link = bridge.connect(terminal.id, listener);
      await until(() => {
        expect(listener.snapshots).not.toEqual([]);
        const symbols = new Set(opened.account.positions().map(({ symbol }) => symbol));
        for (const index of [0, 1]) expect(replica(index)).toMatchObject({ isSynced: true, symbols });
        expect(listener.quotes.size).toBe(symbols.size);
      });
      return link;
    }
    return { ...opened, terminal, listener, replica, held, connect };
  }

  /** An account that holds one lot of EURUSD, bought at 1.1 for a commission of 5. */
  async function holding(terms: Partial<AccountTerms> = {}) {
    const parts = prepared(terms);
    parts.account.execute(OUTSIDE_BUY);
    const link = await parts.connect();
    const positionId = await parts.held(1);
    return { ...parts, link, positionId, closeAll: { type: 'close', positionId, volume: null } as const };
  }

  const trades = () =>
    provider.calls.filter(({ path }) => path.endsWith('/trade')).map(({ body }) => body.actionType);
  return { ...provider, bridge, pass, eventually, awaited, prepared, holding, trades };
}

/** How to run `risk-guardian`, able to reach nothing but the stand-in. */
export async function confinedCommand(standIn: StandIn) {
  // Threads inherit a preload, but not the means to read TypeScript.
  const confinement = await bundled(new URL('confine-process.ts', import.meta.url));
  return {
    command: COMMAND.toSpliced(1, 0, '--import', confinement),
    env: {
      STAND_IN_CERT: certificate.cert,
      TRG_METAAPI_DOMAIN: standIn.domain,
      TRG_METAAPI_TOKEN: STAND_IN_TOKEN,
    },
  };
}
