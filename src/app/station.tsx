export { StationScreen as default } from '@/features/board';
