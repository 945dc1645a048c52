import { plural, t } from '@lingui/core/macro';
import { dayStartOf, firstLine, tradingDayAt, trailingPeakOf } from '@risk-guardian/core/limits';
import { sessionZoneOf, type RuleField, type RuleSet } from '@risk-guardian/core/rules';
import { big, percentOf, type Decimal } from '@risk-guardian/core/values';
import type { AccountView } from '@risk-guardian/core/wire';

import { formatMoney, formatTime, zoneLabel } from '../format';
import { limitsUnder, ruleValue } from './describe';

type RuleAccount = Pick<AccountView, 'baseline' | 'equity' | 'tradesToday' | 'serverTime'> & {
  currency: string;
};

/** What a rule does, in a line, with its value in money. `rules` may hold an edit that is not saved yet. */
export function explainRule(field: RuleField, rules: RuleSet, account: RuleAccount): string {
  const { currency, baseline, equity, tradesToday } = account;
  const money = (amount: Decimal): string => formatMoney(amount, currency);
  const limits = limitsUnder(rules, account);

  switch (field) {
    case 'armed':
      return rules.armed
        ? t`Checks orders placed in this app.`
        : t`Orders pass unchecked. Auto-protect has its own switch.`;
    case 'dailyLossLimit':
    case 'dailyLossBasis': {
      if (!limits.dailyLoss) return t`The most you may lose in a day, open trades included.`;
      const [amount, floor] = [money(limits.dailyLoss.amount), money(limits.dailyLoss.floor)];
      return t`${amount} a day, open trades included. Today’s floor is ${floor}.`;
    }
    case 'dailyPercentOf':
      return rules.dailyPercentOf === 'dayStart'
        ? t`The limit grows and shrinks with the account.`
        : t`The limit is the same amount every day.`;
    case 'dayStartBasis': {
      const start = baseline && money(dayStartOf(rules, baseline));
      return start
        ? t`Balance or equity at the reset. Today started at ${start}.`
        : t`Balance or equity at the reset.`;
    }
    case 'maxDrawdown': {
      const floor = limits.drawdown && money(limits.drawdown.floor);
      return floor ? t`Equity must stay above ${floor}.` : t`The most the account may lose overall.`;
    }
    case 'drawdownType':
      return rules.drawdownType === 'static'
        ? t`The floor stays put, below the start balance.`
        : t`The floor rises with the account and never comes back down.`;
    case 'trailOn': {
      const peak = baseline && money(trailingPeakOf(rules, baseline));
      return peak ? t`The floor follows its peak, now ${peak}.` : t`The floor follows its peak.`;
    }
    case 'trailStopsAtStart': {
      const start = money(rules.startBalance ?? '0');
      return rules.trailStopsAtStart
        ? t`The floor rises no higher than ${start}.`
        : t`The floor can rise above ${start}.`;
    }
    case 'startBalance':
      return t`The account’s size, which limits are measured from.`;
    case 'autoProtect':
      return rules.autoProtect
        ? t`Closes everything when equity nears a floor.`
        : t`The guard closes nothing and sets no stop.`;
    case 'autoProtectBufferPct': {
      const first = firstLine({ ...limits, ownDaily: null });
      if (!first) return t`How early it closes, as a share of each limit.`;
      const [line, margin] = [money(first.line), money(big(first.line).minus(first.floor).toFixed())];
      return t`Closes at an equity of ${line}, which is ${margin} above the nearer floor.`;
    }
    case 'riskPerTradePct': {
      if (!rules.riskPerTradePct || !equity)
        return t`The most one order may lose at its stop, as a share of equity.`;
      const budget = money(percentOf(rules.riskPerTradePct, equity).toFixed());
      return t`One order may lose ${budget} at its stop.`;
    }
    case 'minRR': {
      if (!rules.minRR) return t`How much further the target must be than the stop.`;
      const [risk, reward] = [money('100'), money(big(rules.minRR).times(100).toFixed())];
      return t`Risking ${risk} needs a target of ${reward} or more.`;
    }
    case 'requireSL':
      return t`Refuses an order without one.`;
    case 'sessions':
    case 'sessionTimezone': {
      if (rules.sessions.length === 0) return t`The hours in which you may open trades.`;
      const zone = zoneLabel(sessionZoneOf(rules));
      return `${ruleValue('sessions', rules, currency)} (${zone})`;
    }
    case 'maxTradesPerDay':
      return t`${tradesToday} made today. Pending orders count.`;
    case 'cooldownMinutes':
      return t`A pause on new orders after a trade closes at a loss.`;
    case 'newsBlackoutMinutes':
      return rules.newsBlackoutMinutes
        ? plural(rules.newsBlackoutMinutes, {
            one: 'No new orders for # minute either side of high-impact news.',
            other: 'No new orders for # minutes either side of high-impact news.',
          })
        : t`No new orders around high-impact news in a symbol’s currencies.`;
    case 'profitTargetDaily':
      return t`Stop when green: no new orders once today’s closed profit reaches this.`;
    case 'resetTime': {
      const local = formatTime(tradingDayAt(account.serverTime, rules).resetsAt);
      return t`The day starts at ${local}, your time.`;
    }
    case 'resetTimezone':
      return t`Its daylight saving is followed.`;
    case 'closeOutsideTrades':
      return t`Closes one opened in a lockout, a blackout or outside your sessions.`;
    case 'lockDaily':
      return t`Renews the lock at each reset.`;
    case 'keepBuffer':
      return t`Sizes orders so that their stops come before auto-protect.`;
    case 'protectiveStops':
      return t`Sets a stop at the broker behind every position. It outlasts an outage.`;
    case 'ownDailyLimit': {
      const floor = limits.ownDaily && money(limits.ownDaily.floor);
      return floor
        ? t`Ends your day at an equity of ${floor}. It is never a breach.`
        : t`Ends your day at a loss that you choose, ahead of the firm’s limit.`;
    }
    case 'coolOffs':
      return t`A pause after revenge trading or overtrading.`;
    case 'maxOpenRisk':
      return t`The most that all your stops together may lose.`;
    case 'maxFloatingLoss':
      return t`The most that losing positions may be down together.`;
    case 'maxIdeaLoss':
      return t`The most one idea may lose, re-entries within 10 minutes included.`;
    case 'ideaScope':
      return t`Which positions count together against that cap.`;
    case 'maxOpenLots':
      return t`The most lots open and pending at once.`;
    case 'flatBeforeNews':
      return t`Closes affected positions and cancels their orders a minute before each blackout.`;
    case 'flatBeforeBreaks':
      return t`Closes positions and cancels orders 15 minutes before a weekend or long break.`;
    case 'afterPayout':
      return t`What your first payout does to the overall floor.`;
    case 'phaseTarget':
      return t`The closed profit that passes this phase. New orders are refused once you have passed.`;
    case 'minTradingDays':
      return t`The days of trading that passing takes.`;
    case 'minDayProfit':
      return t`A day counts only if it closed with this much profit.`;
    case 'bestDayPct':
      return t`The most of your profit that may come from one day.`;
  }
}
