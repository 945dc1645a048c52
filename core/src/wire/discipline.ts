import { discipline } from '../discipline';
import { accountParams, endpoint } from './endpoint';

export type { Certificate, DayRecord, Discipline, Grade, WeeklyReport } from '../discipline';

export const getDiscipline = endpoint({
  method: 'GET',
  path: '/accounts/:accountId/discipline',
  summary: 'The streak, the wall of days, weekly reports and the certificate',
  access: 'entitled',
  params: accountParams,
  response: discipline,
});
