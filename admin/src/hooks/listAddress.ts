import { idSchema } from '@vrelo/core';
import * as z from 'zod';
import type { Cursor } from '../api/documents';

const cursorSchema = z.object({ value: z.int(), id: idSchema });

export const writeCursor = ({ value, id }: Cursor) => `${value}_${id}`;

/** The cursor of each page that was turned. A garbled one is left out. */
export function readTrail(params: URLSearchParams): Cursor[] {
  return params.getAll('after').flatMap((text) => {
    const [, value, id] = /^(\d+)_(.+)$/.exec(text) ?? [];
    return cursorSchema.safeParse({ value: Number(value), id }).data ?? [];
  });
}

/** The fields of a list's request that an address holds. A garbled one is left out. */
export function readFilter<Request extends z.ZodObject>(params: URLSearchParams, request: Request) {
  const valid = [...params].filter(([name, text]) => request.safeParse({ [name]: text }).success);
  return request.parse(Object.fromEntries(valid));
}
