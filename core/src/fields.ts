import * as z from 'zod';
import { URL_MAX_LENGTH } from './limits';

/** Safe as one segment of a Firestore path, which reserves ids that start with `__`. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w.-]{0,63}$/);

export const webUrlSchema = z
  .string()
  .max(URL_MAX_LENGTH)
  .regex(/^https?:\/\/\S+$/);

/** Room for what tidying removes: runs of spaces, and marks sent apart from their letters. */
const UNTIDY_FACTOR = 4;

/**
 * Starts a schema for text that may have `maxLength` characters once tidied. Far longer text is
 * refused before any later step, since `normalize()` takes seconds over a long run of marks.
 */
export const rawText = (maxLength: number) =>
  z.string().max(maxLength * UNTIDY_FACTOR, { error: 'tooLong', abort: true });

export const countSchema = z.int().min(0);

/** The messages of the editors' form schemas. The console words them in the editor's language. */
export const fieldFaultSchema = z.enum([
  'required',
  'tooLong',
  'notAddress',
  'repeatedFeed',
  'repeatedSection',
]);

/** One line of text as an editor types or pastes it. */
export const typedLine = (maxLength: number) =>
  rawText(maxLength)
    .normalize()
    .overwrite((text) => text.replace(/\p{Cf}/gu, '').replace(/[\s\p{Cc}]+/gu, ' '))
    .trim()
    .min(1, 'required')
    .max(maxLength, 'tooLong');
