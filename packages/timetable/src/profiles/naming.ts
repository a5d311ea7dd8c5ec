/** What the markets' profiles share in reading names and numbers. */
import type { TrainName } from '../schedule/schedule';
import type { PublishedRoute } from './profile';

export const words = (...parts: string[]): string =>
  parts.filter(Boolean).join(' ');

export const capture = (text: string, pattern: RegExp): string =>
  pattern.exec(text)?.[1] ?? '';

/** "165" from "00165", "IC 165" or "165 Narew". */
export const digitsOf = (text: string): string => capture(text, /0*(\d+)/);

export const unpadded = (text: string): string => text.replace(/^0+(?=\d)/, '');

/** "IC 165", without saying either part twice. */
export function train(routeName: string, number: string): TrainName {
  const fullName =
    number.startsWith(routeName) && /^\D/.test(routeName)
      ? number
      : words(routeName, number === routeName ? '' : number);
  return { number, routeName, fullName };
}

/** A bare figure would read as part of the train's number. */
export const lineOf = ({
  shortName,
  longName,
  agency,
}: PublishedRoute): string =>
  /^\d*$/.test(shortName) ? longName || shortName || agency : shortName;

/** "Roma Termini" from "ROMA TERMINI"; a name in mixed case stays. */
export const titleCased = (name: string): string =>
  name === name.toUpperCase()
    ? name.replace(/[A-ZÀ-Ý]{2,}/g, (word) =>
        word === 'AV' ? word : word[0] + word.slice(1).toLowerCase()
      )
    : name;

export const isBus = (text: string): boolean =>
  /^(bus|zka)(?![a-z])/i.test(text);
