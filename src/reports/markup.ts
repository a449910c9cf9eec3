/** HTML, SVG or KML whose interpolated text is already escaped. */
export class Markup {
  constructor(readonly source: string) {}
}

export type MarkupContent = Markup | string | number | false | null | undefined | MarkupContent[];

/** Everything outside the Char production of XML 1.0, lone surrogates included. */
const FORBIDDEN_CHARACTERS = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

function renderContent(content: MarkupContent): string {
  if (content instanceof Markup) return content.source;
  if (Array.isArray(content)) return content.map(renderContent).join('');
  if (typeof content === 'number') return String(content);
  if (!content) return '';
  return content
    .replace(FORBIDDEN_CHARACTERS, '')
    .replace(/[&<>"]/g, (character) => ENTITIES[character] ?? character);
}

/** A template tag that escapes every interpolated string. Attributes must use double quotes. */
export function markup(template: TemplateStringsArray, ...contents: MarkupContent[]): Markup {
  return new Markup(
    template.map((literal, index) => literal + renderContent(contents[index])).join(''),
  );
}
