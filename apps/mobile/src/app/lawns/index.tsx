export { LawnListScreen as default } from '@/features/lawns/lawn-list-screen';
