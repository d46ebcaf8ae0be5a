export { YearPlanScreen as default } from '@/features/lawns/plan/year-plan-screen';
