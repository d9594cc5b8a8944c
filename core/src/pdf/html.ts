import escapeHtml from 'escape-html';

/** Markup that `html` inserts unescaped. Construct it directly only from text that the code itself wrote. */
export class SafeHtml {
  readonly markup: string;

  constructor(markup: string) {
    this.markup = markup;
  }
}

export type HtmlValue =
  SafeHtml | string | number | false | null | undefined | readonly HtmlValue[];

function serializeValue(value: HtmlValue): string {
  if (value instanceof SafeHtml) {
    return value.markup;
  }
  if (typeof value === 'string' || typeof value === 'number') {
    return escapeHtml(String(value));
  }
  return value ? value.map(serializeValue).join('') : '';
}

/** A template tag that escapes strings, joins arrays and omits `null`, `undefined` and `false`. */
export function html(
  literals: TemplateStringsArray,
  ...values: HtmlValue[]
): SafeHtml {
  const parts = literals.map(
    (literal, index) => literal + serializeValue(values[index]),
  );
  return new SafeHtml(parts.join(''));
}
