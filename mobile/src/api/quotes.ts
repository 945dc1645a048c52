import type { Quote } from '@risk-guardian/core/market';
import { create } from 'zustand';

const useQuotes = create<Record<string, Quote>>(() => ({}));

export function noteQuotes(quotes: Quote[]): void {
  useQuotes.setState(Object.fromEntries(quotes.map((quote) => [quote.symbol, quote])));
}

export function forgetQuotes(): void {
  useQuotes.setState({}, true);
}

/** The selected account's last quote from the socket. Reading `getOrderContext` starts a symbol's quotes. */
export function useQuote(symbol: string | undefined): Quote | undefined {
  return useQuotes((quotes) => (symbol === undefined ? undefined : quotes[symbol]));
}
