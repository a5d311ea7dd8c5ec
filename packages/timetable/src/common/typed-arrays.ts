interface Settable {
  set(values: ArrayLike<number>, offset?: number): void;
}

/** The parts laid end to end in one new typed array. */
export function joinArrays<Joined extends Settable>(
  Type: new (length: number) => Joined,
  parts: readonly ArrayLike<number>[]
): Joined {
  let length = 0;
  for (let i = 0; i < parts.length; i++) length += parts[i]!.length;
  const joined = new Type(length);
  for (let i = 0, offset = 0; i < parts.length; i++) {
    joined.set(parts[i]!, offset);
    offset += parts[i]!.length;
  }
  return joined;
}
