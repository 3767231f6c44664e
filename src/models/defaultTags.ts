import type { TagKind } from './tags';

function listBothSides(...sites: string[]): string[] {
  return sites.flatMap((site) => [`Left ${site}`, `Right ${site}`]);
}

/** The id of a default derives from its name here, so a released name never changes. */
export const DEFAULT_TAG_NAMES: Record<TagKind, string[]> = {
  location: [
    ...['Face', 'Scalp', 'Forehead', 'Nose', 'Lips', 'Chin'],
    ...listBothSides('eyelid', 'cheek', 'ear'),
    ...['Neck', 'Chest'],
    ...listBothSides('breast'),
    ...['Abdomen', 'Upper back', 'Lower back', 'Sacrum', 'Buttocks', 'Groin'],
    ...listBothSides('shoulder', 'armpit', 'upper arm', 'elbow', 'forearm', 'hand'),
    ...listBothSides('hip', 'thigh', 'knee', 'lower leg', 'ankle', 'heel', 'foot'),
    'Whole body',
  ],
  procedure: [
    'Consultation',
    'Skin check',
    'Mole monitoring',
    'Biopsy',
    'Excision',
    'Mohs surgery',
    'Cryotherapy',
    'Acne treatment',
    'Wound assessment',
    'Debridement',
    'Dressing change',
    'Skin graft',
    'Scar revision',
    'Botulinum toxin',
    'Dermal filler',
    'Laser treatment',
    'Chemical peel',
    'Rhinoplasty',
    'Blepharoplasty',
    'Breast surgery',
    'Body contouring',
  ],
};
