export { ShareButton } from './share-button';
export { useShare } from './use-share';
