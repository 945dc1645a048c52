import type { FastifyInstance } from 'fastify';
import { startWeeklyJob } from '../partner/weekly-job';
import type { Repeating } from '../time/repeat';
import { assembleHttp } from './assemble-http';
import { assembleRecords } from './assemble-records';
import { assembleServices, type Services, startServices } from './assemble-services';
import type { Surroundings } from './surroundings';
import type { Teardown } from './teardown';

export interface AssembledServer extends Services {
  app: FastifyInstance;
  weeklyJob: Repeating;
}

/** The whole server, guarding but not yet listening. A mode may add routes of its own to `app`. */
export async function assembleServer(
  surroundings: Surroundings,
  teardown: Teardown,
): Promise<AssembledServer> {
  const services = await assembleServices(surroundings, teardown);
  const app = await assembleHttp(surroundings, services, teardown);
  const partners = assembleRecords(app, surroundings, services);
  await startServices(services);
  const weeklyJob = teardown.closes(startWeeklyJob(partners));
  return { ...services, app, weeklyJob };
}
