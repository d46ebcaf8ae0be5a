export { AnalysisScreen as default } from '@/features/scan/analysis/analysis-screen';
