import { z } from 'zod';

import { cleanText } from './text';

const MIN_DISTANCE_MILLIMETERS = 0.1;
const MAX_DISTANCE_MILLIMETERS = 3000;

const MILLIMETERS_PER_UNIT = new Map([
  ['', 1],
  ['mm', 1],
  ['مم', 1],
  ['мм', 1],
  ['cm', 10],
  ['سم', 10],
  ['см', 10],
  ['m', 1000],
  ['in', 25.4],
  ['inch', 25.4],
  ['inches', 25.4],
  ['"', 25.4],
  ['”', 25.4],
]);

type ParsedDistance = { millimeters: number } | { message: string };

/** Converts only what is known to be equivalent: NFKC on the whole text would read "5²" as 52. */
function convertToAscii(text: string): string {
  return (
    cleanText(text)
      .replace(/[\uff01-\uff5e㎜㎝]/g, (character) => character.normalize('NFKC'))
      // Arabic-Indic and Persian digits have their value in the last four bits.
      .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
      .replace(/[,٫،。、]/g, '.')
      .toLowerCase()
  );
}

function parseDistance(input: string): ParsedDistance {
  const text = convertToAscii(input);
  if (text === '') return { message: 'Enter the distance between the two points.' };
  if (/^[-−]/.test(text)) return { message: 'A distance cannot be negative.' };
  const [, spacedNumber, unit] = /^([\d. ]*\d[\d. ]*)(\D*)$/.exec(text) ?? [];
  if (spacedNumber === undefined || unit === undefined)
    return { message: 'Enter one number, such as 10 or 12.5.' };

  const unitSize = MILLIMETERS_PER_UNIT.get(unit.replace(/\.$/, ''));
  if (unitSize === undefined)
    return { message: `“${unit}” is not a known unit. Use mm, cm or in.` };

  const [integer = '', fraction = '', ...extraParts] = spacedNumber
    .split('.')
    .map((part) => part.trim());
  if (extraParts.length > 0)
    return { message: 'Use one decimal point or comma, and no thousands separator.' };
  if (!/^(\d*|\d{1,3}( \d{3})+)$/.test(integer) || fraction.includes(' ')) {
    return { message: 'There is a space inside the number. Remove it.' };
  }
  if (/^[1-9]\d{0,2}$/.test(integer) && fraction.length === 3) {
    return {
      message: `This could be a decimal or ${integer}${fraction}. Use at most two decimals, or no separator.`,
    };
  }

  const millimeters = Number(`${integer.replaceAll(' ', '')}.${fraction}`) * unitSize;
  if (millimeters < MIN_DISTANCE_MILLIMETERS)
    return { message: `The distance must be at least ${MIN_DISTANCE_MILLIMETERS} mm.` };
  if (millimeters > MAX_DISTANCE_MILLIMETERS)
    return { message: `The distance must be at most ${MAX_DISTANCE_MILLIMETERS} mm.` };
  return { millimeters };
}

/** Reads a typed distance as millimeters. A comma and a point are both decimal separators. */
export const distanceSchema = z.string().transform((input, context) => {
  const result = parseDistance(input);
  if ('millimeters' in result) return result.millimeters;
  context.addIssue({ code: 'custom', message: result.message });
  return z.NEVER;
});

/** Returns text that `distanceSchema` accepts. */
export function formatDistanceInput(millimeters: number): string {
  return String(Number(millimeters.toFixed(2)));
}
