export { CoachScreen as default } from '@/components/coach/coach-screen';
