import type { BrokerAccount } from '../../../bridge/simulated/broker-account';
import type { SimulatedBridge } from '../../../bridge/simulated/simulated-bridge';
import type { ManualClock } from '../../../time/manual-clock';
import type { Dice } from './dice';
import type { Timetable } from './timetable';
import type { Weather } from './weather';

/** What outlives a crash of the server. */
export interface World {
  clock: ManualClock;
  dice: Dice;
  weather: Weather;
  timetable: Timetable;
  bridge: SimulatedBridge;
  account: BrokerAccount;
  trace(what: string, detail?: unknown): void;
}

/** One run of the server's process. Once it has ended, nothing that it started does anything more. */
export interface Life {
  hasEnded: boolean;
  failedWrites: number;
  /** Whether the last write failed or has yet to be made. */
  isBehind: boolean;
}
