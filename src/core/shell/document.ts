import type { View } from 'react-native';

/** A phone has no document; the web version keeps the browser's up to date. */
export function usePageTitle(_title: string): void {}

export function useDocumentLanguage(): void {}

export function nameDialogAround(_view: View | null, _name: string): void {}
