import type {
  MetatraderAccountInformation,
  MetatraderCandle,
  MetatraderDeal,
  MetatraderOrder,
  MetatraderPosition,
  MetatraderSymbolPrice,
  MetatraderSymbolSpecification,
} from 'metaapi.cloud-sdk';

/** The SDK hands over dates, and REST the same times as ISO text. */
export type ProviderTime = Date | string;

/** The SDK's typings promise fields that the provider's docs call optional, so only `Sure` is relied on. */
type Received<T, Sure extends keyof T> = Pick<T, Sure> & Partial<Omit<T, 'id' | 'time'>>;
type Ticketed = { id: string | number; time: ProviderTime };

export type ProviderAccount = Received<
  MetatraderAccountInformation,
  'platform' | 'currency' | 'balance' | 'equity'
>;
export type ProviderPosition = Ticketed &
  Received<MetatraderPosition, 'type' | 'symbol' | 'volume' | 'openPrice' | 'profit'>;
export type ProviderOrder = Ticketed & Received<MetatraderOrder, 'type' | 'symbol' | 'volume' | 'openPrice'>;
export type ProviderDeal = Ticketed & Received<MetatraderDeal, 'type' | 'profit'>;
export type ProviderPrice = Received<MetatraderSymbolPrice, 'symbol' | 'bid' | 'ask' | 'brokerTime'> & {
  time: Date;
};
export type ProviderSymbol = Received<
  MetatraderSymbolSpecification,
  'symbol' | 'tickSize' | 'digits' | 'contractSize' | 'minVolume' | 'maxVolume' | 'volumeStep'
>;
export type ProviderCandle = Pick<MetatraderCandle, 'open' | 'high' | 'low' | 'close'> & { time: string };
