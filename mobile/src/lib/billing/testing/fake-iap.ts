import type * as Iap from 'expo-iap';

/** Stands in for expo-iap. It is built from that package's typings, and has never met a real store. */
export const { ErrorCode } = jest.requireActual('../../../../node_modules/expo-iap/build/types');

export const updateListeners = new Set<(purchase: Iap.Purchase) => void>();
export const errorListeners = new Set<(error: Partial<Iap.PurchaseError>) => void>();

const listenerIn = (listeners) => (listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

export const purchaseUpdatedListener = listenerIn(updateListeners);
export const purchaseErrorListener = listenerIn(errorListeners);
export const initConnection = jest.fn(async () => true);
export const fetchProducts = jest.fn(async () => []);
export const isEligibleForIntroOfferIOS = jest.fn(async () => true);
export const requestPurchase = jest.fn(async () => null);
export const finishTransaction = jest.fn(async () => undefined);
export const restorePurchases = jest.fn(async () => undefined);
export const getAvailablePurchases = jest.fn(async () => []);
