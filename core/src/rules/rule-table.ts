import type { RuleField, RuleSet, RuleValues } from './rule-set';

export type NumberUnit = 'money' | 'percent' | 'ratio' | 'lots' | 'trades' | 'days' | 'minutes';

/** What makes a change looser, and so refused under a lock. `higher` and `lower` include switching the rule off. */
export type LooserWhen =
  | 'higher'
  | 'lower'
  | 'off'
  | 'changed'
  | 'never'
  | 'narrower'
  | 'moreTime'
  | 'dailyLimitGrows'
  | 'floorCouldFall';

/** Whose rules each group holds: a firm's rulebook, or the trader's own discipline. */
export const RULE_GROUPS = {
  guard: 'trader',
  day: 'firm',
  account: 'firm',
  caps: 'firm',
  calendar: 'firm',
  passing: 'firm',
  protection: 'trader',
  orders: 'trader',
  pace: 'trader',
} as const;
export type RuleGroup = keyof typeof RULE_GROUPS;

interface RuleFacts {
  label: string;
  looserWhen: LooserWhen;
  group: RuleGroup;
  /** Whether it bears on when a trade may be opened. A trade made elsewhere is not judged by one that changed later. */
  isTiming: boolean;
  /** The rule together with which this one is shown and edited. */
  partOf?: RuleField;
  /** Under which other rules it has any effect; always, if left out. */
  mattersWhen?: (rules: RuleSet) => boolean;
}

/** The units that can describe a value of this type. A choice needs words for each of its values. */
type UnitFacts<Value> = [Value] extends [boolean]
  ? { unit: 'switch' }
  : [Value] extends [unknown[]]
    ? { unit: 'sessions' }
    : [Value] extends [string]
      ? string extends Value
        ? { unit: NumberUnit | 'time' | 'zone' }
        : { unit: 'choice'; choices: Record<Value, string> }
      : { unit: NumberUnit | 'zone' };

const hasDailyLimit = (rules: RuleSet): boolean => rules.dailyLossLimit !== null;
const hasDrawdown = (rules: RuleSet): boolean => rules.maxDrawdown !== null;
const hasTarget = (rules: RuleSet): boolean => rules.phaseTarget !== null;

export function isTrailing(rules: RuleSet): boolean {
  return hasDrawdown(rules) && rules.drawdownType === 'trailing';
}

