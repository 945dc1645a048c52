import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import manifest from '../../../package.json';

/** Bundles a program as the server is shipped, and gives its path. tsx names every closure at run time, which is slow. */
export async function bundled(entry: URL) {
  const outfile = fileURLToPath(
    new URL(`../../../.cache/${basename(entry.pathname, '.ts')}.js`, import.meta.url),
  );
  await build({
    entryPoints: [fileURLToPath(entry)],
    outfile,
    bundle: true,
    format: 'esm',
    platform: 'node',
    external: Object.keys(manifest.dependencies),
  });
  return outfile;
}
