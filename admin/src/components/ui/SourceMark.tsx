import { monogramOf, type Source } from '@vrelo/core';
import { useState } from 'react';

interface SourceMarkProps {
  source: Source;
  size: number;
}

/** The portal's logo, over its initial for as long as the logo has not loaded. */
export function SourceMark({ source, size }: SourceMarkProps) {
  const [loadedUrl, setLoadedUrl] = useState<string>();
  const { initial, colour } = monogramOf(source);
  return (
    <span
      aria-hidden
      data-initial={initial}
      className="relative inline-grid shrink-0 place-items-center overflow-hidden rounded-[28%] font-bold leading-none text-paper before:content-[attr(data-initial)]"
      style={{ width: size, height: size, fontSize: size * 0.58, backgroundColor: colour }}
    >
      <img
        alt=""
        src={source.logoUrl}
        referrerPolicy="no-referrer"
        onLoad={() => setLoadedUrl(source.logoUrl)}
        className={
          loadedUrl === source.logoUrl ? 'absolute size-full bg-paper object-contain' : 'hidden'
        }
      />
    </span>
  );
}
