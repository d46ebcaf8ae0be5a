export { LawnScreen as default } from '@/features/lawns/lawn-screen';
