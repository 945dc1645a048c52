import { simulate } from './simulate';

process.on('message', async (seed: number) => process.send?.(await simulate(seed)));
