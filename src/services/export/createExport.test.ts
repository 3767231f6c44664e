import { createExportTask, RENDERED_BYTES } from '../../../test/createExportTask';
import { createTestContext, type TestContext } from '../../../test/createTestContext';
import {
  createTestPatient,
  createTestPhoto,
  recordTestConsent,
  setSubscribed,
} from '../../../test/factories';
import { listTemporaryPaths } from '../../../test/libraryChecks';
import { mediaItems } from '../../db/schema/library';
import { createComparisonView, type ComparisonView } from '../../models/comparison';
import {
  getDefaultOptions,
  getPictureSize,
  type ExportFile,
  type ExportOptions,
  type ExportSubject,
} from '../../models/export';
import { EXPORT_DIRECTORY } from '../../models/filePaths';
import { saveClinicProfile } from '../clinic';
import { listConsents, withdrawConsent } from '../consent/consent';
import { createPatient } from '../patients/patients';
import { createExport } from './createExport';

let context: TestContext;
let task: ReturnType<typeof createExportTask>;
let patientId: string;
let view: ComparisonView;

beforeEach(async () => {
  context = await createTestContext();
  task = createExportTask(context);
  patientId = await createPatient(context, {
    displayName: 'Chiara Bellini',
    dob: '1980-03-01',
    recordNo: '20-4471',
  });
  const a = await createTestPhoto(context, { patientId });
  const b = await createTestPhoto(context, { patientId });
  view = createComparisonView(a.id, b.id);
});

function runExport(
  options: Partial<ExportOptions> = {},
  subject: ExportSubject = { kind: 'comparisons', views: [view] },
): Promise<ExportFile> {
  const request = { patientId, subject, options: { ...getDefaultOptions(subject), ...options } };
  return createExport(context, request, task);
}

function getPrintedHtml(): string | undefined {
  return context.platform.printer.renderedDocuments[0]?.html;
}

describe('watermark', () => {
  it.each(['png', 'pdf'] as const)(
    'is on a free %s of a comparison and of a photo',
    async (format) => {
      await runExport({ format });
      await runExport({ format }, { kind: 'media', mediaId: view.mediaAId });

      expect(task.requests.map(({ drawing }) => drawing.hasWatermark)).toEqual([true, true]);
    },
  );

  it('is absent with the subscription', async () => {
    await setSubscribed(context, true);

    await runExport();

    expect(task.requests).toMatchObject([{ drawing: { hasWatermark: false } }]);
  });
});

describe('drawing', () => {
  it('is the view on screen, 2400 px wide', async () => {
    view = { ...view, sliderPos: 0.3, showsAnnotations: false };

    await runExport();

    expect(task.requests).toMatchObject([{ pixelWidth: 2400, drawing: { content: { view } } }]);
  });

  it('has the location and both dates by default, and no patient', async () => {
    await runExport();

    expect(task.requests[0]?.drawing).toMatchObject({
      header: { location: 'Left forearm', patient: null },
      captions: [{ title: 'Before' }, { title: 'After' }],
    });
  });

  it('keeps only the scale note with labels off', async () => {
    view = { ...view, transform: { scale: 1.2, rotation: 0, tx: 0, ty: 0 } };

    await runExport({ showsLabels: false });

    expect(task.requests[0]?.drawing).toMatchObject({
      header: null,
      captions: [],
      scaleNote: 'B is scaled ×1.20',
    });
  });

  it.each([
    { width: 10, height: 400, expectedHeight: 3840 },
    { width: 400, height: 10, expectedHeight: 600 },
  ])('letterboxes a photo of $width × $height', async ({ width, height, expectedHeight }) => {
    const photo = await createTestPhoto(context, { patientId, width, height });

    await runExport({}, { kind: 'media', mediaId: photo.id });

    expect(
      task.requests.map(({ drawing, pixelWidth }) => getPictureSize(drawing.content, pixelWidth)),
    ).toEqual([{ width: 2400, height: expectedHeight }]);
  });
});

