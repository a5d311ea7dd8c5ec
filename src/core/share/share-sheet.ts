export interface TextFile {
  readonly name: string;
  readonly mimeType: string;
  readonly text: string;
}

/** How the platform hands something to another app. Backing out is no failure. */
export interface ShareSheet {
  /** The address at which others open one of the app's paths. */
  readonly linkTo: (path: string) => string;
  readonly shareText: (text: string) => Promise<'offered' | 'copied'>;
  readonly shareFile: (file: TextFile) => Promise<void>;
}
