import type { RuleSet } from '../rules';
import { type Catalogue, type Firm, catalogue } from './catalogue';
import firms from './firms.json';
import {
  type Preset,
  nextPhaseOf,
  offeredSizes,
  presetChoiceOf,
  presetFor,
  rulesLeftToTrader,
} from './preset';
import { fieldsBehindPreset } from './preset-drift';

export const CATALOGUE: Catalogue = catalogue.parse(firms);

export function presetById(id: string): Preset | undefined {
  const choice = presetChoiceOf(CATALOGUE, id);
  return choice && presetFor(choice);
}

export function allPresets(): Preset[] {
  return CATALOGUE.firms.flatMap((firm) =>
    firm.programmes.flatMap((programme) =>
      programme.phases.flatMap((phase) =>
        offeredSizes(programme).map((size) => presetFor({ firm, programme, phase, size })),
      ),
    ),
  );
}

export function firmById(id: string): Firm | undefined {
  return CATALOGUE.firms.find((firm) => firm.id === id);
}

export interface PresetStanding {
  /** The rules keep less than the firm's preset does today, or that preset is gone. */
  presetChanged: boolean;
  /** How many of the firm's rules the guard does not keep. */
  rulesLeftToTrader: number;
  nextPresetId: string | null;
}

/** How an account's rules stand to the preset that they came from. Hand-set rules have none to differ from. */
export function presetStanding(rules: RuleSet): PresetStanding {
  const choice = rules.presetId === null ? undefined : presetChoiceOf(CATALOGUE, rules.presetId);
  if (!choice) return { presetChanged: rules.presetId !== null, rulesLeftToTrader: 0, nextPresetId: null };
  const next = nextPhaseOf(choice);
  return {
    presetChanged: fieldsBehindPreset(choice, rules).length > 0,
    rulesLeftToTrader: rulesLeftToTrader(choice).length,
    nextPresetId: next ? presetFor(next).id : null,
  };
}
