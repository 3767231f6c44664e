import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** Keeps the browser from contacting any server of its own accord. */
export const CHROMIUM_ARGUMENTS = [
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

/** Returns CHROMIUM_PATH, or the first Chromium on PATH. Throws when there is none. */
export function findChromiumPath(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  const searchPath: string = process.env.PATH ?? '';
  const candidatePaths = configuredPath
    ? [configuredPath]
    : searchPath
        .split(path.delimiter)
        .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)));
  const chromiumPath = candidatePaths.find((candidatePath) => existsSync(candidatePath));
  if (!chromiumPath) {
    throw new Error(
      `Chromium was not found ${configuredPath ? `at ${configuredPath}` : 'on PATH'}. ` +
        'Install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return chromiumPath;
}
