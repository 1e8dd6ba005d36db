import * as z from 'zod';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const HOME_TIME_ZONE = 'Europe/Sarajevo';

/** Milliseconds since 1970: the same value in Firestore, in callables and on the device. */
export const instantSchema = z.int();
