export function sameItems<T>(a: ArrayLike<T>, b: ArrayLike<T>): boolean {
  if (a.length !== b.length) return false;
  for (let i = a.length - 1; i >= 0; i--) if (a[i] !== b[i]) return false;
  return true;
}

export const distinct = <T>(items: readonly T[]): T[] =>
  Array.from(new Set(items));

export function addTo<K, V>(groups: Map<K, V[]>, key: K, value: V): void {
  const group = groups.get(key);
  if (group) group.push(value);
  else groups.set(key, [value]);
}

/** The map's value for the key, made and stored on first use. */
export function remember<K, V>(map: Map<K, V>, key: K, make: (key: K) => V): V {
  let value = map.get(key);
  if (value === undefined) map.set(key, (value = make(key)));
  return value;
}

/** `make`, run once for each pair of keys. */
export function rememberPairs<A, B, V>(
  make: (a: A, b: B) => V
): (a: A, b: B) => V {
  const made = new Map<A, Map<B, V>>();
  return (a, b) => {
    let values = made.get(a);
    if (!values) made.set(a, (values = new Map()));
    let value = values.get(b);
    if (value === undefined) values.set(b, (value = make(a, b)));
    return value;
  };
}
