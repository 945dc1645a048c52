import type { FastifyInstance } from 'fastify';
import { keepHeartbeat } from '../guard/storage/heartbeat';
import { startPruning } from '../ops/pruning';
import { startWeeklyJob } from '../partner/weekly-job';
import type { Repeating } from '../time/repeat';
import { watchClockSkew } from '../time/skew-watch';
import { assembleHttp } from './assemble-http';
import { assembleRecords } from './assemble-records';
import { assembleServices, type Services, startServices } from './assemble-services';
import type { Dependencies } from './dependencies';
import type { Teardown } from './teardown';

export interface AssembledServer extends Services {
  app: FastifyInstance;
  weeklyJob: Repeating;
}

/** The whole server, guarding but not yet listening. A mode may add routes of its own to `app`. */
export async function assembleServer(
  dependencies: Dependencies,
  teardown: Teardown,
): Promise<AssembledServer> {
  const services = await assembleServices(dependencies, teardown);
  const app = await assembleHttp(dependencies, services, teardown);
  const partners = assembleRecords(app, dependencies, services);
  await startServices(services);
  // A scripted clock jumps by days, which would be thousands of rounds of these.
  if (dependencies.mode !== 'scripted') {
    teardown.closes(keepHeartbeat(dependencies));
    teardown.closes(watchClockSkew(dependencies, () => services.guards.clockSkewMs));
  }
  const weeklyJob = teardown.closes(startWeeklyJob(partners));
  teardown.closes(startPruning(dependencies));
  return { ...services, app, weeklyJob };
}
