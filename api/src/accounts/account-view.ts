import { firmById } from '@risk-guardian/core/presets';
import type { AccountStatus, AccountView, GuardView } from '@risk-guardian/core/wire';
import { type AccountRow, failureOf, hasPasswordOnTrial } from './account-row';
import { explainFailure } from './failure-text';

function statusOf(row: AccountRow, isLive: boolean): AccountStatus {
  switch (row.phase) {
    case 'provisioning':
      return 'connecting';
    case 'deploying':
      return 'deployed';
    case 'failed':
      return 'failed';
    case 'suspended':
    case 'removed':
      return 'disconnected';
    case 'running':
      if (row.attempt_hash !== null) return 'deployed';
      return isLive ? 'connected' : 'disconnected';
  }
}

function newPasswordOf(row: AccountRow): AccountView['newPassword'] {
  if (hasPasswordOnTrial(row)) return { status: 'checking' };
  const failure = row.phase === 'running' ? failureOf(row) : null;
  return failure && { status: 'refused', failure: explainFailure(failure) };
}

export function accountViewOf(row: AccountRow, name: string, guardView: GuardView): AccountView {
  const failure = row.phase === 'failed' ? failureOf(row) : null;
  const firm = row.firm_id === null ? undefined : firmById(row.firm_id);
  return {
    ...guardView,
    id: row.id,
    name,
    customName: row.name,
    platform: row.platform,
    server: row.server,
    login: row.login,
    firm: firm ? { id: firm.id, name: firm.name } : null,
    status: statusOf(row, guardView.isLive),
    failure: failure && explainFailure(failure),
    newPassword: newPasswordOf(row),
    connectedAt: row.connected_at,
  };
}
