/** Markup in which all text is escaped. Only the `html` tag creates it. */
class Html {
  constructor(private readonly markup: string) {}

  toString(): string {
    return this.markup;
  }
}

export type { Html };

/** Null and false render nothing. */
export type HtmlValue = Html | string | number | null | false | readonly HtmlValue[];

function serializeValue(value: HtmlValue): string {
  if (value === null || value === false) return '';
  if (value instanceof Html) return value.toString();
  if (typeof value === 'object') return value.map(serializeValue).join('');
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Escapes each interpolated value for element content or a quoted attribute, unless it is Html. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(
    literals.map((literal, index) => literal + serializeValue(values[index] ?? null)).join(''),
  );
}
