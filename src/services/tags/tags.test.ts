import { createTestContext } from '../../../test/createTestContext';
import { createTestPhoto, LEFT_FOREARM_ID } from '../../../test/factories';
import { insertRecord } from '../../db/records';
import { getDefaultTagId } from '../../models/derivedIds';
import { findTagById } from '../../models/tags';
import { moveTag, renameTag, setTagArchived } from './editTags';
import { addTag, listPatientTags, listTags } from './tags';

const getLocationId = (name) => getDefaultTagId('location', name);

async function listLocationNames(context) {
  return (await listTags(context, 'location')).map((tag) => tag.name);
}

it('starts with the default locations and procedures', async () => {
  const context = await createTestContext();

  expect(await listTags(context, 'location')).toHaveLength(49);
  expect(await listTags(context, 'procedure')).toHaveLength(21);
});

it('returns the existing tag for a name in another case or spacing', async () => {
  const context = await createTestContext();

  expect(await addTag(context, 'location', '  left  FÖREARM ')).toBe(LEFT_FOREARM_ID);
});

it('unarchives a tag whose name is added again', async () => {
  const context = await createTestContext();
  await setTagArchived(context, 'location', LEFT_FOREARM_ID, true);

  await addTag(context, 'location', 'Left forearm');

  expect(findTagById(await listTags(context, 'location'), LEFT_FOREARM_ID).archived).toBe(false);
});

it.each([
  ['location', 40],
  ['procedure', 60],
])('limits a %s name to %d characters', async (kind, maxLength) => {
  const context = await createTestContext();
  await addTag(context, kind, '🙂'.repeat(maxLength));

  await expect(addTag(context, kind, 'a'.repeat(maxLength + 1))).rejects.toMatchObject({
    userMessage: `Use at most ${maxLength} characters.`,
  });
});

it('refuses to rename a tag to the name of another', async () => {
  const context = await createTestContext();

  await expect(renameTag(context, 'location', LEFT_FOREARM_ID, 'SCALP')).rejects.toMatchObject({
    code: 'duplicate-name',
  });
});

it('renames rows with one normalized name as one tag', async () => {
  const context = await createTestContext();
  await context.database.runTransaction((transaction) =>
    insertRecord(transaction, 'location', { id: 'pulled', name: 'left forearm', sortOrder: 99 }),
  );

  await renameTag(context, 'location', 'pulled', 'Left volar forearm');

  expect(findTagById(await listTags(context, 'location'), 'pulled')).toMatchObject({
    name: 'Left volar forearm',
    ids: [LEFT_FOREARM_ID, 'pulled'],
  });
});

it.each([
  ['Face', 'Scalp', ['Scalp', 'Face', 'Forehead']],
  ['Nose', 'Face', ['Nose', 'Face', 'Scalp']],
])('moves %s to the position of %s', async (name, targetName, expected) => {
  const context = await createTestContext();

  await moveTag(context, 'location', getLocationId(name), getLocationId(targetName));

  expect((await listLocationNames(context)).slice(0, 3)).toEqual(expected);
});

it('lists a patient’s tags with the most recent first', async () => {
  const context = await createTestContext();
  const { patientId } = await createTestPhoto(context);
  context.platform.clock.advanceTime(1000);
  await createTestPhoto(context, { patientId, locationId: getLocationId('Scalp') });

  const tags = await listPatientTags(context, 'location', patientId);

  expect(tags.map((tag) => tag.name)).toEqual(['Scalp', 'Left forearm']);
});
