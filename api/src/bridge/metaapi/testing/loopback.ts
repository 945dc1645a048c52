import { execFileSync } from 'node:child_process';
import dns from 'node:dns';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import tls from 'node:tls';

export const STAND_IN_DOMAIN = 'bridge.localhost';
export const REGION = 'r1';

const HOSTS = [
  'mt-provisioning-api-v1',
  ...['', '-a', '-b'].map((zone) => `mt-client-api-v1.${REGION}${zone}`),
  `mt-market-data-client-api-v1.${REGION}`,
].map((host) => `${host}.${STAND_IN_DOMAIN}`);

export interface Certificate {
  cert: string;
  key: string;
}

/** Good for a day, and only for the stand-in's hosts. */
export function makeCertificate(): Certificate {
  const folder = mkdtempSync(join(tmpdir(), 'stand-in-'));
  const [key, cert] = [join(folder, 'key.pem'), join(folder, 'cert.pem')];
  const request =
    'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:prime256v1 -nodes -days 1 -subj /CN=stand-in';
  const names = `subjectAltName=${HOSTS.map((host) => `DNS:${host}`).join()}`;
  try {
    execFileSync('openssl', [...request.split(' '), '-addext', names, '-keyout', key, '-out', cert], {
      stdio: 'pipe',
    });
    return { cert: readFileSync(cert, 'utf8'), key: readFileSync(key, 'utf8') };
  } finally {
    rmSync(folder, { recursive: true });
  }
}

/**
 * For the rest of this process, only the stand-in's hosts resolve, and its certificate replaces the system's. A
 * look-up of any other host reaches no resolver, and is thrown uncaught so that no retry loop can hide it.
 */
export function confineToLoopback(cert: string): void {
  // The SDK's HTTP client would otherwise hand its requests to a proxy named in the environment.
  process.env.no_proxy = '*';
  delete process.env.npm_config_no_proxy;
  const { lookup } = dns;
  const { createSecureContext } = tls;
  dns.lookup = ((host: string, ...rest: [dns.LookupOptions, () => void]) => {
    if (HOSTS.includes(host) || host === 'localhost' || host === '127.0.0.1')
      return lookup('127.0.0.1', ...rest);
    process.nextTick(() => {
      throw new Error(`A test tried to look up ${host}`);
    });
  }) as typeof dns.lookup;
  tls.createSecureContext = (options) => createSecureContext({ ...options, ca: options?.ca ?? cert });
}
