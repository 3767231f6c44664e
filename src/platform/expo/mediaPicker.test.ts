import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { createNativeFilesStub, runPromptUntracked } from '../../../test/platform/adapterStubs';
import { createMediaPicker } from './mediaPicker';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const SELECTION = { assets: [{ uri: 'cache/1.HEIC', fileName: 'IMG_1.HEIC' }] };
const EXPECTED_FILES = [{ path: 'tmp/adopted.heic', fileName: 'IMG_1.HEIC' }];
const picker = createMediaPicker(createNativeFilesStub(), runPromptUntracked);

beforeEach(() => (launchImageLibraryAsync as jest.Mock).mockReset().mockResolvedValue(SELECTION));

it('requests a limited number of original photos and videos', async () => {
  await picker.pickMedia(7);

  expect(launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: ['images', 'videos'],
    allowsMultipleSelection: true,
    selectionLimit: 7,
    quality: 1,
    preferredAssetRepresentationMode: 'current',
  });
});

it('moves each selection to a temporary path', async () => {
  expect(await picker.pickMedia(7)).toEqual(EXPECTED_FILES);
});

it('returns nothing when the user cancels', async () => {
  (launchImageLibraryAsync as jest.Mock).mockResolvedValue({ canceled: true, assets: null });

  expect(await picker.pickMedia(7)).toEqual([]);
});

it('does not open an unlimited picker for a limit of 0', async () => {
  await picker.pickMedia(0);

  expect(launchImageLibraryAsync).not.toHaveBeenCalled();
});

it.each([
  [SELECTION, EXPECTED_FILES],
  [null, []],
])('recovers the pending result %j', async (result, expectedFiles) => {
  (getPendingResultAsync as jest.Mock).mockResolvedValue(result);

  expect(await picker.getPendingMedia()).toEqual(expectedFiles);
});
