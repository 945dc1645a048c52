import { type RuleSet, isLocked, keepingSessionHours } from '@risk-guardian/core/rules';
import {
  type BaselineCorrection,
  type EditEffects,
  RequestError,
  type RuleEdit,
} from '@risk-guardian/core/wire';
import { big } from '@risk-guardian/core/values';
import { Mutex } from 'async-mutex';
import type { Account } from '../account/account';
import { correctBaseline, proposeCorrection } from './corrections';
import { effectsOf } from './effects';
import { type EditOptions, editRules, lockRules, proposeRules, rulesInView } from './rule-edits';

/** Whether an edit may be made without asking: it stops nothing, sends nothing and forgets none of today's loss. */
function isHarmless({ figures, startsLockouts, closes, stops, cancels, ...effects }: EditEffects): boolean {
  const keepsLoss = figures !== null && big(figures.after.dailyUsed).gte(figures.before.dailyUsed);
  const isQuiet = startsLockouts.length + closes.length + stops.length + cancels === 0;
  return keepsLoss && isQuiet && !effects.dropsCorrection && !effects.isRuleBreak;
}

/** Changes one account's rules, one edit at a time, so that each is judged against what the one before it left. */
export class RuleEditor {
  readonly #turn = new Mutex();

  constructor(
    private readonly account: Account,
    private readonly reconcile: () => void,
  ) {}

  get awaitedZone(): string | null {
    return this.account.state.ruleChanges.awaitedZone;
  }

  edit(edit: RuleEdit, options: EditOptions = {}): Promise<RuleSet> {
    return this.#inTurn(() => editRules(this.account, edit, options));
  }

  preview(edit: RuleEdit): Promise<EditEffects> {
    const { account } = this;
    return this.#turn.runExclusive(async () => effectsOf(account, await proposeRules(account, edit, {})));
  }

  lock(): Promise<RuleSet> {
    return this.#inTurn(() => lockRules(this.account));
  }

  async correct(correction: BaselineCorrection): Promise<void> {
    await this.#inTurn(async () => correctBaseline(this.account, correction));
    if (!(await this.account.recorder.flush())) {
      const message = 'The correction is in force, but could not be saved yet. Check it again in a minute.';
      throw new RequestError('unavailable', message);
    }
  }

  previewCorrection(correction: BaselineCorrection): EditEffects {
    return effectsOf(this.account, proposeCorrection(this.account, correction));
  }

  /** The edit that moves the reset to the user's zone. Sessions stay at their real hours. */
  zoneEdit(resetTimezone: string): RuleEdit {
    return keepingSessionHours(this.account.rules, { resetTimezone });
  }

  /** Has the reset move to this zone once it can; null calls that off. */
  async awaitZone(zone: string | null): Promise<void> {
    this.account.state.ruleChanges.awaitZone(zone);
    await this.account.recorder.flush();
  }

  /** After a reset or a sync. Nobody is there to be asked, so a move that could do harm waits for the next. */
  followAwaitedZone(): void {
    const { account, awaitedZone } = this;
    if (awaitedZone === null || !account.isLive || isLocked(account.rules, account.now())) return;
    this.#inTurn(async () => {
      if (this.awaitedZone !== awaitedZone) return;
      const edit = this.zoneEdit(awaitedZone);
      const effects = effectsOf(account, await proposeRules(account, edit, {}));
      if (isHarmless(effects)) await editRules(account, edit, { source: 'settings' });
    }).catch((error: unknown) => {
      account.services.log.warn(
        { err: error, accountId: account.identity.id },
        'the reset could not follow the user’s zone yet',
      );
    });
  }

  #inTurn(change: () => Promise<void>): Promise<RuleSet> {
    return this.#turn.runExclusive(async () => {
      await change();
      this.reconcile();
      return rulesInView(this.account);
    });
  }
}
