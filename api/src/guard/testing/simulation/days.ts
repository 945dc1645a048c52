import { HOUR_MS, WEEK_MS, type Instant, MINUTE_MS, SECOND_MS, big } from '@risk-guardian/core/values';
import { onGrid } from '../../../bridge/simulated/price-walk';
import type { Database } from '../../../db/database';
import { nextTurn } from '../../../time/manual-clock';
import type { Auditor } from './auditor';
import { reckon } from './reckoning';
import type { SimulatedServer } from './simulated-server';
import type { World } from './world';
import { SYMBOLS, type Trader } from './trader';

const STEPS_A_DAY = 60;
const MOVE_A_STEP = 0.0003;
/** A gap takes the price through stops, lines and floors in one tick. */
const GAP = 0.006;
const TROUBLE_LENGTHS_MS = [50, 50, 3000, 3000, 10_000, 10_000, 45_000, 45_000, 10 * MINUTE_MS];
/** Long enough for the guard to archive the deals of what is still open. */
const LONG_HOLD_MS = 30 * HOUR_MS;

/** Each day has one burst of trading, most often in a storm and sometimes across the reset, the news or the edge of a session or a market's hours, and then a reckoning. */
export class Days {
  readonly #world: World;
  readonly #db: Database;
  readonly #server: SimulatedServer;
  readonly #auditor: Auditor;
  readonly #trader: Trader;
  #nextDayAt: Instant = 0;

  constructor(world: World, db: Database, server: SimulatedServer, auditor: Auditor, trader: Trader) {
    this.#world = world;
    this.#db = db;
    this.#server = server;
    this.#auditor = auditor;
    this.#trader = trader;
    this.#awaitClosures();
  }

  async live(): Promise<void> {
    const { clock, dice, weather, timetable, trace } = this.#world;
    const auditor = this.#auditor;
    await this.#waitUntil(this.#nextDayAt + MINUTE_MS);
    const { resetsAt } = auditor.books.day;
    const leadMs = dice.chance(0.3) ? dice.between(0.2, 6) * MINUTE_MS : dice.between(1, 12) * HOUR_MS;
    this.#nextDayAt = resetsAt;
    const edge = dice.chance(0.5) ? dice.pick(timetable.edgesIn(auditor.books.day)) : undefined;
    const beginsAt =
      edge === undefined ? resetsAt - Math.round(leadMs) : edge - dice.whole(10, 120) * SECOND_MS;
    if (dice.chance(0.5)) this.#announceNews(Math.max(beginsAt, clock.now() + 5 * MINUTE_MS));
    await this.#waitUntil(beginsAt);

    trace('trading begins');
    if (dice.chance(0.8)) weather.storm();
    for (let step = 0; step < STEPS_A_DAY && auditor.violations.length === 0; step += 1) {
      this.#movePrices(dice.chance(0.004) ? GAP : MOVE_A_STEP * (dice.chance(0.02) ? 8 : 1));
      if (dice.chance(0.4)) this.#trader.act();
      this.#makeTrouble();
      await this.#waitUntil(clock.now() + dice.pick([10, 100, 500, 2000, 4000, 8000]));
      if (this.#server.guard) auditor.rules.check(this.#server.guard.rules);
    }
    weather.clear();
    await this.#drift();
    do
      await this.#waitUntil(
        Math.max(clock.now() + 15 * SECOND_MS, weather.calmAt) + dice.whole(5, 9) * SECOND_MS,
      );
    while (!weather.isCalm || timetable.closures(clock.now(), clock.now() + 15 * SECOND_MS).length > 0);
    if (auditor.violations.length === 0) await this.#reckon();
    auditor.exits.forgetWishes();
    const isWeekendNear = timetable
      .closures(clock.now(), clock.now() + LONG_HOLD_MS)
      .some(({ isWeekend }) => isWeekend);
    if (dice.chance(isWeekendNear ? 0.15 : 0.01)) this.#nextDayAt = clock.now() + LONG_HOLD_MS;
    else this.#trader.leaveMarket();
  }

  /** Now and then the trader meddles with stops in the terminal and walks away, which leaves the guard time to fit them. */
  async #drift(): Promise<void> {
    const { clock, dice, weather } = this.#world;
    if (!this.#server.guard?.rules.protectiveStops || dice.chance(0.4)) return;
    await this.#waitUntil(weather.calmAt);
    for (let round = dice.whole(1, 4); round > 0 && this.#auditor.violations.length === 0; round -= 1) {
      this.#trader.meddle();
      for (let step = 0; step < 8; step += 1) {
        this.#movePrices(MOVE_A_STEP / 4);
        await this.#waitUntil(clock.now() + 5 * SECOND_MS);
      }
    }
  }

