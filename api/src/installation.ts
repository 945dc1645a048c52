import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

// By the package's own name, since the source and the bundle lie at different depths.
const require = createRequire(import.meta.url);
const MANIFEST = 'risk-guardian/package.json';

export const VERSION = (require(MANIFEST) as { version: string }).version;

/** Something that the build puts in `dist`. A thread's program is run from there even when the rest runs from source. */
export function bundledFile(name: 'web' | 'disk-thread.js' | 'transport-thread.js'): string {
  return join(dirname(require.resolve(MANIFEST)), 'dist', name);
}
