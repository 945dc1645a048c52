import { CATALOGUE } from '@risk-guardian/core/presets';
import { applyPatch } from '@risk-guardian/core/rules';
import { editRules, presetChoiceOf, previewRules } from '@risk-guardian/core/wire';

import { estimateEffects } from '@/lib/rules/effects';
import { rulesWithPreset } from '@/lib/rules/preset-fit';

import { fakeServer } from './fake-server';

/** Has the fake server preview and accept edits of this account's rules. `effects` are added to each preview. */
export function acceptRuleEdits(account, effects = {}) {
  const after = ({ confirmClose: _, ...patch }) =>
    patch.presetId
      ? rulesWithPreset(account.rules, presetChoiceOf(CATALOGUE, patch.presetId), patch)
      : applyPatch(account.rules, patch);
  fakeServer.on(previewRules, ({ body }) => ({ ...estimateEffects(account, after(body)), ...effects }));
  fakeServer.on(editRules, ({ body }) => ({ rules: after(body) }));
}
