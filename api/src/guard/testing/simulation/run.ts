import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { runSeeds } from '../../../testing/seed-workers';
import { DAYS_A_SEED, type Outcome, simulate } from './simulate';

const USAGE =
  'Usage: run.ts [--days COUNT] [--from FIRST_SEED] [--jobs COUNT], or --seed SEED to print all that happens in one';

async function runAll(from: number, seeds: number, jobs: number): Promise<boolean> {
  const worker = new URL('seed-worker.ts', import.meta.url);
  const totals = new Map<string, number>();
  const startedMs = performance.now();
  let failures = 0;
  await runSeeds<Outcome>(worker, { from, count: seeds, jobs }, ({ counts, violations }, seed) => {
    for (const [name, count] of counts) totals.set(name, (totals.get(name) ?? 0) + count);
    if (violations.length === 0) return;
    failures += 1;
    console.log(`Seed ${seed}: ${violations[0]}`);
  });

  for (const group of ['fault', 'verdict', 'event', 'check']) {
    const counts = [...totals].flatMap(([name, count]) =>
      name.startsWith(group) ? `${name.slice(group.length + 1)} ${count}` : [],
    );
    console.log(`${group}s: ${counts.sort().join(', ')}`);
  }
  const seconds = Math.round((performance.now() - startedMs) / 1000);
  console.log(
    `${seeds * DAYS_A_SEED} trading days in ${seconds} s: ${failures} of ${seeds} seeds had a violation.`,
  );
  if (failures > 0) console.log('Replay one with: make simulate ARGS="--seed SEED"');
  return failures === 0;
}

async function main(): Promise<boolean> {
  const number = { type: 'string' } as const;
  const { values } = parseArgs({ options: { days: number, from: number, jobs: number, seed: number } });
  if (!Object.values(values).every((text) => /^[1-9]\d{0,8}$/.test(text))) throw new Error(USAGE);
  const { days = 10_000, from = 1, jobs = availableParallelism(), seed } = values;
  if (seed === undefined) return runAll(Number(from), Math.ceil(Number(days) / DAYS_A_SEED), Number(jobs));
  const { violations } = await simulate(Number(seed), { print: console.log });
  console.log(violations[0] ?? 'No violation.');
  return violations.length === 0;
}

process.exitCode = (await main()) ? 0 : 1;
