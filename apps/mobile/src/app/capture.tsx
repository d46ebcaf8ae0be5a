export { CaptureScreen as default } from '@/features/scan/capture/capture-screen';
