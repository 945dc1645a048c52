import type { ExplainedFailure } from '@risk-guardian/core/wire';
import type { Failure } from './account-row';

const TEXTS: Record<Failure['code'], Pick<ExplainedFailure, 'message' | 'nextStep'>> = {
  badCredentials: {
    message: 'The broker refused the login or password.',
    nextStep:
      'Check both by signing in to MetaTrader, then enter them again. Use the trading account’s password, not the one for your firm’s website.',
  },
  unknownServer: {
    message: 'No broker server has that name.',
    nextStep: 'Copy the server’s name from MetaTrader’s sign-in window, and check whether it is MT4 or MT5.',
  },
  oneTimePassword: {
    message: 'The account asks for a one-time password, which a server cannot enter.',
    nextStep: 'Turn one-time passwords off in MetaTrader, or ask your broker to, then try again.',
  },
  passwordChangeRequired: {
    message: 'The broker wants the password changed before the account is used.',
    nextStep: 'Sign in to MetaTrader, set a new password, and enter it here.',
  },
  accountDisabled: {
    message: 'The broker has disabled this account.',
    nextStep: 'Ask your firm or broker whether it has expired or been closed.',
  },
  noSymbols: {
    message: 'The broker offers this account no symbols.',
    nextStep: 'Ask your firm or broker to enable trading on it, then try again.',
  },
  brokerSettings: {
    message: 'The broker’s server settings could not be read.',
    nextStep:
      'Try again later, while the market is open. If it keeps failing, tell whoever runs this service.',
  },
  needsMoreResources: {
    message: 'This account needs a larger terminal than this service starts.',
    nextStep: 'Ask whoever runs this service to allow it, then try again.',
  },
  deployFailed: {
    message: 'The terminal for this account did not start.',
    nextStep: 'Enter the password again to start a new one.',
  },
  providerUnavailable: {
    message: 'The service that links us to brokers did not answer.',
    nextStep: 'Try again in a few minutes. Your details may well be right.',
  },
  alreadyConnected: {
    message: 'Another user has already connected this account.',
    nextStep:
      'If it is yours, remove it from your other sign-in, or change its master password at the broker and connect with the new one.',
  },
  displaced: {
    message: 'Another user connected this account with its master password.',
    nextStep: 'If that was not you, change the master password at the broker and enter the new one here.',
  },
  investorPassword: {
    message: 'That is the investor password, or trading is turned off for this account.',
    nextStep:
      'With it the guard can alert you, but cannot place orders or close positions. Enter the master password, the one you trade with in MetaTrader.',
  },
  masterPasswordNeeded: {
    message: 'That is the investor password, which cannot protect an account whose rules are locked.',
    nextStep: 'Enter the master password, or wait for the lock to end at the next reset.',
  },
};

export function explainFailure({ code, suggestions = [], resourceSlots }: Failure): ExplainedFailure {
  const { message, nextStep } = TEXTS[code];
  const needs = resourceSlots === undefined ? '' : ` It needs ${resourceSlots} resource slots.`;
  return { code, message: message + needs, nextStep, suggestions };
}

export function failureSentences(code: Failure['code']): string {
  return `${TEXTS[code].message} ${TEXTS[code].nextStep}`;
}
