import { getDiscipline } from '@risk-guardian/core/wire';
import type { FastifyInstance } from 'fastify';
import { route } from '../http/route';
import { type DisciplineServices, readDiscipline } from './discipline';

export function registerDisciplineRoutes(app: FastifyInstance, services: DisciplineServices): void {
  void app.register(async (scope) => {
    // The answer holds no instants to encode, and checking years of days against the schema would hold up ticks.
    scope.setSerializerCompiler(() => (answer) => JSON.stringify(answer));
    route(scope, getDiscipline, ({ userId, params }) =>
      readDiscipline(services, services.guards.owned(userId, params.accountId)),
    );
  });
}
