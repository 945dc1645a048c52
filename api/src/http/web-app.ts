import { existsSync } from 'node:fs';
import { join, sep } from 'node:path';
import fastifyStatic from '@fastify/static';
import { RequestError } from '@risk-guardian/core/wire';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

/** Expo puts a hash of the content in the name of each file in these folders. */
const HASHED_FOLDERS = ['_expo', 'assets'];

function isNavigation(request: FastifyRequest): boolean {
  return request.method === 'GET' && request.headers.accept?.startsWith('text/html') === true;
}

/** Serves the app's web build, if `folder` holds one. A browser that navigates to any of the app's paths gets it. */
export async function serveWebApp(app: FastifyInstance, folder: string | undefined): Promise<void> {
  const root = folder !== undefined && existsSync(join(folder, 'index.html')) ? folder : undefined;
  const sendApp = (reply: FastifyReply): void => void reply.sendFile('index.html');

  if (root) {
    await app.register(fastifyStatic, {
      root,
      preCompressed: true,
      cacheControl: false,
      setHeaders(reply, path) {
        const isHashed = HASHED_FOLDERS.some((name) => path.startsWith(join(root, name) + sep));
        reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
      },
    });
    // The app and the API have paths in common, such as /coach.
    app.addHook('onRequest', (request, reply, done) => {
      if (isNavigation(request) && request.routeOptions.config.endpoint) sendApp(reply);
      else done();
    });
  }

  app.setNotFoundHandler((request, reply) => {
    if (root && isNavigation(request)) sendApp(reply);
    else
      throw new RequestError(
        'notFound',
        `There is no such ${request.method} route. The API is described at /docs.`,
      );
  });
}
