import { readFile } from 'node:fs/promises';

import { captureScreen, expect, getSamplePhotoPath, readDownload, test } from './support';

test.describe('dev panel', () => {
  test.use({ simulation: { isPanelVisible: true } });

  test('loads the sample data, with room under the free cap', async ({ page, dev }) => {
    await page.getByRole('button', { name: 'Open dev panel' }).click();
    await captureScreen(page, 'dev-panel');

    await page.getByRole('button', { name: 'Load sample data' }).click();

    await expect(page.getByRole('dialog', { name: 'Dev panel' })).toBeHidden({ timeout: 120_000 });
    expect(await dev.listFiles('media')).toHaveLength(32);
    expect(await dev.listFiles('thumbnails')).toHaveLength(32);
  });

  test('erases the records and the files', async ({ page, dev }) => {
    await dev.loadSampleData(['Marta Nowak']);
    await page.getByRole('button', { name: 'Open dev panel' }).click();
    page.once('dialog', (dialog) => void dialog.accept());

    await Promise.all([
      page.waitForEvent('load'),
      page.getByRole('button', { name: 'Erase everything' }).click(),
    ]);

    await page.waitForFunction(() => window.sameframeDev?.isLaunched());
    expect(await dev.executeQuery('select count(*) from patients')).toEqual([[0]]);
    expect(await dev.listFiles()).toEqual([]);
  });
});

test.describe('browser stand-ins', () => {
  test('keep files across a relaunch', async ({ device, dev }) => {
    await dev.loadSampleData(['Marta Nowak']);
    const [path = ''] = await dev.listFiles('media');

    await device.relaunch();

    const expectedBytes = await readFile(getSamplePhotoPath('calfMole-0-close-up'));
    expect(await dev.readFileAsBase64(path)).toBe(expectedBytes.toString('base64'));
  });

  test('read a range that spans appended chunks', async ({ page }) => {
    const bytes = await page.evaluate(async () => {
      const { files } = window.sameframeDev.getContext().platform;
      await files.appendBytes('tmp/file', Uint8Array.of(0, 1, 2));
      await files.appendBytes('tmp/file', Uint8Array.of(3, 4));
      await files.appendBytes('tmp/file', Uint8Array.of(5, 6));
      return [...(await files.readBytes('tmp/file', { offset: 4, length: 10 }))];
    });

    expect(bytes).toEqual([4, 5, 6]);
  });

  test('share a PDF with the requested page size', async ({ page }) => {
    const pdf = await readDownload(page, () =>
      page.evaluate(async () => {
        const { printer, sharing } = window.sameframeDev.getContext().platform;
        const path = await printer.renderPdf('<p>Visit</p>', { width: 792, height: 612 });
        await sharing.shareFile(path, { mimeType: 'application/pdf' });
      }),
    );

    expect(pdf.bytes.toString('latin1')).toContain('/MediaBox [0 0 792 612]');
  });

  test('say that the preview cannot decode a file', async ({ page }) => {
    const userMessage = await page.evaluate(async () => {
      const { files, images } = window.sameframeDev.getContext().platform;
      await files.writeBytes('tmp/photo.jpg', new TextEncoder().encode('\0\0\0\x18ftypheic'));
      return images.normalizeImage('tmp/photo.jpg').catch((error) => error.userMessage);
    });

    expect(userMessage).toContain('browser preview cannot decode');
  });
});
