import type { SwapTerms } from '@risk-guardian/core/market';
import { type Decimal, big } from '@risk-guardian/core/values';
import type { ProviderSymbol } from './provider-types';
import { DAY_MINUTES, WEEKDAYS, decimalOf } from './values';

const WORKING_DAYS = 5;

/** A pair's base currency is worth its price. An index or share is listed with one currency for both. */
function currencyUnit(currency: string | undefined, symbol: ProviderSymbol): SwapTerms['unit'] {
  if (currency === (symbol.profitCurrency ?? symbol.baseCurrency)) return 'profitCurrency';
  return currency === symbol.baseCurrency ? 'baseCurrency' : 'accountCurrency';
}

function unitOf(symbol: ProviderSymbol): SwapTerms['unit'] | undefined {
  const units: Record<string, SwapTerms['unit']> = {
    POINTS: 'price',
    REOPEN_CURRENT: 'price',
    REOPEN_BID: 'price',
    INTEREST_CURRENT: 'yearlyPercent',
    INTEREST_OPEN: 'yearlyPercent',
    CURRENCY_DEPOSIT: 'accountCurrency',
    CURRENCY_PROFIT: 'profitCurrency',
    CURRENCY_SYMBOL: currencyUnit(symbol.baseCurrency, symbol),
    CURRENCY_MARGIN: currencyUnit(symbol.marginCurrency, symbol),
  };
  return units[symbol.swapMode?.replace('SYMBOL_SWAP_MODE_', '') ?? ''];
}

function nightsOf({ swapRates, swapRollover3Days = '', tradeSessions }: ProviderSymbol): number[] {
  // MT5 lists a rate for each day, Sunday first.
  if (swapRates?.length === 7 && swapRates.some(Boolean))
    return [...swapRates.slice(1), ...swapRates.slice(0, 1)];
  // By three letters, since the provider's typings spell one day THURDAY.
  const tripleDay = WEEKDAYS.findIndex((day) => swapRollover3Days.startsWith(day.slice(0, 3)));
  const chargesWeekends = tripleDay < 0 && (tradeSessions?.SATURDAY?.length ?? 0) > 0;
  return WEEKDAYS.map((_, day) => (day === tripleDay ? 3 : Number(day < WORKING_DAYS || chargesWeekends)));
}

/** Swap is charged at the broker's midnight. */
export function toSwapTerms(
  symbol: ProviderSymbol,
  point: Decimal,
  offsetMinutes: number,
): SwapTerms | undefined {
  const unit = unitOf(symbol);
  if (!unit || (!symbol.swapLong && !symbol.swapShort)) return undefined;
  const rate = (given = 0): Decimal =>
    big(decimalOf(given))
      .times(unit === 'price' ? point : 1)
      .toFixed();
  return {
    unit,
    buy: rate(symbol.swapLong),
    sell: rate(symbol.swapShort),
    mondayEndsAt: DAY_MINUTES - offsetMinutes,
    nights: nightsOf(symbol),
  };
}
