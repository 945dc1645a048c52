import { LIMIT_WORDS, LINE_NAMES, type Limit, type LineName, mostRiskUnder } from '../limits';
import { type Big, type Decimal, ZERO, big, greatest, least, moneyText } from '../values';
import type { OrderContext } from './order';

export type RoomContext = Pick<OrderContext, 'rules' | 'limits' | 'equity' | 'equityAtStops'>;

/** What a new order may lose, and the limit that sets it. */
export interface Room {
  name: LineName;
  amount: Big;
}

export function isInsideDrawdownBuffer({ rules, limits, equity }: RoomContext): boolean {
  return rules.autoProtect && limits.drawdown !== null && big(equity).lte(big(limits.drawdown.line));
}

/** What equity at the stops must not fall below. */
function lowestAllowed({ floor, line }: Limit, { rules }: RoomContext): Decimal {
  return rules.keepBuffer ? line : floor;
}

function roomUnder(name: LineName, limit: Limit, context: RoomContext): Big {
  const above = greatest(ZERO, big(context.equityAtStops).minus(big(lowestAllowed(limit, context))));
  const most = mostRiskUnder(name, limit, context.rules.keepBuffer);
  return most ? least(above, most) : above;
}

/** Null while no loss limit is on. */
export function roomOf(context: RoomContext): Room | null {
  if (isInsideDrawdownBuffer(context)) return { name: 'drawdown', amount: ZERO };
  let room: Room | null = null;
  for (const name of LINE_NAMES) {
    const limit = context.limits[name];
    const amount = limit && roomUnder(name, limit, context);
    if (amount && (!room || amount.lt(room.amount))) room = { name, amount };
  }
  return room;
}

/** The highest of the levels that orders must stay above, if `equity` is below it. */
export function levelCrossed(equity: Big, context: RoomContext): { name: LineName; level: Decimal } | null {
  const crossed = LINE_NAMES.flatMap((name) => {
    const limit = context.limits[name];
    const level = limit && lowestAllowed(limit, context);
    return level && equity.lt(level) ? [{ name, level }] : [];
  });
  return crossed.sort((first, second) => Number(second.level) - Number(first.level))[0] ?? null;
}

/** Such as "your daily loss floor". */
export function levelWords(name: LineName, { rules }: Pick<RoomContext, 'rules'>): string {
  if (name === 'ownDaily') return 'your own daily stop';
  return rules.keepBuffer
    ? `the auto-protect line above your ${LIMIT_WORDS[name]} floor`
    : `your ${LIMIT_WORDS[name]} floor`;
}

/** Why no order of any size fits the loss limits; null while there is room. */
export function whyNoRoom(context: RoomContext & Pick<OrderContext, 'currency'>): string | null {
  if (isInsideDrawdownBuffer(context))
    return 'No size is allowed: equity is inside the auto-protect buffer above your drawdown floor. A smaller buffer is the way to trade again.';
  const room = roomOf(context);
  if (!room?.amount.isZero()) return null;
  const level = levelWords(room.name, context);
  if (roomOf({ ...context, equityAtStops: context.equity })?.amount.isZero())
    return `No size is allowed: equity has reached ${level}.`;
  const atStops = moneyText(context.equityAtStops, context.currency);
  return `No size is allowed: with every stop hit, equity would be ${atStops}, which reaches ${level}. Tighten a stop, or close or cancel something, to make room.`;
}
