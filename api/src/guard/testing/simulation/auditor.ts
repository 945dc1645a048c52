import type { Lockout } from '@risk-guardian/core/limits';
import type { Deal } from '@risk-guardian/core/market';
import type { RuleSet } from '@risk-guardian/core/rules';
import type { GuardView } from '@risk-guardian/core/wire';
import type { TradeCommand } from '../../../bridge/bridge';
import { ExitAudit } from './exit-audit';
import type { Wiretap } from './faulty-link';
import { OrderAudit } from './order-audit';
import { RuleAudit } from './rule-audit';
import type { World } from './world';
import { StopAudit } from './stop-audit';
import { TrueBooks } from './true-books';

const MOST_REQUESTS_A_DAY = 2000;

/** Watches the trader's requests, the line and the broker's books. It shares no logic with the guard. */
export class Auditor implements Wiretap {
  readonly violations: string[] = [];
  readonly books: TrueBooks;
  readonly rules: RuleAudit;
  readonly orders: OrderAudit;
  readonly exits: ExitAudit;
  readonly stops: StopAudit;
  /** What the trader was last shown as stored. */
  lockoutsShown: readonly Lockout[] = [];
  view: (() => GuardView) | undefined;
  readonly #world: World;
  #requestsToday = 0;

  constructor(world: World, rules: RuleSet) {
    this.#world = world;
    this.books = new TrueBooks(world, rules);
    this.rules = new RuleAudit(rules, world.clock, this.violation);
    this.orders = new OrderAudit(world, this.books, this.violation);
    this.exits = new ExitAudit(world, this.books, this.violation);
    this.stops = new StopAudit(world, this.books, this.violation);
    // Ahead of the guard's link, so that the books are up to date when the guard acts.
    world.account
      .prependListener('changed', (deals) => this.look(deals))
      .prependListener('ticked', () => this.look());
  }

  readonly violation = (message: string): void => {
    this.#world.trace(`VIOLATION: ${message}`);
    this.violations.push(message);
  };

  look(deals: readonly Deal[] = []): void {
    if (this.books.reachNow()) this.orders.filledToday = this.#requestsToday = 0;
    this.books.note(deals);
    for (const deal of deals) {
      this.#world.trace('broker books', deal);
      this.exits.booked(deal);
    }
    this.exits.watch(this.rules.possible);
    this.stops.watch(this.rules.possible);
  }

  sent(command: TradeCommand): void {
    this.look();
    if ((this.#requestsToday += 1) > MOST_REQUESTS_A_DAY)
      this.violation('More requests were sent in a day than firms allow');
    if (command.type === 'modifyPosition') this.stops.sent(command, this.rules.recent());
    if (command.type === 'open') this.orders.sent(command, this.rules.recent());
    if (command.type === 'close') this.stops.closing(command.positionId);
    if (command.type === 'cancel' && this.view) this.exits.lockoutsSeen(this.view());
    if (command.type === 'close' || command.type === 'cancel') this.exits.sent(command);
  }

  executed(command: TradeCommand, ticket: string | null): void {
    if (command.type === 'open') this.orders.executed(command, ticket);
  }

  readFailed(): void {
    this.exits.readFailed(this.rules.possible);
  }

  /** The trader has been shown this after it was stored, so no crash may lose it. */
  shown({ lockouts, baseline }: GuardView): void {
    // One that an edit or a payout caused ends as soon as its cause does.
    this.lockoutsShown = lockouts.filter(({ causedBy }) => !causedBy);
    const { equity } = this.books.peaks;
    equity.low = Math.max(equity.low, Number(baseline?.peaks.equity ?? 0));
  }

  restarted({ rules, lockouts }: GuardView): void {
    this.books.doubtDayStart();
    this.rules.check(rules);
    for (const { cause, until } of this.lockoutsShown) {
      const isKept = lockouts.some((kept) => kept.cause === cause && kept.until >= until);
      const followsRules = cause === 'maxTrades' || cause === 'green';
      if (until > this.#world.clock.now() && !isKept && !followsRules)
        this.violation(`A restart lost the ${cause} lockout`);
    }
  }
}
