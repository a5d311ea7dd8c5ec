import { eachPaced } from '../common/paced';
import type { Pacer } from '../common/pacer';
import { ListPool } from '../common/pools';

/** Integer sequences laid end to end, each distinct one once. */
export class SequencePool {
  private readonly pool = new ListPool();
  private readonly starts = [0];
  /** Reused, since Hermes overwrites an item faster than it adds one. */
  private readonly list: number[] = [];

  /** Stores `sequence` less `base`, and says where it begins. */
  add(sequence: ArrayLike<number>, base = 0): number {
    const { starts, list } = this;
    const length = (list.length = sequence.length);
    for (let i = 0; i < length; i++) list[i] = sequence[i]! - base;
    const index = this.pool.add(list);
    starts[index + 1] ??= starts[index]! + list.length;
    return starts[index]!;
  }

  async values<Column extends Int32Array | Uint8Array>(
    Type: new (length: number) => Column,
    pacer: Pacer
  ): Promise<Column> {
    const { starts } = this;
    const values = new Type(starts[starts.length - 1]!);
    await eachPaced(this.pool.lists, pacer, (list, i) =>
      values.set(list, starts[i])
    );
    return values;
  }
}