describe('purpose', () => {
  it('prints the identifiers for care on request', async () => {
    await runExport({ format: 'pdf', showsIdentifiers: true });

    expect(getPrintedHtml()).toMatch(/Chiara Bellini.*1 Mar 1980 · Record 20-4471/s);
  });

  it.each(['teaching', 'publication'] as const)('prints no identifier for %s', async (purpose) => {
    await recordTestConsent(context, patientId, 'publication');

    await runExport({ format: 'pdf', purpose, showsIdentifiers: true });

    expect(getPrintedHtml()).not.toMatch(/Chiara|1980|20-4471/);
  });

  it('refuses a purpose wider than the consent', async () => {
    await recordTestConsent(context, patientId, 'teaching');

    await expect(runExport({ purpose: 'publication' })).rejects.toMatchObject({
      code: 'consent-required',
    });
  });

  it('refuses teaching after a withdrawal', async () => {
    await recordTestConsent(context, patientId, 'teaching');
    for (const consent of await listConsents(context, patientId))
      await withdrawConsent(context, consent);

    await expect(runExport({ purpose: 'teaching' })).rejects.toMatchObject({
      code: 'consent-required',
    });
  });

  it("refuses a photo under another patient's consent", async () => {
    patientId = await createTestPatient(context, 'Hana Sato');
    await recordTestConsent(context, patientId, 'teaching');

    await expect(runExport({ purpose: 'teaching' })).rejects.toMatchObject({ code: 'not-found' });
  });
});

describe('PDF', () => {
  it('has one page per comparison, each with only its rendered image', async () => {
    await runExport({}, { kind: 'comparisons', views: [view, view] });

    const source = `src="data:image/jpeg;base64,${Buffer.from(RENDERED_BYTES).toString('base64')}"`;
    expect(getPrintedHtml()?.match(/src="[^"]*"/g)).toEqual([source, source]);
    expect(getPrintedHtml()).toContain('Page 2 of 2');
  });

  it('is headed by the clinic name, escaped', async () => {
    await saveClinicProfile(context, { clinicName: `<b>&"'` });

    await runExport({ format: 'pdf' });

    expect(getPrintedHtml()).toContain('&lt;b&gt;&amp;&quot;&#39;');
  });
});

describe('video', () => {
  const createVideo = () =>
    createTestPhoto(context, { patientId, kind: 'video', fileExtension: 'mov', durationSec: 2 });

  it('is a copy under a neutral name', async () => {
    const { files } = context.platform;
    const video = await createVideo();

    const { path, mimeType } = await runExport({}, { kind: 'media', mediaId: video.id });

    expect(path).toMatch(/\/sameframe-video-[\d-]+\.mov$/);
    expect(mimeType).toBe('video/quicktime');
    expect(await files.readBytes(path)).toEqual(await files.readBytes(video.fileUri ?? ''));
  });

  it('needs consent for teaching', async () => {
    const { id } = await createVideo();

    await expect(
      runExport({ purpose: 'teaching' }, { kind: 'media', mediaId: id }),
    ).rejects.toMatchObject({ code: 'consent-required' });
  });
});

describe('files', () => {
  it('leaves only the shared file, where a purge deletes it', async () => {
    const { path } = await runExport({ format: 'pdf' });

    expect(listTemporaryPaths(context)).toEqual([path]);
    expect(path.startsWith(EXPORT_DIRECTORY)).toBe(true);
  });

  it('leaves nothing after Cancel', async () => {
    task.onProgress = task.cancel;

    await expect(runExport({ format: 'pdf' })).rejects.toMatchObject({ code: 'cancelled' });

    expect(listTemporaryPaths(context)).toEqual([]);
  });

  it('never draws a thumbnail in place of a missing original', async () => {
    await context.database.runTransaction((transaction) =>
      transaction.update(mediaItems).set({ fileUri: null }),
    );

    await expect(runExport()).rejects.toMatchObject({ code: 'not-downloaded' });
  });
});
