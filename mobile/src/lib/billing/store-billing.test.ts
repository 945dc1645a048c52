import {
  getEntitlement,
  listPlans,
  recordPurchase,
  RequestError,
  restorePurchases,
} from '@risk-guardian/core/wire';
import { Platform } from 'react-native';

import { fakeServer } from '@/testing/fake-server';

import { billing } from '.';
import { storeBilling } from './store-billing';
import * as iap from './testing/fake-iap';
import { anEntitlement, BUYER_TOKEN, NO_ENTITLEMENT, storeCatalogue } from './testing/fixtures';

const isApple = Platform.OS === 'ios';
const receipt = { store: isApple ? 'apple' : 'google', token: 'signed.token' };

const phase = (billingPeriod, formattedPrice, priceAmountMicros) => ({
  billingPeriod,
  formattedPrice,
  priceAmountMicros,
  billingCycleCount: 1,
});
const playOffer = (offerTokenAndroid, ...pricingPhaseList) => ({
  offerTokenAndroid,
  pricingPhasesAndroid: { pricingPhaseList },
});
const paidYear = phase('P1Y', '149,99 €', '149990000');

const yearly = (hasTrial) =>
  isApple
    ? {
        platform: 'ios',
        id: 'guard.yearly',
        displayPrice: '149,99 €',
        subscriptionGroupIdIOS: 'group',
        subscriptionOffers: [
          {
            type: 'introductory',
            paymentMode: 'free-trial',
            period: { unit: 'week', value: 1 },
            periodCount: 1,
          },
        ],
      }
    : {
        platform: 'android',
        id: 'guard.yearly',
        displayPrice: 'Free',
        subscriptionOffers: [
          playOffer('base', paidYear),
          ...(hasTrial ? [playOffer('trial', phase('P1W', 'Free', '0'), paidYear)] : []),
        ],
      };

const aPurchase = (changes = {}, buyer = BUYER_TOKEN) => ({
  productId: 'guard.yearly',
  purchaseState: 'purchased',
  purchaseToken: receipt.token,
  ...(isApple ? { appAccountToken: buyer.toUpperCase() } : { obfuscatedAccountIdAndroid: buyer }),
  ...changes,
});

const storeAnswers = (listeners, ...events) =>
  iap.requestPurchase.mockImplementationOnce(async () => {
    for (const event of events) for (const listener of listeners) listener(event);
  });

beforeEach(() => {
  jest.clearAllMocks();
  fakeServer.reset();
  fakeServer.on(listPlans, storeCatalogue);
  fakeServer.on(getEntitlement, () => NO_ENTITLEMENT);
  fakeServer.on(recordPurchase, () => anEntitlement());
  fakeServer.on(restorePurchases, () => anEntitlement());
  iap.fetchProducts.mockResolvedValue([yearly(true)]);
  iap.isEligibleForIntroOfferIOS.mockResolvedValue(true);
  iap.getAvailablePurchases.mockResolvedValue([]);
});

it('offers the store’s own price and trial', async () => {
  expect(await billing.getPlans()).toEqual([
    { planId: 'yearly', price: '149,99 €', trial: { count: 1, unit: 'week' }, isSimulated: false },
  ]);
});

it('promises no trial to a buyer who has had one', async () => {
  iap.fetchProducts.mockResolvedValue([yearly(false)]);
  iap.isEligibleForIntroOfferIOS.mockResolvedValue(false);
  expect(await billing.getPlans()).toMatchObject([{ price: '149,99 €', trial: null }]);
});

it('ties a purchase to the user, and finishes it after the server has verified it', async () => {
  storeAnswers(iap.updateListeners, aPurchase({ productId: 'other', purchaseToken: 'other' }), aPurchase());
  fakeServer.on(recordPurchase, () => {
    expect(iap.finishTransaction).not.toHaveBeenCalled();
    return anEntitlement();
  });

  expect((await billing.buy('yearly')).active).toBe(true);
  expect(iap.requestPurchase.mock.calls[0][0].request).toMatchObject(
    isApple
      ? { apple: { sku: 'guard.yearly', appAccountToken: BUYER_TOKEN } }
      : { google: { obfuscatedAccountId: BUYER_TOKEN, subscriptionOffers: [{ offerToken: 'trial' }] } },
  );
  expect(fakeServer.received(recordPurchase)).toEqual([{ body: { planId: 'yearly', receipt } }]);
  expect(iap.finishTransaction).toHaveBeenCalledTimes(1);
  expect(iap.updateListeners.size + iap.errorListeners.size).toBe(0);
});

