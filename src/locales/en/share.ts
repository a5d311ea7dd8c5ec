export const share = {
  label: 'Share',
  copied: 'Copied, with its link',
  failed: 'That could not be shared. Try again.',
} as const;
