import { z } from 'zod';
import { ArchiveState, archiveFields } from './archive';
import { ConductState, conductFields } from './conduct';
import { DayState, dayFields } from './day';
import { EventIdState, eventIdFields } from './event-ids';
import { ExcuseState, excuseFields } from './excuses';
import { IntentState, intentFields } from './intents';
import { LiquidationState, liquidationFields } from './liquidations';
import { LockoutState, lockoutFields } from './lockouts';
import { NoticeState, noticeFields } from './notices';
import type { StateWriter } from './part';
import { PassingState, passingFields } from './passing';
import { PeakState, peakFields } from './peaks';
import { ProtectionState, protectionFields } from './protection';
import { RequestState, requestFields } from './requests';
import { RuleChangeState, ruleChangeFields } from './rule-changes';
import { StopState, stopFields } from './stops';
import { UnwatchedState, unwatchedFields } from './unwatched';

/** All that a guard remembers besides its rules, stored as one JSON object. A new field needs only a default. */
export const storedState = z.object({
  ...archiveFields.shape,
  ...conductFields.shape,
  ...dayFields.shape,
  ...eventIdFields.shape,
  ...excuseFields.shape,
  ...intentFields.shape,
  ...liquidationFields.shape,
  ...lockoutFields.shape,
  ...noticeFields.shape,
  ...passingFields.shape,
  ...peakFields.shape,
  ...protectionFields.shape,
  ...requestFields.shape,
  ...ruleChangeFields.shape,
  ...stopFields.shape,
  ...unwatchedFields.shape,
});
export type StoredState = z.output<typeof storedState>;

/** The stored state, each part behind its owner. */
export class GuardState {
  readonly archive: ArchiveState;
  readonly conduct: ConductState;
  readonly day: DayState;
  readonly eventIds: EventIdState;
  readonly excuses: ExcuseState;
  readonly intents: IntentState;
  readonly liquidations: LiquidationState;
  readonly lockouts: LockoutState;
  readonly notices: NoticeState;
  readonly passing: PassingState;
  readonly peaks: PeakState;
  readonly protection: ProtectionState;
  readonly requests: RequestState;
  readonly ruleChanges: RuleChangeState;
  readonly stops: StopState;
  readonly unwatched: UnwatchedState;

  constructor(stored: StoredState, writer: StateWriter) {
    this.archive = new ArchiveState(stored, writer);
    this.conduct = new ConductState(stored, writer);
    this.day = new DayState(stored, writer);
    this.eventIds = new EventIdState(stored, writer);
    this.excuses = new ExcuseState(stored, writer);
    this.intents = new IntentState(stored, writer);
    this.liquidations = new LiquidationState(stored, writer);
    this.lockouts = new LockoutState(stored, writer);
    this.notices = new NoticeState(stored, writer);
    this.passing = new PassingState(stored, writer);
    this.peaks = new PeakState(stored, writer);
    this.protection = new ProtectionState(stored, writer);
    this.requests = new RequestState(stored, writer);
    this.ruleChanges = new RuleChangeState(stored, writer);
    this.stops = new StopState(stored, writer);
    this.unwatched = new UnwatchedState(stored, writer);
  }
}
