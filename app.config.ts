import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.sameframe';

const CAMERA_USAGE = 'Sameframe uses the camera to take clinical photos and videos of patients.';
const MICROPHONE_USAGE =
  'Sameframe uses the microphone when you record a patient video with audio on.';
const FACE_ID_USAGE = 'Sameframe uses Face ID to unlock your patient records.';
const LOCAL_NETWORK_USAGE =
  "Sameframe uses the local network to sync patient records with your clinic's server.";
const PHOTO_IMPORT_USAGE =
  'Sameframe copies only the photos and videos that you choose into a patient record.';
const PHOTO_EXPORT_USAGE =
  'Sameframe adds a patient export to your photo library only when you choose to save it there.';

/** Declared by libraries or by Expo's template. The system pickers and the level line need none. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.ACTIVITY_RECOGNITION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

const config: ExpoConfig = {
  name: 'Sameframe',
  slug: 'sameframe',
  scheme: 'sameframe',
  version: '1.0.0',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  // modules/backup-exclusion keeps the documents directory out of iCloud and computer backups.
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    entitlements: { 'com.apple.developer.default-data-protection': 'NSFileProtectionComplete' },
    infoPlist: {
      // The share sheet always offers "Save Image", which terminates an app without this text.
      NSPhotoLibraryAddUsageDescription: PHOTO_EXPORT_USAGE,
      NSLocalNetworkUsageDescription: LOCAL_NETWORK_USAGE,
      UIFileSharingEnabled: false,
      LSSupportsOpeningDocumentsInPlace: false,
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundImage: './assets/adaptive-background.png',
      monochromeImage: './assets/adaptive-icon.png',
    },
  },
  plugins: [
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_USAGE,
        microphonePermission: MICROPHONE_USAGE,
        // Leaves out ML Kit, together with `expo.autolinking` in package.json.
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-image-picker', { photosPermission: PHOTO_IMPORT_USAGE }],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_USAGE }],
    // Its rules also keep files out of Android's device transfer, which ignores `allowBackup`.
    ['expo-secure-store', { faceIDPermission: FACE_ID_USAGE }],
    ['expo-sensors', { motionPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#F2F2F7',
        dark: { backgroundColor: '#000000' },
      },
    ],
    './plugins/withoutPhotoPickerDownload',
  ],
};

export default config;
