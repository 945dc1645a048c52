import dns from 'node:dns';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { vi } from 'vitest';

type Answer = [status: number, body: Buffer | object];

/** A server on loopback with a scratch folder. While it runs no host name resolves, so no store can be reached. */
export async function startLoopback(answer: (request: IncomingMessage, body: Buffer) => Answer) {
  const realLookup = dns.lookup;
  const lookup = vi.spyOn(dns, 'lookup').mockImplementation(((host: string, ...rest: unknown[]) => {
    if (host !== '127.0.0.1') throw new Error(`A test tried to reach ${host}`);
    Reflect.apply(realLookup, dns, [host, ...rest]);
  }) as typeof dns.lookup);
  const server = createServer(async (request, response) => {
    const [status, body] = answer(request, await buffer(request));
    const isRaw = Buffer.isBuffer(body);
    response.writeHead(status, { 'content-type': isRaw ? 'application/octet-stream' : 'application/json' });
    response.end(isRaw ? body : JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const folder = mkdtempSync(join(tmpdir(), 'store-'));
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    folder,
    close() {
      server.closeAllConnections();
      server.close();
      rmSync(folder, { recursive: true });
      lookup.mockRestore();
    },
  };
}
