import type { PropsWithChildren } from 'react';

export function FilterRow({ children }: PropsWithChildren) {
  return (
    <div role="search" className="flex flex-wrap gap-3 border-b p-4 sm:px-6">
      {children}
    </div>
  );
}
