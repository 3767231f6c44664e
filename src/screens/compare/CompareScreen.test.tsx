import { act, fireEvent, screen } from '@testing-library/react-native';

import type { TestContext } from '../../../test/createTestContext';
import { createTestPhotos } from '../../../test/factories';
import { navigateTo } from '../../../test/navigateTo';
import { pressButton } from '../../../test/pressButton';
import { renderApp, reportLayouts } from '../../../test/renderApp';
import type { MediaItem } from '../../models/records';
import { listComparisons } from '../../services/comparisons/comparisons';
import { moveToTrash } from '../../services/trash/trash';

async function openCompare(): Promise<{
  context: TestContext;
  patientId: string;
  photos: MediaItem[];
}> {
  const { context, seed: photos = [] } = await renderApp({
    seedLibrary: (seedContext) => createTestPhotos(seedContext, 3),
  });
  const patientId = photos[0]?.patientId ?? '';
  await navigateTo('Compare', { patientId, mediaAId: photos[0]?.id, mediaBId: photos[1]?.id });
  await screen.findByRole('button', { name: 'Save comparison', disabled: false });
  reportLayouts();
  return { context, patientId, photos };
}

it('saves the divider where a screen reader has moved it', async () => {
  const { context, patientId } = await openCompare();

  fireEvent(screen.getByRole('adjustable', { name: 'Divider' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });
  pressButton('Save comparison');

  await screen.findByText('Comparison saved');
  expect(await listComparisons(context, patientId)).toMatchObject([
    { comparison: { sliderPos: 0.45 } },
  ]);
});

it('updates the comparison on a second save', async () => {
  const { context, patientId } = await openCompare();
  pressButton('Save comparison');
  await screen.findByText('Comparison saved');

  pressButton('Overlay');
  pressButton('Save comparison');

  await screen.findByText('Comparison updated');
  expect(await listComparisons(context, patientId)).toMatchObject([
    { comparison: { mode: 'overlay' } },
  ]);
});

it('asks before it discards an alignment made by hand', async () => {
  await openCompare();
  pressButton('Align');
  pressButton(/^Move right/);
  pressButton('Done');

  pressButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

it('says so when a photo on screen is deleted', async () => {
  const { context, photos } = await openCompare();

  await act(() => moveToTrash(context, [{ type: 'mediaItem', id: photos[0]?.id ?? '' }]));

  expect(await screen.findByText('One of these photos has been deleted.')).toBeOnTheScreen();
});
