export { ScanDetailScreen as default } from '@/features/scan/result/result-screens';
