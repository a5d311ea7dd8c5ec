/** The current instant in epoch seconds, with its fraction. */
export type Clock = () => number;

export const systemClock: Clock = () => Date.now() / 1000;

export const MINUTE = 60;
export const HOUR = 3600;
export const DAY = 86_400;
