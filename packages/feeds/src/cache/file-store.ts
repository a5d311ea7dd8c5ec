/** A flat folder of whole files. A write may be cut short by a kill. */
export interface FileStore {
  /** Null if there is no such file. */
  readonly read: (name: string) => Promise<Uint8Array | null>;
  readonly write: (name: string, bytes: Uint8Array) => Promise<void>;
  readonly remove: (name: string) => Promise<void>;
  /** Zero if there is no such file. */
  readonly sizeOf: (name: string) => Promise<number>;
  readonly list: () => Promise<readonly string[]>;
  readonly withLock: Lock;
}

/** Runs `work` once nobody else, in any tab, holds the lock called `name`. */
export type Lock = <T>(name: string, work: () => Promise<T>) => Promise<T>;

/** A lock for a folder that one JavaScript runtime has to itself. */
export function createLocalLock(): Lock {
  const queues = new Map<string, Promise<unknown>>();
  return (name, work) => {
    const turn = (queues.get(name) ?? Promise.resolve()).then(work, work);
    queues.set(name, turn);
    return turn;
  };
}
