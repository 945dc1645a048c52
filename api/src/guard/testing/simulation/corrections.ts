import { RequestError } from '@risk-guardian/core/wire';
import type { Auditor } from './auditor';
import type { SimulatedServer } from './simulated-server';
import type { World } from './world';

/** The broker books something that is no trade: a payout, a deposit, a correction, a dividend, a commission or credit. */
export function bookMoney({ dice, account, trace }: World): void {
  const what = dice.pick(['', '', '', '', 'Correction', 'Dividend', 'commission', 'credit']);
  const amount = dice.pick(['-2500', '-900', '-120', '700', '2500']);
  const held = dice.pick(account.record.holdings);
  trace(`the broker books ${what || 'cash'}`);
  if (what === 'credit') account.grantCredit(Number(account.record.credit) > 0 ? '-3000' : '3000');
  else if (what !== 'commission')
    account.transfer(what === 'Dividend' ? dice.pick(['-120', '45']) : amount, what);
  else if (held && account.record.platform === 'MT5') account.chargeCommission('-14', held.id);
}

/** The trader sets today's start or the trailing peak to what they take the firm's to be. */
export function correctBaseline(
  { dice, weather, trace }: World,
  server: SimulatedServer,
  auditor: Auditor,
): void {
  const { guard } = server;
  const { books } = auditor;
  if (!guard) return;
  const { rules } = guard;
  const isPeak = rules.drawdownType === 'trailing' && dice.chance(0.4);
  const known = isPeak ? books.peaks[rules.trailOn] : books.dayStart(rules);
  // A peak is never under what the account has now.
  const least = isPeak ? Math.max(books.recentEquity().high, books.balance) : 0;
  const value = Math.ceil(Math.max(least, known.high + dice.pick([-800, -150, 150, 800])));
  const note = (isCertain: boolean): void =>
    isPeak ? books.correctPeak(rules.trailOn, value, isCertain) : books.correctDayStart(value, isCertain);
  const correction = { [isPeak ? 'peak' : 'dayStart']: String(value), confirmClose: true };
  const isLowering = value < known.low && auditor.rules.isLocked;
  const day = books.day;
  trace('trader: correction', correction);
  note(false);
  auditor.look();
  guard.ruleEditor.correct(correction).then(
    () => {
      if (isLowering && weather.isCalm) auditor.violation('A correction lowered a floor under a lock');
      if (weather.isCalm && books.day === day) note(true);
    },
    (error: unknown) => {
      trace(`turned down: ${error}`);
      if (!(error instanceof RequestError))
        auditor.violation(`A correction failed with ${(error as Error).stack}`);
    },
  );
}
