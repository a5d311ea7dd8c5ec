/** `make`, run once for each object and kept for as long as that lives. */
export function memoize<Source extends object, Value>(
  make: (source: Source) => Value
): (source: Source) => Value {
  const made = new WeakMap<Source, Value>();
  return (source) => {
    if (!made.has(source)) made.set(source, make(source));
    return made.get(source)!;
  };
}
