import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'modules', 'plugins'];
const PREBUILD_TIMEOUT_MILLISECONDS = 300_000;
const ANDROID_MANIFEST_PATH = 'src/main/AndroidManifest.xml';

let projectDirectory: string;

function runCommand(command: string, ...parameters: string[]): string {
  return execFileSync(join(__dirname, 'node_modules/.bin', command), parameters, {
    cwd: projectDirectory,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}

function resolveLinkedModules(platform: 'android' | 'apple') {
  return JSON.parse(
    runCommand('expo-modules-autolinking', 'resolve', '--platform', platform, '--json'),
  );
}

function readOutput(path: string): string {
  return fs.readFileSync(join(projectDirectory, path), 'utf8');
}

beforeAll(() => {
  projectDirectory = fs.mkdtempSync(join(tmpdir(), 'sameframe-prebuild-'));
  for (const name of PREBUILD_INPUTS) {
    fs.cpSync(join(__dirname, name), join(projectDirectory, name), { recursive: true });
  }
  fs.symlinkSync(join(__dirname, 'node_modules'), join(projectDirectory, 'node_modules'));
  runCommand('expo', 'prebuild', '--no-install');
}, PREBUILD_TIMEOUT_MILLISECONDS);

afterAll(() => fs.rmSync(projectDirectory, { recursive: true, force: true }));

describe('iOS', () => {
  function readInfoPlist(): Record<string, unknown> {
    return plist.parse(readOutput('ios/Sameframe/Info.plist'));
  }

  it("declares only the permissions in use, each in a clinician's words", () => {
    const usageEntries = Object.entries(readInfoPlist()).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );
    const clinicalText = expect.stringMatching(/^Sameframe .*patient/);

    expect(Object.fromEntries(usageEntries)).toEqual({
      NSCameraUsageDescription: clinicalText,
      NSFaceIDUsageDescription: clinicalText,
      NSLocalNetworkUsageDescription: clinicalText,
      NSMicrophoneUsageDescription: clinicalText,
      NSPhotoLibraryAddUsageDescription: clinicalText,
      NSPhotoLibraryUsageDescription: clinicalText,
    });
  });

  it('does not share its files with Files or a computer', () => {
    expect(readInfoPlist()).toMatchObject({
      UIFileSharingEnabled: false,
      LSSupportsOpeningDocumentsInPlace: false,
    });
  });

  it('turns on complete data protection', () => {
    expect(plist.parse(readOutput('ios/Sameframe/Sameframe.entitlements'))).toMatchObject({
      'com.apple.developer.default-data-protection': 'NSFileProtectionComplete',
    });
  });

  it('links the launch hook that excludes documents from backups', () => {
    expect(resolveLinkedModules('apple').modules).toContainEqual(
      expect.objectContaining({ appDelegateSubscribers: ['BackupExclusionSubscriber'] }),
    );
  });

  it('leaves out the barcode scanner and the motion permission code', () => {
    expect(JSON.parse(readOutput('ios/Podfile.properties.json'))).toMatchObject({
      'expo.camera.barcode-scanner-enabled': 'false',
      MOTION_PERMISSION: 'false',
    });
  });

  it('supports iPad in all four orientations', () => {
    expect(readOutput('ios/Sameframe.xcodeproj/project.pbxproj')).toContain(
      'TARGETED_DEVICE_FAMILY = "1,2"',
    );
    expect(readInfoPlist()['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  });
});

describe('Android', () => {
  const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
    AndroidConfig.Manifest;

  function readAppManifest() {
    return readAndroidManifestAsync(join(projectDirectory, 'android/app', ANDROID_MANIFEST_PATH));
  }

  /** Merges the permissions of the app and its linked Expo modules, as Gradle does. */
  async function getMergedPermissions(): Promise<string[]> {
    const modules: { projects: { sourceDir: string }[] }[] =
      resolveLinkedModules('android').modules;
    const libraryManifests = modules
      .flatMap(({ projects }) => projects)
      .map(({ sourceDir }) => join(sourceDir, ANDROID_MANIFEST_PATH))
      .filter((path) => fs.existsSync(path))
      .map((path) => readAndroidManifestAsync(path));
    const manifests = await Promise.all([...libraryManifests, readAppManifest()]);
    const names = new Set<string>();
    for (const { $: attributes } of manifests.flatMap(
      ({ manifest }) => manifest['uses-permission'] ?? [],
    )) {
      const name = attributes['android:name'].replace('android.permission.', '');
      if (attributes['tools:node'] === 'remove') names.delete(name);
      else names.add(name);
    }
    return [...names].sort();
  }

  it('has no storage, media library, location or activity permission', async () => {
    expect(await getMergedPermissions()).toEqual([
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      'DETECT_SCREEN_CAPTURE',
      'INTERNET',
      'RECORD_AUDIO',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  it('keeps files out of backups and device transfers', async () => {
    expect(getMainApplicationOrThrow(await readAppManifest()).$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });

  it('builds the camera from source without ML Kit', () => {
    expect(readOutput('android/gradle.properties')).toContain(
      'expo.camera.barcode-scanner-enabled=false',
    );
    expect(resolveLinkedModules('android').configuration.buildFromSource).toContain('expo-camera');
  });

  it('does not ask Play services to download the photo picker', async () => {
    expect(getMainApplicationOrThrow(await readAppManifest()).service).toEqual([
      {
        $: {
          'android:name': 'com.google.android.gms.metadata.ModuleDependencies',
          'tools:node': 'remove',
        },
      },
    ]);
  });

  it('allows every orientation', async () => {
    const activity = getMainActivityOrThrow(await readAppManifest());

    expect(activity.$['android:screenOrientation']).toBe('unspecified');
  });
});
