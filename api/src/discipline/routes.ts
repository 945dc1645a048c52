import { getDiscipline } from '@risk-guardian/core/wire';
import type { FastifyInstance } from 'fastify';
import { route } from '../http/route';
import { type DisciplineServices, readDiscipline } from './discipline';

export function registerDisciplineRoutes(app: FastifyInstance, services: DisciplineServices): void {
  route(app, getDiscipline, ({ userId, params }) =>
    readDiscipline(services, services.guards.owned(userId, params.accountId)),
  );
}
