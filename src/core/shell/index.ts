export { nameDialogAround, usePageTitle } from './document';
export { goBack } from './navigation';
export { useOpenLink } from './use-open-link';
