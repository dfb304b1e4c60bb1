import type { ImagePicker, SourceImage } from '@/adapters/image-picker';
import type { Database } from '@/db/database';
import { deleteDraft, findDraft, saveDraft } from '@/db/repositories/key-value';
import type { PhotoRequest, PhotoTarget } from '@/store/photo-request';

/** The draft exists only while the system picker is open. It can hold a private point's label. */
const PHOTO_TARGET_DRAFT_KEY = 'photoTarget';

/** Stores the target first, because Android can destroy the activity while the picker is open. */
export async function pickGalleryImage(
  database: Database,
  imagePicker: ImagePicker,
  target: PhotoTarget,
): Promise<SourceImage | null> {
  await saveDraft(database, PHOTO_TARGET_DRAFT_KEY, target);
  try {
    return await imagePicker.pickImage();
  } finally {
    await deleteDraft(database, PHOTO_TARGET_DRAFT_KEY);
  }
}

/** Returns, once, the pick that a process restart interrupted. */
export async function takeInterruptedPick(
  database: Database,
  imagePicker: ImagePicker,
): Promise<PhotoRequest | null> {
  const target = await findDraft<PhotoTarget>(database, PHOTO_TARGET_DRAFT_KEY);
  if (!target) return null;
  await deleteDraft(database, PHOTO_TARGET_DRAFT_KEY);
  const pendingImage = await imagePicker.takePendingImage();
  return pendingImage && { ...target, pendingImage };
}
