import swagger from '@fastify/swagger';
import { type Endpoint, errorAnswer } from '@risk-guardian/core/wire';
import scalar from '@scalar/fastify-api-reference';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { z } from 'zod';

const DOCS_POLICY =
  "default-src 'self'; script-src 'self' 'unsafe-inline'; style-src 'self' 'unsafe-inline'; img-src 'self' data:; frame-ancestors 'none'";

const HEAVY_FILES = ['/docs/openapi.json', '/docs/openapi.yaml', '/docs/js/scalar.js'];

const ACCESS_NOTES = {
  public: 'Needs no token.',
  user: 'Needs a token.',
  entitled: 'Needs a token and an active subscription.',
};

/** OpenAPI at /docs/openapi.json and its page at /docs. Only routes added after this are described. */
export async function serveDocs(app: FastifyInstance, version: string): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Trading Risk Guardian',
        version,
        description: 'Decimals travel as strings, and instants as ISO 8601.',
      },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform: ({ url, route }) => {
      const endpoint = route.config?.endpoint;
      return { url, schema: endpoint ? describe(endpoint) : { hide: true } };
    },
  });

  await app.register(async (docs) => {
    docs.addHook('onRequest', (_request, reply, done) => {
      reply.header('content-security-policy', DOCS_POLICY);
      done();
    });
    renderOnce(docs);
    await docs.register(scalar, {
      routePrefix: '/docs',
      configuration: {
        pageTitle: 'Trading Risk Guardian API',
        // Each of these would otherwise call a server of Scalar's.
        withDefaultFonts: false,
        telemetry: false,
        agent: { disabled: true },
        mcp: { disabled: true },
        showDeveloperTools: 'never',
        hideClientButton: true,
      },
    });
  });
}

/** Each of these takes up to a tenth of a second to render, which any visitor could otherwise make ticks wait for. */
function renderOnce(docs: FastifyInstance): void {
  const rendered = new Map<string | undefined, { type: string; body: Buffer }>();
  docs.addHook('onListen', async () => {
    for (const url of HEAVY_FILES) {
      const { headers, rawPayload } = await docs.inject(url);
      rendered.set(url, { type: String(headers['content-type']), body: rawPayload });
    }
  });
  docs.addHook('onRequest', (request, reply, done) => {
    const file = rendered.get(request.routeOptions.url);
    if (file) void reply.type(file.type).send(file.body);
    else done();
  });
}

function describe(endpoint: Endpoint): FastifySchema {
  const [first, second, third] = endpoint.path.split('/').slice(1);
  return {
    summary: endpoint.summary,
    description: ACCESS_NOTES[endpoint.access],
    tags: [(second === ':accountId' && third) || first || ''],
    security: endpoint.access === 'public' ? [] : [{ token: [] }],
    ...(endpoint.params && { params: onTheWire(endpoint.params) }),
    ...(endpoint.query && { querystring: onTheWire(endpoint.query) }),
    ...(endpoint.body && { body: onTheWire(endpoint.body) }),
    response: { [endpoint.status ?? 200]: onTheWire(endpoint.response), '4xx': onTheWire(errorAnswer) },
  };
}

/** A codec's input side is what travels, in answers too. */
function onTheWire(schema: z.ZodType): object {
  const { $schema: _dialect, ...described } = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  return described;
}
