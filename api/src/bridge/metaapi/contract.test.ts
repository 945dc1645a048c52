import { afterAll } from 'vitest';
import { systemClock } from '../../time/clock';
import { describeBridgeContract } from '../testing/bridge-contract';
import { openProvider } from './testing/provider-world';

const { broker, standIn, newBridge, close } = await openProvider(systemClock);
const bridge = newBridge();
afterAll(close);

describeBridgeContract('The MetaApi bridge', () => ({
  bridge,
  broker,
  clock: systemClock,
  setLine(login, isUp) {
    for (const terminal of standIn.terminals.values()) {
      if (terminal.account.record.login !== login) continue;
      terminal.isLineUp = isUp;
      terminal.review();
    }
  },
}));
