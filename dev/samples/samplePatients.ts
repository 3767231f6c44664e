import type { SampleSubject } from './photoCatalog';

export interface SampleTreatment {
  subject: SampleSubject;
  /** The names of a default location and a default procedure. */
  location: string;
  procedure: string;
  /** Oldest first: one for each visit of `subject` in the photo catalog. */
  visits: readonly { daysAgo: number; note: string }[];
}

export interface SamplePatient {
  displayName: string;
  dob?: string;
  recordNo?: string;
  notes?: string;
  treatment?: SampleTreatment;
}

/** Fictional patients, with 32 photos between them. */
export const SAMPLE_PATIENTS = [
  {
    displayName: 'Chiara Bellini',
    dob: '1980-03-01',
    recordNo: '20-4471',
    treatment: {
      subject: 'forearmExcision',
      location: 'Left forearm',
      procedure: 'Excision',
      visits: [
        { daysAgo: 84, note: 'Seven interrupted sutures.' },
        { daysAgo: 70, note: 'Sutures removed.' },
        { daysAgo: 0, note: 'Flat and pale, no tenderness.' },
      ],
    },
  },
  {
    displayName: 'Amara Okafor',
    dob: '1991-07-19',
    recordNo: '20-3918',
    notes: 'History of keloid scarring.',
    treatment: {
      subject: 'shoulderScar',
      location: 'Right shoulder',
      procedure: 'Scar revision',
      visits: [
        { daysAgo: 120, note: 'Raised and itchy.' },
        { daysAgo: 60, note: 'Softer after the first injection.' },
        { daysAgo: 0, note: 'Continue silicone sheets.' },
      ],
    },
  },
  {
    displayName: 'Anders Lindqvist',
    dob: '1967-11-23',
    recordNo: '19-0256',
    treatment: {
      subject: 'backMole',
      location: 'Upper back',
      procedure: 'Mole monitoring',
      visits: [
        { daysAgo: 189, note: 'Baseline.' },
        { daysAgo: 7, note: 'Six-month review.' },
      ],
    },
  },
  { displayName: 'Case 0417' },
  {
    displayName: 'Daniel Reyes',
    dob: '1975-05-08',
    recordNo: '21-1187',
    treatment: {
      subject: 'armMole',
      location: 'Right upper arm',
      procedure: 'Mole monitoring',
      visits: [
        { daysAgo: 115, note: 'Noticed by the patient in the summer.' },
        { daysAgo: 24, note: 'Three-month review.' },
      ],
    },
  },
  {
    displayName: 'Hana Sato',
    dob: '1984-09-14',
    recordNo: '22-0634',
    treatment: {
      subject: 'cheekPigment',
      location: 'Left cheek',
      procedure: 'Laser treatment',
      visits: [
        { daysAgo: 117, note: 'Before the first session.' },
        { daysAgo: 75, note: 'Second session.' },
        { daysAgo: 33, note: 'Much lighter. Daily sunscreen advised.' },
      ],
    },
  },
  {
    displayName: 'José Álvarez',
    dob: '1949-02-27',
    recordNo: '18-7702',
    notes: 'Type 2 diabetes. Compression bandage changed weekly.',
    treatment: {
      subject: 'legWound',
      location: 'Left lower leg',
      procedure: 'Wound assessment',
      visits: [
        { daysAgo: 45, note: 'Moderate exudate.' },
        { daysAgo: 24, note: 'Granulating well.' },
        { daysAgo: 3, note: 'Edges closing.' },
      ],
    },
  },
  {
    displayName: 'Marta Nowak',
    dob: '1998-12-05',
    recordNo: '23-2049',
    treatment: {
      subject: 'calfMole',
      location: 'Right lower leg',
      procedure: 'Skin check',
      visits: [{ daysAgo: 40, note: 'Review in a year.' }],
    },
  },
  {
    displayName: 'Mehdi Rahimi',
    dob: '1958-06-30',
    recordNo: '17-5530',
    treatment: {
      subject: 'handPigment',
      location: 'Right hand',
      procedure: 'Cryotherapy',
      visits: [
        { daysAgo: 101, note: 'One freeze cycle.' },
        { daysAgo: 45, note: 'Fading evenly.' },
      ],
    },
  },
  {
    displayName: 'Priya Nair',
    dob: '1988-04-11',
    recordNo: '22-4815',
    treatment: {
      subject: 'kneeScar',
      location: 'Left knee',
      procedure: 'Scar revision',
      visits: [
        { daysAgo: 150, note: 'Six weeks after surgery.' },
        { daysAgo: 12, note: 'Full range of movement.' },
      ],
    },
  },
  {
    displayName: 'Sofia Marchetti',
    dob: '1979-10-02',
    recordNo: '23-0871',
    treatment: {
      subject: 'face',
      location: 'Face',
      procedure: 'Dermal filler',
      visits: [{ daysAgo: 28, note: 'Before treatment.' }],
    },
  },
] as const satisfies SamplePatient[];

export type SamplePatientName = (typeof SAMPLE_PATIENTS)[number]['displayName'];
