import { IncomingMessage, type OutgoingHttpHeaders, ServerResponse } from 'node:http';
import { Socket } from 'node:net';
import helmet from 'helmet';

/** What every answer carries unless its route says otherwise. They never vary, so Helmet is asked once. */
export function standingHeaders(): OutgoingHttpHeaders {
  const request = new IncomingMessage(new Socket());
  const response = new ServerResponse(request);
  const directives = {
    'font-src': ["'self'", 'data:'],
    'style-src': ["'self'", "'unsafe-inline'"],
    'img-src': ["'self'", 'data:', 'blob:'],
    'connect-src': ["'self'", 'data:', 'blob:'],
    // A sandbox is reached over plain HTTP, and a live server's links are all relative.
    'upgrade-insecure-requests': null,
  };
  helmet({ contentSecurityPolicy: { directives } })(request, response, () => {});
  return { ...response.getHeaders(), 'cache-control': 'no-store' };
}
