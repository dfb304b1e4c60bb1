import { WorkSans_400Regular } from '@expo-google-fonts/work-sans/400Regular';
import { WorkSans_600SemiBold } from '@expo-google-fonts/work-sans/600SemiBold';
import type { Photo } from '@psolace/core/photos';
import { Asset } from 'expo-asset';

import type { FileSystem } from '@/adapters/file-system';
import { createPhotoDataUri } from '@/services/photos/photo-data-uri';
import type { PhotoStorage } from '@/services/photos/photo-storage';

/** About 400 dpi in print, which leaves detail for zooming in on a screen. */
const PHOTO_SIDE_LENGTH = 1000;

const FONTS = [
  { weight: 400, assetId: WorkSans_400Regular },
  { weight: 600, assetId: WorkSans_600SemiBold },
];

/** Data URIs, because the iOS print view cannot load files. */
export interface PdfAssets {
  fonts: { weight: number; uri: string }[];
  /** By photo id. Null for a file that cannot be read. */
  photoUris: Map<string, string | null>;
}

function loadFonts(fileSystem: FileSystem): Promise<PdfAssets['fonts']> {
  return Promise.all(
    FONTS.map(async ({ weight, assetId }) => {
      const { localUri, uri } = await Asset.fromModule(assetId).downloadAsync();
      return {
        weight,
        uri: `data:font/ttf;base64,${await fileSystem.readBase64(localUri ?? uri)}`,
      };
    }),
  );
}

/** Never rejects: without an asset, the PDF uses the system font or says that a photo is missing. */
export async function loadPdfAssets(
  storage: Omit<PhotoStorage, 'database'>,
  photos: Photo[],
): Promise<PdfAssets> {
  const photoUris: PdfAssets['photoUris'] = new Map();
  // One at a time: each decoded photo takes up to 16 MB.
  for (const photo of photos) {
    const uri = await createPhotoDataUri(storage, photo, PHOTO_SIDE_LENGTH).catch(() => null);
    photoUris.set(photo.id, uri);
  }
  return { photoUris, fonts: await loadFonts(storage.fileSystem).catch(() => []) };
}
