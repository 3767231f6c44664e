import { selectComparedPhotos } from '../../db/queries/comparisons';
import type { ComparedPhoto } from '../../models/comparison';
import type { ServiceContext } from '../context';
import { confirmDeviceOwner } from '../deviceOwner';
import { updateSettings } from '../settings';

/** From here until `endPresentation` succeeds, a relaunch asks for authentication. */
export function startPresentation(context: ServiceContext): Promise<void> {
  return updateSettings(context, { isPresenting: true });
}

/** Returns false, and the presentation goes on, when the device's owner does not authenticate. */
export async function endPresentation(context: ServiceContext): Promise<boolean> {
  if (!(await confirmDeviceOwner(context, 'End the presentation'))) return false;
  // A flag that stays set costs one more authentication; a full disk must not trap the owner here.
  await updateSettings(context, { isPresenting: false }).catch(() => undefined);
  return true;
}

/** Returns the photo with its annotation, so that it is never drawn before its redactions. */
export async function getPresentedPhoto(
  context: ServiceContext,
  mediaId: string,
): Promise<ComparedPhoto | null> {
  const photo = (await selectComparedPhotos(context.database.reader, [mediaId])).get(mediaId);
  return photo?.kind === 'photo' ? photo : null;
}
