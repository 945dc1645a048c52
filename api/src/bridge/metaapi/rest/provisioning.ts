import { createHash } from 'node:crypto';
import { MINUTE_MS, SECOND_MS } from '@risk-guardian/core/values';
import type { ConnectionFailure } from '@risk-guardian/core/wire';
import { sleep } from '../../../time/clock';
import type { Credentials, Provisioned } from '../../bridge';
import type { ProviderOptions } from '../options';
import { ProviderError, bodyOf, describe, errorBodyOf, isSuccess } from './answers';
import { ACCOUNTS_PATH, type ProviderApi, type TerminalRecord, terminalPath } from './provider-api';
import type { Answer, Call, NoAnswer } from './transport';

const FAILURE_CODES: Record<string, ConnectionFailure['code']> = {
  E_AUTH: 'badCredentials',
  E_SRV_NOT_FOUND: 'unknownServer',
  E_SERVER_TIMEZONE: 'brokerSettings',
  E_RESOURCE_SLOTS: 'needsMoreResources',
  E_PASSWORD_CHANGE_REQUIRED: 'passwordChangeRequired',
  E_TRADING_ACCOUNT_DISABLED: 'accountDisabled',
  E_NO_SYMBOLS: 'noSymbols',
  ERR_OTP_REQUIRED: 'oneTimePassword',
};

/** Sent with every update too, since one that left them out might restore the provider's defaults. */
const TERMINAL_SETTINGS = {
  // The default is one quote in 2.5 s.
  quoteStreamingIntervalInSeconds: 0,
  // Our trades are a program's, and say so: MetaTrader shows a magic number of 0 as placed by hand.
  manualTrades: false,
  magic: 7_474_001,
};

const LONGEST_POLL_MS = 10 * MINUTE_MS;
const RETRY_DELAYS_MS = [1000, 2000, 4000, 8000];
const LONGEST_DEPLOY_MS = 5 * MINUTE_MS;
const DEPLOY_POLL_MS = 2 * SECOND_MS;
/** A running terminal that the broker keeps out this long has a password that the broker refuses. */
const LONGEST_LOGIN_MS = MINUTE_MS;
const MOST_SUGGESTIONS = 10;

/** The provider's own ids are UUIDs, with dashes. */
const TRANSACTION_ID = /^[0-9a-f]{32}$/;

function terminalName(transactionId: string): string {
  return `risk-guardian-${transactionId}`;
}

function searchFor(name: string): Pick<Call, 'method' | 'path'> {
  return { method: 'GET', path: `${ACCOUNTS_PATH}?query=${encodeURIComponent(name)}` };
}

export class Provisioning {
  readonly #api: ProviderApi;
  readonly #options: ProviderOptions;

  constructor(api: ProviderApi, options: ProviderOptions) {
    this.#api = api;
    this.#options = options;
  }

  /**
   * The provider promises to remember a transaction only while it is unfinished. So the terminal is also named after
   * the transaction, and looked for whenever an earlier request may have made it.
   */
  async provision(transactionId: string, credentials: Credentials): Promise<Provisioned> {
    const { log, maxResourceSlots = 1 } = this.#options;
    const name = terminalName(transactionId);
    const first = await this.#create(name, transactionId, credentials);
    const slots = 'failure' in first ? first.failure.resourceSlots : undefined;
    if (slots === undefined) return first;
    if (slots > maxResourceSlots) {
      log.warn(
        { server: credentials.server, resourceSlots: slots },
        `An account needs ${slots} resource slots. Set TRG_METAAPI_MAX_RESOURCE_SLOTS to allow them`,
      );
      return first;
    }
    // Another request needs another transaction, and the same one after a restart.
    const secondId = createHash('sha256').update(`${transactionId} ${slots}`).digest('hex').slice(0, 32);
    return this.#create(name, secondId, credentials, slots);
  }

