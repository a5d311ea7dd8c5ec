import type { Language } from '@/locales';
import type { Plural } from '@/locales/messages';

/** CLDR's cardinal rules, which Hermes lacks. Portuguese is Portugal's. */
export function pluralForm(language: Language, count: number): keyof Plural {
  const size = Math.abs(count);
  if (language === 'fr') return size < 2 ? 'one' : 'other';
  if (size === 1) return 'one';
  if (language !== 'pl' || !Number.isInteger(size)) return 'other';
  const units = size % 10;
  const isTeen = size % 100 >= 12 && size % 100 <= 14;
  return units >= 2 && units <= 4 && !isTeen ? 'few' : 'many';
}
