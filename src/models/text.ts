/** Latin, Greek and Cyrillic accents, and Arabic and Hebrew vowel marks. Kana voicing is kept. */
const DIACRITICS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f\u0670]/g;

/** Zero-width and bidirectional control characters, which pasted text often carries. */
const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;

/** Characters that Unicode does not decompose but that users type as their plain equivalents. */
const PLAIN_EQUIVALENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  '’': "'",
  '‘': "'",
  '–': '-',
  '‐': '-',
};
const PLAIN_EQUIVALENT_PATTERN = new RegExp(`[${Object.keys(PLAIN_EQUIVALENTS).join('')}]`, 'g');

/** Returns single-line text as it is stored: composed, trimmed and with single spaces. */
export function cleanText(text: string): string {
  return text.normalize('NFC').replace(INVISIBLE_CHARACTERS, '').replace(/\s+/g, ' ').trim();
}

/** Returns the key under which names are compared: no case, accents or extra spaces. */
export function normalizeText(text: string): string {
  return cleanText(text)
    .normalize('NFKD')
    .replace(DIACRITICS, '')
    .toLowerCase()
    .replace(PLAIN_EQUIVALENT_PATTERN, (character) => PLAIN_EQUIVALENTS[character] ?? character)
    .normalize('NFC');
}

/** Counts code points, so an emoji or a rare kanji is one character rather than two. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Returns, for example, "1 visit" or "1,200 visits". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}

/** Uses decimal units, as the system's storage screens do. */
export function formatByteCount(byteCount: number): string {
  if (byteCount >= 1e9) return `${(byteCount / 1e9).toFixed(1)} GB`;
  if (byteCount >= 1e6) return `${(byteCount / 1e6).toFixed(1)} MB`;
  return `${Math.ceil(byteCount / 1e3)} KB`;
}

/** Rounds down, so that 100% is never shown before the end. */
export function formatPercent(progress: number): string {
  return `${Math.min(Math.floor(progress * 100), 99)}%`;
}
