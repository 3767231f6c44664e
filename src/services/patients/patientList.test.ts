import { eq } from 'drizzle-orm';

import { createTestContext } from '../../../test/createTestContext';
import { createTestPatient, createTestPhoto } from '../../../test/factories';
import { findFilesContaining } from '../../../test/libraryChecks';
import { insertRecord, purgeRecords } from '../../db/records';
import { patients } from '../../db/schema/library';
import { MILLISECONDS_PER_DAY } from '../../models/dates';
import { AppError } from '../../models/errors';
import type { PatientListRequest, PatientListWindow } from '../../models/patientList';
import type { ServiceContext } from '../context';
import { emptyTrash } from '../trash/purge';
import { moveToTrash, restoreFromTrash } from '../trash/trash';
import { createVisit } from '../visits/visits';
import { findDuplicatePatient, getPatientListWindow } from './patientList';
import { createPatient, updatePatient } from './patients';

function getWindow(
  context: ServiceContext,
  request: Partial<PatientListRequest> = {},
): Promise<PatientListWindow> {
  return getPatientListWindow(context, { sort: 'name', searchText: '', offset: 0, ...request });
}

async function listNames(
  context: ServiceContext,
  request: Partial<PatientListRequest> = {},
): Promise<string[]> {
  return (await getWindow(context, request)).patients.map((patient) => patient.displayName);
}

describe('order', () => {
  it('ignores case and accents, and puts digits and other scripts last', async () => {
    const context = await createTestContext();
    for (const name of ['山田', 'Zoe', '0417', 'Élodie', 'eva', 'Adam'])
      await createTestPatient(context, name);

    expect(await listNames(context)).toEqual(['Adam', 'Élodie', 'eva', 'Zoe', '0417', '山田']);
  });

  it('puts the latest visit first and patients without visits last', async () => {
    const context = await createTestContext();
    await createVisit(context, await createTestPatient(context, 'Earlier'), { date: '2020-01-01' });
    await createTestPatient(context, 'Never');
    await createVisit(context, await createTestPatient(context, 'Later'), { date: '2021-01-01' });

    expect(await listNames(context, { sort: 'lastVisit' })).toEqual(['Later', 'Earlier', 'Never']);
  });

  it('moves a renamed patient to their new section', async () => {
    const context = await createTestContext();
    const id = await createTestPatient(context, 'Anna');
    await getWindow(context);

    await updatePatient(context, id, { displayName: 'Carla' });

    expect((await getWindow(context)).sections).toEqual([{ sectionIndex: 2, patientCount: 1 }]);
  });
});

describe('a long list', () => {
  const NAMES = ['A', 'C', 'M'].flatMap((letter) =>
    Array.from({ length: 90 }, (_, index) => `${letter}${100 + index}`),
  );

  async function createLongList(): Promise<ServiceContext> {
    const context = await createTestContext();
    await context.database.runTransaction(async (transaction) => {
      for (const displayName of NAMES)
        await insertRecord(transaction, 'patient', { id: displayName, displayName, createdAt: 0 });
    });
    return context;
  }

  it.each([0, 75, 90, 250, 300])('loads the window at offset %i', async (offset) => {
    const context = await createLongList();

    expect(await listNames(context, { offset })).toEqual(NAMES.slice(offset, offset + 100));
  });

  it('counts every match once the window reaches the end of a search', async () => {
    const context = await createLongList();

    expect((await getWindow(context, { searchText: '1', offset: 200 })).patientCount).toBe(270);
  });
});

describe('search', () => {
  it.each([
    ['jose', ['José Álvarez']],
    ['  ALVAREZ   jo ', ['José Álvarez']],
    ['20-4471', ['José Álvarez']],
    ['204471', ['José Álvarez']],
    ['#20 4471', ['José Álvarez']],
    ['٤٤٧١', ['José Álvarez']],
    ['oneil', ['Pat O’Neil']],
    ['太郎', ['山田太郎']],
    ['محمد', ['مُحَمَّد']],
    ['%', ['Case 100%']],
    ['_', []],
    ["'; drop table patients", []],
  ])('for %j finds %j', async (searchText, expectedNames) => {
    const context = await createTestContext();
    await createPatient(context, { displayName: 'José Álvarez', recordNo: '20-4471' });
    for (const name of ['Pat O’Neil', '山田太郎', 'مُحَمَّد', 'Case 100%'])
      await createTestPatient(context, name);

    expect(await listNames(context, { searchText })).toEqual(expectedNames);
  });
});

