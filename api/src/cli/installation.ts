import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

// By the package's own name, since the source and the bundle lie at different depths.
const require = createRequire(import.meta.url);
const MANIFEST = 'risk-guardian/package.json';

export const VERSION = (require(MANIFEST) as { version: string }).version;
export const BUNDLED_WEB_FOLDER = join(dirname(require.resolve(MANIFEST)), 'dist', 'web');
