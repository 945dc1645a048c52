import type { Discipline } from '@risk-guardian/core/wire';
import type { Logger } from 'pino';
import type { Database, Queries } from '../db/database';
import type { Clock } from '../time/clock';

/** All that a partner may see of one account. No money is in it. */
export type SharedDiscipline = Pick<
  Discipline,
  'today' | 'streak' | 'bestStreak' | 'reports' | 'unwatchedDays'
>;

export interface PartnerServices {
  db: Database;
  clock: Clock;
  log: Logger;
  outbox: {
    addMail(
      queries: Queries,
      mail: { userId: string; partnerId: string; to: string; subject: string; text: string },
    ): Promise<void>;
    wake(): void;
  };
  /** One for each account, oldest first. */
  disciplinesOf(userId: string): Promise<SharedDiscipline[]>;
  isEntitled(userId: string): boolean;
  /** Where links in mail point, such as https://guardian.example.com. */
  publicUrl(): string;
}
