import { type Instant, SECOND_MS, big, floorToStep } from '@risk-guardian/core/values';
import type {
  AccountReading,
  BrokerLink,
  BrokerListener,
  TradeCommand,
  TradeOutcome,
} from '../../../bridge/bridge';
import { outcomeOf } from '../../../bridge/simulated/simulated-link';
import { sleep } from '../../../time/clock';
import type { Life, World } from './world';

export interface Wiretap {
  sent(command: TradeCommand): void;
  executed(command: TradeCommand, ticket: string | null): void;
  readFailed(): void;
}

/** The line between the guard and the broker, doing all that the weather allows. */
export class FaultyLink implements BrokerLink {
  readonly #world: World;
  readonly #life: Life;
  readonly #tap: Wiretap;
  readonly #inner: BrokerLink;
  /** No event is delivered before this, and none is due after `#lastDueAt`. */
  #inOrderAt: Instant = 0;
  #lastDueAt: Instant = 0;
  #isUp = true;

  constructor(world: World, life: Life, tap: Wiretap, terminalId: string, listener: BrokerListener) {
    this.#world = world;
    this.#life = life;
    this.#tap = tap;
    const { weather, trace } = world;
    this.#inner = world.bridge.connect(terminalId, {
      historyFrom: () => listener.historyFrom(),
      synced: (snapshot) => {
        this.#isUp = true;
        this.#afterAllOthers(() => (trace('synced', summary(snapshot)), listener.synced(snapshot)));
      },
      lost: (failure) => {
        this.#isUp = false;
        this.#afterAllOthers(() => (trace('lost'), listener.lost(failure)));
      },
      updated: (reading) => {
        if (weather.strikes('drop', 0.15)) this.#syncLater();
        else this.#deliver(() => (trace('updated', summary(reading)), listener.updated(reading)));
      },
      ticked: (tick) => {
        if (weather.strikes('drop', 0.3)) return;
        const told = weather.strikes('zeroQuote', 0.05)
          ? { ...tick, equity: '0', quotes: tick.quotes.map((quote) => ({ ...quote, bid: '0', ask: '0' })) }
          : tick;
        this.#deliver(
          () => (trace(`ticked #${told.sequence} at equity ${told.equity}`), listener.ticked(told)),
        );
      },
    });
  }

  async send(command: TradeCommand): Promise<TradeOutcome> {
    const { clock, dice, weather, trace } = this.#world;
    if (this.#life.hasEnded) return new Promise(() => {});
    trace('guard sends', command);
    this.#tap.sent(command);
    const travel = (): Promise<void> =>
      sleep(clock, weather.strikes('delay', 0.4) ? dice.between(50, 2400) : 20);
    const isReached = this.#isUp;
    await travel();
    const isReplyLost = weather.strikes('lostReply', 0.3);
    const outcome =
      !isReached || (isReplyLost && dice.chance(0.4))
        ? refusal('The broker cannot be reached.')
        : this.#execute(command);
    await travel();
    if (this.#life.hasEnded) return new Promise(() => {});
    trace(isReplyLost ? 'reply lost' : 'reply', outcome);
    return isReplyLost ? { status: 'unknown' } : outcome;
  }

  async read(dealsFrom: Instant): Promise<AccountReading> {
    const { clock, dice, weather, trace } = this.#world;
    const delayMs = weather.strikes('delay', 0.4) ? dice.between(50, 3000) : 20;
    const fails = !this.#isUp || weather.strikes('failedRead', 0.5);
    if (fails || delayMs > 0.4 * SECOND_MS) this.#tap.readFailed();
    const reading = fails ? null : await this.#inner.read(dealsFrom).catch(() => null);
    await sleep(clock, delayMs);
    if (this.#life.hasEnded) return new Promise(() => {});
    trace('read', reading && summary(reading));
    if (!reading) throw new Error('The broker cannot be reached.');
    return reading;
  }

  async watch(symbols: readonly string[]): Promise<void> {
    await this.#inner.watch(symbols);
  }

  candles: BrokerLink['candles'] = (...query) => this.#inner.candles(...query);

  close(): void {
    this.#inner.close();
  }

  #execute(command: TradeCommand): TradeOutcome {
    const { account, dice, weather } = this.#world;
    const isDeal = command.type === 'close' || (command.type === 'open' && command.orderType === 'market');
    if (isDeal && weather.strikes('requote', 0.5)) return refusal('The price changed.');
    if (command.type === 'modifyPosition' && weather.strikes('refusedStop', 0.7))
      return refusal('Off quotes.');

    let [given, parts]: [Parameters<typeof account.execute>[0], string[]?] = [command];
    const held =
      command.type === 'close' ? account.record.holdings.find(({ id }) => id === command.positionId) : null;
    const whole = ('volume' in command && command.volume) || held?.volume;
    if (isDeal && whole && Number(whole) >= 0.02 && weather.strikes('partFill', 0.5)) {
      const half = floorToStep(big(whole).div(2), '0.01').toFixed();
      if (command.type === 'close') given = { ...command, volume: half };
      else parts = dice.chance(0.5) ? [half] : [half, big(whole).minus(half).toFixed()];
    }
    if (given.type === 'open' && weather.strikes('lostComment', 0.6)) given = { ...given, clientId: null };
    const execution = account.execute(given, parts);
    if (execution.status === 'done') this.#tap.executed(command, execution.orderId);
    return outcomeOf(execution);
  }

  #deliver(tell: () => void): void {
    const { clock, dice, weather } = this.#world;
    const lag = (): Instant => clock.now() + dice.whole(1, 3000);
    if (weather.strikes('delay', 0.2)) this.#inOrderAt = Math.max(this.#inOrderAt, lag());
    this.#tellAt(weather.strikes('reorder', 0.25) ? Math.max(this.#inOrderAt, lag()) : this.#inOrderAt, tell);
    if (weather.strikes('repeat', 0.25)) this.#tellAt(Math.max(this.#inOrderAt, lag()), tell);
  }

  #afterAllOthers(tell: () => void): void {
    this.#inOrderAt = Math.max(this.#inOrderAt, this.#lastDueAt);
    this.#tellAt(this.#inOrderAt, tell);
  }

  #tellAt(at: Instant, tell: () => void): void {
    const { clock } = this.#world;
    const ifAlive = (): void => (this.#life.hasEnded ? undefined : tell());
    if (at < clock.now()) return ifAlive();
    this.#lastDueAt = Math.max(this.#lastDueAt, at);
    clock.after(at - clock.now(), ifAlive);
  }

  /** As the provider does when it notices a gap in its stream. */
  #syncLater(): void {
    const { clock, dice, bridge, account } = this.#world;
    clock.after(dice.whole(1, 60) * SECOND_MS, () => {
      if (!this.#isUp || this.#life.hasEnded) return;
      for (const isDown of [true, false]) bridge.setFaults(account.record.login, { isDown });
    });
  }
}

function refusal(message: string): TradeOutcome {
  return { status: 'refused', cause: 'other', message };
}

/** Worked out only if it is printed. */
function summary({ sequence, balance, equity, positions, orders, deals }: AccountReading): {
  toJSON(): unknown;
} {
  return {
    toJSON: () => ({
      sequence,
      balance,
      equity,
      positions: positions.map(({ id, side, volume, symbol }) => `${id} ${side} ${volume} ${symbol}`),
      orders: orders.map(({ id }) => id),
      deals: deals
        .slice(-4)
        .map(
          (deal) =>
            `${deal.id} ${deal.kind === 'trade' ? `${deal.entry} ${deal.positionId}` : deal.kind} ${deal.profit}`,
        ),
    }),
  };
}
