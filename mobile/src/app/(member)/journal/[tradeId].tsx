export { JournalTradeScreen as default } from '@/components/journal/trade-screen';
