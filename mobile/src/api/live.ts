import {
  getMe,
  listAccounts,
  listEvents,
  listNotifications,
  type SocketEventName,
} from '@risk-guardian/core/wire';
import { matchQuery, notifyManager, useIsRestoring, type QueryCacheNotifyEvent } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';

import { noteServerTime } from '@/lib/server-clock';

import { patchAccount, useAccountId } from './accounts';
import { queryClient } from './cache';
import { keyOf, refresh } from './hooks';
import { forgetQuotes, noteQuotes } from './quotes';
import { useReachability } from './reachability';
import { endSession, useSignInState } from './sign-in-state';
import { openLink, type Heard, type LiveLink, type SocketListener } from './socket';

const subscribers = new Set<(event: Heard) => void>();

/** It waits in the cache's own queue, so that the old figures are never drawn as current. */
function noteCaughtUp(): void {
  notifyManager.schedule(() => useReachability.setState({ isCaughtUp: true }));
}

function noteAccountsRead(change: QueryCacheNotifyEvent): void {
  const isAnswer = change.type === 'updated' && change.action.type === 'success' && !change.action.manual;
  if (isAnswer && matchQuery({ queryKey: keyOf(listAccounts) }, change.query)) noteCaughtUp();
}

function applyToCache(event: Heard): void {
  switch (event.name) {
    case 'quotes':
      return noteQuotes(event.quotes);
    case 'equity':
      noteServerTime(event.figures.serverTime);
      return patchAccount(event.accountId, event.figures);
    case 'guardEvent':
      return void refresh(listEvents);
    case 'notification':
      return void refresh(listNotifications, getMe);
    case 'accountRemoved':
      return void refresh(listAccounts);
    case 'account':
      noteServerTime(event.account.serverTime);
      patchAccount(event.accountId, event.account);
      noteCaughtUp();
      break;
    case 'position':
      patchAccount(event.accountId, { positions: event.positions, orders: event.orders });
      break;
    case 'lockout':
      patchAccount(event.accountId, { lockouts: event.lockouts });
      break;
    case 'news':
      patchAccount(event.accountId, { nextBlackout: event.nextBlackout });
  }
  // An answer already on its way may be older than this event, and would undo it.
  if (queryClient.isFetching({ queryKey: keyOf(listAccounts) })) void refresh(listAccounts);
}

const listener: SocketListener = {
  // As one batch, so that a quote and the candle that it moves are drawn once.
  onEvent: (event) =>
    notifyManager.batch(() => {
      applyToCache(event);
      for (const subscriber of subscribers) subscriber(event);
    }),
  onGap() {
    forgetQuotes();
    void queryClient.invalidateQueries();
  },
  onLink: (isUp) =>
    useReachability.setState(isUp ? { socketDown: false } : { socketDown: true, isCaughtUp: false }),
  onUnauthorized: () => endSession({ expired: true }),
};

/** Keeps the cache in step with the server for as long as a user is signed in. */
export function useLiveUpdates(): void {
  const isHeldBack = useIsRestoring();
  const token = useSignInState((session) => (isHeldBack ? null : session.token));
  const accountId = useAccountId();
  const link = useRef<LiveLink>(null);

  useEffect(() => {
    if (token === null) return;
    const opened = openLink(token, listener);
    link.current = opened;
    const stopWatching = queryClient.getQueryCache().subscribe(noteAccountsRead);
    return () => {
      stopWatching();
      opened.close();
      useReachability.setState({ socketDown: false, isCaughtUp: false });
    };
  }, [token]);

  useEffect(() => {
    forgetQuotes();
    link.current?.follow(accountId);
  }, [token, accountId]);
}

/** Calls back on each socket event of that name, after the cache has taken it in. */
export function useSocketEvent<Name extends SocketEventName>(
  name: Name,
  handle: (event: Extract<Heard, { name: Name }>) => void,
): void {
  const onEvent = useEffectEvent((event: Heard) => {
    if (event.name === name) handle(event as Extract<Heard, { name: Name }>);
  });
  useEffect(() => {
    const subscriber = (event: Heard): void => onEvent(event);
    subscribers.add(subscriber);
    return () => void subscribers.delete(subscriber);
  }, []);
}
