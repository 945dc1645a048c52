import { CENTS, DAY_MS, type Decimal, type Instant, big, sum } from '../values';
import { type Deal, type MoneyDeal, type TradeDeal, dealNet } from './deal';

/** What one position paid of a commission that the broker booked as a deal of its own. */
export interface CommissionShare {
  dealId: string;
  positionId: string;
  at: Instant;
  amount: Decimal;
}

/** The last run of fills that paid nothing themselves. A commission before them has settled all earlier ones. */
function unpaidFills({ at }: MoneyDeal, earlierNewestFirst: Iterable<Deal>): TradeDeal[] {
  const fills: TradeDeal[] = [];
  for (const deal of earlierNewestFirst) {
    if (deal.at <= at - DAY_MS || (deal.kind === 'commission' && fills.length > 0)) break;
    if (deal.kind === 'trade' && Number(deal.commission) === 0) fills.push(deal);
  }
  return fills;
}

/** A commission that names no position, such as a day's, is shared by volume among the fills before it. */
export function commissionShares(
  commission: MoneyDeal,
  earlierNewestFirst: Iterable<Deal>,
): CommissionShare[] {
  const { id: dealId, positionId, at } = commission;
  let unshared = dealNet(commission);
  if (positionId !== undefined) return [{ dealId, positionId, at, amount: unshared.toFixed() }];
  // A rebate is no trade's cost.
  const fills = unshared.lt(0) ? unpaidFills(commission, earlierNewestFirst) : [];
  let volumeLeft = sum(fills.map(({ volume }) => volume));
  return fills.map((fill, index) => {
    const isLast = index === fills.length - 1;
    const share = isLast ? unshared : unshared.times(fill.volume).div(volumeLeft).decimalPlaces(CENTS);
    [unshared, volumeLeft] = [unshared.minus(share), volumeLeft.minus(fill.volume)];
    return { dealId, positionId: fill.positionId, at: fill.at, amount: share.toFixed() };
  });
}

/** Adds each share to the latest fill that came no later. `fills` are one position's, oldest first. */
export function withCommissions(
  fills: readonly TradeDeal[],
  shares: readonly CommissionShare[],
): TradeDeal[] {
  const charged = [...fills];
  for (const { at, amount } of shares) {
    const index = Math.max(
      0,
      fills.findLastIndex((fill) => fill.at <= at),
    );
    const fill = charged[index];
    if (fill) charged[index] = { ...fill, commission: big(fill.commission).plus(amount).toFixed() };
  }
  return charged;
}