// oxfmt-ignore
const TABLE = {
  armed: { label: 'Order guard', unit: 'switch', looserWhen: 'off', group: 'guard', isTiming: true },
  lockDaily: { label: 'Lock every day', unit: 'switch', looserWhen: 'never', group: 'guard', isTiming: false },
  dailyLossLimit: { label: 'Daily loss limit', unit: 'money', looserWhen: 'dailyLimitGrows', group: 'day', isTiming: false },
  dailyLossBasis: { label: 'Daily limit unit', unit: 'choice', looserWhen: 'dailyLimitGrows', group: 'day', isTiming: false,
    choices: { amount: 'money', percent: 'percent' },
    partOf: 'dailyLossLimit' },
  dailyPercentOf: { label: 'Daily percentage of', unit: 'choice', looserWhen: 'dailyLimitGrows', group: 'day', isTiming: false,
    choices: { startBalance: 'start balance', dayStart: 'day’s start' },
    mattersWhen: (rules) => hasDailyLimit(rules) && rules.dailyLossBasis === 'percent' },
  dayStartBasis: { label: 'Day starts from', unit: 'choice', looserWhen: 'floorCouldFall', group: 'day', isTiming: false,
    choices: { balance: 'balance', equity: 'equity', higher: 'the higher of balance and equity' },
    mattersWhen: (rules) => hasDailyLimit(rules) || rules.ownDailyLimit !== null },
  resetTime: { label: 'Reset time', unit: 'time', looserWhen: 'changed', group: 'day', isTiming: true },
  resetTimezone: { label: 'Reset time zone', unit: 'zone', looserWhen: 'changed', group: 'day', isTiming: true },
  startBalance: { label: 'Start balance', unit: 'money', looserWhen: 'changed', group: 'account', isTiming: false },
  maxDrawdown: { label: 'Maximum drawdown', unit: 'money', looserWhen: 'floorCouldFall', group: 'account', isTiming: false },
  drawdownType: { label: 'Drawdown type', unit: 'choice', looserWhen: 'floorCouldFall', group: 'account', isTiming: false,
    choices: { static: 'static', trailing: 'trailing' },
    mattersWhen: hasDrawdown },
  trailOn: { label: 'Drawdown trails', unit: 'choice', looserWhen: 'floorCouldFall', group: 'account', isTiming: false,
    choices: { endOfDayBalance: 'end-of-day balance', closedBalance: 'closed balance', equity: 'equity' },
    partOf: 'drawdownType',
    mattersWhen: isTrailing },
  trailStopsAtStart: { label: 'Floor stops at the start balance', unit: 'switch', looserWhen: 'floorCouldFall', group: 'account', isTiming: false,
    partOf: 'drawdownType',
    mattersWhen: isTrailing },
  afterPayout: { label: 'After a payout', unit: 'choice', looserWhen: 'changed', group: 'account', isTiming: false,
    choices: { floorStays: 'the floor stays', floorToStart: 'the floor rises to the start balance', trailRestarts: 'trailing restarts' },
    mattersWhen: hasDrawdown },
  maxOpenRisk: { label: 'Open risk cap', unit: 'money', looserWhen: 'higher', group: 'caps', isTiming: false },
  maxFloatingLoss: { label: 'Floating loss cap', unit: 'money', looserWhen: 'higher', group: 'caps', isTiming: false },
  maxIdeaLoss: { label: 'Loss cap per idea', unit: 'money', looserWhen: 'higher', group: 'caps', isTiming: false },
  ideaScope: { label: 'One idea is', unit: 'choice', looserWhen: 'narrower', group: 'caps', isTiming: false,
    choices: { side: 'a symbol and side', symbol: 'a symbol' },
    mattersWhen: (rules) => rules.maxIdeaLoss !== null },
  maxOpenLots: { label: 'Open lots cap', unit: 'lots', looserWhen: 'higher', group: 'caps', isTiming: false },
  newsBlackoutMinutes: { label: 'News blackout', unit: 'minutes', looserWhen: 'lower', group: 'calendar', isTiming: true },
  flatBeforeNews: { label: 'Flat before news', unit: 'switch', looserWhen: 'off', group: 'calendar', isTiming: true,
    mattersWhen: (rules) => rules.newsBlackoutMinutes !== null },
  flatBeforeBreaks: { label: 'Flat before weekends', unit: 'switch', looserWhen: 'off', group: 'calendar', isTiming: true },
  phaseTarget: { label: 'Phase target', unit: 'money', looserWhen: 'changed', group: 'passing', isTiming: true },
  minTradingDays: { label: 'Minimum trading days', unit: 'days', looserWhen: 'changed', group: 'passing', isTiming: true,
    mattersWhen: hasTarget },
  minDayProfit: { label: 'Profit for a day to count', unit: 'money', looserWhen: 'changed', group: 'passing', isTiming: true,
    mattersWhen: (rules) => hasTarget(rules) && rules.minTradingDays !== null },
  bestDayPct: { label: 'Best day’s share of profit', unit: 'percent', looserWhen: 'changed', group: 'passing', isTiming: true,
    mattersWhen: hasTarget },
  autoProtect: { label: 'Auto-protect', unit: 'switch', looserWhen: 'off', group: 'protection', isTiming: false },
  autoProtectBufferPct: { label: 'Auto-protect buffer', unit: 'percent', looserWhen: 'lower', group: 'protection', isTiming: false },
  keepBuffer: { label: 'Keep the buffer whole', unit: 'switch', looserWhen: 'off', group: 'protection', isTiming: false },
  protectiveStops: { label: 'Protective stops', unit: 'switch', looserWhen: 'off', group: 'protection', isTiming: false },
  ownDailyLimit: { label: 'Your own daily stop', unit: 'money', looserWhen: 'higher', group: 'protection', isTiming: false },
  requireSL: { label: 'Stop-loss required', unit: 'switch', looserWhen: 'off', group: 'orders', isTiming: false },
  riskPerTradePct: { label: 'Risk per trade', unit: 'percent', looserWhen: 'higher', group: 'orders', isTiming: false },
  minRR: { label: 'Minimum reward-to-risk', unit: 'ratio', looserWhen: 'lower', group: 'orders', isTiming: false },
  closeOutsideTrades: { label: 'Close trades made elsewhere', unit: 'switch', looserWhen: 'off', group: 'orders', isTiming: true },
  sessions: { label: 'Trading sessions', unit: 'sessions', looserWhen: 'moreTime', group: 'pace', isTiming: true },
  sessionTimezone: { label: 'Session time zone', unit: 'zone', looserWhen: 'changed', group: 'pace', isTiming: true,
    partOf: 'sessions' },
  maxTradesPerDay: { label: 'Trades per day', unit: 'trades', looserWhen: 'higher', group: 'pace', isTiming: true },
  cooldownMinutes: { label: 'Cooldown after a loss', unit: 'minutes', looserWhen: 'lower', group: 'pace', isTiming: false },
  profitTargetDaily: { label: 'Daily profit target', unit: 'money', looserWhen: 'higher', group: 'pace', isTiming: false },
  coolOffs: { label: 'Coach’s cool-offs', unit: 'switch', looserWhen: 'off', group: 'pace', isTiming: false },
} as const satisfies { [Field in RuleField]: RuleFacts & UnitFacts<RuleValues[Field]> };
type Table = typeof TABLE;

/** Every rule, in the order in which they are shown. */
export const RULES: { [Field in RuleField]: RuleFacts & Table[Field] } = TABLE;
export const RULE_FIELDS = Object.keys(RULES) as RuleField[];

export type RuleUnit = Table[RuleField]['unit'];

/** The rules whose row in the table has these facts, as in `FieldWith<{ unit: 'choice' }>`. */
export type FieldWith<Facts> = {
  [Field in RuleField]: Table[Field] extends Facts ? Field : never;
}[RuleField];

/** Only the daily limit's unit depends on the other rules. */
export function unitOf<Field extends RuleField>(
  field: Field,
  rules: RuleSet,
): Table[Field]['unit'] | 'percent' {
  return field === 'dailyLossLimit' && rules.dailyLossBasis === 'percent' ? 'percent' : TABLE[field].unit;
}

const IS_NUMBER: Record<RuleUnit, boolean> = {
  money: true,
  percent: true,
  ratio: true,
  lots: true,
  trades: true,
  days: true,
  minutes: true,
  switch: false,
  choice: false,
  time: false,
  zone: false,
  sessions: false,
};

export type NumberField = FieldWith<{ unit: NumberUnit }>;
export type ChoiceField = FieldWith<{ unit: 'choice' }>;

export function isNumberField(field: RuleField): field is NumberField {
  return IS_NUMBER[RULES[field].unit];
}

export function isChoiceField(field: RuleField): field is ChoiceField {
  return RULES[field].unit === 'choice';
}

export function ruleMatters(field: RuleField, rules: RuleSet): boolean {
  return RULES[field].mattersWhen?.(rules) ?? true;
}

export function ruleLabels(fields: readonly RuleField[]): string[] {
  return fields.map((field) => RULES[field].label);
}
