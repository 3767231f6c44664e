import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useEffect, useImperativeHandle } from 'react';

import type { TestContext } from '../../../test/createTestContext';
import { createTestPatient, createTestPhoto, writeTestPhoto } from '../../../test/factories';
import { navigateTo } from '../../../test/navigateTo';
import { createScreenTestPlatform, renderApp, reportLayouts } from '../../../test/renderApp';
import { mediaItems } from '../../db/schema/library';
import { MILLISECONDS_PER_DAY } from '../../models/dates';
import { getDefaultTagId } from '../../models/derivedIds';
import type { MediaItem } from '../../models/records';
import type { RouteParams } from '../../navigation/routes';
import type { CameraPreviewProps } from '../../platform/types';
import type { NewMediaItem } from '../../services/media/storeMediaItem';
import { updateSettings } from '../../services/settings';
import { moveToTrash } from '../../services/trash/trash';

function createDeferred() {
  let resolve = () => {};
  const promise = new Promise<void>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

function createCameraPlatform() {
  const platform = createScreenTestPlatform();
  let recording = createDeferred();
  const handle = {
    takePhoto: () => writeTestPhoto({ platform }),
    recordVideo: jest.fn(async () => {
      recording = createDeferred();
      await recording.promise;
      return writeTestPhoto({ platform });
    }),
    stopRecording: () => recording.resolve(),
  };
  platform.camera.Preview = function Preview({ ref, onReady }: CameraPreviewProps) {
    useImperativeHandle(ref, () => handle);
    useEffect(() => onReady(), [onReady]);
    return null;
  };
  return {
    platform,
    handle,
    getPreviewProps: () => screen.UNSAFE_getByType(platform.camera.Preview).props,
  };
}

/** Launches the app with one photo from a week ago. */
async function launchApp(overrides: Partial<NewMediaItem> = {}) {
  const camera = createCameraPlatform();
  const capturedAt = camera.platform.clock.getTime() - 7 * MILLISECONDS_PER_DAY;
  const { context, seed } = await renderApp({
    platform: camera.platform,
    seedLibrary: (seedContext) => createTestPhoto(seedContext, { capturedAt, ...overrides }),
  });
  return { ...camera, context, earlierPhoto: seed as MediaItem };
}

async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(button));
}

async function showCapture(params: RouteParams['Capture']): Promise<void> {
  await navigateTo('Capture', params);
  // The tags sheet hides the screen from accessibility queries as soon as it opens.
  await screen.findByLabelText('Take photo', { includeHiddenElements: true });
  reportLayouts();
}

async function startCapture() {
  const app = await launchApp();
  await showCapture({ patientId: app.earlierPhoto.patientId });
  await pressButton('Start');
  return app;
}

async function startRecording(): Promise<void> {
  fireEvent.press(screen.getByRole('radio', { name: 'Video' }));
  await pressButton('Start recording');
  await screen.findByRole('button', { name: 'Stop recording' });
}

/** Waits for the item that follows the earlier photo, and for its thumbnail. */
function findNewItem({ database }: TestContext): Promise<MediaItem | undefined> {
  return waitFor(async () => {
    const [, item] = await database.reader.select().from(mediaItems).orderBy(mediaItems.capturedAt);
    expect(item?.thumbUri).toEqual(expect.any(String));
    return item;
  });
}

/** Holds every save at its first step until the returned function is called. */
function blockSaves({ platform: { images } }: TestContext): () => void {
  const { promise, resolve } = createDeferred();
  const { normalizeImage } = images;
  images.normalizeImage = (path) => promise.then(() => normalizeImage(path));
  return resolve;
}

it('keeps the tags of the shutter press when they change before the save', async () => {
  const { context, earlierPhoto } = await startCapture();
  const releaseSaves = blockSaves(context);

  await pressButton('Take photo');
  await pressButton('Left forearm, change location');
  fireEvent.press(await screen.findByRole('radio', { name: 'Right forearm' }));
  releaseSaves();

  expect(await findNewItem(context)).toMatchObject({ locationId: earlierPhoto.locationId });
});

it('finishes a save while the app is locked', async () => {
  const { context, platform } = await startCapture();
  await act(() => updateSettings(context, { lockEnabled: true, lockTimeoutMin: 0 }));
  platform.authentication.setResult('failed');
  const releaseSaves = blockSaves(context);
  await pressButton('Take photo');
  await act(async () => platform.lifecycle.setState('background'));
  await act(async () => platform.lifecycle.setState('active'));
  await screen.findByText('Sameframe is locked');

  releaseSaves();

  expect(await findNewItem(context)).toMatchObject({ kind: 'photo' });
});

