import {
  type FieldWith,
  RULES,
  type RuleField,
  type RuleSet,
  allowsMoreTime,
  changedFields,
  isTrailing,
} from '../rules';
import { type Decimal, big } from '../values';
import { type Baseline, type Limit, type Limits, limitsOf } from './limits';
import { PEAKS_RISING } from './peaks';

type Amount = Decimal | number | null;

function raisedOrOff(before: Amount, after: Amount): boolean {
  return before !== null && (after === null || big(after).gt(before));
}

function loweredOrOff(before: Amount, after: Amount): boolean {
  return before !== null && (after === null || big(after).lt(before));
}

function isLower(before: Limit | null, after: Limit | null): boolean {
  return (
    before !== null &&
    (after === null || big(after.floor).lt(before.floor) || big(after.line).lt(before.line))
  );
}

interface Edit {
  before: RuleSet;
  after: RuleSet;
  changed: readonly RuleField[];
  /** Null when the day's figures are not known. */
  limits: { was: Limits; is: Limits } | null;
}

function dailyLimitGrows({ before, after, changed, limits }: Edit): boolean {
  if (limits) return raisedOrOff(limits.was.dailyLoss?.amount ?? null, limits.is.dailyLoss?.amount ?? null);
  const isShareOfDayStart = after.dailyLossBasis === 'percent' && after.dailyPercentOf === 'dayStart';
  return (
    raisedOrOff(before.dailyLossLimit, after.dailyLossLimit) ||
    (before.dailyLossLimit !== null &&
      (changed.includes('dailyLossBasis') ||
        changed.includes('dailyPercentOf') ||
        (changed.includes('dayStartBasis') && isShareOfDayStart)))
  );
}

/** A stricter-looking edit can still lower it: a corrected peak is left behind, or a stopped floor's buffer shrinks. */
function overallFloorFalls({ before, after, changed, limits }: Edit): boolean {
  if (limits) return isLower(limits.was.drawdown, limits.is.drawdown);
  return (
    isTrailing(before) &&
    (changed.includes('trailOn') || (before.trailStopsAtStart && after.trailStopsAtStart))
  );
}

const startsTrailing = ({ before, after }: Edit): boolean => !isTrailing(before) && isTrailing(after);

type FloorField = FieldWith<{ looserWhen: 'floorCouldFall' }>;

const FLOOR_COULD_FALL: Record<FloorField, (edit: Edit) => boolean> = {
  dayStartBasis: (edit) => {
    const { before, after } = edit;
    const isFirstDailyLimit =
      before.dailyLossLimit === null && before.ownDailyLimit === null && after.dailyLossLimit !== null;
    return dailyLimitGrows(edit) || (after.dayStartBasis !== 'higher' && !isFirstDailyLimit);
  },
  maxDrawdown: (edit) =>
    raisedOrOff(edit.before.maxDrawdown, edit.after.maxDrawdown) || overallFloorFalls(edit),
  drawdownType: ({ after }) => after.drawdownType === 'static',
  trailOn: (edit) =>
    overallFloorFalls(edit) ||
    (!startsTrailing(edit) &&
      PEAKS_RISING.indexOf(edit.after.trailOn) < PEAKS_RISING.indexOf(edit.before.trailOn)),
  trailStopsAtStart: (edit) => !startsTrailing(edit) && edit.after.trailStopsAtStart,
};

function isLooser(field: RuleField, edit: Edit): boolean {
  const { before, after } = edit;
  // The table's type ties each direction to its fields, but a switch on the direction does not narrow the field.
  const amounts = (): [Amount, Amount] => [before[field] as Amount, after[field] as Amount];
  switch (RULES[field].looserWhen) {
    case 'higher':
      return raisedOrOff(...amounts());
    case 'lower':
      return loweredOrOff(...amounts());
    case 'off':
      return after[field] === false;
    case 'changed':
      return true;
    case 'never':
      return false;
    case 'narrower':
      return after.ideaScope === 'side';
    case 'moreTime':
      return allowsMoreTime(before.sessions, after.sessions);
    case 'dailyLimitGrows':
      return dailyLimitGrows(edit);
    case 'floorCouldFall':
      return FLOOR_COULD_FALL[field as FloorField](edit);
  }
}

/**
 * The changed fields that make the rules looser: what a lock refuses. Without a baseline nothing can be
 * compared in money, so only what is tighter whatever the figures counts as tighter.
 */
export function loosenedFields(before: RuleSet, after: RuleSet, baseline: Baseline | null): RuleField[] {
  const changed = changedFields(before, after);
  const limits = baseline && { was: limitsOf(before, baseline), is: limitsOf(after, baseline) };
  return changed.filter((field) => isLooser(field, { before, after, changed, limits }));
}
