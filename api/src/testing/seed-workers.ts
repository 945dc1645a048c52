import { fork } from 'node:child_process';
import { once } from 'node:events';
import { bundled } from './bundled';

interface Seeds {
  from: number;
  count: number;
  jobs: number;
}

/** Hands each seed to the next free process. `worker` answers each seed that it is sent with one message. */
export async function runSeeds<Result>(
  worker: URL,
  { from, count, jobs }: Seeds,
  onResult: (result: Result, seed: number) => void,
): Promise<void> {
  const program = await bundled(worker);
  let next = from;
  async function work(): Promise<void> {
    const child = fork(program, { execArgv: [], serialization: 'advanced' });
    const died = once(child, 'exit').then(() => [null]);
    while (next < from + count) {
      const seed = next++;
      child.send(seed);
      const [result] = (await Promise.race([once(child, 'message'), died])) as [Result | null];
      if (!result) throw new Error(`Seed ${seed} ended its process`);
      onResult(result, seed);
    }
    child.disconnect();
  }
  await Promise.all(Array.from({ length: Math.min(jobs, count) }, work));
}
