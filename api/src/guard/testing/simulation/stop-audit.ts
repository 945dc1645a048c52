import type { Side } from '@risk-guardian/core/market';
import type { RuleSet } from '@risk-guardian/core/rules';
import { type Instant, SECOND_MS } from '@risk-guardian/core/values';
import type { TradeCommand } from '../../../bridge/bridge';
import type { TrueBooks } from './true-books';
import { RECOVERY_MS } from './weather';
import type { World } from './world';

const MOST_A_DAY = 200;
/** The trader's 30 seconds, and a little for clocks, a retry and the line. */
const SLOWEST_FITTING_MS = 36 * SECOND_MS;
/** By then, in calm weather, the broker has taken every stop of one fitting. */
const FITTED_AFTER_MS = 50;
/** The guard gives up on a stop that is undone this often. */
const UNDONE_TIMES = 3;

type Modify = Extract<TradeCommand, { type: 'modifyPosition' }>;

interface Stops {
  side: Side;
  volume: string;
  sl: string | null;
  tp: string | null;
  until: Instant;
}

const isSame = (first: string | null, second: string | null): boolean => Number(first) === Number(second);
const fits = ({ protectiveStops, autoProtect }: RuleSet): boolean => protectiveStops && autoProtect;

/** Fitting only tightens, comes in time, leaves equity at the stops on the line or above, and keeps to its requests. */
export class StopAudit {
  /** How many fittings were checked against the line. */
  checkedFittings = 0;
  /** The stops that each position has had lately, the present ones last. */
  readonly #recent = new Map<string, Stops[]>();
  readonly #wishes = new Set<{ ticket: string; sl: string | null }>();
  readonly #fitted = new Map<string, string[]>();
  /** By symbol, how often the trader has changed a stop. Any of those may have undone a fitted one. */
  readonly #undone = new Map<string, number>();
  readonly #closing = new Set<string>();
  /** The stops of the fitting that has just gone out. */
  readonly #awaited = new Map<string, string>();
  #requests = { dayStartsAt: 0, count: 0 };
  /** When a position or a stop last changed by any hand but the guard's. */
  #touchedAt: Instant = 0;
  #stoplessSince: Instant | null = null;
  #tooWideSince: Instant | null = null;

  constructor(
    private readonly world: World,
    private readonly books: TrueBooks,
    private readonly violation: (message: string) => void,
  ) {}

  /** The trader moves a stop through the app. Returns what to call when the answer comes. */
  wished(ticket: string, sl: string | null): () => void {
    const wish = { ticket, sl };
    this.#wishes.add(wish);
    return () => this.#wishes.delete(wish);
  }

  /** A position that the guard is closing needs no stop, though the broker may make it wait for an older one. */
  closing(ticket: string): void {
    if (this.world.account.record.isFifo) this.#closing.add(ticket);
  }

