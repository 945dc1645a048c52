// Puts .br and .gz copies beside the web build's text files, so that the server compresses nothing while it guards.
// Plain JavaScript, so that it can run while the server's packages are still being installed.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

const folder = process.argv[2] ?? 'dist/web';
const names = await readdir(folder, { recursive: true });

await Promise.all(
  names
    .filter((name) => /\.(js|css|html|json|svg|ttf)$/.test(name))
    .map(async (name) => {
      const path = join(folder, name);
      const content = await readFile(path);
      const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
      await writeFile(`${path}.br`, await promisify(brotliCompress)(content, { params }));
      await writeFile(`${path}.gz`, await promisify(gzip)(content, { level: 9 }));
    }),
);
