import type { en } from './en';

/** A message that depends on `count`. Only Polish needs `few` and `many`. */
export interface Plural {
  readonly one: string;
  readonly few?: string;
  readonly many?: string;
  readonly other: string;
}

type Translated<T, P> = T extends string
  ? string
  : T extends Plural
    ? P
    : { readonly [K in keyof T]: Translated<T[K], P> };

/** English's shape with any text, so that a missing key fails the build. */
export type Messages<P extends Plural = Plural> = Translated<typeof en, P>;
