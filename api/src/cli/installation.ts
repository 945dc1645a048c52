import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

// By the package's own name, since the source and the bundle lie at different depths.
const require = createRequire(import.meta.url);
const MANIFEST = 'risk-guardian/package.json';
const DIST = join(dirname(require.resolve(MANIFEST)), 'dist');

export const VERSION = (require(MANIFEST) as { version: string }).version;
export const BUNDLED_WEB_FOLDER = join(DIST, 'web');
export const BUNDLED_TRANSPORT_THREAD = join(DIST, 'transport-thread.js');
