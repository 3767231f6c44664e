import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { TestContext } from '../../../test/createTestContext';
import { createTestPatient, createTestPhoto } from '../../../test/factories';
import { navigateTo } from '../../../test/navigateTo';
import { renderApp, reportLayouts } from '../../../test/renderApp';
import { estimateAlignment } from '../../imaging/estimateAlignment';
import type { SimilarityTransform } from '../../models/geometry';
import { listComparisons } from '../../services/comparisons/comparisons';

jest.mock('../../imaging/estimateAlignment');

const MATCH: SimilarityTransform = { scale: 1.1, rotation: 0, tx: 2, ty: 1 };
const estimateMock = jest.mocked(estimateAlignment);

beforeEach(() => estimateMock.mockReset().mockResolvedValue(MATCH));

async function openReview(): Promise<{ context: TestContext; patientId: string }> {
  let patientId = '';
  const mediaIds: string[] = [];
  const { context } = await renderApp({
    async seedLibrary(seedContext) {
      patientId = await createTestPatient(seedContext);
      for (const viewName of ['Overview', 'Detail']) {
        const reference = await createTestPhoto(seedContext, { patientId, viewName });
        mediaIds.push(
          (
            await createTestPhoto(seedContext, {
              patientId,
              viewName,
              referenceMediaId: reference.id,
            })
          ).id,
        );
      }
    },
  });
  await navigateTo('FollowUpReview', { patientId, mediaIds });
  await screen.findByRole('button', { name: 'Save all' });
  reportLayouts();
  return { context, patientId };
}

function pressSaveAll(): void {
  fireEvent.press(screen.getByRole('button', { name: 'Save all' }));
}

it('saves every pair, aligned, when Save all is pressed before the alignment has finished', async () => {
  let finishEstimate: (transform: SimilarityTransform) => void = jest.fn();
  estimateMock.mockReturnValueOnce(new Promise((resolve) => (finishEstimate = resolve)));
  const { context, patientId } = await openReview();
  await screen.findByText('Aligning 1 of 2…');

  pressSaveAll();
  finishEstimate(MATCH);

  await screen.findByText('2 comparisons saved');
  const aligned = { comparison: { transform: { scale: expect.closeTo(1.1) } } };
  expect(await listComparisons(context, patientId)).toMatchObject([aligned, aligned]);
  await waitFor(() => expect(screen.queryByText('Follow-up')).toBeNull());
});

it('flags a pair without a confident match and leaves it out', async () => {
  estimateMock.mockResolvedValueOnce(null);
  const { context, patientId } = await openReview();
  await screen.findByText('1 of 2 aligned');
  expect(screen.getByText('No confident match')).toBeOnTheScreen();

  pressSaveAll();

  await screen.findByText('1 comparison saved, 1 left out');
  expect(await listComparisons(context, patientId)).toMatchObject([{ b: { viewName: 'Detail' } }]);
});

it('leaves out a pair that the user unticks', async () => {
  const { context, patientId } = await openReview();

  fireEvent.press(await screen.findByRole('checkbox', { name: /Detail/ }));
  pressSaveAll();

  await screen.findByText('1 comparison saved, 1 left out');
  expect(await listComparisons(context, patientId)).toMatchObject([
    { b: { viewName: 'Overview' } },
  ]);
});

it('includes a pair once it is aligned by hand, without dragging', async () => {
  estimateMock.mockResolvedValueOnce(null);
  await openReview();
  fireEvent.press(await screen.findByRole('button', { name: /^Align by hand/ }));

  fireEvent.press(screen.getByRole('button', { name: 'Move left: Point 1 on photo B' }));
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  pressSaveAll();

  expect(await screen.findByText('2 comparisons saved')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('Follow-up')).toBeNull());
});
