/** Bit `n & 7` of byte `n >> 3` stands for day `n` of the calendar. */
export type DaySet = Uint8Array;

export const hasDay = (days: DaySet, day: number): boolean =>
  day >= 0 &&
  day >> 3 < days.length &&
  ((days[day >> 3]! >> (day & 7)) & 1) === 1;

export function addDay(days: DaySet, day: number): void {
  days[day >> 3]! |= 1 << (day & 7);
}

/** The set's first day, or -1 if it is empty. */
export function firstDayIn(days: DaySet): number {
  for (let byte = 0, end = days.length; byte < end; byte++) {
    const bits = days[byte]!;
    if (bits !== 0) return byte * 8 + 31 - Math.clz32(bits & -bits);
  }
  return -1;
}

export function lastDayIn(days: DaySet): number {
  for (let byte = days.length - 1; byte >= 0; byte--) {
    if (days[byte] !== 0) return byte * 8 + 31 - Math.clz32(days[byte]!);
  }
  return -1;
}

/** The set in which day `n` is this one's day `n + by`. */
export function slide(days: DaySet, by: number, bytes = days.length): DaySet {
  if (by === 0 && bytes === days.length) return days;
  const slid = new Uint8Array(bytes);
  const whole = by >> 3;
  for (let byte = 0; byte < bytes; byte++) {
    const pair =
      (days[byte + whole] ?? 0) | ((days[byte + whole + 1] ?? 0) << 8);
    slid[byte] = pair >> (by & 7);
  }
  return slid;
}

// These count down, since a typed array's length is a slow getter in Hermes.

export function overlap(a: DaySet, b: DaySet): boolean {
  for (let i = a.length - 1; i >= 0; i--)
    if ((a[i]! & b[i]!) !== 0) return true;
  return false;
}

/** Adds the days of `more` to `days`, in place. */
export function addDays(days: DaySet, more: DaySet): void {
  for (let i = days.length - 1; i >= 0; i--) days[i]! |= more[i]!;
}

export function isWithin(days: DaySet, other: DaySet): boolean {
  for (let i = days.length - 1; i >= 0; i--)
    if (days[i]! & ~other[i]!) return false;
  return true;
}

export const within = (days: DaySet, other: DaySet): DaySet =>
  days.map((bits, i) => bits & other[i]!);

export const without = (days: DaySet, other: DaySet): DaySet =>
  days.map((bits, i) => bits & ~other[i]!);

export function countDays(days: DaySet): number {
  let count = 0;
  for (let i = 0; i < days.length; i++) {
    for (let bits = days[i]!; bits !== 0; bits &= bits - 1) count++;
  }
  return count;
}
