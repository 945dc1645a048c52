import type { Trade } from '@risk-guardian/core/market';
import type { Tables } from '../db/tables';

type StoredTrade = Tables['trades'];

export function tradeFromRow(row: StoredTrade): Trade {
  const { id, ticket, symbol, side, volume, sl, tp, profit, commission, swap, net } = row;
  const times = {
    openAt: row.open_at,
    closeAt: row.close_at,
    openPrice: row.open_price,
    closePrice: row.close_price,
  };
  return { id, ticket, symbol, side, volume, ...times, sl, tp, profit, commission, swap, net };
}

export function rowOfTrade(accountId: string, trade: Trade): StoredTrade {
  const { id, ticket, symbol, side, volume, sl, tp, profit, commission, swap, net } = trade;
  const times = {
    open_at: trade.openAt,
    close_at: trade.closeAt,
    open_price: trade.openPrice,
    close_price: trade.closePrice,
  };
  return {
    account_id: accountId,
    id,
    ticket,
    symbol,
    side,
    volume,
    ...times,
    sl,
    tp,
    profit,
    commission,
    swap,
    net,
  };
}
