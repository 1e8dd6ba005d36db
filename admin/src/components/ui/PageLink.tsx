import { ArrowRight } from 'lucide-react';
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
