import type { Category } from '@vrelo/core';
import { clsx } from 'clsx';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { CATEGORY_ICONS } from '@/theme/categoryIcons';
import { PICTURE_FADE_MS } from '@/theme/tokens';

export const PICTURE_SHAPES = {
  thumbnail: 'size-[72px] rounded-picture min-[360px]:size-thumbnail',
  band: 'min-h-24 w-full grow',
  cover: 'aspect-cover w-full',
  hero: 'aspect-video w-full',
};

interface StoryPictureProps {
  url: string | null;
  category: Category;
  shape: keyof typeof PICTURE_SHAPES;
}

export function StoryPicture({ url, category, shape }: StoryPictureProps) {
  return (
    <View
      aria-hidden
      className={clsx(
        'items-center justify-center overflow-hidden',
        `bg-${category}/tint`,
        PICTURE_SHAPES[shape],
      )}
    >
      <RemoteImage
        url={url}
        transition={PICTURE_FADE_MS}
        fallback={
          <Icon
            name={CATEGORY_ICONS[category]}
            size={shape === 'thumbnail' ? 32 : 44}
            tone={category}
          />
        }
      />
    </View>
  );
}
