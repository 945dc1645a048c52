import { randomBytes, randomInt } from 'node:crypto';
import { SANDBOX_SERVER } from '@risk-guardian/core/wire';
import { expect, onTestFinished, vi } from 'vitest';
import type { Clock } from '../../time/clock';
import type { Bridge } from '../bridge';
import type { AccountTerms, Broker } from '../simulated/broker';
import { LISTED_INSTRUMENTS, roundTheClock } from '../simulated/instruments';
import { Market } from '../simulated/market';
import { RecordingListener } from './recording-listener';

/** A bridge, and the simulated broker behind it on server `Sandbox`. One world may serve every test. */
export interface BridgeWorld {
  bridge: Bridge;
  broker: Broker;
  clock: Clock;
  /** Cuts or restores the line between the bridge and one account's broker. */
  setLine(login: string, isUp: boolean): void | Promise<void>;
}

export const until = <T>(check: () => T): Promise<T> => vi.waitFor(check, { timeout: 20_000, interval: 5 });
export const transactionId = (): string => randomBytes(16).toString('hex');

/** Ways to get a new account, at the broker only or connected through the bridge. */
export function accountsIn(world: () => BridgeWorld | Promise<BridgeWorld>) {
  async function opened(terms: Partial<AccountTerms> = {}) {
    const { bridge, broker, clock, setLine } = await world();
    const login = String(randomInt(1e8, 1e9));
    const market = new Market(clock, LISTED_INSTRUMENTS.map(roundTheClock));
    const account = broker.openAccount({
      login,
      password: 'master',
      investorPassword: 'investor',
      market,
      ...terms,
    });
    const credentials = {
      platform: account.record.platform,
      server: SANDBOX_SERVER,
      login,
      password: 'master',
    };
    const price = (bid: string): void => market.setPrices([{ symbol: 'EURUSD', bid, ask: bid }]);
    price('1.1');
    return { bridge, clock, account, credentials, price, setLine: (isUp: boolean) => setLine(login, isUp) };
  }

  async function connected(
    terms: Partial<AccountTerms> = {},
    password = 'master',
    listener = new RecordingListener(),
  ) {
    const parts = await opened(terms);
    const { bridge, credentials } = parts;
    const provisioned = await bridge.provision(transactionId(), { ...credentials, password });
    if ('failure' in provisioned) throw new Error(provisioned.failure.code);
    expect(await bridge.deploy(provisioned.terminalId)).toBeNull();
    const link = bridge.connect(provisioned.terminalId, listener);
    onTestFinished(() => link.close());
    expect(listener.sequences).toEqual([]);
    await until(() => expect(listener.snapshots).not.toEqual([]));
    const held = (count: number) =>
      until(() => {
        expect(listener.latest?.positions).toHaveLength(count);
        return listener.latest?.positions[0]?.id ?? '';
      });
    return { ...parts, ...provisioned, link, listener, held };
  }

  return { opened, connected };
}
