import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = 'dist/native';

/** A source map names a file by its path from the repository root. */
const DEV_PATH_PATTERN = /^\/?(dev|test|e2e)\//;

/** Exports the Expo project in `projectDirectory` and returns the output directory. */
function exportProject(projectDirectory: string): string {
  const cliArguments = [
    ...['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    // React Native ships no Hermes compiler for Linux on Arm.
    ...(process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []),
    projectDirectory,
  ];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
  });
  return path.join(ROOT_DIRECTORY, projectDirectory, OUTPUT_DIRECTORY);
}

function listDevSources(outputDirectory: string, platform: string): string[] {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName): string[] => {
      return JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources;
    })
    .filter((source) => DEV_PATH_PATTERN.test(source));
}

const productionDirectory = exportProject('.');
const devDirectory = exportProject('dev');

for (const platform of PLATFORMS) {
  // Without this, a change in the source map's path format would let any bundle pass.
  if (listDevSources(devDirectory, platform).length === 0) {
    throw new Error(`No source of the ${platform} dev bundle matches ${DEV_PATH_PATTERN}`);
  }
  const devSources = listDevSources(productionDirectory, platform);
  if (devSources.length > 0) {
    throw new Error(`The ${platform} production bundle contains:\n${devSources.join('\n')}`);
  }
}
console.log('Both entry points bundle for iOS and Android, and production contains no dev code.');
