import { shareAsync } from 'expo-sharing';

import { createNativeFilesStub, runPromptUntracked } from '../../../test/platform/adapterStubs';
import { createSharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const OPTIONS = { mimeType: 'image/png', anchor: { x: 1, y: 2, width: 3, height: 4 } };
const sharing = createSharing(createNativeFilesStub(), runPromptUntracked);

beforeEach(() => jest.mocked(shareAsync).mockReset().mockResolvedValue());

it('passes the type and the anchor of the iPad popover', async () => {
  await sharing.shareFile('tmp/a.png', OPTIONS);

  expect(shareAsync).toHaveBeenCalledWith('file:///documents/tmp/a.png', OPTIONS);
});

it('opens one sheet on a double tap', async () => {
  await Promise.all([1, 2].map(() => sharing.shareFile('tmp/a.png', OPTIONS)));

  expect(shareAsync).toHaveBeenCalledTimes(1);
});

it('opens again after a failure', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('failed'));
  await expect(sharing.shareFile('tmp/a.png', OPTIONS)).rejects.toThrow('failed');

  await sharing.shareFile('tmp/a.png', OPTIONS);

  expect(shareAsync).toHaveBeenCalledTimes(2);
});
