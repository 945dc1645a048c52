import { hasCap } from '@risk-guardian/core/caps';
import { LIMIT_NAMES, LIMIT_WORDS } from '@risk-guardian/core/limits';
import { symbolsOf } from '@risk-guardian/core/policies';
import { presetStanding } from '@risk-guardian/core/presets';
import {
  type ProtectionCode,
  type ProtectionReason,
  isEnforcing,
  protectionOf,
} from '@risk-guardian/core/protection';
import type { RuleSet } from '@risk-guardian/core/rules';
import { big } from '@risk-guardian/core/values';
import type { Account } from '../account/account';
import { feedHealth } from './feed-health';
import { stillOpenText } from './liquidation';
import { isLeftAlone, stopStatuses } from './stop-situation';

export const AUTOMATION_REFUSED =
  'Your broker refuses trades from programs on this account, so the guard can close nothing.';

/** Rules are replaced, never changed in place. */
const standings = new WeakMap<RuleSet, ReturnType<typeof presetStanding>>();

export function standingOf(rules: RuleSet): ReturnType<typeof presetStanding> {
  const standing = standings.get(rules) ?? presetStanding(rules);
  standings.set(rules, standing);
  return standing;
}

function symbolsText(held: readonly { symbol: string }[]): string {
  return symbolsOf(held).join(', ');
}

function belowFloorText(account: Account): string | null {
  const { broker, limits } = account;
  for (const name of LIMIT_NAMES) {
    const floor = limits[name]?.floor;
    if (floor && broker && Number(broker.equity) !== 0 && big(broker.equity).lte(floor))
      return `Equity is at or below the ${LIMIT_WORDS[name]} floor of ${account.money(floor)}.`;
  }
  return null;
}

function stillClosingText(account: Account): string | null {
  const stuck = account.state.liquidations.all.filter(({ hasToldOfFailure }) => hasToldOfFailure);
  const open = stuck.flatMap((liquidation) => stillOpenText(account, liquidation) || []).join('; ');
  return open ? `Still closing: ${open}.` : null;
}

function hasLimit(rules: RuleSet): boolean {
  const limits = [rules.dailyLossLimit, rules.maxDrawdown, rules.ownDailyLimit];
  return limits.some((limit) => limit !== null) || hasCap(rules);
}

/** Every reason why the account is not wholly protected, the worst first. */
export function protectionReasons(account: Account): ProtectionReason[] {
  const { rules, state, broker, isLive, services } = account;
  const now = account.now();
  const positions = broker?.positions ?? [];
  const { isLapsed } = state.protection;
  const silent = isLive ? feedHealth(account, now).silentSymbols.join(', ') : '';
  const stops = stopStatuses(account);
  const stopless = symbolsText(
    positions.filter((_, index) => (stops[index]?.graceEndsAt ?? Infinity) <= now),
  );
  const overridden = symbolsText(positions.filter(({ id }) => isLeftAlone(state.stops.all[id], now)));
  const isNewsUnknown = rules.newsBlackoutMinutes !== null && !services.calendar.isKnownAt(now);

  const messages: Record<ProtectionCode, string | false | null> = {
    breach: state.protection.breach,
    belowFloor: belowFloorText(account),
    lapsed: isLapsed && 'Your subscription has lapsed, so no limit is enforced.',
    linkDown: !isLive && !isLapsed && 'The link to your broker is down.',
    feedLost: silent && `No prices are coming for ${silent}.`,
    closeFailing: stillClosingText(account),
    automationRefused: state.protection.isAutomationRefused && AUTOMATION_REFUSED,
    monitorOnly:
      broker?.mode === 'monitor' && 'An investor password can only watch, so the guard can close nothing.',
    noLimits: !hasLimit(rules) && 'No loss limit is set.',
    autoProtectOff: !rules.autoProtect && 'Auto-protect is off, so nothing is closed for you.',
    noStopAtBroker: stopless && `There is no stop at the broker on ${stopless}.`,
    stopOverridden:
      overridden && `The guard’s stop on ${overridden} kept being undone, and is left alone until the reset.`,
    newsUnknown: isNewsUnknown && 'The news calendar is missing, so blackouts are not known.',
    presetChanged: standingOf(rules).presetChanged && 'Your rules are no longer your firm’s preset.',
  };
  return Object.entries(messages).flatMap(([code, message]) =>
    message ? [{ code: code as ProtectionCode, message }] : [],
  );
}

/** Says that protection is back only where it is. */
export function alertRestored(account: Account, what: string): void {
  const reasons = protectionReasons(account);
  const word = protectionOf(reasons);
  const body = [what, ...reasons.map(({ message }) => message)].join(' ');
  if (isEnforcing(word))
    account.alert(
      'protectionRestored',
      word === 'partly' ? 'Protection is partly back' : 'Protection is back',
      body,
    );
  else account.alert('linkRestored', 'The link is back, but you are not protected', body);
}
