// On a page's second load Chromium saves its compiled script. For a classic script it does so before the first paint,
// which takes over a third of the launch, and for a module after it. Expo has no setting for the tag.
const { readFileSync, writeFileSync } = require('node:fs');

const [page] = process.argv.slice(2);
const html = readFileSync(page, 'utf8');
if (!html.includes('.js" defer>'))
  throw new Error(`${page} has no deferred script. Has Expo's export changed?`);
writeFileSync(page, html.replaceAll('.js" defer>', '.js" type="module">'));
