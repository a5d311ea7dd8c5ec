export { SourcesScreen as default } from '@/features/settings';
