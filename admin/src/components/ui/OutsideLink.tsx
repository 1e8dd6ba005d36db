import { webUrlSchema } from '@vrelo/core';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';

interface OutsideLinkProps {
  url: string;
  className?: string;
  children: ReactNode;
}

/** Opens a portal's page in a new tab. Any address but an http(s) one leads nowhere. */
export function OutsideLink({ url, className, children }: OutsideLinkProps) {
  return (
    <a
      href={webUrlSchema.safeParse(url).data}
      target="_blank"
      rel="noreferrer"
      className={clsx(
        'rounded-sm [overflow-wrap:anywhere] hover:text-accent hover:underline',
        className,
      )}
    >
      {children}
    </a>
  );
}
