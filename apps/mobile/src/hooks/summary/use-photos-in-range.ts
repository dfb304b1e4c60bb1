import type { DateRange } from '@psolace/core/dates';
import { groupPhotosByBodyPoint, type PhotoGroup } from '@psolace/core/summary';
import type { UseQueryResult } from '@tanstack/react-query';

import { listPhotos } from '@/db/repositories/photos';
import { useDiaryQuery } from '@/hooks/use-diary-query';

export function usePhotosInRange(range: DateRange): UseQueryResult<PhotoGroup[]> {
  return useDiaryQuery(['photosInRange', range], async (database) =>
    groupPhotosByBodyPoint(await listPhotos(database, range)),
  );
}
