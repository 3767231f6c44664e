import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  createLayer,
  createTextLayer,
  HALF_MILLIMETER_CALIBRATION,
} from '../../../test/annotationFactories';
import type { TestContext } from '../../../test/createTestContext';
import { createTestPhoto } from '../../../test/factories';
import { navigateTo } from '../../../test/navigateTo';
import { renderApp, reportLayouts } from '../../../test/renderApp';
import type { AnnotationContent } from '../../models/annotation';
import type { Point } from '../../models/geometry';
import { getAnnotation, saveAnnotation } from '../../services/annotations/annotations';
import { updateSettings } from '../../services/settings';

const ARROW = createLayer('arrow', [20, 20], [200, 200]);

afterEach(() => jest.restoreAllMocks());

/** The canvas is half the size of the photo. */
async function navigateToEditor(mediaId: string): Promise<void> {
  await navigateTo('AnnotationEditor', { mediaId });
  await screen.findByRole('button', { name: 'Done' });
  reportLayouts(200, 150);
}

async function openEditor(
  content: Partial<AnnotationContent> = {},
): Promise<{ context: TestContext; mediaId: string }> {
  const { context, seed: mediaId = '' } = await renderApp({
    async seedLibrary(seedContext) {
      const { id } = await createTestPhoto(seedContext, { width: 400, height: 300 });
      await saveAnnotation(seedContext, id, { layers: [], calibration: null, ...content });
      return id;
    },
  });
  await navigateToEditor(mediaId);
  return { context, mediaId };
}

function pressButton(name: string | RegExp): Promise<void> {
  return act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

async function dragFinger(start: Point, end: Point): Promise<void> {
  // Gesture Handler takes new callbacks in a microtask after each render.
  await act(async () => undefined);
  await act(async () =>
    fireGestureHandler(getByGestureTestId('draw-pan'), [
      { state: State.BEGAN, ...start },
      { state: State.ACTIVE, ...end },
      { state: State.END, ...end },
    ]),
  );
}

async function finishEditing(): Promise<void> {
  await pressButton('Done');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Done' })).toBeNull());
}

it('saves a drawn layer in pixels of the stored file', async () => {
  const { context, mediaId } = await openEditor();
  await pressButton('Arrow');

  await dragFinger({ x: 10, y: 10 }, { x: 100, y: 100 });
  await finishEditing();

  expect((await getAnnotation(context, mediaId))?.layers).toEqual([ARROW]);
});

it('deletes a layer from the list, as a screen reader’s user does', async () => {
  const { context, mediaId } = await openEditor({
    layers: [createTextLayer('Scar', 50, 50), ARROW],
  });

  await pressButton('Layers');
  await pressButton('Delete 1. Text');
  await pressButton(/^1. Arrow/);
  await finishEditing();

  expect((await getAnnotation(context, mediaId))?.layers).toEqual([ARROW]);
});

it('edits the text of a selected label', async () => {
  await openEditor({ layers: [createTextLayer('Scar', 50, 50)] });
  await pressButton('Layers');
  await pressButton(/^1. Text/);
  await pressButton('Edit text');

  fireEvent.changeText(screen.getByLabelText('Label text'), 'Keloid');
  await pressButton('Apply');

  expect(await screen.findByText('Keloid')).toBeOnTheScreen();
});

it('refuses calibration points that coincide', async () => {
  await openEditor();
  await pressButton('Set scale');

  await dragFinger({ x: 50, y: 50 }, { x: 51, y: 50 });

  expect(await screen.findByText(/two points are in the same place/)).toBeOnTheScreen();
});

it('measures again when the distance is changed', async () => {
  await openEditor({
    layers: [createLayer('ruler', [100, 100], [200, 100])],
    calibration: HALF_MILLIMETER_CALIBRATION,
  });
  await pressButton('Scale');
  await pressButton('Change distance');

  fireEvent.changeText(screen.getByDisplayValue('10'), '12,5');
  await pressButton('Apply');

  expect(await screen.findByText('62.5 mm')).toBeOnTheScreen();
});

it('asks before Android’s back button discards a change', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openEditor();
  await dragFinger({ x: 10, y: 10 }, { x: 100, y: 100 });

  act(() => void addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }));

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

it('keeps the layers on screen when the save fails', async () => {
  const { context } = await openEditor();
  await dragFinger({ x: 10, y: 10 }, { x: 100, y: 100 });
  jest.spyOn(context.database, 'runTransaction').mockRejectedValueOnce(new Error('Injected fault'));

  await pressButton('Done');

  expect(await screen.findByText('Could not save the annotations')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Photo with 1 mark', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

it('has the unsaved layers again after the lock', async () => {
  const { context, mediaId } = await openEditor();
  const { lifecycle, authentication, clock } = context.platform;
  await dragFinger({ x: 10, y: 10 }, { x: 100, y: 100 });
  await act(() => updateSettings(context, { lockEnabled: true, lockTimeoutMin: 1 }));
  authentication.setResult('failed');
  await act(async () => lifecycle.setState('background'));
  clock.advanceTime(120_000);
  await act(async () => lifecycle.setState('active'));
  await screen.findByText(/could not confirm that it is you/);

  authentication.setResult('success');
  await pressButton('Unlock');
  await navigateToEditor(mediaId);

  expect(screen.getByLabelText('Photo with 1 mark')).toBeOnTheScreen();
});
