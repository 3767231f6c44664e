const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const SERVICE_NAME = 'com.google.android.gms.metadata.ModuleDependencies';

/**
 * Removes the manifest entry with which expo-image-picker asks Play services to download the photo
 * picker. A device without that picker uses the system's document picker.
 */
module.exports = function withoutPhotoPickerDownload(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const otherServices = (application.service ?? []).filter(
      (service) => service.$['android:name'] !== SERVICE_NAME,
    );
    application.service = [
      ...otherServices,
      { $: { 'android:name': SERVICE_NAME, 'tools:node': 'remove' } },
    ];
    return manifestConfig;
  });
};
