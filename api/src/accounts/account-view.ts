import { firmById } from '@risk-guardian/core/presets';
import type { AccountStatus, AccountView, GuardView } from '@risk-guardian/core/wire';
import { type AccountRow, failureOf } from './account-row';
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
      return 'disconnected';
    case 'running':
      if (row.attempt_hash !== null) return 'deployed';
      return isLive ? 'connected' : 'disconnected';
  }
}

export function accountViewOf(row: AccountRow, guardView: GuardView): AccountView {
  const failure = failureOf(row);
  const firm = row.firm_id === null ? undefined : firmById(row.firm_id);
  return {
    ...guardView,
    id: row.id,
    platform: row.platform,
    server: row.server,
    login: row.login,
    firm: firm ? { id: firm.id, name: firm.name } : null,
    status: statusOf(row, guardView.isLive),
    failure: failure && explainFailure(failure),
    connectedAt: row.connected_at,
  };
}
