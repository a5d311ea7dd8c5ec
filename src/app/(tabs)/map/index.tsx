export { MapStep as default } from '@/features/map';
