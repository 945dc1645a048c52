// The program that ThreadedTransport runs.
import { parentPort, workerData } from 'node:worker_threads';
import { systemClock } from '../../../time/clock';
import { ExitQueue } from './exit-queue';
import type { FromThread, ToThread } from './threaded-transport';
import { Transport } from './transport';

const queue = new ExitQueue(new Transport(workerData as string, systemClock), systemClock);
const tell = (message: FromThread): void => parentPort?.postMessage(message);

parentPort?.on('message', (message: ToThread) => {
  if ('warm' in message) return queue.warm(message.warm, message.connections);
  const { id, exit } = message;
  void queue.send(exit, (throttled) => tell({ id, throttled })).then((result) => tell({ id, result }));
});
