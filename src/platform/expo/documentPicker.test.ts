import { Platform } from 'react-native';

import { createNativeError, runPromptUntracked } from '../../../test/platform/adapterStubs';
import {
  Directory,
  fakeDisk,
  File,
  resetFakeDisk,
} from '../../../test/platform/fakeExpoFileSystem';
import { createDocumentPicker } from './documentPicker';

jest.mock('expo-file-system', () =>
  jest.requireActual('../../../test/platform/fakeExpoFileSystem'),
);

const DOCUMENT_URI = 'picked/backup.bin';
const documents = createDocumentPicker(runPromptUntracked);

function createDocument() {
  return documents.createDocument('backup.bin', 'application/octet-stream');
}

function openDocument() {
  fakeDisk.bytesByUri.set(DOCUMENT_URI, Uint8Array.of(1, 2, 3));
  File.pickFileAsync.mockResolvedValue({ result: new File(DOCUMENT_URI), canceled: false });
  return documents.openDocument();
}

beforeEach(() => {
  resetFakeDisk();
  Directory.pickDirectoryAsync.mockResolvedValue(new Directory('picked'));
});

it('appends chunks in order without keeping a handle open', async () => {
  const writer = await createDocument();

  await writer?.appendBytes(Uint8Array.of(1));
  await writer?.appendBytes(Uint8Array.of(2));

  expect(fakeDisk.bytesByUri.get(DOCUMENT_URI)).toEqual(Uint8Array.of(1, 2));
  expect(fakeDisk.openHandleCount).toBe(0);
});

it('deletes a discarded document', async () => {
  const writer = await createDocument();

  await writer?.discard();

  expect(fakeDisk.bytesByUri.size).toBe(0);
});

if (Platform.OS === 'ios') {
  it('numbers the name of a new document instead of replacing an earlier one', async () => {
    await createDocument();
    await createDocument();

    expect([...fakeDisk.bytesByUri.keys()]).toEqual([DOCUMENT_URI, 'picked/backup 2.bin']);
  });
}

it('returns null when the directory picker is cancelled', async () => {
  const code = Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';
  Directory.pickDirectoryAsync.mockRejectedValue(createNativeError(code));

  expect(await createDocument()).toBeNull();
});

it('rejects when the directory picker fails', async () => {
  Directory.pickDirectoryAsync.mockRejectedValue(createNativeError('ERR_PICKING_IN_PROGRESS'));

  await expect(createDocument()).rejects.toThrow('ERR_PICKING_IN_PROGRESS');
});

it('returns null when the file picker is cancelled', async () => {
  File.pickFileAsync.mockResolvedValue({ result: null, canceled: true });

  expect(await documents.openDocument()).toBeNull();
});

it('reads a range again when its descriptor was closed', async () => {
  const reader = await openDocument();
  jest.spyOn(File.prototype, 'open').mockImplementationOnce(() => {
    throw new Error('EBADF');
  });

  expect(await reader?.readBytes({ offset: 1, length: 2 })).toEqual(Uint8Array.of(2, 3));
});

it("deletes the copy that iOS makes, and never the user's file on Android", async () => {
  const reader = await openDocument();

  await reader?.close();

  expect(fakeDisk.bytesByUri.has(DOCUMENT_URI)).toBe(Platform.OS === 'android');
});
