import {
  formatDay,
  localDay,
  type Station,
  wallClock,
} from '@/features/timetable/domain';

export type Cell = string | number | null;

/** Text from a feed must not move the cursor or recolour the terminal. */
export const oneLine = (text: string): string =>
  text.replace(/\s*\p{Cc}[\s\p{Cc}]*/gu, ' ').trim();

/** A remark for the person at the terminal, apart from the result. */
export function remark(text: string): void {
  console.error(oneLine(text));
}

export function printJson(value: unknown): void {
  console.log(JSON.stringify(value));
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

/** "17:05" at the station. */
export function localTime(station: Station, epoch: number): string {
  return new Date(wallClock(station, epoch) * 1000).toISOString().slice(11, 16);
}

/** "2027-01-06" at the station. */
export function localDate(station: Station, epoch: number): string {
  return formatDay(localDay(station, epoch));
}
