import { type Catalogue, type Firm, catalogue } from './catalogue';
import firms from './firms.json';
import { type Preset, offeredSizes, presetChoiceOf, presetFor } from './preset';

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
