import { type DestinationStream, type Logger, pino } from 'pino';
import { lossyDestination } from './lossy-destination';

const SECRET_FIELDS = ['password', 'investorPassword', 'token', 'authorization'];

/** JSON lines. An error is cut down to its text, since libraries hang whole requests, tokens included, on theirs. */
export function createLog(
  level: string,
  destination: DestinationStream = lossyDestination(process.stdout),
): Logger {
  return pino(
    {
      level,
      base: null,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { err: loggableError },
      redact: SECRET_FIELDS.flatMap((field) => [field, `*.${field}`]),
    },
    destination,
  );
}

function loggableError(error: unknown): object {
  if (!(error instanceof Error)) return { message: String(error) };
  const { message, stack } = pino.stdSerializers.err(error);
  return { type: error.name, code: (error as { code?: unknown }).code, message, stack };
}
