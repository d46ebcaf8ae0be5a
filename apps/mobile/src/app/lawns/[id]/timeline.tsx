export { TimelineScreen as default } from '@/features/lawns/journal/timeline-screen';
