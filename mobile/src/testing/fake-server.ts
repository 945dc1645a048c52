import {
  ERROR_STATUS,
  RequestError,
  type AnswerOf,
  type Endpoint,
  type InputOf,
} from '@risk-guardian/core/wire';
import { AxiosError } from 'axios';

import { http } from '@/api/call';

const handlers = new Map<Endpoint, (input) => unknown>();

/** Stands in for the server under axios. Requests and answers pass through the real wire schemas. */
export const fakeServer = {
  isReachable: true,
  requests: [] as { endpoint: Endpoint | undefined; input: unknown }[],

  /** A handler refuses by throwing a `RequestError`. */
  on<E extends Endpoint>(endpoint: E, handler: (input: InputOf<E>) => AnswerOf<E>) {
    handlers.set(endpoint, handler);
  },

  received: (endpoint: Endpoint) =>
    fakeServer.requests.filter((request) => request.endpoint === endpoint).map(({ input }) => input),

  reset() {
    handlers.clear();
    fakeServer.requests = [];
    fakeServer.isReachable = true;
  },
};

function route({ method, url, params, data }) {
  for (const endpoint of handlers.keys()) {
    const match = new RegExp(`^${endpoint.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(url);
    if (!match || endpoint.method !== method.toUpperCase()) continue;
    const input = {
      params: endpoint.params?.parse({ ...match.groups }),
      query: endpoint.query?.parse(params),
      body: endpoint.body?.parse(JSON.parse(data)),
    };
    return { endpoint, input };
  }
  return { endpoint: undefined, input: url };
}

http.defaults.adapter = async (config) => {
  const { endpoint, input } = route(config);
  fakeServer.requests.push({ endpoint, input });
  if (!fakeServer.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  const reply = (status, data) => ({ status, data, statusText: '', headers: {}, config });
  try {
    if (!endpoint) throw new RequestError('notFound', `The test has no answer for ${config.url}.`);
    return reply(endpoint.status ?? 200, endpoint.response.encode(handlers.get(endpoint)(input)));
  } catch (error) {
    if (!(error instanceof RequestError)) throw error;
    const { code, message, fields } = error;
    return reply(ERROR_STATUS[code], { error: { code, message, fields } });
  }
};
