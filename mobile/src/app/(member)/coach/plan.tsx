export { PlanScreen as default } from '@/components/coach/plan-screen';
