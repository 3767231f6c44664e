import { getInitials } from './getInitials';

it.each([
  ['the first and last word', 'chiara de bellini', 'CB'],
  ['no digit after a letter', 'Case 0417', 'C'],
  ['no leading punctuation', '"Bo" (Reyes)', 'BR'],
  ['a letter with its combining accent', 'E\u0301lodie', 'E\u0301'],
  ['one Arabic letter', 'محمد عبد الله', 'م'],
  ['one Japanese character outside the BMP', '𠮷田 花子', '𠮷'],
  ['a whole joined emoji', '👩🏽‍⚕️ Test', '👩🏽‍⚕️'],
  ['a whole flag', '🇯🇵🇮🇹', '🇯🇵'],
  ['nothing for a blank name', '  ', ''],
])('takes %s', (_description, name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
