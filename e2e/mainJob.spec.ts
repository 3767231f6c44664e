import {
  chooseTags,
  expect,
  openCapture,
  pressShutter,
  readPixels,
  takeFirstPhoto,
  test,
} from './support';
import { getButton } from './support/comparisons';
import { exportFile } from './support/exports';

/** The preview's server delivers what a phone has in its bundle and on its disk. */
const BUNDLED_PATH = /^\/(_expo|app-files|assets)\b/;

test('a visit from a new patient to an exported comparison makes no network request', async ({
  page,
  dev,
}) => {
  const { origin } = new URL(page.url());
  const urls: URL[] = [];
  page.context().on('request', (request) => urls.push(new URL(request.url())));
  page.on('websocket', (socket) => urls.push(new URL(socket.url())));

  await getButton(page, 'Add patient').last().click();
  await page.getByLabel('Name or code').fill('Chiara Bellini');
  await getButton(page, 'Save').click();
  await openCapture(page, 'Chiara Bellini');
  await chooseTags(page);
  await takeFirstPhoto(page);
  await getButton(page, 'Reference').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Left forearm/ })
    .first()
    .click();
  await expect(page.getByTestId('ghost')).toBeVisible();
  await pressShutter(page);
  await expect
    .poll(() => dev.executeQuery('select count(*) from media_items'), { timeout: 60_000 })
    .toEqual([[2]]);
  await getButton(page, 'Done').click();
  await getButton(page, 'Compare').click();
  await getButton(page, 'Export').click();
  const { bytes } = await exportFile(page, 'PNG');

  expect((await readPixels(bytes)).width).toBe(2400);
  const networkUrls = urls.filter(
    (url) =>
      !['blob:', 'data:'].includes(url.protocol) &&
      !(url.origin === origin && BUNDLED_PATH.test(url.pathname)),
  );
  expect(networkUrls.map(String)).toEqual([]);
});
