import { EventEmitter, once } from 'node:events';
import type { FastifyInstance } from 'fastify';

/** Longer than a trade may take at the broker. */
const LONGEST_WAIT_MS = 8000;

/**
 * On closing, answers the requests in flight and then drops every connection. Left to itself, Node waits for each
 * connection that was busy, or that a browser opened ahead of need, until its keep-alive runs out.
 */
export function drainOnClose(app: FastifyInstance): void {
  const events = new EventEmitter();
  let inFlight = 0;
  function onAnswered(): void {
    if (--inFlight === 0) events.emit('drained');
  }
  app.server.prependListener('request', (_request, response) => {
    inFlight += 1;
    response.on('close', onAnswered);
  });
  app.addHook('preClose', async () => {
    if (inFlight > 0)
      await once(events, 'drained', { signal: AbortSignal.timeout(LONGEST_WAIT_MS) }).catch(() => {});
    app.server.closeAllConnections();
  });
}
