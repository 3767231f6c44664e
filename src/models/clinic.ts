import { z } from 'zod';

import type { ConsentScope } from './consent';
import { createOptionalTextSchema } from './fieldSchemas';
import { cleanText } from './text';

export interface ClinicProfile {
  clinicName: string | null;
  consentWording: Record<ConsentScope, string>;
}

export const STANDARD_CONSENT_WORDING: Record<ConsentScope, string> = {
  care: 'I agree that photos and videos may be taken and kept in my medical record, and seen by the people who provide my care. I can withdraw this consent at any time, and my care will not be affected.',
  teaching:
    'I agree that photos and videos may be kept in my medical record and shown, without my name, to teach health professionals. I may still be recognizable. I can withdraw this consent at any time, and my care will not be affected.',
  publication:
    'I agree that photos and videos may be kept in my medical record, used for teaching, and published without my name in journals, books or online. I may still be recognizable. I can withdraw this consent at any time, but what is already published cannot be taken back.',
};

const wordingSchema = createOptionalTextSchema(4000, (text) => text.trim());

/** Blank wording selects the standard text. */
export const clinicProfileSchema = z.object({
  clinicName: createOptionalTextSchema(80, cleanText),
  care: wordingSchema,
  teaching: wordingSchema,
  publication: wordingSchema,
});

export type ClinicProfileInput = z.input<typeof clinicProfileSchema>;
