import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Settings } from './settings';

/** Runs `listen` on the host and port of the settings, and returns the address to browse to. */
export async function listenAsSet(
  { TRG_HOST: host, TRG_PORT: port }: Settings,
  server: Server,
  listen: (address: { host: string; port: number }) => Promise<unknown>,
): Promise<string> {
  try {
    await listen({ host, port });
  } catch (error) {
    if ((error as { code?: string }).code !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${port} is in use. Stop what is using it, or set TRG_PORT.`, { cause: error });
  }
  const name = ['0.0.0.0', '::'].includes(host) ? '127.0.0.1' : host;
  return `http://${name.includes(':') ? `[${name}]` : name}:${(server.address() as AddressInfo).port}`;
}
