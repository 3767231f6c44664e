import {
  getPendingResultAsync,
  type ImagePickerAsset,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import type { MediaPicker, PickedFile } from '../types';
import { runWrite } from './nativeErrors';
import type { NativeFiles, TrackPrompt } from './types';

function findExtension(name: string | null | undefined): string | undefined {
  return name?.match(/\.([a-z0-9]{1,5})$/i)?.[1]?.toLowerCase();
}

export function createMediaPicker(files: NativeFiles, trackPrompt: TrackPrompt): MediaPicker {
  async function adoptAssets(assets: ImagePickerAsset[] | null): Promise<PickedFile[]> {
    const pickedFiles: PickedFile[] = [];
    for (const [index, { uri, fileName }] of (assets ?? []).entries()) {
      const extension = findExtension(uri) ?? findExtension(fileName) ?? 'bin';
      const path = await files.adoptFile(uri, extension);
      pickedFiles.push({ path, fileName: fileName ?? `Item ${index + 1}.${extension}` });
    }
    return pickedFiles;
  }

  return {
    async pickMedia(selectionLimit) {
      // The picker treats a `selectionLimit` of 0 as unlimited.
      if (selectionLimit < 1) return [];
      const { assets } = await runWrite(() =>
        trackPrompt(() =>
          launchImageLibraryAsync({
            mediaTypes: ['images', 'videos'],
            allowsMultipleSelection: true,
            selectionLimit,
            // These two keep the original bytes, which hold the capture time.
            quality: 1,
            preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
          }),
        ),
      );
      return adoptAssets(assets);
    },
    async getPendingMedia() {
      const result = await getPendingResultAsync();
      if (result && 'code' in result) throw new Error(`${result.code}: ${result.message}`);
      return adoptAssets(result?.assets ?? null);
    },
  };
}
