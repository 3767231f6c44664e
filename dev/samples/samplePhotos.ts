import { PHOTO_CATALOG, type PhotoDescription } from './photoCatalog';

interface SamplePhoto extends PhotoDescription {
  /** The Metro asset, for `Asset.fromModule`. */
  asset: number;
}

// Metro bundles only the assets whose paths are literals.
const ASSETS_BY_NAME: Record<string, number> = {
  'armMole-0-close-up': require('./photos/armMole-0-close-up.jpg'),
  'armMole-1-close-up': require('./photos/armMole-1-close-up.jpg'),
  'backMole-0-close-up': require('./photos/backMole-0-close-up.jpg'),
  'backMole-1-close-up': require('./photos/backMole-1-close-up.jpg'),
  'calfMole-0-close-up': require('./photos/calfMole-0-close-up.jpg'),
  'cheekPigment-0-close-up': require('./photos/cheekPigment-0-close-up.jpg'),
  'cheekPigment-1-close-up': require('./photos/cheekPigment-1-close-up.jpg'),
  'cheekPigment-2-close-up': require('./photos/cheekPigment-2-close-up.jpg'),
  'face-0-frontal': require('./photos/face-0-frontal.jpg'),
  'face-0-left-oblique': require('./photos/face-0-left-oblique.jpg'),
  'face-0-left-profile': require('./photos/face-0-left-profile.jpg'),
  'face-0-right-oblique': require('./photos/face-0-right-oblique.jpg'),
  'face-0-right-profile': require('./photos/face-0-right-profile.jpg'),
  'forearmExcision-0-close-up': require('./photos/forearmExcision-0-close-up.jpg'),
  'forearmExcision-0-detail': require('./photos/forearmExcision-0-detail.jpg'),
  'forearmExcision-0-overview': require('./photos/forearmExcision-0-overview.jpg'),
  'forearmExcision-1-close-up': require('./photos/forearmExcision-1-close-up.jpg'),
  'forearmExcision-1-detail': require('./photos/forearmExcision-1-detail.jpg'),
  'forearmExcision-1-overview': require('./photos/forearmExcision-1-overview.jpg'),
  'forearmExcision-2-close-up': require('./photos/forearmExcision-2-close-up.jpg'),
  'forearmExcision-2-detail': require('./photos/forearmExcision-2-detail.jpg'),
  'forearmExcision-2-overview': require('./photos/forearmExcision-2-overview.jpg'),
  'handPigment-0-close-up': require('./photos/handPigment-0-close-up.jpg'),
  'handPigment-1-close-up': require('./photos/handPigment-1-close-up.jpg'),
  'kneeScar-0-close-up': require('./photos/kneeScar-0-close-up.jpg'),
  'kneeScar-1-close-up': require('./photos/kneeScar-1-close-up.jpg'),
  'legWound-0-close-up': require('./photos/legWound-0-close-up.jpg'),
  'legWound-1-close-up': require('./photos/legWound-1-close-up.jpg'),
  'legWound-2-close-up': require('./photos/legWound-2-close-up.jpg'),
  'shoulderScar-0-close-up': require('./photos/shoulderScar-0-close-up.jpg'),
  'shoulderScar-1-close-up': require('./photos/shoulderScar-1-close-up.jpg'),
  'shoulderScar-2-close-up': require('./photos/shoulderScar-2-close-up.jpg'),
};

export const SAMPLE_PHOTOS: readonly SamplePhoto[] = PHOTO_CATALOG.map((photo) => {
  const asset = ASSETS_BY_NAME[photo.name];
  if (asset === undefined) throw new Error(`ASSETS_BY_NAME has no entry for ${photo.name}.`);
  return { ...photo, asset };
});
