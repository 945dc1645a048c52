import { crc32 } from 'node:zlib';

/** The provider picks one of its front servers by the `client-id` header, and each has a quota of its own. */
export const CLIENT_IDS = Array.from({ length: 16 }, (_, index) => `risk-guardian-${index}`);

/** A terminal keeps to one while it can, so that its calls meet a server that knows it. */
export function clientIdOf(terminalId: string): string {
  return CLIENT_IDS[crc32(terminalId) % CLIENT_IDS.length]!;
}
