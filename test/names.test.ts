/** Names outside the Latin script, at their maximum length, through every feature that holds one. */
import { strFromU8, unzipSync } from 'fflate';

import { getDefaultOptions } from '../src/models/export';
import { SECTION_TITLES } from '../src/models/patientList';
import { createExport } from '../src/services/export/createExport';
import { exportPatientRecord } from '../src/services/patientRecord/exportPatientRecord';
import { getPatientListWindow } from '../src/services/patients/patientList';
import { createPatient, getPatient } from '../src/services/patients/patients';
import { addTag, listTags } from '../src/services/tags/tags';
import { createExportTask } from './createExportTask';
import { createTestContext, type TestContext } from './createTestContext';
import { createTestPhoto } from './factories';
import { createDevicePair, setUpServer, syncDevices } from './sync/syncFixture';

const getServer = setUpServer();

function repeatToLength(word: string, characterCount: number): string {
  return Array.from(word.repeat(characterCount)).slice(0, characterCount).join('');
}

describe.each([
  { script: 'Arabic', word: 'مُحَمَّد', searchText: 'محمد' },
  { script: 'Japanese', word: '𠮷田がくと', searchText: '𠮷田' },
  { script: 'emoji', word: '👩🏽‍⚕️', searchText: '👩🏽‍⚕️' },
])('a name in $script', ({ word, searchText }) => {
  const composedWord = word.normalize('NFC');
  const fields = {
    displayName: repeatToLength(composedWord, 80),
    recordNo: repeatToLength(composedWord, 40),
    notes: repeatToLength(composedWord, 1000),
  };
  const locationName = repeatToLength(composedWord, 40);

  async function createRecord(context: TestContext) {
    const patientId = await createPatient(context, fields);
    const locationId = await addTag(context, 'location', locationName);
    const { id: mediaId } = await createTestPhoto(context, { patientId, locationId });
    return { patientId, mediaId };
  }

  async function exportArchive(context: TestContext) {
    const { patientId } = await createRecord(context);
    const { path } = await exportPatientRecord(context, patientId, createExportTask(context));
    return unzipSync(await context.platform.files.readBytes(path));
  }

  it('is refused with one character too many', async () => {
    const displayName = repeatToLength(composedWord, 81);

    await expect(createPatient(await createTestContext(), { displayName })).rejects.toMatchObject({
      code: 'invalid-input',
    });
  });

  it('is found by a search', async () => {
    const context = await createTestContext();
    await createRecord(context);

    const list = await getPatientListWindow(context, { sort: 'name', searchText, offset: 0 });

    expect(list.patients).toMatchObject([{ displayName: fields.displayName }]);
  });

  it('is listed in the last section', async () => {
    const context = await createTestContext();
    await createRecord(context);

    const list = await getPatientListWindow(context, { sort: 'name', searchText: '', offset: 0 });

    expect(list.sections).toEqual([{ sectionIndex: SECTION_TITLES.indexOf('#'), patientCount: 1 }]);
  });

  it('is printed whole in a PDF', async () => {
    const context = await createTestContext();
    const { patientId, mediaId } = await createRecord(context);
    const subject = { kind: 'media', mediaId } as const;
    const options = {
      ...getDefaultOptions(subject),
      format: 'pdf' as const,
      showsIdentifiers: true,
    };

    await createExport(context, { patientId, subject, options }, createExportTask(context));

    expect(context.platform.printer.renderedDocuments[0]?.html).toContain(
      `<bdi>${fields.displayName}</bdi>`,
    );
  });

  it('stays out of the entry names of a patient record', async () => {
    const entries = await exportArchive(await createTestContext());

    expect(Object.keys(entries)).toEqual([
      'manifest.json',
      'visits.pdf',
      expect.stringMatching(/^originals\/[\d-]+\/0001\.jpg$/),
    ]);
  });

  it('is whole in the manifest of a patient record', async () => {
    const entries = await exportArchive(await createTestContext());

    expect(JSON.parse(strFromU8(entries['manifest.json']!))).toMatchObject({
      patient: { name: fields.displayName, recordNumber: fields.recordNo, notes: fields.notes },
      items: [{ location: locationName }],
    });
  });

  it('reaches another device unchanged', async () => {
    const { tablet, phone } = await createDevicePair(getServer());
    const { patientId } = await createRecord(tablet);

    await syncDevices(tablet, phone);

    expect(await getPatient(phone, patientId)).toMatchObject(fields);
    expect((await listTags(phone, 'location')).at(-1)?.name).toBe(locationName);
  });
});
