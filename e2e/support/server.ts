import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';

import { expect } from '@playwright/test';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
const START_TIMEOUT_MS = 60_000;

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** The real server, as a process of its own on loopback. */
export class Server {
  readonly url: string;
  /** All that it has printed, where the sandbox's mail is. */
  output = '';
  private readonly env: NodeJS.ProcessEnv;
  private child?: ChildProcess;

  private constructor(port: number, settings: Record<string, string>) {
    this.url = `http://127.0.0.1:${port}`;
    // A developer's own settings could point a test at their database.
    const inherited = Object.entries(process.env).filter(
      ([name]) => !name.startsWith('TRG_') || name === 'TRG_WEB_DIR',
    );
    this.env = { ...Object.fromEntries(inherited), ...settings, TRG_PORT: String(port) };
  }

  static async launch(settings: Record<string, string>): Promise<Server> {
    const server = new Server(await freePort(), settings);
    await server.start();
    return server;
  }

  async start(): Promise<void> {
    const child = spawn(process.execPath, ['--import', 'tsx', 'api/src/cli/main.ts', 'serve'], {
      cwd: ROOT,
      env: this.env,
    });
    this.child = child;
    for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (this.output += text));
    const isUpOrGone = async (): Promise<boolean> =>
      child.exitCode !== null ||
      fetch(`${this.url}/healthz`).then(
        ({ ok }) => ok,
        () => false,
      );
    await expect.poll(isUpOrGone, { timeout: START_TIMEOUT_MS, intervals: [200] }).toBe(true);
    if (child.exitCode !== null) throw new Error(`The server did not start:\n${this.output}`);
  }

  async stop(): Promise<void> {
    if (this.child?.kill()) await once(this.child, 'exit');
  }
}
