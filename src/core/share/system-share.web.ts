import type { ShareSheet } from './share-sheet';

export const systemShare: ShareSheet = {
  linkTo: (path) => location.origin + path,
  async shareText(text) {
    if (!navigator.share) {
      await navigator.clipboard.writeText(text);
      return 'copied';
    }
    await navigator.share({ text }).catch((error: Error) => {
      if (error.name !== 'AbortError') throw error;
    });
    return 'offered';
  },
  async shareFile({ name, mimeType, text }) {
    const link = document.createElement('a');
    link.href = `data:${mimeType};charset=utf-8,${encodeURIComponent(text)}`;
    link.download = name;
    link.click();
  },
};
