import { ERROR_STATUS, RequestError } from '@risk-guardian/core/wire';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

declare module 'fastify' {
  interface FastifyInstance {
    isOutage(error: Error): boolean;
  }
}

const NOT_JSON = 'The body must be JSON, sent as application/json.';
const FRAMEWORK_MESSAGES: Record<string, string> = {
  FST_ERR_CTP_INVALID_MEDIA_TYPE: NOT_JSON,
  FST_ERR_CTP_INVALID_JSON_BODY: 'The body is not valid JSON.',
  FST_ERR_BAD_URL: 'The address holds a broken % escape.',
  FST_ERR_MAX_PARAM_LENGTH: 'An id in the address is too long.',
};

export function sendError(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, fields } = asRequestError(error, request);
  void reply.code(ERROR_STATUS[code]).send({ error: { code, message, fields } });
}

function asRequestError(error: Error, request: FastifyRequest): RequestError {
  if (error instanceof RequestError) return error;
  const { code, statusCode = 500 } = error as FastifyError;
  if (statusCode === 413) {
    return new RequestError(
      'tooLarge',
      `The body is over the limit of ${request.routeOptions.bodyLimit} bytes.`,
    );
  }
  if (statusCode < 500) return new RequestError('invalid', FRAMEWORK_MESSAGES[code] ?? error.message);
  // The route's pattern and not its address, which may hold a partner's link.
  request.log.error(
    { err: error, method: request.method, route: request.routeOptions.url },
    'request failed',
  );
  if (request.server.isOutage(error)) {
    return new RequestError(
      'unavailable',
      'The server cannot reach its records just now. Try again in a moment.',
    );
  }
  return new RequestError('internal', 'Something went wrong on the server. Try again in a moment.');
}
