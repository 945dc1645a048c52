export { PartnerScreen as default } from '@/components/settings/partner-screen';
