export { ConnectionSearchScreen as default } from '@/features/connections';
