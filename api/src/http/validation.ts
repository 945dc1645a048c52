import { RequestError } from '@risk-guardian/core/wire';
import type { FastifyInstance } from 'fastify';
import type { z } from 'zod';

const MOST_PROBLEMS_NAMED = 5;
const LONGEST_NAME_SHOWN = 60;
/** An escaped NUL that is not itself escaped. Postgres cannot store one. */
const NUL_IN_JSON = /(?<!\\)(?:\\\\)*\\u0000/;

/** Reads JSON bodies, and checks each part of a request against its zod schema. */
export function validateRequests(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) => {
    if (text === '') done(null, {});
    else if (text.includes('\\u0000') && NUL_IN_JSON.test(text)) done(nulRefusal());
    else void parseJson(request, text, done);
  });

  app.addHook('onRequest', (request, _reply, done) => {
    const { headers } = request;
    // Clients label an empty body in many ways, and none of them matters.
    if ((headers['content-length'] ?? '0') === '0' && !headers['transfer-encoding'])
      delete headers['content-type'];
    done(request.url.includes('%00') ? nulRefusal() : undefined);
  });

  app.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => (data) => {
    const given: unknown = data ?? {};
    const result = schema.safeParse(given);
    if (result.success) return { value: result.data };
    // Zod is much faster without options, so the wording is asked for only on failure.
    const { issues } = schema.safeParse(given, { error: plainCause }).error ?? result.error;
    return { error: refusal(issues, `The ${httpPart === 'querystring' ? 'query' : httpPart}`) };
  });
}

function nulRefusal(): RequestError {
  return new RequestError('invalid', 'Text must not hold the NUL character.');
}

function refusal(issues: readonly z.core.$ZodIssue[], whole: string): RequestError {
  const problems = issues
    .flatMap((issue) =>
      issue.code === 'unrecognized_keys'
        ? issue.keys.map((key) => ({ path: [...issue.path, key], cause: 'is not a known field' }))
        : [{ path: issue.path, cause: issue.message }],
    )
    .slice(0, MOST_PROBLEMS_NAMED)
    .map(({ path, cause }) => ({ field: path.join('.').slice(0, LONGEST_NAME_SHOWN), cause }));
  const fields = [...new Set(problems.map(({ field }) => field).filter(Boolean))];
  // A schema may give a whole sentence in place of words that follow the field's name.
  const message = problems
    .map(({ field, cause }) => `${field || whole}${/^[A-Z]/.test(cause) ? ':' : ''} ${cause}`)
    .join('; ');
  return new RequestError('invalid', message, fields.length > 0 ? fields : undefined);
}

const TYPE_NAMES: Record<string, string> = {
  string: 'text',
  number: 'a number',
  int: 'a whole number',
  boolean: 'true or false',
  array: 'a list',
  object: 'a JSON object',
};
const UNITS: Record<string, string> = { string: ' characters', array: ' items' };

/** Words for the problems whose schema gives none of its own, to follow the field's name. */
function plainCause(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined) return 'is required';
  switch (issue.code) {
    case 'invalid_type':
      return `must be ${TYPE_NAMES[issue.expected] ?? issue.expected}`;
    case 'invalid_value':
      return `must be one of: ${issue.values.join(', ')}`;
    case 'too_big':
      return boundText(issue.origin, issue.inclusive === false ? 'below' : 'at most', issue.maximum);
    case 'too_small':
      if (issue.origin in UNITS && issue.minimum === 1) return 'must not be empty';
      return boundText(issue.origin, issue.inclusive === false ? 'above' : 'at least', issue.minimum);
    case 'invalid_format':
      return issue.format === 'datetime'
        ? 'must be an ISO 8601 time, such as 2027-01-12T10:00:00Z'
        : 'is not in the expected form';
    default:
      return 'is not valid';
  }
}

function boundText(origin: string, relation: string, bound: number | bigint): string {
  const unit = UNITS[origin];
  return `must ${unit ? 'have' : 'be'} ${relation} ${bound}${unit ?? ''}`;
}
