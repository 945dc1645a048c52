/** No spread and no commission, so a lot gains or loses exactly 10 USD a pip. */
export const EURUSD = {
  name: 'EURUSD',
  baseCurrency: 'EUR',
  profitCurrency: 'USD',
  digits: 5,
  tickSize: '0.00001',
  tickValue: '1',
  contractSize: '100000',
  minVolume: '0.01',
  maxVolume: '100',
  volumeStep: '0.01',
  stopsLevel: 0,
  commissionPerLot: '0',
  bid: '1.1',
  ask: '1.1',
};

/** The body of POST /sandbox/accounts, less its login: 10,000 USD on MT5, with EURUSD. */
export const SCRIPTED_ACCOUNT = {
  platform: 'MT5',
  password: 'master',
  investorPassword: 'investor',
  currency: 'USD',
  deposit: '10000',
  netting: false,
  symbols: [EURUSD],
  history: [],
};
