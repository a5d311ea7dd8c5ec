import type { Toasts } from '../toast';

/** A phone has all the app's files, and its store brings new releases. */
export function keepAppOffline(_toasts: Toasts): void {}
