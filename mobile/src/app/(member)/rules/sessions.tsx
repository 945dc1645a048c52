export { SessionsScreen as default } from '@/components/rules/sessions-screen';
