import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import zoneNames from '@vvo/tzdb/time-zones-names.json';

import { messages } from './locales/en/messages';

test('text comes from the catalogue', () => {
  const id = Object.keys(messages).find((key) => messages[key][0] === 'Try again');
  expect(i18n._(id)).toBe(t`Try again`);
});

test('text that the catalogue lacks shows as written, and not as an id', () => {
  expect(i18n._({ id: 'absent', message: 'Left: {count}', values: { count: 2 } })).toBe('Left: 2');
});

test('a phone set to a bare offset gets a zone that the server knows', () => {
  jest.isolateModules(() => {
    jest.spyOn(require('expo-localization'), 'getCalendars').mockReturnValue([{ timeZone: 'GMT+02:00' }]);
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValueOnce(-120);
    expect(require('@/lib/format').deviceTimezone()).toBe('Etc/GMT-2');
  });
});

test('the phones’ Intl polyfill knows every zone on offer, and GMT', () => {
  // By path, since the other tests have the package mapped to nothing.
  for (const part of ['polyfill-force', 'locale-data/en', 'add-all-tz'])
    require(`../../node_modules/@formatjs/intl-datetimeformat/${part}.js`);
  const offsetIn = (timeZone) =>
    new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' }).format(Date.UTC(2026, 6, 1));

  expect(Intl.DateTimeFormat).toHaveProperty('polyfilled', true);
  expect(offsetIn('America/Coyhaique')).toContain('GMT-03:00');
  expect(() => ['GMT', 'Etc/GMT-2', ...zoneNames].map(offsetIn)).not.toThrow();
});
