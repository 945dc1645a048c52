import { randomUUID } from 'node:crypto';
import { setTimeout as wait } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { BrokerStore } from '../bridge/simulated/broker-store';
import { brokerFileIn } from '../bridge/simulated/sandbox-bridge';
import { ApiClient, eventually } from '../testing/api-client';
import { bundled } from '../testing/bundled';
import { scratchFolder } from '../testing/scratch-folder';
import { ServerProcess } from '../testing/server-process';
import { Dice } from './testing/simulation/dice';

const KILLS = 20;
const TRADERS = 3;
const TRIPS = 5;
/** Bitcoin trades at any hour. */
const BUY = { symbol: 'BTCUSD', side: 'buy', type: 'market', volume: '0.01' };
/** So that no reset ends a lock or a lockout during the test. */
const resetTime = new Date(Date.now() + 12 * 3_600_000).toISOString().slice(11, 16);

/** Trades and tightens its locked rules without a pause, and remembers each answer. */
class BusyTrader {
  placed = new Set();
  refused = new Set();
  maxDrawdown = 50_000;
  peak = 0;
  #unanswered = null;
  #serial = 0;

  constructor(client, { path, login }) {
    Object.assign(this, { client, path, login });
  }

  async prepare() {
    const rules = {
      resetTime,
      maxDrawdown: String(this.maxDrawdown),
      drawdownType: 'trailing',
      trailOn: 'equity',
    };
    await this.client.ok('PATCH', `${this.path}/rules`, rules);
    this.lockedUntil = (await this.client.ok('POST', `${this.path}/rules/lock`)).rules.lockedUntil;
  }

  /** Ends when the server dies. An order without an answer is sent again under its id, as the app's would be. */
  async work() {
    try {
      for (;;) await this.#round();
    } catch (error) {
      if (error.status) throw error;
    }
  }

  async #round() {
    // The target tells the orders apart at the broker.
    const order = (this.#unanswered ??= {
      ...BUY,
      id: randomUUID(),
      tp: String(500_000 + (this.#serial += 1)),
    });
    const { result } = await this.client.ok('POST', `${this.path}/orders`, order);
    this.#unanswered = null;
    this[result]?.add(order.tp);
    await this.client.ok('PATCH', `${this.path}/rules`, { maxDrawdown: String(this.maxDrawdown - 1) });
    this.maxDrawdown -= 1;
    const { baseline, positions } = await this.client.ok('GET', this.path);
    this.peak = Number(baseline.peaks.equity);
    if (positions.length > 5)
      await this.client.ok('POST', `${this.path}/positions/${positions[0].id}/close`, {});
  }

  check({ rules, baseline }) {
    expect(rules.lockedUntil).toBe(this.lockedUntil);
    expect([this.maxDrawdown, this.maxDrawdown - 1]).toContain(Number(rules.maxDrawdown));
    expect(Number(baseline.peaks.equity)).toBeGreaterThanOrEqual(this.peak);
  }
}

test(`a server killed ${KILLS} times under load loses nothing it acknowledged, and finishes its closes`, async () => {
  const dataDir = scratchFolder();
  const command = [process.execPath, await bundled(new URL('../cli/main.ts', import.meta.url))];
  const start = () => ServerProcess.start({ TRG_DATA_DIR: dataDir }, { command });
  let server = await start();
  onTestFinished(() => server.stop('SIGKILL'));
  const client = new ApiClient(server.url, (await server.signUp()).token);
  const shown = (path, isReady) =>
    eventually(path, () =>
      client.ok('GET', path).then((view) => (view.isLive && isReady(view) ? view : wait(200))),
    );
  const connect = async () => {
    const { investorPassword: _, ...credentials } = await client.ok('POST', '/simulated-accounts', {});
    const path = `/accounts/${(await client.ok('POST', '/accounts', credentials)).id}`;
    await shown(path, () => true);
    return { path, login: credentials.login };
  };
  const accounts = await Promise.all(Array.from({ length: TRADERS + TRIPS }, connect));
  const traders = accounts.splice(0, TRADERS).map((account) => new BusyTrader(client, account));
  await Promise.all(traders.map((trader) => trader.prepare()));

  /** A stricter rule sets auto-protect off, and the kill comes before the broker has had its closes. */
  async function trip({ path }) {
    await client.ok('PATCH', `${path}/rules`, { resetTime });
    const order = () => client.ok('POST', `${path}/orders`, { ...BUY, id: randomUUID() });
    expect(await Promise.all([order(), order(), order()])).toMatchObject(
      [1, 2, 3].map(() => ({ result: 'placed' })),
    );
    await client.ok('PATCH', `${path}/rules`, {
      startBalance: '200000',
      maxDrawdown: '1000',
      confirmClose: true,
    });
  }

  const dice = new Dice(1);
  const tripped = [];
  for (let kill = 0; kill < KILLS; kill += 1) {
    const load = Promise.all(traders.map((trader) => trader.work()));
    await Promise.race([load, wait(dice.whole(150, 500))]);
    if (kill % (KILLS / TRIPS) === 0) {
      tripped.push(accounts.pop());
      await trip(tripped.at(-1));
    }
    await server.stop('SIGKILL');
    await load;

    server = await start();
    client.url = server.url;
    for (const trader of traders) trader.check(await shown(trader.path, () => true));
    for (const { path } of tripped) {
      const { lockouts } = await shown(path, ({ positions }) => positions.length === 0);
      expect(lockouts).toMatchObject([{ cause: 'drawdown' }]);
    }
  }
  for (const { path } of tripped)
    expect((await client.ok('GET', `${path}/events?kind=autoClose`)).events).toHaveLength(1);

  await server.stop('SIGKILL');
  const store = new BrokerStore(brokerFileIn(dataDir));
  const atBroker = new Map(store.accounts().map((account) => [account.record.login, account]));
  store.close();
  for (const { login } of tripped) expect(atBroker.get(login).record.holdings).toEqual([]);
  for (const { login, placed, refused } of traders) {
    const filled = atBroker.get(login).deals.flatMap(({ entry, tp }) => (entry === 'in' ? [tp] : []));
    expect(placed.size).toBeGreaterThan(0);
    expect(filled).toEqual([...new Set(filled)]);
    expect(filled).toEqual(expect.arrayContaining([...placed]));
    expect(filled.filter((tp) => refused.has(tp))).toEqual([]);
  }
}, 600_000);
