import type { Quote } from '@risk-guardian/core/market';
import { notifyManager } from '@tanstack/react-query';
import { create } from 'zustand';

const useQuotes = create<Record<string, Quote>>(() => ({}));

// Changes wait in the cache's own queue, and so are drawn together with its changes.
export function noteQuotes(quotes: Quote[]): void {
  notifyManager.schedule(() =>
    useQuotes.setState(Object.fromEntries(quotes.map((quote) => [quote.symbol, quote]))),
  );
}

export function forgetQuotes(): void {
  notifyManager.schedule(() => useQuotes.setState({}, true));
}

/** The selected account's last quote from the socket. Reading `getOrderContext` starts a symbol's quotes. */
export function useQuote(symbol: string | undefined): Quote | undefined {
  return useQuotes((quotes) => (symbol === undefined ? undefined : quotes[symbol]));
}
