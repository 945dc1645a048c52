import type { Database } from '../../../db/database';
import { sleep } from '../../../time/clock';
import type { Life, World } from './world';

const never = <T>(): Promise<T> => new Promise(() => {});

/** Writes go one by one in simulated time. A crash loses those still waiting, and the answer to the last one made. */
export function faultyDatabase({ read }: Database, { clock, dice, weather }: World, life: Life): Database {
  let last: Promise<unknown> = Promise.resolve();
  const pause = async (): Promise<void> => {
    if (weather.strikes('slowWrite', 0.2)) await sleep(clock, dice.pick([5, 50, 600]));
    if (life.hasEnded) await never();
  };
  return {
    read,
    write(work) {
      const written = last.then(async () => {
        life.isBehind = true;
        await pause();
        if (weather.strikes('failedWrite', 0.5)) {
          life.failedWrites += 1;
          throw new Error('The simulated disk is full');
        }
        const result = await read.transaction().execute(work);
        life.isBehind = false;
        await pause();
        return result;
      });
      last = written.catch(() => {});
      return written;
    },
    close: async () => {},
  };
}