  sent({ positionId: ticket, sl, tp }: Modify, rules: readonly RuleSet[]): void {
    const { clock, weather } = this.world;
    if ([...this.#wishes].some((wish) => wish.ticket === ticket && isSame(wish.sl, sl))) return;
    if (!rules.some(fits)) return this.violation(`The stop of ${ticket} was moved unasked`);
    if (sl === null) return this.violation(`Fitting removed the stop of ${ticket}`);
    const { startsAt } = this.books.day;
    const count = (this.#requests.dayStartsAt === startsAt ? this.#requests.count : 0) + 1;
    this.#requests = { dayStartsAt: startsAt, count };
    if (count > MOST_A_DAY) this.violation(`Fitting made ${count} requests in a day`);
    this.#fitted.set(ticket, [...(this.#fitted.get(ticket) ?? []), sl]);

    // A guard that is behind goes by a stop that the position had a moment ago.
    const known = this.#recent.get(ticket)?.slice(weather.isCalm ? -1 : 0) ?? [];
    const tightens = (was: Stops): boolean =>
      was.sl === null || (Number(sl) - Number(was.sl)) * (was.side === 'buy' ? 1 : -1) > 0;
    if (known.length === 0) return;
    if (!known.some(tightens))
      this.violation(`Fitting did not tighten the stop of ${ticket}: ${known.at(-1)?.sl} to ${sl}`);
    if (!known.some((was) => isSame(was.tp, tp))) this.violation(`Fitting moved the target of ${ticket}`);
    if (!weather.isCalm || !this.#isLineInReach(rules)) return;
    const line = Math.min(...rules.map((one) => this.books.line(one).low));
    this.#awaited.set(ticket, sl);
    // The fitting cannot know of what the broker books meanwhile.
    const { balance } = this.books;
    clock.after(FITTED_AFTER_MS, () => this.#checkFitted(line + this.books.balance - balance));
  }

  /** Call it whenever the account, its rules or the time have moved. */
  watch(rules: readonly RuleSet[]): void {
    const { account, clock } = this.world;
    const now = clock.now();
    this.#noteStops(now);
    const isDue = rules.every(fits) && this.#canFit(rules);
    const since = (start: Instant | null, holds: boolean): Instant | null =>
      isDue && holds ? Math.max(start ?? now, this.#touchedAt) : null;
    this.#stoplessSince = since(
      this.#stoplessSince,
      account.record.holdings.some(({ sl }) => sl === null),
    );
    const halfBuffer = (one: RuleSet): number =>
      this.books.line({ ...one, autoProtectBufferPct: String(Number(one.autoProtectBufferPct) / 2) }).low;
    this.#tooWideSince = since(
      this.#tooWideSince,
      isDue && rules.every((one) => this.#isBelow(halfBuffer(one))),
    );
    if (now - (this.#stoplessSince ?? now) > SLOWEST_FITTING_MS)
      this.violation('A position still has no stop');
    if (now - (this.#tooWideSince ?? now) > SLOWEST_FITTING_MS)
      this.violation(`Stops that leave ${this.#equityAt((stop) => stop)} were not fitted`);
  }

  #noteStops(now: Instant): void {
    const { holdings } = this.world.account.record;
    for (const [ticket, history] of this.#recent) {
      const last = history.at(-1) as Stops;
      if (last.until === Infinity && !holdings.some(({ id }) => id === ticket))
        this.#touchedAt = last.until = now;
      if (last.until < now - RECOVERY_MS) this.#recent.delete(ticket);
    }
    for (const { id, symbol, side, volume, sl, tp } of holdings) {
      const history = this.#recent.get(id)?.filter(({ until }) => until >= now - RECOVERY_MS) ?? [];
      const last = history.at(-1);
      const isSameSize = last?.side === side && last.volume === volume;
      if (isSameSize && isSame(last.sl, sl) && isSame(last.tp, tp)) continue;
      const isFitted = (stop: string | null): boolean =>
        this.#fitted.get(id)?.some((one) => isSame(one, stop)) ?? false;
      if (!isSameSize || !isFitted(sl)) this.#touchedAt = now;
      if (last && !isSame(last.sl, sl) && !isFitted(sl))
        this.#undone.set(symbol, (this.#undone.get(symbol) ?? 0) + 1);
      if (last) last.until = now;
      this.#recent.set(id, [...history, { side, volume, sl, tp, until: Infinity }]);
    }
    if (holdings.length === 0) this.#undone.clear();
  }

  /** Whether nothing stands between the guard and stops that leave equity on the line. */
  #canFit(rules: readonly RuleSet[]): boolean {
    const { account, weather } = this.world;
    const { holdings } = account.record;
    const isFittable = ({ id, symbol, side }: (typeof holdings)[number]): boolean =>
      !this.#closing.has(id) &&
      account.market.isOpen(symbol) &&
      (this.#undone.get(symbol) ?? 0) < UNDONE_TIMES &&
      !holdings.some((other) => other.symbol === symbol && other.side !== side);
    if (holdings.length === 0 || !weather.isCalm || !holdings.every(isFittable)) return false;
    return this.#requests.count < MOST_A_DAY && this.#isLineInReach(rules);
  }

  /** Whether the nearest stops that the broker allows would leave equity above the line. */
  #isLineInReach(rules: readonly RuleSet[]): boolean {
    const atNearest = this.#equityAt((_, nearest) => nearest);
    return rules.every((one) => atNearest > this.books.line(one).high);
  }

  /** `distanceOf` is given how far a position's stop is from the price, 0 without one, and the nearest it could be. */
  #equityAt(distanceOf: (stop: number, nearest: number) => number): number {
    const { account } = this.world;
    return account.positions().reduce((equity, { symbol, sl, volume, currentPrice }) => {
      const { mark, instrument } = account.market.listing(symbol);
      const nearest = Number(instrument.spec.minDistance) + Number(instrument.spec.tickSize);
      const stop = sl === null ? 0 : Math.abs(Number(sl) - Number(currentPrice));
      return equity - distanceOf(stop, nearest) * mark.unitValue.toNumber() * Number(volume);
    }, this.books.equity);
  }

  /** A stop may have been pushed out to the nearest that the broker allows, and a yen's worth moves with its price. */
  #isBelow(level: number): boolean {
    const equity = this.#equityAt((stop, nearest) => (stop < nearest * 1.01 ? 0 : stop));
    return equity < level - 0.01 - (this.books.equity - equity) * 0.002;
  }

  #checkFitted(line: number): void {
    const { account, clock } = this.world;
    const awaited = [...this.#awaited];
    this.#awaited.clear();
    // The price may have come too near while the request was on its way; the guard then tries again.
    const isTaken = ([ticket, stop]: [string, string]): boolean =>
      account.record.holdings.some(({ id, sl }) => id === ticket && isSame(sl, stop));
    if (awaited.length === 0 || !awaited.every(isTaken)) return;
    // A stop that the trader has just touched is still theirs to mend.
    const isAnyInGrace = clock.now() - this.#touchedAt < 30 * SECOND_MS + FITTED_AFTER_MS;
    if (isAnyInGrace || !this.#canFit([]) || account.record.holdings.some(({ sl }) => sl === null)) return;
    this.checkedFittings += 1;
    if (this.#isBelow(line))
      this.violation(`Fitted stops leave ${this.#equityAt((stop) => stop)}, under the line of ${line}`);
  }
}
