import { createTestContext } from '../../../test/createTestContext';
import { createTestPatient } from '../../../test/factories';
import { findFilesContaining } from '../../../test/libraryChecks';
import { STANDARD_CONSENT_WORDING } from '../../models/clinic';
import { isPurposeAllowed } from '../../models/consent';
import { getClinicProfile, saveClinicProfile } from '../clinic';
import { emptyTrash } from '../trash/purge';
import { moveToTrash } from '../trash/trash';
import { getConsentScope, listConsents, recordConsent, withdrawConsent } from './consent';

const CONSENT = {
  scope: 'publication',
  date: '2027-01-04',
  signerName: 'Giulia Bellini',
  relationship: 'Parent',
  signature: [
    [
      { x: 10, y: 10 },
      { x: 90, y: 40 },
    ],
  ],
};

let context;
let patientId;

beforeEach(async () => {
  context = await createTestContext();
  patientId = await createTestPatient(context);
});

async function withdrawNewestConsent() {
  const [consent] = await listConsents(context, patientId);
  await withdrawConsent(context, consent);
}

it('puts the later of two consents on one date in force', async () => {
  await recordConsent(context, patientId, CONSENT);

  await recordConsent(context, patientId, { ...CONSENT, scope: 'care' });

  expect(await getConsentScope(context, patientId)).toBe('care');
});

it('does not revive an earlier consent after a withdrawal', async () => {
  await recordConsent(context, patientId, { ...CONSENT, scope: 'teaching' });
  await recordConsent(context, patientId, CONSENT);

  await withdrawNewestConsent();

  expect(await getConsentScope(context, patientId)).toBeNull();
});

it('keeps a withdrawn consent in the history', async () => {
  await recordConsent(context, patientId, CONSENT);

  await withdrawNewestConsent();

  expect(await listConsents(context, patientId)).toMatchObject([
    { ...CONSENT, withdrawnOn: '2027-01-11' },
  ]);
});

it.each([
  ['2027-01-10', null],
  ['2027-01-11', 'publication'],
])(
  'after a withdrawal on 2027-01-11, a consent dated %s gives the scope %s',
  async (date, expected) => {
    await recordConsent(context, patientId, CONSENT);
    await withdrawNewestConsent();

    await recordConsent(context, patientId, { ...CONSENT, date });

    expect(await getConsentScope(context, patientId)).toBe(expected);
  },
);

it('keeps the wording that was signed when the clinic changes it', async () => {
  await saveClinicProfile(context, { publication: 'First wording' });
  await recordConsent(context, patientId, CONSENT);

  await saveClinicProfile(context, { publication: 'Second wording' });

  expect(await listConsents(context, patientId)).toMatchObject([{ wording: 'First wording' }]);
});

it('uses the standard wording where the clinic leaves it blank', async () => {
  await saveClinicProfile(context, { clinicName: ' Harbour  Clinic ', care: '  ' });

  expect(await getClinicProfile(context)).toEqual({
    clinicName: 'Harbour Clinic',
    consentWording: STANDARD_CONSENT_WORDING,
  });
});

it.each([
  [{ signature: [] }, 'Sign in the box.'],
  [{ signerName: ' ' }, 'Enter the name of the person who signs.'],
  [{ date: '2027-01-13' }, 'Choose today or an earlier date.'],
])('refuses %j', async (changes, userMessage) => {
  await expect(recordConsent(context, patientId, { ...CONSENT, ...changes })).rejects.toMatchObject(
    { userMessage },
  );
});

it('erases the consents of a purged patient', async () => {
  await recordConsent(context, patientId, CONSENT);
  await moveToTrash(context, [{ type: 'patient', id: patientId }]);

  await emptyTrash(context);

  expect(findFilesContaining(context, CONSENT.signerName)).toEqual([]);
});

it.each([
  [null, ['care']],
  ['care', ['care']],
  ['teaching', ['care', 'teaching']],
  ['publication', ['care', 'teaching', 'publication']],
])('with the scope %s allows the purposes %j', (scope, expected) => {
  expect(
    ['care', 'teaching', 'publication'].filter((purpose) => isPurposeAllowed(scope, purpose)),
  ).toEqual(expected);
});
