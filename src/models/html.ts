const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** Markup that is safe to insert as it is. */
export interface Html {
  markup: string;
}

type HtmlValue = Html | string | number | false | null | undefined | HtmlValue[];

function serializeValue(value: HtmlValue): string {
  if (value === false || value === null || value === undefined) return '';
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  if (typeof value === 'object') return value.markup;
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
}

/** A template tag that escapes every value except `Html`. False, null and undefined print nothing. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return {
    markup: literals.map((literal, index) => literal + serializeValue(values[index])).join(''),
  };
}
