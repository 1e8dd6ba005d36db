import { toLatin } from '@vrelo/core';
import { clsx } from 'clsx';
import {
  Children,
  cloneElement,
  isValidElement,
  type ComponentPropsWithRef,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {
  Platform,
  ScrollView,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import { useHasLargeText } from '@/hooks/theme';
import { usePreferences } from '@/store/preferences';
import type { ColourRole } from '@/theme/tokens';

/** DM Sans and Syne have no Cyrillic, which takes the system's sans at the same weight. */
const FACES = {
  regular: { latin: 'font-sans', cyrillic: 'font-normal' },
  semibold: { latin: 'font-sans-semibold', cyrillic: 'font-semibold' },
  bold: { latin: 'font-sans-bold', cyrillic: 'font-bold' },
  display: { latin: 'font-display', cyrillic: 'font-bold' },
};

const VARIANTS = {
  display: { size: 'text-display tracking-[-0.7px]', face: 'display' },
  title: { size: 'text-title tracking-[-0.5px]', face: 'display' },
  heading: { size: 'text-heading tracking-[-0.3px]', face: 'display' },
  section: { size: 'text-section tracking-[-0.2px]', face: 'display' },
  compactTitle: { size: 'text-headline tracking-[-0.5px]', face: 'display' },
  lead: { size: 'text-lead', face: 'bold' },
  headline: { size: 'text-headline', face: 'bold' },
  compactHeadline: { size: 'text-compact tracking-[-0.3px]', face: 'bold' },
  body: { size: 'text-body', face: 'regular' },
  detail: { size: 'text-detail', face: 'regular' },
  caption: { size: 'text-caption', face: 'regular' },
  overline: { size: 'text-caption tracking-[0.5px]', face: 'bold' },
} as const;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  weight?: 'regular' | 'semibold' | 'bold';
  tone?: ColourRole;
}

export function hasCyrillic(content: unknown): boolean {
  if (typeof content === 'string') return /[\u0400-\u04FF]/.test(content);
  if (Array.isArray(content)) return content.some(hasCyrillic);
  return isValidElement<PropsWithChildren>(content) && hasCyrillic(content.props.children);
}

function mapStrings(content: ReactNode, change: (text: string) => string): ReactNode {
  return Children.map(content, (part) => {
    if (typeof part === 'string') return change(part);
    if (!isValidElement<PropsWithChildren>(part)) return part;
    return cloneElement(part, undefined, mapStrings(part.props.children, change));
  });
}

/** "BiH" is never upper-cased, so a style cannot do this. */
const inCapitals = (text: string) => text.toUpperCase().replace(/\bBIH\b/g, 'BiH');

/** All text passes through here, so this is where Cyrillic becomes Latin for a reader who asks. */
export function Text({
  variant = 'body',
  weight,
  tone = 'ink',
  className,
  children,
  ...props
}: TextProps) {
  const { size, face } = VARIANTS[variant];
  const isCyrillic = hasCyrillic(children);
  const needsLatin = usePreferences(({ isLatinOnly }) => isLatinOnly && isCyrillic);
  const content = needsLatin ? mapStrings(children, toLatin) : children;
  const font = FACES[weight ?? face][isCyrillic && hasCyrillic(content) ? 'cyrillic' : 'latin'];
  // Without `min-w-0`, a browser lets a long word run out of its row.
  return (
    <NativeText
      className={clsx('min-w-0', size, font, `text-${tone}`, className)}
      // React Native reads `aria-live` on a view, but not on text.
      accessibilityLiveRegion={props['aria-live'] === 'polite' ? 'polite' : undefined}
      {...props}
    >
      {variant === 'overline' ? mapStrings(content, inCapitals) : content}
    </NativeText>
  );
}

/** For text that may hold no control. When it is large, a keyboard needs a stop to scroll it by. */
export function TextScroller(props: ComponentPropsWithRef<typeof ScrollView>) {
  const isTabStop = useHasLargeText() && Platform.OS === 'web';
  return <ScrollView tabIndex={isTabStop ? 0 : undefined} {...props} />;
}
