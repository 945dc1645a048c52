import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { openSync } from 'node:fs';
import { createServer } from 'node:net';
import { fileURLToPath } from 'node:url';
import { ApiClient, codeIn, eventually } from './api-client';

const FROM_SOURCE = [
  process.execPath,
  '--import',
  import.meta.resolve?.('tsx') ?? 'tsx',
  fileURLToPath(new URL('../cli/main.ts', import.meta.url)),
];
/** `make` names the bundle here, which starts in a third of the time. */
export const COMMAND = process.env.TRG_TEST_CLI ? [process.execPath, process.env.TRG_TEST_CLI] : FROM_SOURCE;
const START_LIMIT_MS = 90_000;

/** A developer's own settings could point a test at their database. */
function environmentWith(settings) {
  const inherited = Object.entries(process.env).filter(([name]) => !name.startsWith('TRG_'));
  return { ...Object.fromEntries(inherited), TRG_PORT: '0', ...settings };
}

/** Runs a `risk-guardian` command to its end, and gives `{code, output}`. */
export function runCommand(args, env = {}, [file, ...first] = COMMAND) {
  return new Promise((resolve) => {
    execFile(
      file,
      [...first, ...args],
      { env: environmentWith(env), timeout: START_LIMIT_MS },
      (error, out, err) => resolve({ code: error?.code ?? 0, output: out + err }),
    );
  });
}

async function freePort() {
  const holder = createServer();
  await once(holder.listen(0, '127.0.0.1'), 'listening');
  const { port } = holder.address();
  await once(holder.close(), 'close');
  return port;
}

/** `risk-guardian serve` as a process of its own, and a client of it without a token. The caller stops it. */
export class ServerProcess extends ApiClient {
  output = '';

  /** With `outputFile`, standard output goes there and cannot name the port, so one is chosen beforehand. */
  static async start(env, { args = [], command: [file, ...first] = COMMAND, cwd, outputFile } = {}) {
    const server = new ServerProcess();
    const port = outputFile ? await freePort() : 0;
    const child = spawn(file, [...first, 'serve', ...args], {
      env: environmentWith({ TRG_PORT: String(port), ...env }),
      cwd,
      stdio: ['ignore', outputFile ? openSync(outputFile, 'w') : 'pipe', 'pipe'],
    });
    server.child = child;
    server.exited = once(child, 'close');
    for (const stream of [child.stdout, child.stderr]) stream?.on('data', (text) => (server.output += text));
    const address = () => {
      if (child.exitCode !== null) throw new Error(`The server did not start:\n${server.output}`);
      const url = `http://127.0.0.1:${port}`;
      if (outputFile)
        return fetch(`${url}/healthz`).then(
          () => url,
          () => null,
        );
      return /(?:is at |"url":")(http:\/\/[\d.]+:\d+)["\n]/.exec(server.output)?.[1];
    };
    server.url = await eventually('the server to listen', address, START_LIMIT_MS).catch((error) => {
      child.kill('SIGKILL');
      throw error;
    });
    return server;
  }

  /** For the sandbox, which prints its mail. */
  signUp(options) {
    const codeFor = (email) => codeIn(this.output.split(`Mail to ${email}:`).slice(1).at(-1));
    return this.signUpWith(codeFor, options);
  }

  /** Gives the exit code. */
  async stop(signal = 'SIGTERM') {
    this.child.kill(signal);
    return (await this.exited)[0];
  }
}
