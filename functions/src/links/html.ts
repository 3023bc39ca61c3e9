import escapeHtml from 'escape-html';

export interface Html {
  markup: string;
}

/** A template tag that escapes every interpolated string. Nested `Html` is inserted unchanged. */
export function html(literals: TemplateStringsArray, ...values: (string | Html | Html[])[]): Html {
  return { markup: String.raw({ raw: literals }, ...values.map(toMarkup)) };
}

function toMarkup(value: string | Html | Html[]): string {
  if (Array.isArray(value)) return value.map(toMarkup).join('');
  return typeof value === 'string' ? escapeHtml(value) : value.markup;
}
