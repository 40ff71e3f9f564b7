import { htmlEscape } from 'escape-goat';

/** HTML that is safe to send. */
export interface Markup {
  markup: string;
}

type Part = string | Markup | Markup[] | false | null | undefined;

function render(part: Part): string {
  if (!part) return '';
  if (typeof part === 'string') return htmlEscape(part);
  return Array.isArray(part) ? part.map(render).join('') : part.markup;
}

/** A template tag that escapes every string put into it, and nests. */
export function html(template: TemplateStringsArray, ...parts: Part[]): Markup {
  return { markup: String.raw({ raw: template }, ...parts.map(render)) };
}
