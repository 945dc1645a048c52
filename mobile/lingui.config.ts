import { defineConfig } from '@lingui/cli';

export default defineConfig({
  sourceLocale: 'en',
  locales: ['en'],
  catalogs: [{ path: 'src/i18n/locales/{locale}/messages', include: ['src'] }],
  formatOptions: { origins: false },
});
