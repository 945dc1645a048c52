import type { BrokerLink, TradeOutcome } from '../../bridge/bridge';
import type { Account } from '../account/account';
import { AUTOMATION_REFUSED, alertRestored } from './status';

function takeOutcome(account: Account, outcome: TradeOutcome): boolean {
  const { protection, requests } = account.state;
  const cause = outcome.status === 'refused' ? outcome.cause : null;
  if (cause !== 'unreachable' && cause !== 'rateLimited') requests.count(account.today.startsAt, 'trades');
  const isRefused =
    cause === 'automationRefused' || (protection.isAutomationRefused && outcome.status !== 'done');
  if (isRefused === protection.isAutomationRefused) return false;
  protection.setAutomationRefused(isRefused);
  if (isRefused)
    account.alert(
      'unprotected',
      'Your account is unprotected',
      `${AUTOMATION_REFUSED} Watch your positions in MetaTrader.`,
    );
  else alertRestored(account, 'Your broker takes trades from the guard again.');
  return true;
}

/** The link, counting the account's trade requests and noting whether the broker takes them from a program. */
export function meteredLink(account: Account, link: BrokerLink, onChange: () => void): BrokerLink {
  return {
    send: (command) =>
      link.send(command).then((outcome) => {
        if (takeOutcome(account, outcome)) onChange();
        return outcome;
      }),
    read: (dealsFrom) => link.read(dealsFrom),
    watch: (symbols) => link.watch(symbols),
    loadMargin: async (symbol) => link.loadMargin?.(symbol),
    candles: (...range) => link.candles(...range),
    close: () => link.close(),
  };
}
