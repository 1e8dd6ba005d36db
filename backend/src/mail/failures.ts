import * as z from 'zod';

const smtpErrorSchema = z.object({ code: z.string(), responseCode: z.int().optional() });

/** Such as "EENVELOPE 550". A mail server's own words usually quote the reader's address. */
export function failureCodesOf(error: unknown): string | null {
  const { data } = smtpErrorSchema.safeParse(error);
  return data ? [data.code, data.responseCode].join(' ').trim() : null;
}
