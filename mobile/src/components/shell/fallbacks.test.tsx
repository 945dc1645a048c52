import { listAccounts } from '@risk-guardian/core/wire';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { patchAnswer } from '@/api';
import { anAccount } from '@/testing/fixtures';
import { renderApp, settle } from '@/testing/render-app';

test('an unknown address leads to the Dashboard', async () => {
  const app = await renderApp('/no-such-screen');
  expect(app.getPathname()).toBe('/');
});

test('a saved answer that crashes a screen is dropped on reload', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await renderApp('/');
  act(() => patchAnswer(listAccounts, {}, () => ({ accounts: [anAccount({ warnings: undefined })] })));
  await settle();
  fireEvent.press(screen.getByText('Reload'));
  await settle();
  expect(screen.getByText('Protected')).toBeTruthy();
});