  async #create(
    name: string,
    transactionId: string,
    credentials: Credentials,
    resourceSlots?: number,
  ): Promise<Provisioned> {
    const { platform, server, login, password } = credentials;
    const kind = { type: 'cloud-g2', reliability: 'high', region: this.#options.region, resourceSlots };
    const body = {
      ...TERMINAL_SETTINGS,
      ...kind,
      name,
      server,
      login,
      password,
      platform: platform.toLowerCase(),
    };
    const headers = { 'transaction-id': transactionId };
    const result = await this.#repeat(async (last) => {
      const found = last?.status === 202 ? null : await this.#findMade(name);
      return found ?? this.#api.provisioning({ method: 'POST', path: ACCOUNTS_PATH, headers, body });
    });
    const terminalId = isSuccess(result) && (result.body as { id?: string } | null)?.id;
    return terminalId ? { terminalId } : { failure: this.#failureOf(result) };
  }

  async deploy(terminalId: string): Promise<ConnectionFailure | null> {
    const { clock } = this.#options;
    const path = terminalPath(terminalId);
    const endsAt = clock.stopwatchMs() + LONGEST_DEPLOY_MS;
    let hasAsked = false;
    let keptOutSince = Infinity;
    while (clock.stopwatchMs() < endsAt) {
      const result = await this.#persist({ method: 'GET', path });
      if (!isSuccess(result) || !result.body) return this.#failureOf(result);
      const { state, connectionStatus } = result.body as TerminalRecord;
      if (state === 'DEPLOYED' && connectionStatus === 'CONNECTED') return null;
      if (hasAsked && state.endsWith('_FAILED')) return { code: 'deployFailed' };

      const isKeptOut = state === 'DEPLOYED' && connectionStatus === 'DISCONNECTED_FROM_BROKER';
      keptOutSince = isKeptOut ? Math.min(keptOutSince, clock.stopwatchMs()) : Infinity;
      if (clock.stopwatchMs() - keptOutSince >= LONGEST_LOGIN_MS) return { code: 'badCredentials' };

      if (hasAsked || state === 'DEPLOYED' || state.endsWith('ING')) {
        await sleep(clock, DEPLOY_POLL_MS);
        continue;
      }
      hasAsked = true;
      const asked = await this.#persist({ method: 'POST', path: `${path}/deploy` });
      if (!isSuccess(asked)) return this.#failureOf(asked);
    }
    return { code: 'deployFailed' };
  }

  async changePassword(terminalId: string, password: string): Promise<ConnectionFailure | null> {
    const path = terminalPath(terminalId);
    const found = await this.#persist({ method: 'GET', path });
    if (!isSuccess(found) || !found.body) return this.#failureOf(found);
    const { name, server, resourceSlots } = found.body as TerminalRecord;
    const saved = await this.#persist({
      method: 'PUT',
      path,
      body: { ...TERMINAL_SETTINGS, name, server, resourceSlots, password },
    });
    if (!isSuccess(saved)) return this.#failureOf(saved);
    // A running terminal keeps its old password until it is restarted.
    const restarted = await this.#persist({ method: 'POST', path: `${path}/redeploy` });
    return isSuccess(restarted) ? null : this.#failureOf(restarted);
  }

  undeploy(terminalId: string): Promise<void> {
    return this.#stop('stop the terminal', { method: 'POST', path: `${terminalPath(terminalId)}/undeploy` });
  }

  /** Given a transaction's id, it removes whatever that made: an attempt with no answer may have left a billed terminal. */
  async remove(id: string): Promise<void> {
    if (!TRANSACTION_ID.test(id)) {
      return this.#stop('remove the terminal', { method: 'DELETE', path: terminalPath(id) });
    }
    const name = terminalName(id);
    const found = bodyOf<TerminalRecord[]>(
      'find the terminal',
      await this.#api.provisioning(searchFor(name)),
    );
    for (const record of found) if (record.name === name) await this.remove(record._id);
  }

  async #stop(doing: string, call: Pick<Call, 'method' | 'path'>): Promise<void> {
    const result = await this.#api.provisioning(call);
    if (!isSuccess(result) && result.status !== 404) throw new ProviderError(doing, result);
  }

  /** Answers as its creation would have, or with the search's own failure; null if there is no such terminal. */
  async #findMade(name: string): Promise<Answer | NoAnswer | null> {
    const found = await this.#api.provisioning(searchFor(name));
    if (!isSuccess(found) || !Array.isArray(found.body)) return found;
    const records = found.body as TerminalRecord[];
    const made = records.find((record) => record.name === name && record.state !== 'DELETING');
    return made ? { ...found, body: { id: made._id } } : null;
  }

  #persist(call: Omit<Call, 'origin' | 'deadlineMs'>): Promise<Answer | NoAnswer> {
    return this.#repeat(() => this.#api.provisioning(call));
  }

  /** Tries again while the provider says "not yet", and a few times when it fails. */
  async #repeat(
    attempt: (last?: Answer | NoAnswer) => Promise<Answer | NoAnswer>,
  ): Promise<Answer | NoAnswer> {
    const { clock } = this.#options;
    const endsAt = clock.stopwatchMs() + LONGEST_POLL_MS;
    const retryDelaysMs = [...RETRY_DELAYS_MS];
    let result: Answer | NoAnswer | undefined;
    for (;;) {
      result = await attempt(result);
      // Reporting a failure here would end an attempt that the next start can resume.
      if (this.#api.isClosed && !isSuccess(result)) throw new Error('The bridge was closed');
      let waitMs: number | undefined;
      if (result.status === null || result.status >= 500) waitMs = retryDelaysMs.shift();
      else if ([202, 429].includes(result.status)) waitMs = result.waitMs;
      if (waitMs === undefined || clock.stopwatchMs() + waitMs > endsAt) return result;
      await sleep(clock, waitMs);
    }
  }

  #failureOf(result: Answer | NoAnswer): ConnectionFailure {
    const { details } = errorBodyOf(result);
    const detail = typeof details === 'string' ? { code: details } : details;
    const code = FAILURE_CODES[detail?.code ?? ''];
    if (code === 'unknownServer') {
      const suggestions = Object.values(detail?.serversByBrokers ?? {}).flat();
      return { code, suggestions: suggestions.slice(0, MOST_SUGGESTIONS) };
    }
    if (code === 'needsMoreResources') return { code, resourceSlots: detail?.recommendedResourceSlots };
    if (code) return { code };
    this.#options.log.error(`The bridge provider failed while setting up a terminal: ${describe(result)}`);
    return { code: result.status === 404 ? 'deployFailed' : 'providerUnavailable' };
  }
}
