import type { FastifyInstance } from 'fastify';
import { registerCoachRoutes } from '../coach/routes';
import { readDisciplines } from '../discipline/discipline';
import { registerDisciplineRoutes } from '../discipline/routes';
import { registerJournalRoutes } from '../journal/routes';
import type { PartnerServices } from '../partner/ports';
import { registerPartnerRoutes } from '../partner/routes';
import type { Services } from './assemble-services';
import type { Dependencies } from './dependencies';

/** The subjects that read what the guard records. Returns what the partners' weekly job needs. */
export function assembleRecords(
  app: FastifyInstance,
  dependencies: Dependencies,
  services: Services,
): PartnerServices {
  const { db, clock, log } = dependencies;
  const { guards, outbox, billing } = services;
  const records = { db, clock, guards };
  const partners: PartnerServices = {
    db,
    clock,
    log,
    outbox,
    publicUrl: () => dependencies.publicUrl(),
    disciplinesOf: (userId) => readDisciplines(records, userId),
    isEntitled: (userId) => billing.entitlements.isEntitled(userId),
  };
  registerJournalRoutes(app, records);
  registerCoachRoutes(app, records);
  registerDisciplineRoutes(app, records);
  registerPartnerRoutes(app, partners);
  return partners;
}
