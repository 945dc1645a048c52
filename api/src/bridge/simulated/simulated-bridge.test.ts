import { ManualClock } from '../../time/manual-clock';
import { describeBridgeContract } from '../testing/bridge-contract';
import { Broker } from './broker';
import { SimulatedBridge } from './simulated-bridge';

describeBridgeContract('The simulated bridge', () => {
  const clock = new ManualClock(Date.parse('2027-01-12T10:00:00Z'));
  const broker = new Broker(clock);
  const bridge = new SimulatedBridge(clock, broker);
  return { clock, broker, bridge, setLine: (login, isUp) => bridge.setFaults(login, { isDown: !isUp }) };
});
