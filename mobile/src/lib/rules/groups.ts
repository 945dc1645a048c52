import { plural, t } from '@lingui/core/macro';
import {
  isTrailing,
  RULE_FIELDS,
  RULE_GROUPS,
  ruleMatters,
  RULES,
  type RuleField,
  type RuleGroup,
  type RuleSet,
} from '@risk-guardian/core/rules';

import { zoneLabel } from '../format';
import { ruleMoney } from './describe';

export interface RowsOfGroup {
  label?: string;
  footnote?: string;
  fields: RuleField[];
}

function groupWords(): Record<RuleGroup, Omit<RowsOfGroup, 'fields'>> {
  return {
    guard: {},
    day: { label: t`The day` },
    account: { label: t`The account` },
    caps: { label: t`Caps`, footnote: t`Losses count commission and swap. Winners never offset losers.` },
    calendar: { label: t`News and weekends` },
    passing: { label: t`Passing`, footnote: t`Your firm decides who has passed.` },
    protection: {
      label: t`Your safety net`,
      footnote: t`In a fast market or a gap, a close can fill beyond the buffer.`,
    },
    orders: {
      label: t`Your orders`,
      footnote: t`The guard cannot refuse an order placed in MetaTrader. It checks that trade afterwards, and auto-protect covers it.`,
    },
    pace: { label: t`Your pace` },
  };
}

/** A rule has no row of its own if it is edited inside another's, or has no effect under the other rules. */
export function rowsOf(group: RuleGroup, rules: RuleSet): RowsOfGroup {
  const fields = RULE_FIELDS.filter(
    (field) => RULES[field].group === group && !RULES[field].partOf && ruleMatters(field, rules),
  );
  return { ...groupWords()[group], fields };
}

export function groupsOf(owner: 'firm' | 'trader'): RuleGroup[] {
  return (Object.keys(RULE_GROUPS) as RuleGroup[]).filter((group) => RULE_GROUPS[group] === owner);
}

/** The firm's rules besides its two limits, in a line or two. */
export function firmRulesSummary(rules: RuleSet, currency: string): string {
  const { resetTime, newsBlackoutMinutes, flatBeforeNews, flatBeforeBreaks, phaseTarget } = rules;
  const zone = zoneLabel(rules.resetTimezone).replace(/.*\//, '');
  const caps = rowsOf('caps', rules).fields.filter(
    (field) => field !== 'ideaScope' && rules[field] !== null,
  ).length;
  const target = phaseTarget && ruleMoney(phaseTarget, currency);
  return [
    t`Resets ${resetTime} ${zone}`,
    isTrailing(rules) && t`trailing floor`,
    caps > 0 && plural(caps, { one: '# cap', other: '# caps' }),
    newsBlackoutMinutes !== null && (flatBeforeNews ? t`flat before news` : t`news blackout`),
    flatBeforeBreaks && t`flat over weekends`,
    target && t`${target} to pass`,
  ]
    .filter(Boolean)
    .join(' · ');
}
