/** Converts between storage paths and the URIs that native modules take and return. */
export interface NativeFiles {
  getUri(path: string): string;
  /** Moves the file at `uri` to a new temporary path, and returns that path. */
  adoptFile(uri: string, extension: string): Promise<string>;
}

/** Runs `openPrompt`. `Lifecycle.isSystemPromptOpen` returns true until it settles. */
export type TrackPrompt = <Result>(openPrompt: () => Promise<Result>) => Promise<Result>;
