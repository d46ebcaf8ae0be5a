export { CorrectionScreen as default } from '@/features/scan/correction/correction-screen';
