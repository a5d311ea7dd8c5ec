export { keepQueryEncoded as redirectSystemPath } from '@/core/shell/system-link';
