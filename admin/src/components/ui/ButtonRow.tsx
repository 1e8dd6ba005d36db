import type { PropsWithChildren } from 'react';

export function ButtonRow({ children }: PropsWithChildren) {
  return <div className="flex flex-wrap justify-end gap-3 max-sm:*:grow">{children}</div>;
}
