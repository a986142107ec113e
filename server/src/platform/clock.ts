/** The only source of the time, so that tests can move days without waiting. */
export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const later = (time: Date, milliseconds: number): Date =>
  new Date(time.getTime() + milliseconds);
