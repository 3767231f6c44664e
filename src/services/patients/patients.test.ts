import { createTestContext } from '../../../test/createTestContext';
import { getLocalDate, MILLISECONDS_PER_DAY } from '../../models/dates';
import { createPatient, getPatient, updatePatient } from './patients';

it('trims text and stores blank fields as null', async () => {
  const context = await createTestContext();

  const id = await createPatient(context, {
    displayName: ' Ana   Ruiz ',
    recordNo: '  ',
    notes: ' Line 1\nLine 2 ',
  });

  expect(await getPatient(context, id)).toMatchObject({
    displayName: 'Ana Ruiz',
    dob: null,
    recordNo: null,
    notes: 'Line 1\nLine 2',
  });
});

it('accepts every field at its maximum length, counting an emoji once', async () => {
  const context = await createTestContext();
  const fields = {
    displayName: '😀'.repeat(80),
    recordNo: '𠮷'.repeat(40),
    notes: 'م'.repeat(1000),
  };

  expect(await getPatient(context, await createPatient(context, fields))).toMatchObject(fields);
});

it.each([
  ['Enter a name or code.', { displayName: ' ' }],
  ['Use at most 80 characters.', { displayName: 'a'.repeat(81) }],
  ['Use at most 40 characters.', { recordNo: '1'.repeat(41) }],
  ['Use at most 1,000 characters.', { notes: 'a'.repeat(1001) }],
  ['Choose a date.', { dob: '1981-02-29' }],
  ['Choose today or an earlier date.', { dob: '2999-01-01' }],
])('refuses invalid input with %j', async (userMessage, fields) => {
  const context = await createTestContext();

  await expect(createPatient(context, { displayName: 'Ana', ...fields })).rejects.toMatchObject({
    userMessage,
  });
});

it('keeps a saved birth date that is now in the future', async () => {
  const context = await createTestContext();
  const { clock } = context.platform;
  const dob = getLocalDate(clock.getTime());
  const id = await createPatient(context, { displayName: 'Newborn', dob });
  clock.setTime(clock.getTime() - 2 * MILLISECONDS_PER_DAY);

  await updatePatient(context, id, { displayName: 'Ana', dob });

  expect(await getPatient(context, id)).toMatchObject({ displayName: 'Ana', dob });
});

it('refuses to update a patient who does not exist', async () => {
  const context = await createTestContext();

  await expect(updatePatient(context, 'unknown', { displayName: 'Ana' })).rejects.toMatchObject({
    code: 'not-found',
  });
});
