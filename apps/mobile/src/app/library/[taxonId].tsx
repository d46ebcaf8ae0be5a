export { PlantGuideScreen as default } from '@/features/library/plant-guide-screen';
