import { MINUTE_MS } from '@risk-guardian/core/values';
import {
  changeBrokerPassword,
  connectAccount,
  getAccount,
  listAccounts,
  removeAccount,
  updateAccount,
} from '@risk-guardian/core/wire';
import type { FastifyInstance } from 'fastify';
import { route } from '../http/route';
import type { Accounts } from './accounts';

/** Even an attempt that succeeds starts a billed terminal. */
const ATTEMPTS = { rateLimit: { max: 15, windowMs: 10 * MINUTE_MS } };

export function registerAccountRoutes(app: FastifyInstance, accounts: Accounts): void {
  route(app, listAccounts, async ({ userId }) => ({ accounts: await accounts.list(userId) }));
  route(app, getAccount, ({ userId, params }) => accounts.read(userId, params.accountId));
  route(app, connectAccount, ({ userId, body }) => accounts.connect(userId, body), ATTEMPTS);
  route(app, updateAccount, ({ userId, params, body }) => accounts.update(userId, params.accountId, body));
  route(app, changeBrokerPassword, ({ userId, params, body }) =>
    accounts.changePassword(userId, params.accountId, body),
  );
  route(app, removeAccount, async ({ userId, params }) => {
    await accounts.remove(userId, params.accountId);
    return {};
  });
}
