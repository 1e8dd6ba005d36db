import type { Highlight } from '@vrelo/core';
import type { ReactNode } from 'react';
import { Text } from 'react-native';

/** Children for a `Text`, whose face the marks inherit. The highlights are in order, and apart. */
export function highlighted(text: string, highlights: readonly Highlight[] = []): ReactNode {
  if (highlights.length === 0) return text;
  const marked = highlights.flatMap(({ start, end }, index) => [
    <Text key={start} testID="highlight" className="bg-highlight text-ink web:rounded">
      {text.slice(start, end)}
    </Text>,
    text.slice(end, highlights[index + 1]?.start),
  ]);
  return [text.slice(0, highlights[0]?.start), ...marked];
}
