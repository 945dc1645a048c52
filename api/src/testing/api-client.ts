import { randomUUID } from 'node:crypto';
import { setTimeout as wait } from 'node:timers/promises';
import { z } from 'zod';

export const PASSWORD = 'plum harbour 41 lantern';

/** Asks again until `read` gives something truthy, and returns that. */
export async function eventually(what, read, limitMs = 15_000) {
  for (const deadline = performance.now() + limitMs; performance.now() < deadline; await wait(10)) {
    const found = await read();
    if (found) return found;
  }
  throw new Error(`Gave up waiting for ${what}`);
}

export const codeIn = (mail) => mail?.match(/code is (\d{6})/)?.[1];

export function pathOf(endpoint, params = {}) {
  return endpoint.path.replaceAll(/:(\w+)/g, (_match, name) => encodeURIComponent(params[name]));
}

/** Talks to a server over HTTP, as one user or as nobody. */
export class ApiClient {
  constructor(url, token) {
    Object.assign(this, { url, token });
  }

  /** Raw: gives `{status, headers, body}` whatever the status. */
  async request(method, path, body, headers = {}) {
    const response = await fetch(this.url + path, {
      method,
      headers: {
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...headers,
      },
      body: body === undefined ? undefined : JSON.stringify(body),
    });
    const text = await response.text();
    const isJson = response.headers.get('content-type')?.includes('json');
    return { status: response.status, headers: response.headers, body: isJson ? JSON.parse(text) : text };
  }

  /** Raw, but for a 2xx: gives the body, and throws otherwise. */
  async ok(method, path, body) {
    const answer = await this.request(method, path, body);
    if (answer.status < 300) return answer.body;
    const message = `${method} ${path}: ${answer.status} ${JSON.stringify(answer.body)}`;
    throw Object.assign(new Error(message), { status: answer.status, code: answer.body.error?.code });
  }

  /** Calls an endpoint of core/wire with instants as numbers, both ways. A refusal throws, with `status` and `code`. */
  async call(endpoint, { params, query, body } = {}) {
    const fields = Object.entries(query ? z.encode(endpoint.query, query) : {});
    const search = new URLSearchParams(fields.filter(([, value]) => value !== undefined)).toString();
    const path = pathOf(endpoint, params) + (search && `?${search}`);
    return endpoint.response.parse(
      await this.ok(endpoint.method, path, body && z.encode(endpoint.body, body)),
    );
  }

  /** Signs a new user up, and gives a client with `token`, `email` and `id`. `codeFor` reads the mailed code. */
  async signUpWith(
    codeFor,
    { email = `trader-${randomUUID()}@example.com`, entitled = true, resetTimezone } = {},
  ) {
    await this.ok('POST', '/auth/signup', { email, password: PASSWORD, resetTimezone });
    const code = await eventually(`the code for ${email}`, () => codeFor(email));
    const { token } = await this.ok('POST', '/auth/verify', { email, code });
    const user = new ApiClient(this.url, token);
    if (entitled) await user.ok('POST', '/billing/purchases', { planId: 'monthly' });
    return Object.assign(user, { email, id: (await user.ok('GET', '/me')).id });
  }

  /** Connects a broker account, waits until it is guarded, and gives its id. */
  async connectTo({ platform, server, login, password }) {
    const { id } = await this.ok('POST', '/accounts', { platform, server, login, password });
    await eventually(`account ${login} to connect`, async () => {
      const { status, failure } = await this.ok('GET', `/accounts/${id}`);
      if (failure) throw new Error(`Account ${login} did not connect: ${failure.code}`);
      return status === 'connected';
    });
    return id;
  }
}
