import { Asset } from 'expo-asset';

import { SAMPLE_PHOTOS } from './samplePhotos';

/** `name` is a file name in `photos/`, without its extension. */
export function getSamplePhotoUri(name: string): string {
  const photo = SAMPLE_PHOTOS.find((candidate) => candidate.name === name);
  if (!photo) {
    throw new Error(`No sample photo has the name "${name}"`);
  }
  return Asset.fromModule(photo.asset).uri;
}

export async function fetchSamplePhoto(name: string): Promise<Uint8Array> {
  const response = await fetch(getSamplePhotoUri(name));
  if (!response.ok) {
    throw new Error(`Fetching sample photo "${name}" returned status ${response.status}`);
  }
  return new Uint8Array(await response.arrayBuffer());
}
