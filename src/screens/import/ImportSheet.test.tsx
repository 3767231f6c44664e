import fs from 'node:fs';
import { join } from 'node:path';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestPatient } from '../../../test/factories';
import { createMovie } from '../../../test/media/movieFixtures';
import { navigateTo } from '../../../test/navigateTo';
import {
  createScreenTestPlatform,
  renderApp,
  reportLayouts,
  type ScreenTestPlatform,
} from '../../../test/renderApp';

function writeUndatedVideo(platform: ScreenTestPlatform): string {
  const path = join(platform.directory, 'video.mp4');
  fs.writeFileSync(path, createMovie());
  return path;
}

async function pressButton(name: string): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function openReview(): Promise<ScreenTestPlatform> {
  const platform = createScreenTestPlatform();
  platform.mediaPicker.queueSelection([writeUndatedVideo(platform)]);
  const { seed: patientId = '' } = await renderApp({ platform, seedLibrary: createTestPatient });
  await navigateTo('PatientDetail', { patientId });
  await waitFor(() => {
    reportLayouts();
    screen.getByRole('button', { name: 'Import' });
  });
  await pressButton('Import');
  await pressButton('Choose photos and videos');
  await screen.findByText('1 file has no date');
  return platform;
}

it('does not import under a future date', async () => {
  await openReview();

  fireEvent.changeText(screen.getByLabelText('Taken on'), '2999-01-01');

  expect(screen.getByRole('button', { name: 'Import 1 item' })).toBeDisabled();
});

it('deletes the copies when the review is discarded', async () => {
  const platform = await openReview();
  expect(platform.files.listPaths()).toHaveLength(1);

  await pressButton('Cancel');
  await pressButton('Discard');

  await waitFor(() => expect(platform.files.listPaths()).toEqual([]));
});

it('reports at launch a selection that outlived the app, and deletes its copies', async () => {
  const platform = createScreenTestPlatform();
  platform.mediaPicker.setPendingSelection([writeUndatedVideo(platform)]);

  await renderApp({ platform });

  expect(await screen.findByText('The import was interrupted')).toBeOnTheScreen();
  expect(platform.files.listPaths()).toEqual([]);
});