it('keeps the tags when Capture opens again for the same patient', async () => {
  const { earlierPhoto } = await startCapture();
  await pressButton('Done');
  await waitFor(() => expect(screen.queryByTestId('capture-screen')).toBeNull());

  await showCapture({ patientId: earlierPhoto.patientId });

  expect(
    await screen.findByRole('button', { name: 'Left forearm, change location' }),
  ).toBeOnTheScreen();
});

it('drops the tags and the reference for another patient', async () => {
  const { context } = await startCapture();
  await pressButton('Reference');
  reportLayouts();
  await pressButton(/\d, Left forearm$/);
  await screen.findByTestId('ghost');

  await showCapture({ patientId: await act(() => createTestPatient(context, 'Hana Sato')) });

  expect(await screen.findByText('All locations')).toBeOnTheScreen();
  expect(screen.queryByTestId('ghost', { includeHiddenElements: true })).toBeNull();
});

it('shows the date of an older visit and saves into it', async () => {
  const { context, earlierPhoto } = await launchApp();
  await showCapture({ patientId: earlierPhoto.patientId, visitId: earlierPhoto.visitId });
  await pressButton('Start');

  await pressButton('Take photo');

  expect(screen.getByText(/^Saving to the visit of/)).toBeOnTheScreen();
  expect(await findNewItem(context)).toMatchObject({ visitId: earlierPhoto.visitId });
});

it('repeats a photo with its tags, view, guide, camera, flash and reference', async () => {
  const fields = {
    locationId: getDefaultTagId('location', 'Face'),
    viewName: 'Frontal',
    guide: 'grid',
    cameraFacing: 'front',
    flashMode: 'on',
  } as const;
  const { context, earlierPhoto, getPreviewProps } = await launchApp(fields);
  await showCapture({ patientId: earlierPhoto.patientId, repeatVisitId: earlierPhoto.visitId });

  await pressButton('Take photo');

  expect(getPreviewProps()).toMatchObject({ facing: 'front', flashMode: 'on' });
  expect(await findNewItem(context)).toMatchObject({
    ...fields,
    referenceMediaId: earlierPhoto.id,
  });
});

it('saves a running recording when the screen closes', async () => {
  const { context } = await startCapture();
  await startRecording();

  await pressButton('Close');

  expect(await findNewItem(context)).toMatchObject({ kind: 'video' });
});

it('keeps a recording that ends at the limit of the free space, and says why it ended', async () => {
  const { context, platform, handle } = await startCapture();
  platform.files.setFreeByteCount(300e6);
  await startRecording();

  handle.stopRecording();

  expect(await screen.findByText(/space ran out/)).toBeOnTheScreen();
  expect(handle.recordVideo).toHaveBeenCalledWith(250e6);
  expect(await findNewItem(context)).toMatchObject({ kind: 'video' });
});

it('keeps a recording whose patient is deleted on another device meanwhile', async () => {
  const { context, earlierPhoto } = await startCapture();
  await startRecording();

  await act(() => moveToTrash(context, [{ type: 'patient', id: earlierPhoto.patientId }]));
  await pressButton('Stop recording');

  expect(await findNewItem(context)).toMatchObject({ kind: 'video', deletedAt: null });
});

it('leaves sound off when the microphone is refused', async () => {
  const { platform, getPreviewProps } = await startCapture();
  platform.camera.requestPermission = async () => 'blocked';
  fireEvent.press(screen.getByRole('radio', { name: 'Video' }));

  await pressButton('Record sound');

  await screen.findByText('Microphone access is off');
  await pressButton('Not now');
  expect(getPreviewProps().isAudioEnabled).toBe(false);
});

it('starts the camera again after it fails', async () => {
  const { getPreviewProps } = await startCapture();
  act(() => getPreviewProps().onError(new Error('Camera is in use')));

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});

it('asks for the full screen in a reduced window', async () => {
  const { platform, earlierPhoto } = await launchApp();
  platform.camera.isAvailableInWindow = () => false;

  await navigateTo('Capture', { patientId: earlierPhoto.patientId });

  expect(await screen.findByText('Use the full screen')).toBeOnTheScreen();
});
