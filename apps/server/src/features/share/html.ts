import escapeHtml from 'escape-html';

/** Markup of ours. Any other value that goes into a page is escaped. */
export class Markup {
  readonly text: string;

  constructor(text: string) {
    this.text = text;
  }
}

type Part = Markup | Markup[] | string | number | false | null | undefined;

function render(part: Part): string {
  if (part instanceof Markup) return part.text;
  if (Array.isArray(part)) return part.map(render).join('');
  return part === false || part === null || part === undefined ? '' : escapeHtml(String(part));
}

export function html(markup: TemplateStringsArray, ...parts: Part[]): Markup {
  return new Markup(String.raw({ raw: markup }, ...parts.map(render)));
}
