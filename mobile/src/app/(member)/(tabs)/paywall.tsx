export { PaywallScreen as default } from '@/components/paywall/paywall-screen';
