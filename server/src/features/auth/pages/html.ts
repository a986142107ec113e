/** Markup that is safe to send. Only `html` makes it. */
class Html {
  constructor(readonly text: string) {}
}
export type { Html };

type Part = Html | string | number | false | undefined | Part[];

const entities: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

function print(part: Part): string {
  if (part instanceof Html) return part.text;
  if (Array.isArray(part)) return part.map(print).join('');
  if (part === false || part === undefined) return '';
  return String(part).replace(/[&<>"']/g, (character) => entities[character] ?? character);
}

/** A template in which every value stays text. */
export const html = (markup: TemplateStringsArray, ...parts: Part[]) =>
  new Html(String.raw({ raw: markup }, ...parts.map(print)));
