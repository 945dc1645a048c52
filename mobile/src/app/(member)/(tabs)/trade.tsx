export { TradeScreen as default } from '@/components/trade/trade-screen';
