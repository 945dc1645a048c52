import type { Writable } from 'node:stream';
import type { DestinationStream } from 'pino';

/** Reached only when whatever reads the log has stopped. */
const MOST_WAITING_BYTES = 4 * 2 ** 20;

/** Drops the lines that cannot be written. Pino's own destination retries them for ever, on the main thread. */
export function lossyDestination(stream: Writable): DestinationStream {
  stream.on('error', () => {});
  return {
    write(line) {
      if (stream.writableLength < MOST_WAITING_BYTES) stream.write(line);
    },
  };
}
