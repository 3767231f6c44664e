import { cleanText, countCharacters, formatByteCount, normalizeText } from './text';

it.each([
  ['José', 'jose'],
  ['Jose\u0301', 'JOSÉ'],
  ['  Left \u00a0 forearm ', 'left forearm'],
  ['O’Brien', "o'brien"],
  ['Søren Łukasz Weiß', 'soren lukasz weiss'],
  ['مُحَمَّد', 'محمد'],
  ['ﾔﾏﾀﾞ', 'ヤマダ'],
  ['\u202a20-4471\u202c', '20-4471'],
])('normalizes %s and %s to the same key', (left, right) => {
  expect(normalizeText(left)).toBe(normalizeText(right));
});

it('keeps voiced and unvoiced kana apart', () => {
  expect(normalizeText('ヤマダ')).not.toBe(normalizeText('ヤマタ'));
});

it('keeps the joiner inside an emoji', () => {
  expect(cleanText('👩‍⚕️')).toBe('👩‍⚕️');
});

it('counts a supplementary character once', () => {
  expect(countCharacters('𠮷田🙂')).toBe(3);
});

it.each([
  [400, '1 KB'],
  [2_900_000, '2.9 MB'],
  [5_000_000_000, '5.0 GB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected);
});
