export { FirmRulesScreen as default } from '@/components/rules/firm-rules-screen';
