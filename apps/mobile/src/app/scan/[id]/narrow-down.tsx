export { NarrowDownScreen as default } from '@/features/narrow-down/narrow-down-screen';
