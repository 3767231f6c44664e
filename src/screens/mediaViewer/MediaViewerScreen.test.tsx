import { act, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createTestPhoto, createTestPhotos } from '../../../test/factories';
import { navigateTo } from '../../../test/navigateTo';
import { pressButton } from '../../../test/pressButton';
import { renderApp, reportLayouts } from '../../../test/renderApp';
import type { TestContext } from '../../../test/createTestContext';
import { getDefaultTagId } from '../../models/derivedIds';
import type { MediaItem } from '../../models/records';
import type { MediaFilter } from '../../models/timeline';

const NOSE_ID = getDefaultTagId('location', 'Nose');

/** Opens the viewer on the first of the seeded items. */
async function openViewer(
  seedLibrary: (context: TestContext) => Promise<MediaItem[]>,
  filter?: MediaFilter,
): Promise<void> {
  const { seed: [item] = [] } = await renderApp({ seedLibrary });
  await navigateTo('MediaViewer', {
    patientId: item?.patientId ?? '',
    mediaId: item?.id ?? '',
    filter,
  });
  await screen.findByRole('button', { name: 'Share' });
  reportLayouts();
}

function findPhoto(position: string): Promise<unknown> {
  return screen.findByLabelText(new RegExp(`^Photo ${position},`));
}

it('turns the page on a swipe', async () => {
  await openViewer((context) => createTestPhotos(context, 3));
  await findPhoto('1 of 3');

  await act(async () =>
    fireGestureHandler(getByGestureTestId('pager-swipe'), [
      { state: State.END, translationX: -200, velocityX: 0 },
    ]),
  );

  expect(await findPhoto('2 of 3')).toBeOnTheScreen();
});

it('pages over the filtered items only', async () => {
  await openViewer(
    async (context) => {
      const item = await createTestPhoto(context, { locationId: NOSE_ID });
      return [item, await createTestPhoto(context, { patientId: item.patientId })];
    },
    { locationIds: [NOSE_ID] },
  );

  expect(await findPhoto('1 of 1')).toBeOnTheScreen();
});

it('moves on after Move to trash, and returns to the photo on Undo', async () => {
  await openViewer((context) => createTestPhotos(context, 3));
  pressButton(/^Show photo 3,/);

  pressButton('Move to trash');
  await findPhoto('2 of 2');
  pressButton('Undo');

  expect(await findPhoto('3 of 3')).toBeOnTheScreen();
});

it('closes when its last item is trashed', async () => {
  await openViewer((context) => createTestPhotos(context, 1));

  pressButton('Move to trash');

  await waitFor(() => expect(screen.queryByTestId('media-viewer')).toBeNull());
});

it('gives a video a player and none of the photo actions', async () => {
  await openViewer(async (context) => [await createTestPhoto(context, { kind: 'video' })]);

  expect(await screen.findByTestId('video-player')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Compare with…' })).toBeNull();
});
