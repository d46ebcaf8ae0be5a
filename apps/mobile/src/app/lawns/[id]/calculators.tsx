export { CalculatorsScreen as default } from '@/features/lawns/calculators/calculators-screen';
