export { PendingScansScreen as default } from '@/features/scan/pending/pending-scans-screen';
