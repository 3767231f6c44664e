import { Directory, File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';

import type { DocumentPicker, DocumentReader, DocumentWriter } from '../types';
import { readRange, writeThroughHandle } from './fileHandles';
import { hasNativeErrorCode, runWrite } from './nativeErrors';
import type { TrackPrompt } from './types';

// On Android a picked document is a content URI. Its handle does not retain the
// `ParcelFileDescriptor`, which garbage collection then closes, so no handle is kept open here.

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    const cancellationCode =
      Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';
    if (hasNativeErrorCode(error, cancellationCode)) return null;
    throw error;
  }
}

/** Android's providers number a duplicate name themselves; iOS refuses it. */
function getUnusedFileName(directory: Directory, fileName: string): string {
  if (Platform.OS === 'android') return fileName;
  let candidateName = fileName;
  for (let copyNumber = 2; new File(directory, candidateName).exists; copyNumber += 1) {
    candidateName = fileName.replace(/(\.[^.]*)?$/, ` ${copyNumber}$1`);
  }
  return candidateName;
}

function createWriter(file: File): DocumentWriter {
  return {
    appendBytes: (bytes) =>
      runWrite(() =>
        Platform.OS === 'ios'
          ? writeThroughHandle(file, bytes, FileMode.Append)
          : file.write(bytes, { append: true }),
      ),
    // Each append opens and closes the file.
    close: async () => undefined,
    discard: async () => file.delete(),
  };
}

function createReader(file: File): DocumentReader {
  return {
    fileName: file.name,
    byteCount: file.size,
    async readBytes(range) {
      try {
        return readRange(file, range);
      } catch {
        // A collection can close the descriptor during the read. A lasting error recurs here.
        return readRange(file, range);
      }
    },
    async close() {
      // iOS hands the app a temporary copy; Android hands it the user's own file.
      if (Platform.OS === 'ios' && file.exists) file.delete();
    },
  };
}

export function createDocumentPicker(trackPrompt: TrackPrompt): DocumentPicker {
  return {
    async createDocument(fileName, mimeType) {
      const directory = await trackPrompt(pickDirectory);
      if (!directory) return null;
      const unusedFileName = getUnusedFileName(directory, fileName);
      return createWriter(await runWrite(() => directory.createFile(unusedFileName, mimeType)));
    },
    async openDocument() {
      const { result: file } = await trackPrompt(() => File.pickFileAsync({ mimeTypes: ['*/*'] }));
      return file && createReader(file);
    },
  };
}
