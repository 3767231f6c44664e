import { eq } from 'drizzle-orm';

import { createTestContext } from '../../../test/createTestContext';
import { createTestPatient, createTestPhoto, createTestPhotos } from '../../../test/factories';
import { purgeRecords } from '../../db/records';
import { visits } from '../../db/schema/library';
import { createVisit, getTimeline, getTimelineHead, updateVisit } from './visits';

it('refuses a visit in the future', async () => {
  const context = await createTestContext();
  const patientId = await createTestPatient(context);

  await expect(createVisit(context, patientId, { date: '2999-01-01' })).rejects.toMatchObject({
    code: 'invalid-input',
  });
});

it('refuses a visit for a patient who does not exist', async () => {
  const context = await createTestContext();

  await expect(createVisit(context, 'unknown', { date: '2020-01-01' })).rejects.toMatchObject({
    code: 'not-found',
  });
});

it('reorders the timeline when the date of a visit changes', async () => {
  const context = await createTestContext();
  const patientId = await createTestPatient(context);
  const visitId = await createVisit(context, patientId, { date: '2020-01-01' });
  await createVisit(context, patientId, { date: '2021-01-01' });

  await updateVisit(context, visitId, { date: '2022-01-01', note: 'Corrected' });

  expect(await getTimeline(context, patientId)).toMatchObject([
    { date: '2022-01-01', note: 'Corrected' },
    { date: '2021-01-01' },
  ]);
});

it('files the items of a purged visit under a recovered visit', async () => {
  const context = await createTestContext();
  const { id, patientId, visitId } = await createTestPhoto(context);

  await context.database.runTransaction((transaction) =>
    purgeRecords(transaction, 'visit', eq(visits.id, visitId)),
  );

  expect(await getTimeline(context, patientId)).toMatchObject([
    { isRecovered: true, items: [{ id }] },
  ]);
});

it('limits the head of a long timeline to 40 items, and still returns the first visit', async () => {
  const context = await createTestContext();
  const patientId = await createTestPatient(context);
  await createVisit(context, patientId, { date: '2019-01-01' });
  await createTestPhotos(context, 25, { patientId, visit: { date: '2021-01-01' } });
  await createTestPhotos(context, 20, { patientId, visit: { date: '2020-01-01' } });

  const head = await getTimelineHead(context, patientId);

  expect(head.visits.map((visit) => [visit.date, visit.items.length])).toEqual([
    ['2021-01-01', 25],
    ['2020-01-01', 15],
  ]);
  expect(head.firstVisitDate).toBe('2019-01-01');
});
