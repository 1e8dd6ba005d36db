import type { Category } from '@vrelo/core';
import { clsx } from 'clsx';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { CATEGORY_ICONS } from '@/theme/categoryIcons';
import { PICTURE_FADE_MS } from '@/theme/tokens';

export const PICTURE_SHAPES = {
  thumbnail: 'size-[72px] min-[360px]:size-thumbnail',
  band: 'h-24 w-full',
  cover: 'aspect-cover w-full',
  hero: 'aspect-video w-full',
};

interface ArticlePictureProps {
  url: string | null;
  category: Category;
  shape: keyof typeof PICTURE_SHAPES;
}

/** The shape is its least size: in a card that is stretched, a wide picture takes the spare room. */
export function ArticlePicture({ url, category, shape }: ArticlePictureProps) {
  return (
    <View
      aria-hidden
      className={clsx(
        'overflow-hidden',
        `bg-${category}/tint`,
        shape === 'thumbnail' ? 'self-start rounded-picture' : 'grow',
      )}
    >
      <View className={PICTURE_SHAPES[shape]} />
      <RemoteImage
        url={url}
        transition={PICTURE_FADE_MS}
        fallback={
          <View className="absolute inset-0 items-center justify-center">
            <Icon
              name={CATEGORY_ICONS[category]}
              size={shape === 'thumbnail' ? 32 : 44}
              tone={category}
            />
          </View>
        }
      />
    </View>
  );
}