it.each([
  ['cancelled', iap.errorListeners, { code: iap.ErrorCode.UserCancelled }, /You cancelled/],
  [
    'declined',
    iap.errorListeners,
    { code: iap.ErrorCode.PurchaseError, message: 'Card declined' },
    /Card declined/,
  ],
  ['pending', iap.updateListeners, aPurchase({ purchaseState: 'pending' }), /waiting for the payment/],
])('says why a %s purchase changed nothing', async (_, listeners, event, reason) => {
  storeAnswers(listeners, event);
  await expect(billing.buy('yearly')).rejects.toThrow(reason);
  expect(fakeServer.received(recordPurchase)).toEqual([]);
  expect(iap.finishTransaction).not.toHaveBeenCalled();
});

it('leaves unfinished a purchase that the server did not accept', async () => {
  storeAnswers(iap.updateListeners, aPurchase());
  fakeServer.on(recordPurchase, () => {
    throw new RequestError('unavailable', 'The store cannot be reached.');
  });
  await expect(billing.buy('yearly')).rejects.toThrow(/cannot be reached.*Restore purchases/);
  expect(iap.finishTransaction).not.toHaveBeenCalled();
});

it('restores what the store account holds', async () => {
  iap.getAvailablePurchases.mockResolvedValue([aPurchase(), aPurchase({ productId: 'other' })]);
  expect((await billing.restore()).active).toBe(true);
  expect(iap.restorePurchases).toHaveBeenCalled();
  expect(fakeServer.received(restorePurchases)).toEqual([{ body: { receipts: [receipt] } }]);
  expect(iap.finishTransaction).toHaveBeenCalledTimes(1);
});

it('delivers an interrupted purchase unasked, but not another user’s', async () => {
  iap.getAvailablePurchases.mockResolvedValue([aPurchase({}, 'someone-else')]);
  expect((await billing.getEntitlement()).active).toBe(false);
  iap.getAvailablePurchases.mockResolvedValue([aPurchase()]);
  expect((await billing.getEntitlement()).active).toBe(true);
  expect(iap.restorePurchases).not.toHaveBeenCalled();
});

it('sells nothing in a browser, where Restore still asks the server', async () => {
  const inBrowser = storeBilling(storeCatalogue(), null);
  await expect(inBrowser.getPlans()).rejects.toThrow(/sold in the phone app/);
  expect((await inBrowser.restore()).active).toBe(true);
});

it('takes no money for a store that the server cannot verify', async () => {
  fakeServer.on(listPlans, () => ({ ...storeCatalogue(), stores: [] }));
  await expect(billing.buy('yearly')).rejects.toThrow(/cannot take purchases/);
  expect(iap.requestPurchase).not.toHaveBeenCalled();
});

it.each([
  ['the server', () => fakeServer.on(getEntitlement, () => ({ ...NO_ENTITLEMENT, isOnHold: true }))],
  ['the store', () => iap.getAvailablePurchases.mockResolvedValue([aPurchase({ isSuspendedAndroid: true })])],
])('sells no second subscription while %s knows of one on hold', async (_, hold) => {
  hold();
  await expect(billing.buy('monthly')).rejects.toThrow(/on hold/);
  expect(iap.getAvailablePurchases.mock.calls[0][0].includeSuspendedAndroid).toBe(true);
  expect(iap.requestPurchase).not.toHaveBeenCalled();
});

it('acknowledges, once, a subscription bought again in the store, though the server has it already', async () => {
  fakeServer.on(getEntitlement, () => anEntitlement());
  for (const isAcknowledgedAndroid of [false, true]) {
    const changes = { appAccountToken: null, obfuscatedAccountIdAndroid: null, isAcknowledgedAndroid };
    iap.getAvailablePurchases.mockResolvedValue([aPurchase(changes)]);
    await billing.getEntitlement();
  }
  expect(iap.finishTransaction).toHaveBeenCalledTimes(1);
});
