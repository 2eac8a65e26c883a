import escapeHtml from 'escape-html';

/** HTML or SVG that is safe to put in a page as it is. */
export type Markup = { readonly source: string };

type Part = Markup | string | number | false | null | undefined | Part[];

function sourceOf(part: Part): string {
  if (Array.isArray(part)) return part.map(sourceOf).join('');
  if (part === false || part == null) return '';
  return typeof part === 'object' ? part.source : escapeHtml(String(part));
}

/** A template in which every text is escaped, so that none can be forgotten. */
export function markup(fixed: TemplateStringsArray, ...parts: Part[]): Markup {
  return {
    source: fixed.map((text, index) => text + sourceOf(parts[index])).join(''),
  };
}
