import { runInThisContext } from 'node:vm';

import {
  createCaptureTime,
  formatCaptureTime,
  formatDate,
  getCaptureDate,
  MILLISECONDS_PER_DAY,
} from '../src/models/dates';
import { isLockDue } from '../src/models/lock';
import { resolveWallClockTime } from '../src/models/recordedTime';
import { createPatient, getPatient } from '../src/services/patients/patients';
import { purgeExpiredRecords } from '../src/services/trash/purge';
import { listTrashEntries, moveToTrash } from '../src/services/trash/trash';
import { createVisit, getTimeline, listVisits, updateVisit } from '../src/services/visits/visits';
import { createTestContext } from './createTestContext';
import { createTestPatient, createTestPhoto } from './factories';

/** Jest gives a test a copy of `process.env`. `Date` follows only the original. */
const environment: NodeJS.ProcessEnv = runInThisContext('process.env');
const originalTimeZone = environment.TZ;

function setTimeZone(timeZone: string): void {
  environment.TZ = timeZone;
}

afterEach(() => {
  if (originalTimeZone === undefined) delete environment.TZ;
  else setTimeZone(originalTimeZone);
});

async function createContextAt(timeZone: string, isoTime: string) {
  setTimeZone(timeZone);
  const context = await createTestContext();
  context.platform.clock.setTime(Date.parse(isoTime));
  return context;
}

describe('after a change of time zone', () => {
  it('a photo keeps its visit date and wall-clock time', async () => {
    const context = await createContextAt('Asia/Tokyo', '2027-01-10T23:30:00Z');
    const photo = await createTestPhoto(context);

    setTimeZone('America/Los_Angeles');

    const [visit] = await getTimeline(context, photo.patientId);
    expect(visit?.date).toBe('2027-01-11');
    expect(formatCaptureTime(visit!.items[0]!)).toBe('11 Jan 2027 at 08:30');
  });

  it('a birth date does not shift', async () => {
    const context = await createContextAt('Pacific/Kiritimati', '2027-01-11T12:00:00Z');
    const id = await createPatient(context, { displayName: 'Hana Sato', dob: '1980-03-01' });

    setTimeZone('Pacific/Pago_Pago');

    expect(formatDate((await getPatient(context, id))!.dob!)).toBe('1 Mar 1980');
  });

  it('a visit that is now dated tomorrow can still be edited', async () => {
    const context = await createContextAt('Asia/Tokyo', '2027-01-10T23:30:00Z');
    const patientId = await createTestPatient(context);
    const visitId = await createVisit(context, patientId, { date: '2027-01-11' });
    setTimeZone('America/Los_Angeles');

    await updateVisit(context, visitId, { date: '2027-01-11', note: 'Healing' });

    expect(await listVisits(context, patientId)).toMatchObject([{ note: 'Healing' }]);
  });

  it('the date that is today elsewhere is refused for a new visit', async () => {
    const context = await createContextAt('America/Los_Angeles', '2027-01-10T23:30:00Z');

    await expect(
      createVisit(context, await createTestPatient(context), { date: '2027-01-11' }),
    ).rejects.toMatchObject({ code: 'invalid-input' });
  });
});

describe('across a daylight-saving change', () => {
  it('photos of the repeated hour stay in one visit, in order', async () => {
    const context = await createContextAt('Europe/Berlin', '2026-10-25T00:50:00Z');
    const { patientId } = await createTestPhoto(context);
    context.platform.clock.setTime(Date.parse('2026-10-25T01:10:00Z'));
    await createTestPhoto(context, { patientId });

    const timeline = await getTimeline(context, patientId);

    expect(
      timeline.map(({ items }) => items.map((item) => formatCaptureTime(item, 'HH:mm'))),
    ).toEqual([['02:50', '02:10']]);
  });

  it('a day without a midnight keeps its date', () => {
    setTimeZone('America/Santiago');

    expect(getCaptureDate(createCaptureTime(Date.parse('2026-09-06T04:00:00Z')))).toBe(
      '2026-09-06',
    );
  });

  it('a recorded time without an offset gets the offset of its own day', () => {
    setTimeZone('America/New_York');

    const offsets = ['2026-03-07', '2026-03-08'].map(
      (date) => resolveWallClockTime(date, '12:00', null)?.utcOffsetMinutes,
    );

    expect(offsets).toEqual([-300, -240]);
  });

  it('the trash retains an item for 30 days of 24 hours', async () => {
    const context = await createContextAt('Europe/Berlin', '2026-03-10T12:00:00Z');
    await moveToTrash(context, [{ type: 'patient', id: await createTestPatient(context) }]);
    context.platform.clock.advanceTime(30 * MILLISECONDS_PER_DAY);

    await purgeExpiredRecords(context);

    expect(await listTrashEntries(context, 10)).toHaveLength(1);
  });

  it('the skipped hour does not count towards the lock timeout', () => {
    setTimeZone('Europe/Berlin');
    const lastBackgroundAt = new Date('2026-03-29T01:59:00').getTime();
    const settings = { lockEnabled: true, lockTimeoutMin: 5, lastBackgroundAt } as const;

    expect(isLockDue(settings, new Date('2026-03-29T03:01:00').getTime(), false)).toBe(false);
  });
});
