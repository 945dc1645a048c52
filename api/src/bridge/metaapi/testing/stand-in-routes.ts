import type { Timeframe } from '@risk-guardian/core/market';
import { hashOf } from '../../simulated/broker-account';
import { marginPerLot } from '../../simulated/market';
import {
  AUTOMATION_CODES,
  REFUSAL_CODES,
  type TradeShape,
  commandOf,
  moment,
  priceShape,
} from './provider-shapes';
import type { StandInTerminal } from './stand-in-terminal';

export interface RestCall {
  method: string;
  /** The first part of the host's name. */
  host: string;
  path: string;
  query: URLSearchParams;
  headers: Record<string, unknown>;
  body: Record<string, unknown>;
}

export interface Reply {
  status: number;
  body?: unknown;
  headers?: Record<string, string>;
}

export const ok = (body: unknown): Reply => ({ status: 200, body });
export const NOT_FOUND: Reply = { status: 404, body: { error: 'NotFoundError', message: 'Not found' } };

export function invalid(details: unknown): Reply {
  return { status: 400, body: { error: 'ValidationError', message: 'Validation failed', details } };
}

export function manageTerminal(terminal: StandInTerminal, action: string, { method, body }: RestCall): Reply {
  if (method === 'GET' && action === '') return ok(terminal.record());
  if (method === 'PUT' && action === '') {
    if (!body.name || !body.server || body.magic === undefined) return invalid([{ parameter: 'name' }]);
    const { password, ...rest } = body;
    terminal.settings = {
      ...terminal.settings,
      resourceSlots: 1,
      ...rest,
      passwordHash: hashOf(String(password)),
    };
    return { status: 204 };
  }
  if (method !== 'POST' || !['deploy', 'redeploy', 'undeploy'].includes(action)) return NOT_FOUND;
  if (action === 'redeploy') terminal.setState('UNDEPLOYED');
  terminal.setState(action === 'undeploy' ? 'UNDEPLOYED' : 'DEPLOYED');
  return { status: 204 };
}

export function useTerminal(terminal: StandInTerminal, action: string, call: RestCall, now: number): Reply {
  if (!terminal.mode)
    return { status: 504, body: { error: 'TimeoutError', message: 'Not connected to broker' } };
  const { market } = terminal.account;
  const [first, ...parts] = action.split('/').map(decodeURIComponent);
  const limit = Number(call.query.get('limit') ?? 1000);
  if (limit > 1000) return invalid([{ parameter: 'limit' }]);
  switch (`${call.method} ${first}`) {
    case 'POST trade':
      return trade(terminal, call.body as unknown as TradeShape);
    case 'POST calculate-margin': {
      const { symbol, type, volume, openPrice } = call.body;
      if (!/^ORDER_TYPE_(BUY|SELL)$/.test(type) || !(volume > 0 && openPrice > 0))
        return invalid([{ parameter: 'type' }]);
      const { instrument, mark } = market.listing(symbol);
      return ok({
        margin: marginPerLot(instrument, mark.unitValue, String(openPrice))?.times(volume).toNumber(),
      });
    }
    case 'GET account-information':
      return ok(terminal.information());
    case 'GET positions':
      return ok(terminal.positions());
    case 'GET orders':
      return ok(terminal.orders());
    case 'GET server-time':
      return ok(moment(now, terminal.offsetMinutes));
    case 'GET symbols':
      return ok(priceShape(market.listing(parts[0]!).quote, terminal.offsetMinutes));
    case 'GET history-deals': {
      const offset = Number(call.query.get('offset') ?? 0);
      const deals = terminal.deals(Date.parse(parts[1]!)).filter(({ time }) => time < parts[2]!);
      return ok(deals.slice(offset, offset + limit));
    }
    case 'GET historical-market-data': {
      if (call.host !== 'mt-market-data-client-api-v1') return NOT_FOUND;
      const until = Date.parse(call.query.get('startTime')!);
      const candles = market.candles(parts[1]!, parts[3] as Timeframe, until + 1, limit);
      return ok(
        candles.map(({ at, open, high, low, close }) => {
          return {
            ...moment(at, terminal.offsetMinutes),
            open: +open,
            high: +high,
            low: +low,
            close: +close,
          };
        }),
      );
    }
    default:
      return NOT_FOUND;
  }
}

export function trade(terminal: StandInTerminal, shape: TradeShape, parts?: string[]): Reply {
  const command = commandOf(shape);
  if (!command) return invalid([{ parameter: 'actionType' }]);
  if (terminal.mode === 'monitor') return ok({ numericCode: -8, stringCode: 'ERR_INVESTOR' });
  if (terminal.refusesAutomation) return ok({ numericCode: AUTOMATION_CODES[terminal.platform] });
  // The provider's typings say that `stopLimitPrice` is required for a stop-limit order.
  const changed =
    command.type === 'modifyOrder' && terminal.account.orders().find(({ id }) => id === command.orderId);
  if (changed && !changed.triggerPrice !== !command.triggerPrice)
    return ok({ numericCode: REFUSAL_CODES.invalidPrice });
  const execution = terminal.account.execute(command, parts);
  if (execution.status === 'refused') return ok({ numericCode: REFUSAL_CODES[execution.reason] });
  return ok({ numericCode: parts ? 10010 : 10009, orderId: execution.orderId ?? undefined });
}
