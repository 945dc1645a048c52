import { SANDBOX_SERVER } from '@risk-guardian/core/wire';
import type { Bridge } from '../../bridge/bridge';
import type { AccountTerms } from '../../bridge/simulated/broker';
import type { BrokerAccount } from '../../bridge/simulated/broker-account';
import type { SimulatedBridge } from '../../bridge/simulated/simulated-bridge';
import type { Database } from '../../db/database';
import type { Calendar, GuardedAccount } from '../ports';

export const NO_NEWS: Calendar = { highImpactBetween: () => [], isKnownAt: () => true };

export interface RiggedAccount {
  account: BrokerAccount;
  terminalId: string;
  guarded: GuardedAccount;
}

/** A user and an account, both with this id. */
export async function insertAccountRows(
  db: Database,
  id: string,
  platform: 'MT4' | 'MT5' = 'MT5',
): Promise<void> {
  await db.write(async (queries) => {
    const user = { id, email: `${id}@example.com`, password_hash: '', reset_timezone: 'UTC', created_at: 0 };
    await queries.insertInto('users').values(user).execute();
    await queries
      .insertInto('accounts')
      .values({
        id,
        user_id: id,
        platform,
        server: SANDBOX_SERVER,
        login: id,
        phase: 'running',
        created_at: 0,
      })
      .execute();
  });
}

/** An account at the simulated broker, its terminal, and the rows that a guard needs: all without a server. */
export async function rigAccount(
  db: Database,
  bridge: SimulatedBridge,
  terms: Omit<AccountTerms, 'password' | 'investorPassword'>,
): Promise<RiggedAccount> {
  const { login: id } = terms;
  const account = bridge.broker.openAccount({ ...terms, password: 'master', investorPassword: 'investor' });
  const place = { platform: account.record.platform, server: SANDBOX_SERVER, login: id };
  const { terminalId } = (await bridge.provision(id, { ...place, password: 'master' })) as {
    terminalId: string;
  };
  await bridge.deploy(terminalId);
  await insertAccountRows(db, id, place.platform);
  return { account, terminalId, guarded: { id, userId: id, label: id } };
}

/** The same bridge, with something of a test's own between the guard and each link. */
export function withConnect(bridge: Bridge, connect: Bridge['connect']): Bridge {
  return {
    provision: (...given) => bridge.provision(...given),
    deploy: (terminalId) => bridge.deploy(terminalId),
    changePassword: (...given) => bridge.changePassword(...given),
    undeploy: (terminalId) => bridge.undeploy(terminalId),
    remove: (terminalId) => bridge.remove(terminalId),
    close: () => bridge.close(),
    connect,
  };
}
