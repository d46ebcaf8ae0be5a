export { ResultScreen as default } from '@/features/scan/result/result-screens';
