import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { platform } from '@risk-guardian/core/market';
import { SECOND_MS } from '@risk-guardian/core/values';
import { pino } from 'pino';
import { z } from 'zod';
import { systemClock as clock } from '../time/clock';
import { BridgeCheck, type StepResult } from './bridge-check';
import { openProviderBridge } from './provider-bridge';
import { readSettings } from './settings';

const NOT_SECONDS = '--seconds must be a number from 1 to 600';

const checkOptions = z.object({
  platform,
  server: z.string().trim().min(1, '--server must not be empty'),
  login: z.string().trim().regex(/^\d+$/, '--login must be digits only'),
  symbol: z.string().optional(),
  seconds: z.coerce.number(NOT_SECONDS).min(1, NOT_SECONDS).max(600, NOT_SECONDS),
  trade: z.boolean().default(false),
});

/** With no output stream, nothing typed is shown. */
async function askPassword(): Promise<string> {
  process.stderr.write('Broker password: ');
  const lines = createInterface({ input: process.stdin, terminal: process.stdin.isTTY });
  const { value } = await lines[Symbol.asyncIterator]().next();
  lines.close();
  process.stderr.write('\n');
  if (!value) throw new Error('No password was given. Type it, or set TRG_BROKER_PASSWORD.');
  return value;
}

function lineOf({ name, hasPassed, tookMs, detail }: StepResult): string {
  return `${hasPassed ? 'pass' : 'FAIL'}  ${name.padEnd(9)} ${`${Math.round(tookMs)} ms`.padStart(9)}  ${detail}`;
}

export async function bridgeCheckCommand(given: unknown): Promise<void> {
  const parsed = checkOptions.safeParse(given);
  if (!parsed.success) throw new Error(parsed.error.issues.map(({ message }) => message).join('\n'));
  const { symbol, seconds, trade, ...account } = parsed.data;
  const settings = readSettings();
  const token = settings.TRG_METAAPI_TOKEN;
  if (!token) throw new Error('TRG_METAAPI_TOKEN is not set (the broker bridge’s API token)');
  const password = process.env.TRG_BROKER_PASSWORD || (await askPassword());

  const log = pino({ level: 'warn' }, { write: (line) => console.log(`      ${JSON.parse(line).msg}`) });
  const bridge = openProviderBridge(token, settings, clock, log);
  const request = {
    credentials: { ...account, password },
    symbol,
    quoteWindowMs: seconds * SECOND_MS,
    shouldTrade: trade,
  };
  const failures: string[] = [];
  const check = new BridgeCheck(bridge, clock, request, (result) => {
    console.log(lineOf(result));
    if (!result.hasPassed) failures.push(result.name);
  });

  // A terminal left behind is billed, so a stopped check also removes it.
  const interrupted = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]).then(() =>
    failures.push('interrupted'),
  );
  try {
    await Promise.race([check.run(), interrupted]);
  } finally {
    await check.remove();
    await bridge.close();
  }
  if (failures.length > 0) throw new Error(`The check failed: ${failures.join(', ')}.`);
  console.log('Every step passed.');
}
