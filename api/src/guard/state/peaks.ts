import { type Baseline, type Peaks, peaks, peaksAt } from '@risk-guardian/core/limits';
import { type Big, type Decimal, type Instant, big, decimal } from '@risk-guardian/core/values';
import { z } from 'zod';
import { StatePart } from './part';

/** History through `since` no longer counts: the trader lowered a peak then, or a new phase began. */
const trackedPeaks = peaks.extend({ since: z.number() });
type TrackedPeaks = Readonly<z.output<typeof trackedPeaks>>;

const payout = z.object({ dealId: z.string(), at: z.number(), peaks: trackedPeaks });
type Payout = Readonly<z.output<typeof payout>>;

export const peakFields = z.object({
  firstDeposit: decimal.nullable().default(null),
  peaks: trackedPeaks.default({ ...peaksAt('0'), since: 0 }),
  /** This phase's last payout, and the peaks since. */
  lastPayout: payout.nullable().default(null),
  /** Money that moved by then opened the phase, and was no payout. */
  phaseOpenedAt: z.number().default(0),
  isPeakCorrected: z.boolean().default(false),
});

const withoutSince = ({ closedBalance, endOfDayBalance, equity }: Peaks): Peaks => ({
  closedBalance,
  endOfDayBalance,
  equity,
});

function raised(tracked: TrackedPeaks, name: keyof Peaks, value: Big | Decimal): TrackedPeaks {
  if (big(tracked[name]).gte(value)) return tracked;
  return { ...tracked, [name]: typeof value === 'string' ? value : value.toFixed() };
}

/** What the overall floor is measured from. Peaks are kept both overall and since the last payout, as either may be trailed. */
export class PeakState extends StatePart<z.output<typeof peakFields>> {
  get firstDeposit(): Decimal | null {
    return this.stored.firstDeposit;
  }

  get current(): TrackedPeaks {
    return this.stored.peaks;
  }

  get lastPayout(): Payout | null {
    return this.stored.lastPayout;
  }

  get phaseOpenedAt(): Instant {
    return this.stored.phaseOpenedAt;
  }

  get isCorrected(): boolean {
    return this.stored.isPeakCorrected || this.current.since > 0;
  }

  /** Equity above this is a new high for at least one of the two. */
  get equityToBeat(): number {
    return Math.min(Number(this.current.equity), Number(this.lastPayout?.peaks.equity ?? Infinity));
  }

  get forBaseline(): Pick<Baseline, 'peaks' | 'peaksSincePayout'> {
    const { current, lastPayout } = this;
    return { peaks: withoutSince(current), peaksSincePayout: lastPayout && withoutSince(lastPayout.peaks) };
  }

  setFirstDeposit(firstDeposit: Decimal): void {
    this.saveLater({ firstDeposit });
  }

  /** For a value as of now. */
  raise(name: keyof Peaks, value: Big | Decimal): void {
    this.raiseOverall(name, value);
    this.raiseSincePayout(name, value);
  }

  raiseOverall(name: keyof Peaks, value: Big | Decimal): void {
    const next = raised(this.current, name, value);
    if (next !== this.current) this.save({ peaks: next });
  }

  raiseSincePayout(name: keyof Peaks, value: Big | Decimal): void {
    const { lastPayout } = this;
    if (!lastPayout) return;
    const next = raised(lastPayout.peaks, name, value);
    if (next !== lastPayout.peaks) this.save({ lastPayout: { ...lastPayout, peaks: next } });
  }

  /** For a new high that no floor trails, which is not worth a write of its own. */
  noteEquityHigh(equity: Decimal): void {
    const { current, lastPayout } = this;
    this.saveLater({
      peaks: raised(current, 'equity', equity),
      lastPayout: lastPayout && { ...lastPayout, peaks: raised(lastPayout.peaks, 'equity', equity) },
    });
  }

  notePayout(dealId: string, at: Instant, balanceLeft: Decimal): void {
    this.save({ lastPayout: { dealId, at, peaks: { since: 0, ...peaksAt(balanceLeft) } } });
  }

  set(change: Partial<TrackedPeaks>): void {
    this.save({ peaks: { ...this.current, ...change } });
  }

  setSincePayout(change: Partial<TrackedPeaks>): void {
    const { lastPayout } = this;
    if (lastPayout) this.save({ lastPayout: { ...lastPayout, peaks: { ...lastPayout.peaks, ...change } } });
  }

  /** Takes the trader's figures. History would undo only a lower peak, so only then is it cut off. */
  correct(next: Pick<Baseline, 'peaks' | 'peaksSincePayout'>, now: Instant): void {
    const corrected = (tracked: TrackedPeaks, to: Peaks): TrackedPeaks => {
      const isLower = Object.entries(to).some(([name, value]) => big(value).lt(tracked[name as keyof Peaks]));
      return { since: isLower ? now : tracked.since, ...to };
    };
    const { current, lastPayout } = this;
    this.save({ peaks: corrected(current, withoutSince(next.peaks)), isPeakCorrected: true });
    if (lastPayout && next.peaksSincePayout)
      this.setSincePayout(corrected(lastPayout.peaks, withoutSince(next.peaksSincePayout)));
  }

  /** A new phase starts without the last one's peaks and payouts. */
  openPhase(balance: Decimal, at: Instant): void {
    this.save({ peaks: { since: at, ...peaksAt(balance) }, lastPayout: null, phaseOpenedAt: at });
  }
}
