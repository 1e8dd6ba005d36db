import { escape } from 'es-toolkit';

/** Markup that `html` made, and that is therefore safe to put inside more of it. */
export interface Html {
  readonly markup: string;
}

type Part = string | number | Html | Html[];

function markupOf(part: Part): string {
  if (Array.isArray(part)) return part.map(markupOf).join('');
  return typeof part === 'object' ? part.markup : escape(String(part));
}

/** A template in which every string stays text, in an element or in a quoted attribute. */
export function html(template: TemplateStringsArray, ...parts: Part[]): Html {
  const unindented = template.map((piece) => piece.replace(/\n\s+/g, '\n'));
  return { markup: String.raw({ raw: unindented }, ...parts.map(markupOf)) };
}
