/** Loaded on demand, which keeps the parsers and zone data out of start-up. */
export const loadImporter = (): Promise<typeof import('./importer')> =>
  import('./importer');
