import { plural, t } from '@lingui/core/macro';
import { firstLine, type LockoutCause } from '@risk-guardian/core/limits';
import { sessionZoneOf, type RuleSet } from '@risk-guardian/core/rules';
import type { Decimal } from '@risk-guardian/core/values';
import type { DayStanding, EditEffects } from '@risk-guardian/core/wire';

import { formatDateTime, formatInstant, formatMoney, zoneLabel } from '../format';

export interface FigureChange {
  label: string;
  from: string;
  to: string;
}

/** The figures that an edit moves. */
export function figureChanges({ figures, rules }: EditEffects, currency: string): FigureChange[] {
  if (!figures) return [];
  const money = (amount: Decimal | undefined): string =>
    amount === undefined ? t`None` : formatMoney(amount, currency);
  const rows: [string, (day: DayStanding) => string][] = [
    [t`Today’s floor`, ({ limits }) => money(limits.dailyLoss?.floor)],
    [t`Overall floor`, ({ limits }) => money(limits.drawdown?.floor)],
    [t`Your own stop`, ({ limits }) => money(limits.ownDaily?.floor)],
    [t`Closes at`, ({ limits }) => money(rules.autoProtect ? firstLine(limits)?.line : undefined)],
    [t`Today’s loss`, ({ dailyUsed }) => money(dailyUsed)],
    [t`Trades today`, ({ tradesToday }) => String(tradesToday)],
    [t`Next reset`, ({ resetsAt }) => formatInstant(resetsAt, 'EEE HH:mm')],
  ];
  return rows
    .map(([label, text]) => ({ label, from: text(figures.before), to: text(figures.after) }))
    .filter(({ from, to }) => from !== to);
}

export interface EffectNote {
  tone: 'danger' | 'warning' | 'success' | 'muted';
  title?: string;
  message: string;
}

function whyLockedOut(cause: LockoutCause, { figures, rules }: EditEffects, currency: string): string {
  const trades = figures?.after.tradesToday ?? 0;
  const most = rules.maxTradesPerDay;
  if (cause === 'maxTrades')
    return plural(trades, {
      one: `You have made # trade today, and the most would be ${most}.`,
      other: `You have made # trades today, and the most would be ${most}.`,
    });
  if (cause === 'green') return t`Today’s closed profit already reaches this target.`;
  const first = figures && firstLine(figures.after.limits);
  if (!first) return '';
  const [equity, line] = [formatMoney(figures.equity, currency), formatMoney(first.line, currency)];
  return t`Your equity, ${equity}, is at or below the new line of ${line}.`;
}

function lockoutNote(effects: EditEffects, currency: string, isLocked: boolean): EffectNote[] {
  const { figures, startsLockouts, rules } = effects;
  if (!figures || startsLockouts.length === 0) return [];
  const end = formatDateTime(figures.after.resetsAt);
  const sentences = [
    ...new Set(startsLockouts.map((cause) => whyLockedOut(cause, effects, currency))),
    isLocked
      ? t`Your rules are locked, so you could not take this back.`
      : t`It is no breach, and taking the change back ends the lockout.`,
  ];
  const title = rules.armed ? t`Locks you out until ${end}` : t`Once armed, locks you out until ${end}`;
  return [{ tone: 'danger', title, message: sentences.join(' ') }];
}

const positionText = ({ side, volume, symbol }: EditEffects['closes'][number]): string =>
  side === 'buy' ? t`Buy ${volume} ${symbol}` : t`Sell ${volume} ${symbol}`;

function tradeNotes({ closes, stops, cancels }: EditEffects): EffectNote[] {
  const stopLines = stops.map((stop) => `${positionText(stop)}: ${stop.sl ?? t`no stop`} → ${stop.newSl}`);
  const notes: (EffectNote | false)[] = [
    closes.length > 0 && {
      tone: 'danger',
      title: plural(closes.length, { one: 'Closes # position at once', other: 'Closes # positions at once' }),
      message: closes.map(positionText).join('\n'),
    },
    stops.length > 0 && {
      tone: 'warning',
      title: plural(stops.length, {
        one: 'Sets # stop, at present prices',
        other: 'Sets # stops, at present prices',
      }),
      message: stopLines.join('\n'),
    },
    cancels > 0 && {
      tone: 'warning',
      message: plural(cancels, {
        one: '# pending order is cancelled.',
        other: '# pending orders are cancelled.',
      }),
    },
  ];
  return notes.filter((note) => note !== false);
}

function sessionNote(before: RuleSet, after: RuleSet): EffectNote[] {
  if (after.sessions.length === 0 || before.resetTimezone === after.resetTimezone) return [];
  const zone = zoneLabel(sessionZoneOf(after));
  return sessionZoneOf(before) === sessionZoneOf(after)
    ? [{ tone: 'muted', message: t`Your trading sessions keep their hours, in ${zone} time.` }]
    : [{ tone: 'warning', message: t`Your trading sessions move to the same hours in ${zone} time.` }];
}

/** What an edit sets off, worst first. */
export function effectNotes(
  effects: EditEffects,
  before: RuleSet,
  currency: string,
  isLocked: boolean,
): EffectNote[] {
  const { figures, endsLockouts, dropsCorrection, isRuleBreak } = effects;
  const isDayRecounted =
    figures !== null &&
    figures.before.resetsAt !== figures.after.resetsAt &&
    figures.before.dailyUsed !== figures.after.dailyUsed;
  const others: (EffectNote | false)[] = [
    isRuleBreak && {
      tone: 'warning',
      message: t`You are in a lockout, so loosening a rule is logged as a rule break.`,
    },
    isDayRecounted && {
      tone: 'warning',
      message: t`Today is counted again from the new reset. Your firm goes by its own clock, so make sure that this is it.`,
    },
    dropsCorrection && { tone: 'warning', message: t`Your correction of today’s floor is dropped.` },
    endsLockouts.length > 0 && {
      tone: 'success',
      message: t`This ends the lockout that trading did not cause.`,
    },
    figures?.isLive === false && {
      tone: 'muted',
      message: t`The link to your broker is down, so this rests on the last reading.`,
    },
  ];
  return [
    ...lockoutNote(effects, currency, isLocked),
    ...tradeNotes(effects),
    ...others.filter((note) => note !== false),
    ...sessionNote(before, effects.rules),
  ];
}
