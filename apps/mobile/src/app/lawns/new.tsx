export { NewLawnScreen as default } from '@/features/lawns/form/lawn-form-screen';
