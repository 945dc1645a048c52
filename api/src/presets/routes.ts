import { CATALOGUE, allPresets } from '@risk-guardian/core/presets';
import { getCatalogue, listPresets } from '@risk-guardian/core/wire';
import type { FastifyInstance } from 'fastify';
import { route } from '../http/route';

export function registerPresetRoutes(app: FastifyInstance): void {
  void app.register(async (scope) => {
    // Both answers are large and never change, so each is written once rather than holding up ticks every time.
    scope.setSerializerCompiler(() => {
      let text: string | undefined;
      return (answer) => (text ??= JSON.stringify(answer));
    });
    const presets = allPresets();
    route(scope, listPresets, () => ({ presets }));
    route(scope, getCatalogue, () => CATALOGUE);
  });
}
