const STEPS_SEC = [30, 60, 120];

/** How long to wait before the next try, after `earlier` failures and this one. */
export const backOffSec = (earlier: number): number =>
  STEPS_SEC[Math.min(earlier, STEPS_SEC.length - 1)]!;
