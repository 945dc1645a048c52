import { defaultRules } from '@risk-guardian/core/rules';
import { SECOND_MS } from '@risk-guardian/core/values';
import { Broker } from '../../../bridge/simulated/broker';
import { LISTED_INSTRUMENTS, roundTheClock } from '../../../bridge/simulated/instruments';
import { Market } from '../../../bridge/simulated/market';
import { SimulatedBridge } from '../../../bridge/simulated/simulated-bridge';
import { openDatabase } from '../../../db/open';
import { ManualClock, nextTurn } from '../../../time/manual-clock';
import { rigAccount } from '../guard-rig';
import { Auditor } from './auditor';
import { Days } from './days';
import { Dice } from './dice';
import { SimulatedServer } from './simulated-server';
import type { World } from './world';
import { Timetable } from './timetable';
import { SYMBOLS, Trader, someRules } from './trader';
import { Weather } from './weather';

export const DAYS_A_SEED = 5;
/** The Thursday before New York's clocks go forward. */
const START = Date.parse('2027-03-11T09:00:00Z');

const ACCOUNT_KINDS = [
  {},
  {},
  { isNetting: true },
  { isFifo: true },
  { platform: 'MT4' },
  { platform: 'MT4', booksRemainders: false },
] as const;
const RESET_CLOCKS = [
  { resetTimezone: 'UTC', resetTime: '00:00' },
  { resetTimezone: 'Europe/Prague', resetTime: '00:00' },
  { resetTimezone: 'America/New_York', resetTime: '17:00' },
];

export interface Outcome {
  violations: string[];
  /** How often each fault struck, each verdict was given each event was logged and each rare check was made. */
  counts: Map<string, number>;
}

interface Options {
  print?(line: string): void;
  /** Lets a test break the guard, to show that the auditor notices. */
  sabotage?(world: World, server: SimulatedServer, auditor: Auditor): void;
}

/** One account for a few days. The seed decides everything. It stops at the first violation. */
export async function simulate(seed: number, { print, sabotage }: Options = {}): Promise<Outcome> {
  const dice = new Dice(seed);
  const clock = new ManualClock(START);
  const trace: World['trace'] = (what, detail) =>
    print?.(`${new Date(clock.now()).toISOString().slice(5, 23)} ${what} ${JSON.stringify(detail) ?? ''}`);
  const weather = new Weather(dice, clock, trace);
  const resetClock = dice.pick(RESET_CLOCKS);
  const timetable = new Timetable(dice, START, resetClock);
  const instruments = LISTED_INSTRUMENTS.filter(({ spec }) => SYMBOLS.includes(spec.name)).map((instrument) =>
    timetable.withHours(roundTheClock(instrument)),
  );
  const bridge = new SimulatedBridge(clock, new Broker(clock, new Market(clock, instruments)));
  const db = await openDatabase(':memory:');
  const kind = dice.pick(ACCOUNT_KINDS);
  const rigged = await rigAccount(db, bridge, { login: '1', ...kind });
  const world = { clock, dice, weather, timetable, bridge, account: rigged.account, trace };

  const patch = {
    ...someRules(dice),
    ...resetClock,
    ...timetable.sessionRules,
    dayStartBasis: dice.pick(['equity', 'balance', 'higher'] as const),
    drawdownType: dice.pick(['static', 'trailing'] as const),
    trailOn: dice.pick(['closedBalance', 'endOfDayBalance', 'equity'] as const),
  };
  trace('account', { ...kind, ...patch });
  const auditor = new Auditor(world, { ...defaultRules('UTC'), ...resetClock });
  const server = new SimulatedServer(world, db, rigged, auditor);
  await server.start();
  await clock.advanceBy(SECOND_MS).then(nextTurn);
  auditor.rules.asked(patch);
  const [rules] = await Promise.all([
    server.guard!.editRules(patch),
    nextTurn().then(() => clock.advanceBy(SECOND_MS)),
  ]);
  auditor.rules.acknowledged({ ...rules });
  sabotage?.(world, server, auditor);

  const trader = new Trader(world, server, auditor);
  const days = new Days(world, db, server, auditor, trader);
  for (let day = 0; day < DAYS_A_SEED && auditor.violations.length === 0; day += 1) await days.live();

  server.crash(0);
  await nextTurn();
  const counts = new Map<string, number>();
  for (const [fault, count] of weather.struck) counts.set(`fault ${fault}`, count);
  for (const [verdict, count] of trader.verdicts) counts.set(`verdict ${verdict}`, count);
  counts.set('check fitted stops against the line', auditor.stops.checkedFittings);
  for (const event of await db.read.selectFrom('guard_events').select('kind').execute())
    counts.set(`event ${event.kind}`, (counts.get(`event ${event.kind}`) ?? 0) + 1);
  await db.close();
  return { violations: auditor.violations, counts };
}
