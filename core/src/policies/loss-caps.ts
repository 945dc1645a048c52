import { type Cap, capsOf, ideaLoss, losingPositions, positionsOf } from '../caps';
import { type Position, valuePerLot } from '../market';
import { type Big, ZERO, big, greatest, sum } from '../values';
import { type Action, NOTHING, type Policy, type PriceTrigger, type Situation } from './policy';

/** Only this share of what is left goes into the triggers. The rest covers drift in tick values and swap. */
const TRIGGER_SHARE = 0.5;

/** Some positions that one cap holds together. */
interface Capped {
  reason: 'ideaLoss' | 'floatingLoss';
  what: string;
  cap: Cap;
  loss: Big;
  /** Those whose prices can add to the loss, and those to close at the line. */
  held: readonly Position[];
  closing: readonly Position[];
}

function cappedIdeas({ ideas, positions }: Situation, cap: Cap): Capped[] {
  return ideas.map((idea) => {
    const held = positionsOf(idea, positions);
    const what = `Your idea in ${idea.symbol} had lost`;
    return { reason: 'ideaLoss', what, cap, loss: ideaLoss(idea, held), held, closing: held };
  });
}

function cappedLosers({ ideas, positions }: Situation, cap: Cap): Capped {
  const losers = losingPositions(ideas, positions);
  return {
    reason: 'floatingLoss',
    what: 'Your losing positions were down',
    cap,
    loss: sum(losers.map(({ loss }) => loss)),
    held: positions,
    closing: losers.map(({ position }) => position),
  };
}

function cappedLosses(situation: Situation): Capped[] {
  const caps = capsOf(situation.rules);
  return [
    ...(caps.ideaLoss ? cappedIdeas(situation, caps.ideaLoss) : []),
    ...(caps.floatingLoss ? [cappedLosers(situation, caps.floatingLoss)] : []),
  ];
}

/** The largest loss that each cap holds now. */
export function worstLosses(situation: Situation): Record<Capped['reason'], Big> {
  const worst = { ideaLoss: ZERO, floatingLoss: ZERO };
  for (const { reason, loss } of cappedLosses(situation)) worst[reason] = greatest(worst[reason], loss);
  return worst;
}

/** Prices that cannot all be reached without the loss growing by `left`: each position may move by an equal loss. */
function triggersWithin(situation: Situation, held: readonly Position[], left: Big): PriceTrigger[] {
  const each = (left.toNumber() * TRIGGER_SHARE) / held.length;
  return held.map(({ symbol: name, side, volume, currentPrice }) => {
    const symbol = situation.symbol(name);
    const slope = symbol
      ? valuePerLot(big(volume), symbol.tickSize, situation.tickValue(symbol)).toNumber()
      : 0;
    const distance = slope > 0 ? each / slope : 0;
    return { symbol: name, side, price: Number(currentPrice) + (side === 'buy' ? -distance : distance) };
  });
}

function capNear({ today }: Situation, reason: Capped['reason'], why: string): Action {
  return {
    type: 'notify',
    kind: 'limitNear',
    topic: `limitNear ${reason}`,
    until: today.resetsAt,
    title: 'You are near a cap',
    body: `${why} With an investor password the guard cannot close anything.`,
  };
}

/** An idea's loss, or the floating loss, has reached its line. */
export const lossCaps: Policy = (situation) => {
  if (!situation.equity) return NOTHING;
  const actions: Action[] = [];
  const askAtPrices: PriceTrigger[] = [];
  for (const { reason, what, cap, loss, held, closing } of cappedLosses(situation)) {
    const next = [cap.line, cap.amount].find((level) => loss.lt(level));
    if (next) askAtPrices.push(...triggersWithin(situation, held, big(next).minus(loss)));
    if (loss.lt(cap.line) || !situation.rules.autoProtect) continue;
    const why = `${what} ${situation.money(loss)}, which reached the auto-protect line of ${situation.money(cap.line)}; the cap is ${situation.money(cap.amount)}.`;
    if (situation.canClose) actions.push({ type: 'close', reason, why, positions: closing, isAtLine: true });
    else if (closing.length > 0) actions.push(capNear(situation, reason, why));
  }
  return { actions, askAtPrices };
};
