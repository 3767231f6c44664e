import type { ServiceContext } from '../context';

/** Never rejects: the next launch clears a copy that cannot be deleted now. */
export async function deleteTemporaryCopies(
  { platform }: ServiceContext,
  copies: { path: string }[],
): Promise<void> {
  await Promise.allSettled(copies.map(({ path }) => platform.files.deleteFile(path)));
}

/** Deletes a selection that outlived the app's Android activity. Returns true if there was one. */
export async function discardInterruptedImport(context: ServiceContext): Promise<boolean> {
  const pickedFiles = await context.platform.mediaPicker.getPendingMedia();
  await deleteTemporaryCopies(context, pickedFiles);
  return pickedFiles.length > 0;
}
