import * as z from 'zod';
import { URL_MAX_LENGTH } from './limits';

/** Safe as one segment of a Firestore path, which reserves ids that start with `__`. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w.-]{0,63}$/);

export const webUrlSchema = z
  .string()
  .max(URL_MAX_LENGTH)
  .regex(/^https?:\/\/\S+$/);
