// The program that ThreadedTransport runs.
import { parentPort, workerData } from 'node:worker_threads';
import { systemClock } from '../../../time/clock';
import type { FromThread, ToThread } from './threaded-transport';
import { Transport } from './transport';

const transport = new Transport(workerData as string, systemClock);

parentPort?.on('message', ([id, call]: ToThread) => {
  const tell = (news: FromThread[1]): void => parentPort?.postMessage([id, news] satisfies FromThread);
  void transport.send({ onLeft: () => tell('left'), ...call }).then(tell);
});
