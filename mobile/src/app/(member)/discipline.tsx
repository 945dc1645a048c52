export { DisciplineScreen as default } from '@/components/discipline/discipline-screen';
