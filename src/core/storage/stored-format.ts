import { err, ok, type Result } from 'neverthrow';
import * as z from 'zod';

/** Stored under `key` as the JSON `{"version": n, "data": …}`. */
export interface StoredFormat<T> {
  readonly key: string;
  readonly schema: z.ZodType<T>;
  readonly initial: T;
  /** The first turns version 1 into 2, and so on. Only ever append. */
  readonly migrations?: readonly ((older: unknown) => unknown)[];
}

const envelope = z.object({ version: z.int().min(1), data: z.unknown() });

const versionOf = (format: StoredFormat<unknown>): number =>
  (format.migrations?.length ?? 0) + 1;

export function encode<T>(format: StoredFormat<T>, data: T): string {
  return JSON.stringify({ version: versionOf(format), data });
}

export function decode<T>(
  format: StoredFormat<T>,
  text: string
): Result<T, 'damaged' | 'newer'> {
  try {
    const { version, data } = envelope.parse(JSON.parse(text));
    if (version > versionOf(format)) return err('newer');
    const steps = format.migrations?.slice(version - 1) ?? [];
    const current = steps.reduce((older, migrate) => migrate(older), data);
    return ok(format.schema.parse(current));
  } catch {
    return err('damaged');
  }
}
