import {
  getEntitlement,
  getMe,
  getPartner,
  listPlans,
  recordPurchase,
  RequestError,
  restorePurchases,
} from '@risk-guardian/core/wire';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { anEntitlement, localCatalogue, NO_ENTITLEMENT } from '@/lib/billing/testing/fixtures';
import { fakeServer } from '@/testing/fake-server';
import { anAccount, aUser, NOW } from '@/testing/fixtures';
import { aPosition } from '@/testing/market-fixtures';
import { renderApp, tap } from '@/testing/render-app';

const user = aUser({ entitlementActive: false });

beforeEach(() => {
  fakeServer.on(listPlans, () => localCatalogue());
  fakeServer.on(getEntitlement, () => NO_ENTITLEMENT);
});

it('states the chosen plan’s terms, buys it and leads on to Connect', async () => {
  const app = await renderApp('/paywall', { user, accounts: [] });
  fakeServer.on(recordPurchase, () => {
    fakeServer.on(getMe, () => aUser());
    fakeServer.on(getEntitlement, () => anEntitlement());
    return anEntitlement();
  });
  expect(screen.getByText(/7 days free, then \$149\.99 a year/)).toBeOnTheScreen();
  await tap(/Monthly/, 'radio');
  expect(screen.getByText(/7 days free, then \$19\.99 a month/)).toBeOnTheScreen();
  await tap('Start free trial');
  expect(fakeServer.received(recordPurchase)).toEqual([{ body: { planId: 'monthly' } }]);
  expect(app.getPathname()).toBe('/connect');
});

it('stays, and says why, when a purchase fails or there is nothing to restore', async () => {
  fakeServer.on(recordPurchase, () => {
    throw new RequestError('unavailable', 'Billing is down.');
  });
  fakeServer.on(restorePurchases, () => NO_ENTITLEMENT);
  const app = await renderApp('/paywall', { user, accounts: [] });
  await tap('Start free trial');
  expect(screen.getByText('Billing is down.')).toBeOnTheScreen();
  await tap('Restore purchases');
  expect(screen.getByText(/No active subscription/)).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/paywall');
});

it('tells a lapsed trader when protection ends, and offers no second trial', async () => {
  fakeServer.on(listPlans, () => localCatalogue(null));
  fakeServer.on(getEntitlement, () => anEntitlement({ active: false, protectionEndsBy: NOW + 86_400_000 }));
  await renderApp('/paywall', { user });
  expect(screen.getByText(/Thu 5 Mar, 11:00 at the latest/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
});

it('links to the pages that the build names, and to no others', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  process.env.EXPO_PUBLIC_TERMS_URL = 'https://example.com/terms';
  await renderApp('/paywall', { user, accounts: [] });
  await tap('Terms of use', 'link');
  delete process.env.EXPO_PUBLIC_TERMS_URL;
  expect(openURL.mock.calls).toEqual([['https://example.com/terms']]);
  expect(screen.queryByText('Privacy policy')).toBeNull();
});

it('promises nothing for an account that the guard has left, and keeps Alerts and the partner in reach', async () => {
  const protectionReasons = [{ code: 'lapsed', message: 'The subscription has ended.' }];
  const accounts = [
    anAccount({
      isLive: false,
      protection: 'unprotected',
      protectionReasons,
      positions: [aPosition({ volume: '2' })],
    }),
  ];
  const partner = { email: 'mate@example.com', status: 'accepted', invitedAt: NOW, lastCheckInAt: null };
  fakeServer.on(getPartner, () => ({ partner }));
  fakeServer.on(getEntitlement, () => anEntitlement({ active: false, protectionEndsBy: NOW + 86_400_000 }));
  await renderApp('/paywall', { user, accounts });
  expect(screen.getByText(/Your accounts are not protected/)).toBeOnTheScreen();
  expect(screen.getByText('The subscription has ended.')).toBeOnTheScreen();
  expect(screen.getByText(/^Last seen open on/)).toBeOnTheScreen();
  expect(screen.getByText('Buy 2.00 EURUSD')).toBeOnTheScreen();
  expect(screen.queryAllByRole('button', { name: /^Close/ })).toEqual([]);

  await tap('Alerts');
  expect(screen.getByText('No alerts')).toBeOnTheScreen();
  await tap('Back');
  await tap('Your partner');
  expect(screen.getByRole('button', { name: 'Remove partner' })).toBeOnTheScreen();
});

it('sends a trader on hold to the store, and offers no plan', async () => {
  fakeServer.on(getEntitlement, () => anEntitlement({ active: false, source: 'google', isOnHold: true }));
  await renderApp('/paywall', { user });
  expect(screen.getByRole('button', { name: 'Open the store' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Subscribe|trial/ })).toBeNull();
});
