import { LIMIT_WORDS, firstLine } from '../limits';
import { endDay } from './end-of-day';
import { NOTHING, type Policy } from './policy';

/** Equity has reached an auto-protect line, or the trader's own daily stop. */
export const lossLine: Policy = (situation) => {
  const { rules, limits, equity } = situation;
  const line = firstLine(limits);
  if (!rules.autoProtect || !line || !equity) return NOTHING;
  if (equity.gt(line.line)) return { askAtEquity: Number(line.line) };

  const reached =
    line.name === 'ownDaily'
      ? `your own daily stop at ${situation.money(line.line)}`
      : `the auto-protect line of ${situation.money(line.line)}; the ${LIMIT_WORDS[line.name]} floor is ${situation.money(line.floor)}`;
  const why = `Equity of ${situation.money(equity)} reached ${reached}.`;
  return {
    actions: endDay(situation, { reason: line.name, why, endsDayAt: line }),
    // A further fall on a flat account shows a position that the stream has missed.
    askAtEquity: situation.positions.length === 0 ? equity.toNumber() - 1 : -Infinity,
  };
};
