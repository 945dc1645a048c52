// Bundles api and core into dist/cli.js. Third-party packages stay outside, as the manifest's dependencies.
import { chmod, rm } from 'node:fs/promises';
import { build } from 'esbuild';
import manifest from '../package.json';

await rm('dist/chunks', { recursive: true, force: true });
await build({
  entryPoints: {
    cli: 'api/src/cli/main.ts',
    'disk-thread': 'api/src/db/disk-thread.ts',
    'transport-thread': 'api/src/bridge/metaapi/rest/transport-thread.ts',
  },
  outdir: 'dist',
  chunkNames: 'chunks/[name]-[hash]',
  bundle: true,
  // A command then loads only the packages that it uses.
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  external: Object.keys(manifest.dependencies),
  logLevel: 'warning',
});
await chmod('dist/cli.js', 0o755);
