export { FloorsScreen as default } from '@/components/rules/floors-screen';
