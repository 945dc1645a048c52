import type { Deal, Quote } from '@risk-guardian/core/market';
import type { ConnectionFailure } from '@risk-guardian/core/wire';
import type { AccountReading, BrokerListener, Snapshot, Tick } from '../bridge';

/** Keeps what a link reports. */
export class RecordingListener implements BrokerListener {
  from = 0;
  readonly snapshots: Snapshot[] = [];
  readonly losses: (ConnectionFailure | null)[] = [];
  readonly sequences: number[] = [];
  /** Every deal of every update, repeats included. */
  readonly newDeals: Deal[] = [];
  readonly readings: AccountReading[] = [];
  readonly quotes = new Map<string, Quote>();
  equity: string | null = null;

  get latest(): AccountReading | undefined {
    return this.readings.at(-1);
  }

  historyFrom(): number {
    return this.from;
  }

  synced(snapshot: Snapshot): void {
    this.snapshots.push(snapshot);
    this.readings.push(snapshot);
    this.ticked(snapshot);
  }

  updated(reading: AccountReading): void {
    this.readings.push(reading);
    this.newDeals.push(...reading.deals);
    this.ticked({ ...reading, quotes: [] });
  }

  ticked({ sequence, quotes, equity }: Tick): void {
    this.sequences.push(sequence);
    for (const quote of quotes) this.quotes.set(quote.symbol, quote);
    this.equity = equity ?? this.equity;
  }

  lost(failure: ConnectionFailure | null): void {
    this.losses.push(failure);
  }
}
