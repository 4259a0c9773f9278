import escapeHtml from 'escape-html';

/** Markup that is safe to insert into a document as it is. */
export interface Html {
  readonly markup: string;
}

type Fragment = Html | string | false | null | undefined;

/** A template tag that escapes every interpolated string. Attribute values must be quoted. */
export function html(literals: TemplateStringsArray, ...values: (Fragment | Fragment[])[]): Html {
  const fragments = values.map((value) => [value].flat().map(renderFragment).join(''));
  return { markup: String.raw({ raw: literals }, ...fragments) };
}

function renderFragment(fragment: Fragment): string {
  if (!fragment) return '';
  return typeof fragment === 'string' ? escapeHtml(fragment) : fragment.markup;
}
