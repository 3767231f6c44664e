import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { PixelRatio } from 'react-native';

import type { TestContext } from '../../../test/createTestContext';
import { createTestPhoto } from '../../../test/factories';
import { navigateTo } from '../../../test/navigateTo';
import { renderApp } from '../../../test/renderApp';
import { updateSettings } from '../../services/settings';

const HIDDEN = { includeHiddenElements: true };

/** Presses Export for a comparison, and resolves while its photos are still loading. */
async function startExport(): Promise<TestContext> {
  const params = { patientId: '', mediaAId: '', mediaBId: '' };
  const { context } = await renderApp({
    async seedLibrary(seedContext) {
      const { id: mediaAId, patientId } = await createTestPhoto(seedContext);
      const { id: mediaBId } = await createTestPhoto(seedContext, { patientId });
      Object.assign(params, { patientId, mediaAId, mediaBId });
      await updateSettings(seedContext, { lockEnabled: true });
    },
  });
  await screen.findByText('Chiara Bellini');
  await navigateTo('Compare', params);
  fireEvent.press(await screen.findByRole('button', { name: 'Export', disabled: false }));
  fireEvent.press(await screen.findByRole('button', { name: 'Export PNG', disabled: false }));
  await screen.findByTestId('export-canvas', HIDDEN);
  return context;
}

function getCanvasImages() {
  return within(screen.getByTestId('export-canvas', HIDDEN)).UNSAFE_getAllByType(Image);
}

async function displayImages(images = getCanvasImages()): Promise<void> {
  await act(async () => images.forEach((image) => image.props.onDisplay()));
}

async function suspendApp({ platform }: TestContext, milliseconds: number): Promise<void> {
  await act(async () => platform.lifecycle.setState('background'));
  platform.clock.setTime(platform.clock.getTime() + milliseconds);
  await act(async () => platform.lifecycle.setState('active'));
}

it('captures only after both photos are drawn, and then shares the PNG', async () => {
  const { sharedFiles } = (await startExport()).platform.sharing;
  const images = getCanvasImages();

  await displayImages(images.slice(0, 1));
  expect(screen.getByText('Preparing the PNG')).toBeOnTheScreen();
  await displayImages(images.slice(1));

  await waitFor(() => expect(sharedFiles).toMatchObject([{ mimeType: 'image/png' }]));
});

it('lays the canvas out at 2400 physical pixels, hidden from screen readers', async () => {
  await startExport();

  expect(screen.getByTestId('export-picture', HIDDEN)).toHaveStyle({
    width: 2400 / PixelRatio.get(),
  });
  expect(screen.queryByTestId('export-canvas')).toBeNull();
});

it('reports a photo that does not load', async () => {
  await startExport();

  await act(async () => getCanvasImages()[0]?.props.onError());

  expect(await screen.findByText(/This file is damaged/)).toBeOnTheScreen();
});

it('stops drawing on Cancel', async () => {
  await startExport();

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  await screen.findByRole('button', { name: 'Export PNG' });
  expect(screen.queryByTestId('export-canvas', HIDDEN)).toBeNull();
});

it('waits for another press when the app was away during the export', async () => {
  const context = await startExport();
  const { sharedFiles } = context.platform.sharing;
  await suspendApp(context, 1000);

  await displayImages();

  const shareButton = await screen.findByRole('button', { name: 'Share' });
  expect(sharedFiles).toEqual([]);
  fireEvent.press(shareButton);
  await waitFor(() => expect(sharedFiles).toHaveLength(1));
});

it('drops a pending export when the app locks', async () => {
  const context = await startExport();

  await suspendApp(context, 120_000);

  await waitFor(() => expect(screen.queryByText('Preparing the PNG', HIDDEN)).toBeNull());
  await screen.findByText('Chiara Bellini');
  expect(screen.queryByTestId('export-canvas', HIDDEN)).toBeNull();
  expect(context.platform.sharing.sharedFiles).toEqual([]);
});
