import type { RulePatch, RuleSet } from '@risk-guardian/core/rules';
import { type Instant, SECOND_MS } from '@risk-guardian/core/values';
import type { Clock } from '../../../time/clock';

/** An order judged just before a change may go out just after it. */
const OVERLAP_MS = 15 * SECOND_MS;

const LOOSER_WHEN_HIGHER = [
  'dailyLossLimit',
  'ownDailyLimit',
  'maxDrawdown',
  'riskPerTradePct',
  'maxTradesPerDay',
] as const;
const LOOSER_WHEN_LOWER = [
  'autoProtectBufferPct',
  'cooldownMinutes',
  'newsBlackoutMinutes',
  'armed',
  'autoProtect',
  'protectiveStops',
  'requireSL',
  'closeOutsideTrades',
] as const;
const FIELDS = [...LOOSER_WHEN_HIGHER, ...LOOSER_WHEN_LOWER];

function loosened(before: RuleSet, after: RuleSet): string[] {
  return [
    ...LOOSER_WHEN_HIGHER.filter(
      (field) => Number(after[field] ?? Infinity) > Number(before[field] ?? Infinity),
    ),
    ...LOOSER_WHEN_LOWER.filter((field) => Number(after[field]) < Number(before[field])),
  ];
}

/** Follows what the trader has been told about their rules. */
export class RuleAudit {
  /** The last acknowledged rules, and what edits that got no answer may have made of them. */
  possible: RuleSet[];
  /** Switching auto-protect off ends an auto-close. */
  wasProtectionOff = false;
  #acknowledged: RuleSet;
  #replaced: { rules: RuleSet; at: Instant }[] = [];
  readonly #clock: Clock;
  readonly #violation: (message: string) => void;

  constructor(rules: RuleSet, clock: Clock, violation: (message: string) => void) {
    this.#acknowledged = rules;
    this.possible = [rules];
    this.#clock = clock;
    this.#violation = violation;
  }

  get isLocked(): boolean {
    return this.#clock.now() < (this.#acknowledged.lockedUntil ?? 0);
  }

  recent(): RuleSet[] {
    this.#replaced = this.#replaced.filter(({ at }) => at > this.#clock.now() - OVERLAP_MS);
    return [...this.possible, ...this.#replaced.map(({ rules }) => rules)];
  }

  /** Returns what to call if the edit is turned down. */
  asked(patch: RulePatch): () => void {
    const edited = this.possible.map((rules) => ({ ...rules, ...patch }) as RuleSet);
    this.possible.push(...edited);
    this.wasProtectionOff ||= patch.autoProtect === false;
    return () => (this.possible = this.possible.filter((rules) => !edited.includes(rules)));
  }

  acknowledged(rules: RuleSet): void {
    this.check(rules);
    this.#replaced.push(...this.possible.map((old) => ({ rules: old, at: this.#clock.now() })));
    this.#acknowledged = rules;
    this.possible = [rules];
  }

  check(inForce: RuleSet): void {
    if (!this.possible.some((rules) => FIELDS.every((field) => rules[field] === inForce[field])))
      this.#violation(`The rules in force are none that the trader asked for: ${JSON.stringify(inForce)}`);
    const { lockedUntil } = this.#acknowledged;
    if (lockedUntil === null || this.#clock.now() >= lockedUntil) return;
    if (inForce.lockedUntil !== lockedUntil) this.#violation('The lock was lost or moved');
    const fields = loosened(this.#acknowledged, inForce);
    if (fields.length > 0) this.#violation(`Locked rules were loosened: ${fields.join(', ')}`);
  }
}
