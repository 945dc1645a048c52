import type { Decimal } from '@risk-guardian/core/values';
import type { MetatraderTrade, MetatraderTradeResponse } from 'metaapi.cloud-sdk';
import type { TradeCommand, TradeOutcome } from '../../bridge';
import { providerClientId } from './values';

type Refusal = Extract<TradeOutcome, { status: 'refused' }>;

/** `triggerPrice` is that of the order being changed, if it is a stop-limit order. */
export function toProviderTrade(command: TradeCommand, triggerPrice?: Decimal): MetatraderTrade {
  if (command.type === 'close') {
    const { positionId, volume } = command;
    return volume === null
      ? { actionType: 'POSITION_CLOSE_ID', positionId }
      : { actionType: 'POSITION_PARTIAL', positionId, volume: Number(volume) };
  }
  if (command.type === 'cancel') return { actionType: 'ORDER_CANCEL', orderId: command.orderId };

  // A change always names both, with 0 for none, since one left out may be kept or erased.
  const stops = { stopLoss: Number(command.sl ?? 0), takeProfit: Number(command.tp ?? 0) };
  if (command.type === 'modifyPosition') {
    return { actionType: 'POSITION_MODIFY', positionId: command.positionId, ...stops };
  }
  if (command.type === 'modifyOrder') {
    return {
      actionType: 'ORDER_MODIFY',
      orderId: command.orderId,
      openPrice: Number(triggerPrice ?? command.price),
      stopLimitPrice: triggerPrice === undefined ? undefined : Number(command.price),
      ...stops,
    };
  }
  const isMarket = command.orderType === 'market';
  return {
    actionType: `ORDER_TYPE_${command.side}${isMarket ? '' : `_${command.orderType}`}`.toUpperCase(),
    symbol: command.symbol,
    volume: Number(command.volume),
    openPrice: isMarket ? undefined : Number(command.price),
    stopLoss: stops.stopLoss || undefined,
    takeProfit: stops.takeProfit || undefined,
    clientId: providerClientId(command.clientId),
  };
}

export function refusal(message: string, cause: Refusal['cause'] = 'other'): Refusal {
  return { status: 'refused', cause, message };
}

/** MT4's "no error", and MT5's "done". */
const DONE_IN_FULL = new Set([0, 10009]);
/** Also "placed" and "partly done". */
const DONE = new Set([...DONE_IN_FULL, 10008, 10010]);
/** To a change these say that the stops are already as asked. To anything else, MT4's 1 means "result unknown". */
const UNCHANGED = new Set([1, 10025]);

/** MT5's codes start at 10004, MT4's are below 200 or from 4000, and the provider's own are negative. */
const REFUSALS: [codes: number[], refusal: Refusal][] = [
  [[10018, 132], refusal('The market is closed.', 'marketClosed')],
  [[10036, 4753, 4754, 4108], refusal('The broker no longer has this position or order.', 'gone')],
  [[10045, 150], refusal('This broker closes the oldest position first.', 'oldestFirst')],
  [[10004, 10020, 135, 138], refusal('The price moved before the broker could fill it. Try again.')],
  [[10021, 136], refusal('The broker has no price for this symbol right now.')],
  [[10006, 10007], refusal('The broker rejected it.')],
  [[10013, 10022, 10030, 10035, 3, 147], refusal('The broker does not accept this kind of order.')],
  [[10014, 10038, 131], refusal('The broker does not accept this volume.')],
  [[10015, 129], refusal('The broker does not accept this price.')],
  [[10016, 130], refusal('The broker does not accept this stop-loss or take-profit.')],
  [[10017, 10032, 133], refusal('The broker has turned off trading for this account or symbol.')],
  [
    [10026, 10027, 4109, 4112],
    refusal('The broker does not allow programs to trade on this account.', 'automationRefused'),
  ],
  [[10019, 134], refusal('There is not enough free margin.')],
  [[10024, 8, 141], refusal('The broker is getting too many requests. Try again in a moment.')],
  [[10029, 145], refusal('The price is too close for the broker to allow a change.')],
  [[10033, 10034, 10040, 148], refusal("The account has reached the broker's limit on orders or volume.")],
  [
    [10042, 10043, 10044, 10046, 140, 149, 4110, 4111],
    refusal('The broker does not allow this direction now.'),
  ],
  [[-8], refusal('An investor password cannot trade.')],
  [[-4, -6, -9], refusal('The broker connection did not accept it.')],
];

const REFUSAL_BY_CODE = new Map(REFUSALS.flatMap(([codes, outcome]) => codes.map((code) => [code, outcome])));

export function isDoneInFull(response: unknown): boolean {
  return DONE_IN_FULL.has((response as Partial<MetatraderTradeResponse> | null)?.numericCode ?? NaN);
}

/** A code that is not known to mean "nothing happened" is unknown, and is settled from the account's state. */
export function toTradeOutcome(
  { numericCode, orderId }: Partial<MetatraderTradeResponse>,
  type: TradeCommand['type'],
): TradeOutcome {
  if (numericCode === undefined) return { status: 'unknown' };
  const isChange = type === 'modifyPosition' || type === 'modifyOrder';
  if (DONE.has(numericCode) || (isChange && UNCHANGED.has(numericCode)))
    return { status: 'done', orderId: orderId ? String(orderId) : null };
  return REFUSAL_BY_CODE.get(numericCode) ?? { status: 'unknown' };
}
