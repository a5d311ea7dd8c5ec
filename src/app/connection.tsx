export { ConnectionDetailsScreen as default } from '@/features/connections';
