import { HOUR_MS, type Instant, MINUTE_MS } from '@risk-guardian/core/values';
import { closeAll, placeOrder } from '@risk-guardian/core/wire';
import { randomUUID } from 'node:crypto';
import { noise } from '../../api/src/bridge/simulated/price-walk';
import type { PastSandbox } from './past-sandbox';

interface Setup {
  symbol: string;
  lots: number;
  stop: number;
  digits: number;
}

/** Each risks about 0.4% of 100,000 at its stop. */
const SETUPS: readonly [Setup, ...Setup[]] = [
  { symbol: 'EURUSD', lots: 2, stop: 0.002, digits: 5 },
  { symbol: 'GBPUSD', lots: 1.5, stop: 0.0025, digits: 5 },
  { symbol: 'XAUUSD', lots: 0.3, stop: 12, digits: 2 },
];

const WIN_CHANCE = 0.6;
/** A good run, so that the challenge has progress to show. */
const EARLY_WIN_CHANCE = 0.85;
const TILT_CHANCE = 0.12;
const PRICE_STEP_MS = 10 * MINUTE_MS;

/** A trader with a small edge, who now and then chases a loss. The edge is a look at the price to come. */
export class DemoTrader {
  readonly #sandbox: PastSandbox;
  readonly #params: { accountId: string };
  #draws = 0;

  constructor(sandbox: PastSandbox, accountId: string) {
    this.#sandbox = sandbox;
    this.#params = { accountId };
  }

  /** `midnight` is UTC's. Trading is over by 20:00. */
  async tradeDay(midnight: Instant): Promise<void> {
    await this.#sandbox.moveTo(midnight + 7 * HOUR_MS + this.#minutes(0, 90));
    const isTilted = this.#random() < TILT_CHANCE;
    for (let left = 1 + Math.floor(this.#random() * 3); left > 0; left -= 1) {
      await this.#trade(this.#setup(), this.#random() < WIN_CHANCE);
      await this.#pause(35, 90);
    }
    if (isTilted) await this.#chaseLosses();
  }

  /** One trade, over before `tradeDay` begins, since both accounts share the clock. */
  async tradeEarly(midnight: Instant): Promise<void> {
    await this.#sandbox.moveTo(midnight + 5 * HOUR_MS + this.#minutes(0, 45));
    const setup = this.#setup();
    await this.#trade({ ...setup, lots: setup.lots * 2 }, this.#random() < EARLY_WIN_CHANCE);
  }

  async #chaseLosses(): Promise<void> {
    const setup = this.#setup();
    for (let losses = 0; losses < 3; losses += 1) {
      await this.#trade(setup, false);
      await this.#pause(2, 8);
    }
    // The guard refuses it, and the coach starts a cool-off.
    await this.#trade({ ...setup, lots: setup.lots * 3 }, false);
  }

  async #trade({ symbol, lots, stop, digits }: Setup, wins: boolean): Promise<void> {
    const sandbox = this.#sandbox;
    const closeAt = sandbox.now() + this.#minutes(15, wins ? 70 : 50);
    const price = sandbox.bidAt(symbol, sandbox.now());
    const way = sandbox.bidAt(symbol, closeAt) > price === wins ? 1 : -1;
    const order = {
      id: randomUUID(),
      symbol,
      side: way > 0 ? 'buy' : 'sell',
      type: 'market',
      volume: lots.toFixed(2),
      sl: (price - way * stop).toFixed(digits),
      tp: (price + way * stop * 2.5).toFixed(digits),
    } as const;
    const { result } = await sandbox.call(placeOrder, { params: this.#params, body: order });
    if (result !== 'placed') return;
    while (sandbox.now() < closeAt) await sandbox.moveTo(Math.min(closeAt, sandbox.now() + PRICE_STEP_MS));
    await sandbox.call(closeAll, { params: this.#params, body: {} });
  }

  #setup(): Setup {
    return SETUPS[Math.floor(this.#random() * SETUPS.length)] ?? SETUPS[0];
  }

  #pause(leastMinutes: number, mostMinutes: number): Promise<void> {
    return this.#sandbox.moveTo(this.#sandbox.now() + this.#minutes(leastMinutes, mostMinutes));
  }

  #minutes(least: number, most: number): number {
    return Math.round(least + this.#random() * (most - least)) * MINUTE_MS;
  }

  #random(): number {
    return (noise(1, (this.#draws += 1)) + 1) / 2;
  }
}
