import { useToasts } from '../toast';
import type { ShareSheet, TextFile } from './share-sheet';
import { systemShare } from './system-share';

interface Sharing extends Pick<ShareSheet, 'linkTo'> {
  /** Shares the text, with the link to `path` on a last line. */
  readonly shareText: (text: string, path: string) => Promise<void>;
  readonly shareFile: (file: Promise<TextFile>) => Promise<void>;
}

/** Call its functions from a press. A toast tells of a copy or a failure. */
export function useShare(): Sharing {
  const toasts = useToasts();
  const fail = (): void => toasts.show({ text: (t) => t('share.failed') });
  const linkTo = (path: string): string => systemShare.linkTo(path);
  return {
    linkTo,
    shareText: (text, path) =>
      systemShare.shareText(`${text}\n${linkTo(path)}`).then((outcome) => {
        if (outcome !== 'copied') return;
        toasts.show({ text: (t) => t('share.copied'), tone: 'success' });
      }, fail),
    shareFile: (file) => file.then(systemShare.shareFile).catch(fail),
  };
}
