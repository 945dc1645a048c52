import type { ExplainedFailure } from '@risk-guardian/core/wire';
import type { Credentials } from '../bridge/bridge';
import type { AccountTables } from '../db/tables/accounts';

export type AccountRow = AccountTables['accounts'];

export interface Failure {
  code: ExplainedFailure['code'];
  suggestions?: string[];
  resourceSlots?: number;
}

/** One name for a broker account, however its server and login were typed. */
export function identityOf({ server, login }: Pick<Credentials, 'server' | 'login'>): string {
  const foldedServer = server.normalize('NFKC').toLowerCase().replace(/\s/gu, '');
  return `${BigInt(login)}@${foldedServer}`;
}

export function failureOf(row: AccountRow): Failure | null {
  return row.failure === null ? null : (JSON.parse(row.failure) as Failure);
}

export function isBeingConnected({ phase }: AccountRow): boolean {
  return phase === 'provisioning' || phase === 'deploying';
}

export function hasPasswordOnTrial({ phase, sealed_password: sealed }: AccountRow): boolean {
  return phase === 'running' && sealed !== null;
}

/** Whether a master password takes the claim from this holder, which closes no trades for anyone. */
export function yieldsClaim({ mode, phase }: AccountRow): boolean {
  return mode === 'monitor' || phase === 'failed' || phase === 'suspended';
}
