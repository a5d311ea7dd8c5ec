import { memoize } from './memoize';
import type { Pacer } from './pacer';

/** Work that yields wherever it may be interrupted. */
export type Steps<Value> = Generator<void, Value, void>;

export interface Stepwise<Source, Value> {
  /** Does at once whatever is left of the work. */
  (source: Source): Value;
  readonly paced: (source: Source, pacer: Pacer) => Promise<Value>;
}

/** Like `memoize`, for work that can also be done ahead, in slices. */
export function stepwise<Source extends object, Value extends object>(
  make: (source: Source) => Steps<Value>
): Stepwise<Source, Value> {
  const stepperOf = memoize((source: Source) => {
    const steps = make(source);
    let value: Value | undefined;
    return (): Value | undefined => {
      if (value) return value;
      const next = steps.next();
      if (!next.done) return undefined;
      // A generator that has thrown is done, and has no value.
      if (!next.value) throw new Error('An earlier step failed.');
      return (value = next.value);
    };
  });
  function finish(source: Source): Value {
    for (const step = stepperOf(source); ;) {
      const value = step();
      if (value) return value;
    }
  }
  async function paced(source: Source, pacer: Pacer): Promise<Value> {
    for (const step = stepperOf(source); ;) {
      const value = step();
      if (value) return value;
      if (pacer.isDue()) await pacer.rest();
    }
  }
  return Object.assign(finish, { paced });
}
