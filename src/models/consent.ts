import { z } from 'zod';

import type { CalendarDate } from './dates';
import { createEntryDateSchema } from './fieldSchemas';
import type { Point, Size } from './geometry';
import type { Consent } from './records';
import { cleanText, countCharacters } from './text';

/** From narrowest to widest. Each scope includes those before it. */
export const CONSENT_SCOPES = ['care', 'teaching', 'publication'] as const;

export type ConsentScope = (typeof CONSENT_SCOPES)[number];

export const SCOPE_LABELS: Record<ConsentScope, string> = {
  care: 'Care only',
  teaching: 'Teaching',
  publication: 'Publication',
};

export const RELATIONSHIPS = ['Patient', 'Parent', 'Guardian', 'Representative'] as const;

/** The strokes of a drawn signature, in the coordinates of `SIGNATURE_SIZE`. */
export type Signature = Point[][];

export const SIGNATURE_SIZE: Size = { width: 600, height: 240 };

const MAX_SIGNATURE_POINT_COUNT = 5000;

/** Returns SVG path data. A stroke of one point is drawn as a dot. */
export function getSignaturePath(signature: Signature): string {
  'worklet';
  return signature
    .map((stroke) => `M${stroke.map(({ x, y }) => `${x} ${y}`).join('L')}h0`)
    .join('');
}

type ConsentDates = Pick<Consent, 'date' | 'withdrawnOn'>;

/**
 * Returns the consent in force: the newest of `history`, unless it was withdrawn or was signed
 * before another was. A withdrawal never revives an earlier consent.
 */
export function findCurrentConsent<Entry extends ConsentDates>(history: Entry[]): Entry | null {
  const [newest] = history;
  if (!newest || newest.withdrawnOn !== null) return null;
  return history.some(({ withdrawnOn }) => withdrawnOn !== null && withdrawnOn > newest.date)
    ? null
    : newest;
}

/** An export for care needs no recorded consent. */
export function isPurposeAllowed(scope: ConsentScope | null, purpose: ConsentScope): boolean {
  return CONSENT_SCOPES.indexOf(purpose) <= CONSENT_SCOPES.indexOf(scope ?? 'care');
}

export type ConsentInput = Pick<
  Consent,
  'scope' | 'date' | 'signerName' | 'relationship' | 'signature'
>;

export function createConsentSchema(today: CalendarDate): z.ZodType<ConsentInput, ConsentInput> {
  return z.object({
    scope: z.enum(CONSENT_SCOPES),
    date: createEntryDateSchema(today),
    signerName: z
      .string()
      .overwrite(cleanText)
      .min(1, 'Enter the name of the person who signs.')
      .refine((name) => countCharacters(name) <= 80, 'Use at most 80 characters.'),
    relationship: z.enum(RELATIONSHIPS),
    signature: z
      .array(z.array(z.object({ x: z.number(), y: z.number() })).min(1))
      .refine((strokes) => strokes.flat().length > 1, 'Sign in the box.')
      .refine(
        (strokes) => strokes.flat().length <= MAX_SIGNATURE_POINT_COUNT,
        'This signature is too long. Clear it and sign again.',
      ),
  });
}
