/**
 * The first user-perceived character, without Intl.Segmenter, which Hermes lacks: a flag, or a
 * code point with its combining marks, skin tone and zero-width-joined continuations.
 */
const FIRST_GRAPHEME =
  /^(?:[\u{1F1E6}-\u{1F1FF}]{2}|.(?:\p{M}|[\u{1F3FB}-\u{1F3FF}]|[\u{E0020}-\u{E007F}]|\u200D.)*)/u;
const LEADING_PUNCTUATION = /^\p{P}+/u;

function getFirstGrapheme(word: string): string {
  return FIRST_GRAPHEME.exec(word)?.[0] ?? '';
}

function hasLetterCase(grapheme: string): boolean {
  return grapheme.toUpperCase() !== grapheme.toLowerCase();
}

/**
 * Returns the first grapheme of the first and last word of `name`. Scripts without letter case
 * get one: two Arabic letters would join into a word, and Japanese has no initials.
 */
export function getInitials(name: string): string {
  const [first = '', ...others] = name
    .split(/\s+/)
    .map((word) => getFirstGrapheme(word.replace(LEADING_PUNCTUATION, '')))
    .filter(Boolean);
  const last = others.filter(hasLetterCase).pop() ?? '';
  return (hasLetterCase(first) ? first + last : first).toUpperCase();
}
