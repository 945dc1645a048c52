import { gzipSync } from 'node:zlib';

import { expect, test } from './support';

test('the web app’s scripts and styles come to at most 1.2 MB gzipped', async ({ request }) => {
  const html = await (await request.get('/')).text();
  const paths = new Set(html.match(/\/_expo\/static\/[^"]+/g));
  let gzippedBytes = 0;
  for (const path of paths) gzippedBytes += gzipSync(await (await request.get(path)).body()).length;
  expect(gzippedBytes).toBeGreaterThan(100_000);
  expect(gzippedBytes).toBeLessThanOrEqual(1_200_000);
});
