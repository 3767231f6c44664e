import type { NativeFiles, TrackPrompt } from '../../src/platform/expo/types';

/** `adoptFile` returns `tmp/adopted.<extension>`. */
export function createNativeFilesStub(): NativeFiles {
  return {
    getUri: (path) => `file:///documents/${path}`,
    adoptFile: jest.fn(async (_uri, extension) => `tmp/adopted.${extension}`),
  };
}

export const runPromptUntracked: TrackPrompt = (openPrompt) => openPrompt();

export function createNativeError(code: string): Error {
  return Object.assign(new Error(code), { code });
}
