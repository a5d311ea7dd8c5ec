import { createService } from '../service';
import type { Formats } from './formats';
import type { Locale } from './locale';
import type { Translate } from './translator';

export const [LocaleProvider, useLocale] = createService<Locale>('locale');

export const useT = (): Translate => useLocale().t;

export const useFormat = (): Formats => useLocale().format;