describe('a summary', () => {
  it('has the visit count, the last visit and the newest photo', async () => {
    const context = await createTestContext();
    const capturedAt = new Date(2024, 4, 20, 12).getTime();
    const { patientId, thumbUri } = await createTestPhoto(context, { capturedAt });
    await createTestPhoto(context, { patientId, capturedAt: capturedAt - MILLISECONDS_PER_DAY });

    expect((await getWindow(context)).patients).toMatchObject([
      { visitCount: 2, lastVisitDate: '2024-05-20', thumbUri },
    ]);
  });

  it('has no thumbnail when the patient hides them', async () => {
    const context = await createTestContext();
    const patientId = await createPatient(context, { displayName: 'Ana', hidesThumbnails: true });
    await createTestPhoto(context, { patientId });

    expect((await getWindow(context)).patients).toMatchObject([{ thumbUri: null }]);
  });

  it('drops the count and photo of a trashed visit', async () => {
    const context = await createTestContext();
    const { visitId } = await createTestPhoto(context);
    await getWindow(context);

    await moveToTrash(context, [{ type: 'visit', id: visitId }]);

    expect((await getWindow(context)).patients).toMatchObject([
      { visitCount: 0, lastVisitDate: null, thumbUri: null },
    ]);
  });

  it('leaves with a trashed patient and returns on restore', async () => {
    const context = await createTestContext();
    const targets = [{ type: 'patient' as const, id: await createTestPatient(context, 'Ana') }];

    await moveToTrash(context, targets);
    expect(await listNames(context)).toEqual([]);

    await restoreFromTrash(context, targets);
    expect(await listNames(context)).toEqual(['Ana']);
  });

  it('becomes "Recovered items" when the patient is purged but their items are not', async () => {
    const context = await createTestContext();
    const { patientId } = await createTestPhoto(context);

    await context.database.runTransaction((transaction) =>
      purgeRecords(transaction, 'patient', eq(patients.id, patientId)),
    );

    expect((await getWindow(context)).patients).toMatchObject([
      { id: patientId, displayName: 'Recovered items', isRecovered: true },
    ]);
  });

  it('leaves no form of the name or record number on disk after a purge', async () => {
    const context = await createTestContext();
    const id = await createPatient(context, { displayName: 'Xiomara', recordNo: 'QZ-77x41' });
    await getWindow(context);

    await moveToTrash(context, [{ type: 'patient', id }]);
    await emptyTrash(context);

    expect(['iomara', '77x41'].flatMap((text) => findFilesContaining(context, text))).toEqual([]);
  });

  it('stays readable when a full disk prevents its refresh', async () => {
    const context = await createTestContext();
    const patientId = await createTestPatient(context, 'Ana');
    await getWindow(context);
    await createVisit(context, patientId, { date: '2020-01-01' });

    jest
      .spyOn(context.database, 'runTransaction')
      .mockRejectedValue(new AppError('storage-full', 'Disk is full'));

    expect(await listNames(context)).toEqual(['Ana']);
  });
});

describe('findDuplicatePatient', () => {
  const FIELDS = {
    displayName: 'José Álvarez',
    dob: '1980-03-01',
    recordNo: 'AB-12',
    notes: null,
    hidesThumbnails: false,
  };

  it.each([
    [true, 'name and birth date', { displayName: 'jose  alvarez', recordNo: null }],
    [true, 'record number', { displayName: 'Ana', recordNo: 'ab 12' }],
    [false, 'name with another birth date', { dob: '1990-01-01', recordNo: null }],
    [false, 'birth date with another name', { displayName: 'Ana', recordNo: null }],
  ])('reports %s for the same %s', async (isExpected, _description, changes) => {
    const context = await createTestContext();
    await createPatient(context, FIELDS);

    expect(Boolean(await findDuplicatePatient(context, { ...FIELDS, ...changes }))).toBe(
      isExpected,
    );
  });

  it('does not match the patient who is being edited', async () => {
    const context = await createTestContext();
    const id = await createPatient(context, FIELDS);

    expect(await findDuplicatePatient(context, FIELDS, id)).toBeUndefined();
  });
});
