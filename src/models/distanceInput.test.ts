import { distanceSchema, formatDistanceInput } from './distanceInput';

it.each([
  ['12.5', 12.5],
  ['12,5', 12.5],
  [' 12 , 5 ', 12.5],
  [',5', 0.5],
  ['12.', 12],
  ['0,125', 0.125],
  ['1\u202f000', 1000],
  ['12,5mm', 12.5],
  ['12.5 MM.', 12.5],
  ['1,25 cm', 12.5],
  ['2 in', 50.8],
  ['1"', 25.4],
  ['١٢٫٥', 12.5],
  ['\u200f١٢٫٥ مم', 12.5],
  ['۱۲٫۵', 12.5],
  ['１２．５', 12.5],
  ['１２，５　㎜', 12.5],
])('reads %j as %d mm', (text, expected) => {
  expect(distanceSchema.parse(text)).toBeCloseTo(expected, 9);
});

it.each([
  ['  ', 'Enter the distance'],
  ['-5', 'negative'],
  ['0', 'at least 0.1 mm'],
  ['4 m', 'at most 3000 mm'],
  ['1,250', 'a decimal or 1250'],
  ['1.250', 'a decimal or 1250'],
  ['1,250.5', 'one decimal point or comma'],
  ['12 5', 'space inside'],
  ['1.2 5', 'space inside'],
  ['5 ft', '“ft” is not a known unit'],
  ['5²', 'not a known unit'],
  ['1 constructor', 'not a known unit'],
  ['ten', 'one number'],
  ['.', 'one number'],
  ['1e3', 'one number'],
  ['1/2', 'one number'],
  ['10-20', 'one number'],
])('refuses %j and names the cause', (text, expected) => {
  expect(distanceSchema.safeParse(text).error?.issues[0]?.message).toContain(expected);
});

it('accepts the text that it offers for a saved distance', () => {
  expect(distanceSchema.parse(formatDistanceInput(3.175))).toBeCloseTo(3.175, 1);
});
