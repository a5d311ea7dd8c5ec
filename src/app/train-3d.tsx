export { View3dScreen as default } from '@/features/train';
