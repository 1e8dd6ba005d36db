import type { Article } from '@vrelo/core';
import { clsx } from 'clsx';
import { useState } from 'react';
import { tinted } from '../ui/tone';
import { CATEGORY_ICONS } from './categoryIcons';

interface ThumbnailProps {
  article: Pick<Article, 'imageUrl' | 'category'>;
}

export function Thumbnail({ article: { imageUrl, category } }: ThumbnailProps) {
  const [brokenUrl, setBrokenUrl] = useState<string>();
  const Icon = CATEGORY_ICONS[category];
  return (
    <span
      className={clsx(
        'relative grid size-14 shrink-0 place-items-center overflow-hidden rounded-lg max-sm:hidden',
        tinted(category),
      )}
    >
      <Icon className="size-5" />
      {imageUrl && imageUrl !== brokenUrl && (
        <img
          alt=""
          loading="lazy"
          referrerPolicy="no-referrer"
          src={imageUrl}
          onError={() => setBrokenUrl(imageUrl)}
          className="absolute size-full object-cover"
        />
      )}
    </span>
  );
}
