import { webUrlSchema } from '@vrelo/core';
import { clsx } from 'clsx';
import { ArrowRight } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

interface PageLinkProps {
  to: string;
  children: string;
}

export function PageLink({ to, children }: PageLinkProps) {
  return (
    <Link
      to={to}
      className="inline-flex min-h-11 shrink-0 items-center gap-1.5 rounded font-semibold text-accent hover:underline"
    >
      {children}
      <ArrowRight className="size-4" />
    </Link>
  );
}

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
      className={clsx('headline', className)}
    >
      {children}
    </a>
  );
}

/** As a browser's address bar shows it. */
export const shortAddress = (url: string) => url.replace(/^https?:\/\/(?:www\.)?|\/$/g, '');
