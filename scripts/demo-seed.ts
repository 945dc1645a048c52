import { DAY_MS, isoWeekday } from '@risk-guardian/core/values';
import * as wire from '@risk-guardian/core/wire';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { databaseUrlOf, readSettings } from '../api/src/cli/settings';
import { Teardown } from '../api/src/cli/teardown';
import { lockDatabase } from '../api/src/db/server-lock';
import { DemoTrader } from './demo/demo-trader';
import { type PastSandbox, openPastSandbox } from './demo/past-sandbox';

// Streaks and grades count only days on which the guard was watching, so imported history would not do. The script
// lives through the three months instead, on a clock that starts in the past and in a folder of its own.

const DAYS = 91;
const EMAIL = 'demo@example.com';
const PASSWORD = 'three months of trading';

const CHALLENGE_DAYS = 21;

const FIRM = { firmId: 'ftmo', acknowledgesHostedAccess: true };
const FUNDED_PRESET = 'ftmo:2-step:funded:100000';
const CHALLENGE_PRESET = 'ftmo:2-step:phase-1:100000';
const OWN_RULES = { armed: true, riskPerTradePct: '1', minRR: '1.5' };
const PLANS = [
  { trigger: 'coolOff', action: 'Close the platform and walk for 30 minutes.' },
  { trigger: 'risk', action: 'Take the largest size offered, or skip the trade.' },
] as const;

async function signUp(sandbox: PastSandbox): Promise<void> {
  await sandbox.call(wire.signUp, { body: { email: EMAIL, password: PASSWORD } });
  const code = /\d{6}/.exec(sandbox.lastMailTo(EMAIL))?.[0] ?? '';
  await sandbox.call(wire.verifyCode, { body: { email: EMAIL, code } });
  await sandbox.call(wire.recordPurchase, { body: { planId: 'yearly' } });
  for (const body of PLANS) await sandbox.call(wire.createIfThenPlan, { body });
}

async function openAccount(sandbox: PastSandbox, presetId: string): Promise<string> {
  const { platform, server, login, password } = await sandbox.call(wire.createSimulatedAccount, {});
  const { id } = await sandbox.call(wire.connectAccount, {
    body: { platform, server, login, password, ...FIRM },
  });
  await sandbox.moveTo(sandbox.now());
  await sandbox.call(wire.editRules, { params: { accountId: id }, body: { presetId, ...OWN_RULES } });
  return id;
}

async function noteLatestLoss(sandbox: PastSandbox, accountId: string): Promise<void> {
  const { trades } = await sandbox.call(wire.listTrades, { params: { accountId } });
  const loss = trades.find(({ net }) => Number(net) < 0);
  if (!loss) return;
  const body = { note: 'Entered before the candle closed. Wait for it next time.', tags: ['early entry'] };
  await sandbox.call(wire.editTradeNotes, { params: { accountId, tradeId: loss.id }, body });
}

async function seed(teardown: Teardown): Promise<void> {
  const own = readSettings();
  if (own.TRG_DATABASE_URL) throw new Error('The demo keeps its own SQLite files. Unset TRG_DATABASE_URL.');
  const folder = join(own.TRG_DATA_DIR, 'demo');
  const settings = { ...own, TRG_DATA_DIR: folder };
  // Fails if a server is running on the last demo.
  await (await lockDatabase(databaseUrlOf(settings), () => {})).release();
  await rm(folder, { recursive: true });

  const today = Math.floor(Date.now() / DAY_MS);
  const sandbox = await openPastSandbox(settings, (today - DAYS) * DAY_MS, teardown);
  await signUp(sandbox);
  const fundedId = await openAccount(sandbox, FUNDED_PRESET);
  const funded = new DemoTrader(sandbox, fundedId);
  let challenge: DemoTrader | undefined;
  console.log(`Trading through the last ${DAYS} days…`);
  for (let day = today - DAYS; day < today; day += 1) {
    if (isoWeekday(day) > 5) continue;
    if (day >= today - CHALLENGE_DAYS)
      challenge ??= new DemoTrader(sandbox, await openAccount(sandbox, CHALLENGE_PRESET));
    await challenge?.tradeEarly(day * DAY_MS);
    await funded.tradeDay(day * DAY_MS);
  }
  await noteLatestLoss(sandbox, fundedId);
  const [newest] = (await sandbox.call(wire.listNotifications, {})).notifications;
  if (newest) await sandbox.call(wire.markNotificationsSeen, { body: { upToId: newest.id } });

  for (const { id, name } of (await sandbox.call(wire.listAccounts, {})).accounts) {
    const { days, reports } = await sandbox.call(wire.getDiscipline, { params: { accountId: id } });
    const trades = days.reduce((total, day) => total + day.trades, 0);
    const grades = reports.map(({ grade }) => grade).join(' ');
    console.log(`${name}: ${trades} trades on ${days.length} days. Weekly grades, newest first: ${grades}`);
  }
  console.log(`
Start the sandbox on it:  TRG_DATA_DIR=${folder} make up
Sign in as:               ${EMAIL}
With the password:        ${PASSWORD}
The sign-in code is printed in that terminal.`);
}

const teardown = new Teardown();
try {
  await seed(teardown);
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
} finally {
  await teardown.run();
}
