import { type ResetClock, tradingDayFinder } from '../limits';
import { type RuleSet, sessionZoneOf } from '../rules';
import { type Big, HOUR_MS, MINUTE_MS, ZERO, big, moneyText, wallClock } from '../values';
import { type ClosedTrade, openedSoonAfterLoss } from './closed-trades';
import type { Insight } from './findings';
import { REVENGE_WINDOW_MS } from './tilt';

export const TRADES_FOR_INSIGHTS = 30;
const TRADES_FOR_A_GROUP = 10;
const LAST_TRADE_NUMBER = 5;
const MONEY_PLACES = 2;

type Group = Insight['groups'][number];

/** Tallies trades by a number, which also orders the groups. */
class Tally {
  readonly #groups = new Map<number, { trades: number; wins: number; net: Big }>();

  add(key: number, { net }: ClosedTrade): void {
    const { trades, wins, net: total } = this.#groups.get(key) ?? { trades: 0, wins: 0, net: ZERO };
    this.#groups.set(key, {
      trades: trades + 1,
      wins: wins + (Number(net) > 0 ? 1 : 0),
      net: total.plus(net),
    });
  }

  /** Those with enough trades. */
  groups(labelOf: (key: number) => string): Group[] {
    return [...this.#groups]
      .filter(([, { trades }]) => trades >= TRADES_FOR_A_GROUP)
      .sort(([first], [second]) => first - second)
      .map(([key, { trades, wins, net }]) => ({
        label: labelOf(key),
        trades,
        winPct: Math.round((100 * wins) / trades),
        // Rounded first, or a small loss would be written "-0.00".
        averageNet: net.dividedBy(trades).decimalPlaces(MONEY_PLACES).toFixed(MONEY_PLACES),
      }));
  }
}

const clockHour = (hour: number): string => `${String(hour).padStart(2, '0')}:00`;

/** Sets the weakest group beside the strongest; null without two to compare. */
function comparison(kind: Insight['kind'], title: string, groups: Group[], currency: string): Insight | null {
  const ranked = [...groups].sort((first, second) =>
    big(first.averageNet).minus(second.averageNet).toNumber(),
  );
  const [weakest, strongest] = [ranked[0], ranked.at(-1)];
  if (!weakest || !strongest || weakest === strongest) return null;
  const described = ({ label, averageNet, trades }: Group): string =>
    `${label} averaged ${moneyText(averageNet, currency).trim()} over ${trades} trades`;
  const sampleSize = groups.reduce((total, { trades }) => total + trades, 0);
  return { kind, title, text: `${described(weakest)}. ${described(strongest)}.`, sampleSize, groups };
}

/** Finds patterns in a history. Call `count` on each of `inOrderOfEntry`, pausing at will, and then `insights`. */
export class PatternFinder {
  readonly inOrderOfEntry: readonly ClosedTrade[];
  readonly #zone: string;
  readonly #dayAt: ReturnType<typeof tradingDayFinder>;
  readonly #isAfterLoss: (trade: ClosedTrade) => boolean;
  readonly #byHour = new Tally();
  readonly #afterLoss = new Tally();
  readonly #byNumber = new Tally();
  #today = { date: '', trades: 0 };

  /** `trades` is in order of closing. */
  constructor(trades: readonly ClosedTrade[], rules: ResetClock & Pick<RuleSet, 'sessionTimezone'>) {
    this.inOrderOfEntry = [...trades].sort((first, second) => first.openAt - second.openAt);
    this.#zone = sessionZoneOf(rules);
    this.#dayAt = tradingDayFinder(rules);
    this.#isAfterLoss = openedSoonAfterLoss(trades);
  }

  count(trade: ClosedTrade): void {
    const { date } = this.#dayAt(trade.openAt);
    this.#today = { date, trades: date === this.#today.date ? this.#today.trades + 1 : 1 };
    this.#byHour.add(Math.floor(wallClock(trade.openAt, this.#zone) / HOUR_MS) % 24, trade);
    this.#afterLoss.add(this.#isAfterLoss(trade) ? 0 : 1, trade);
    this.#byNumber.add(Math.min(this.#today.trades, LAST_TRADE_NUMBER), trade);
  }

  insights(currency: string): Insight[] {
    if (this.inOrderOfEntry.length < TRADES_FOR_INSIGHTS) return [];
    const hours = this.#byHour.groups((hour) => `${clockHour(hour)}–${clockHour(hour + 1)}`);
    const afterLoss = this.#afterLoss.groups((key) =>
      key === 0 ? `Entries within ${REVENGE_WINDOW_MS / MINUTE_MS} minutes of a loss` : 'Other entries',
    );
    const numbers = this.#byNumber.groups(
      (nth) => `Trade ${nth}${nth === LAST_TRADE_NUMBER ? ' and later' : ''}`,
    );
    return [
      comparison('afterLoss', 'After a loss', afterLoss, currency),
      comparison('byTradeNumber', 'By trade number in the day', numbers, currency),
      comparison('byHour', `By hour of entry (${this.#zone.replaceAll('_', ' ')})`, hours, currency),
    ].filter((insight) => insight !== null);
  }
}
