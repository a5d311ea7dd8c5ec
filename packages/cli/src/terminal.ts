import { unicodeEscape } from '@train-timetable-map/timetable';

export type Cell = string | number | null;

/** Text from a feed must not move the cursor, recolour or reorder a line. */
export const oneLine = (text: string): string =>
  text
    .replace(/\p{Bidi_Control}/gu, '')
    .replace(/\s*[\p{Cc}\p{Zl}\p{Zp}][\s\p{Cc}]*/gu, ' ')
    .trim();

/** A remark for the person at the terminal, apart from the result. */
export function remark(text: string): void {
  console.error(oneLine(text));
}

/** Says why the command failed, and sets its status. */
export function fail(cause: string): void {
  remark(`error: ${cause}`);
  process.exitCode = 1;
}

/** Makes output that cannot be written one line of failure, not a stack trace. */
export function watchOutput(): void {
  const ignore = (): void => undefined;
  process.stderr.on('error', ignore);
  process.stdout.on('error', ignore);
  process.stdout.once('error', ({ code, message }: NodeJS.ErrnoException) => {
    // A reader that stops early, such as `head`, is no failure.
    if (code !== 'EPIPE') fail(`cannot write the output: ${message}`);
  });
}

export function printLine(text: string): void {
  console.log(oneLine(text));
}

/** The controls that JSON allows as they are. */
const RAW_CONTROL = /[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]/gu;

export function printJson(value: unknown): void {
  console.log(JSON.stringify(value).replace(RAW_CONTROL, unicodeEscape));
}

/** Aligned columns; a column that is empty in every row is left out. */
export function printTable(
  headings: readonly string[],
  rows: readonly (readonly Cell[])[]
): void {
  const lines = [headings, ...rows].map((row) =>
    row.map((cell) => oneLine(String(cell ?? '')))
  );
  const widths = headings.map((heading, column) => {
    const widest = lines
      .slice(1)
      .reduce((most, line) => Math.max(most, line[column]!.length), 0);
    return widest && Math.max(widest, heading.length);
  });
  const aligned = lines.map((line) =>
    line
      .flatMap((cell, i) => (widths[i] ? cell.padEnd(widths[i]) : []))
      .join('  ')
      .trimEnd()
  );
  console.log(aligned.join('\n'));
}
