import type { Category } from '@vrelo/core';
import { clsx } from 'clsx';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { CATEGORY_ICONS } from '@/theme/categoryIcons';
import { PICTURE_FADE_MS } from '@/theme/tokens';

export const PICTURE_SHAPES = {
  placeholder: { frame: 'size-7 rounded-[8px]', iconSize: 16 },
  thumbnail: { frame: 'h-[57px] w-[76px] rounded-thumbnail', iconSize: 24 },
  band: { frame: 'h-24 w-full', iconSize: 44 },
  hero: { frame: 'aspect-video w-full', iconSize: 44 },
  fill: { frame: 'absolute inset-0', iconSize: 44 },
};

interface ArticlePictureProps {
  url: string | null;
  category: Category;
  shape: keyof typeof PICTURE_SHAPES;
}

/** The picture, or the category's icon on its tint when there is none or it cannot be loaded. */
export function ArticlePicture({ url, category, shape }: ArticlePictureProps) {
  const { frame, iconSize } = PICTURE_SHAPES[shape];
  const icon = <Icon name={CATEGORY_ICONS[category]} size={iconSize} tone={category} />;
  return (
    <View
      aria-hidden
      className={clsx('items-center justify-center overflow-hidden', `bg-${category}/tint`, frame)}
    >
      {url === null ? (
        icon
      ) : (
        // iOS shrinks a picture to fit its frame, not to cover it, which would blur a tall hero.
        <RemoteImage
          url={url}
          transition={PICTURE_FADE_MS}
          enforceEarlyResizing={shape !== 'hero'}
          fallback={icon}
        />
      )}
    </View>
  );
}
