import type { PropsWithChildren } from 'react';

/** A phone already keeps the focus out of a covered screen. */
export function FocusScope({ children }: PropsWithChildren) {
  return children;
}
