// Installs the package outside the checkout, from a tarball and from a git URL, and has each refuse an oversized order.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { armedSandboxAccount, sendOversizedOrder } from '../../api/src/testing/oversized-order';
import { ServerProcess } from '../../api/src/testing/server-process';

const scratch = mkdtempSync(join(tmpdir(), 'risk-guardian-install-'));

function npm(args: string[], cwd: string): string {
  return execFileSync('npm', [...args, '--loglevel=error'], {
    cwd,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

async function tryInstall(
  name: string,
  source: string,
  { hasWebApp }: { hasWebApp: boolean },
): Promise<void> {
  console.log(`Installing from ${name}, which takes a few minutes if SQLite has to be compiled`);
  const cwd = join(scratch, name);
  mkdirSync(cwd);
  writeFileSync(join(cwd, 'package.json'), '{}');
  npm(['install', '--no-audit', '--no-fund', source], cwd);

  const server = await ServerProcess.start(
    {},
    { command: [join(cwd, 'node_modules/.bin/risk-guardian')], cwd },
  );
  try {
    const trader = await server.signUp();
    const verdict = await sendOversizedOrder(trader, await armedSandboxAccount(trader));
    assert.equal(verdict.reason, 'drawdown');
    console.log(`  refused: ${verdict.message}`);
    const page = await server.request('GET', '/rules', undefined, { accept: 'text/html' });
    assert.equal(page.status, hasWebApp ? 200 : 404);
    assert.equal((await server.request('GET', '/docs/')).status, 200);
    console.log(`  serves the API and /docs${hasWebApp ? ', and the web app' : ''}`);
  } finally {
    await server.stop();
  }
}

try {
  const tarball = npm(['pack', '--pack-destination', scratch], '.').trim().split('\n').at(-1)!;
  await tryInstall('tarball', join(scratch, tarball), { hasWebApp: true });
  // Git gives the last commit, not the working tree.
  await tryInstall('git', `git+${pathToFileURL('.').href.replace(/\/$/, '')}`, { hasWebApp: false });
  console.log('2 passed, 0 failed');
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