  async #reckon(): Promise<void> {
    const { clock, timetable } = this.#world;
    const auditor = this.#auditor;
    // The guard may be in the middle of closing for the reset.
    const lastMoments = timetable.lastMomentsBefore(auditor.books.day.resetsAt);
    if (lastMoments.some((at) => Math.abs(at - 5 * MINUTE_MS - clock.now()) < 5 * SECOND_MS))
      await this.#waitUntil(clock.now() + 10 * SECOND_MS);
    this.#world.account.market.refresh();
    await this.#waitUntil(clock.now() + 3 * SECOND_MS);
    const { guard } = this.#server;
    if (!guard) return auditor.violation('The server did not start again');
    await this.#server.show();
    for (const problem of await reckon(
      this.#world,
      auditor.books,
      guard.view(),
      this.#db.read,
      auditor.rules.wasProtectionOff,
    ))
      auditor.violation(problem);
  }

  /** Its blackout begins or ends while the burst that starts at `near` is under way. */
  #announceNews(near: Instant): void {
    const { dice, timetable, trace } = this.#world;
    const event = {
      currency: dice.pick(['USD', 'USD', 'EUR', 'JPY', 'GBP']),
      title: 'News',
      impact: 'high',
      at: near + dice.whole(-90, 240) * SECOND_MS,
    } as const;
    trace('news', { ...event, at: new Date(event.at) });
    timetable.announce(event);
    this.#server.guard?.reconcile();
  }

  /** Nothing can be done in a closed market, so for the auditor it is one more fault. A week opens with a gap. */
  #awaitClosures(): void {
    const { clock, weather, timetable, trace } = this.#world;
    const now = clock.now();
    for (const { from, until, isWeekend } of timetable.closures(now, now + 3 * WEEK_MS)) {
      clock.after(from - now, () => {
        trace(isWeekend ? 'the weekend begins' : 'a market’s break begins');
        weather.lasting(until - from);
      });
      if (isWeekend) clock.after(until - now, () => this.#movePrices(GAP));
    }
  }

  #movePrices(size: number): void {
    const { dice, account } = this.#world;
    const prices = SYMBOLS.filter(() => dice.chance(0.8)).map((symbol) => {
      const { mark, instrument } = account.market.listing(symbol);
      const bid = onGrid(Number(mark.bid) * (1 + size * dice.bell()), instrument);
      return { symbol, bid, ask: big(bid).plus(instrument.spread).toFixed() };
    });
    account.market.setPrices(prices);
  }

  #makeTrouble(): void {
    const { clock, dice, weather, bridge, account } = this.#world;
    const lengthMs = (): number => weather.lasting(dice.pick(TROUBLE_LENGTHS_MS));
    if (weather.strikes('crash', 0.06)) {
      const downMs = lengthMs();
      clock.after(dice.pick([0, 5, 15, 30, 300]), () => this.#server.crash(downMs));
    }
    if (weather.strikes('outage', 0.04)) {
      const setDown = (isDown: boolean) => (): void => bridge.setFaults(account.record.login, { isDown });
      clock.after(dice.pick([0, 15, 30]), setDown(true));
      clock.after(lengthMs(), setDown(false));
    }
    if (weather.strikes('halt', 0.04)) {
      const symbol = dice.pick(SYMBOLS);
      account.market.setHalted(symbol, true);
      clock.after(lengthMs(), () => this.#reopen(symbol));
    }
  }

  /** Trading shows as a new price. The same one again is only the feed's heartbeat. */
  #reopen(symbol: string): void {
    const { market } = this.#world.account;
    const { mark, instrument } = market.listing(symbol);
    const tickUp = (price: string): string => big(price).plus(instrument.spec.tickSize).toFixed();
    market.setHalted(symbol, false);
    market.setPrices([{ symbol, bid: tickUp(mark.bid), ask: tickUp(mark.ask) }]);
  }

  async #waitUntil(until: Instant): Promise<void> {
    const { clock, account } = this.#world;
    const beforeTimers = (): void => {
      this.#auditor.look();
      account.market.refresh(10 * SECOND_MS);
    };
    await nextTurn();
    await clock.advanceTo(Math.max(until, clock.now()), { beforeTimers });
    beforeTimers();
    await nextTurn();
  }
}
