import type { PhotoGroup } from '@psolace/core/summary';

import { i18n } from '@/i18n';
import { describeBodyPoint } from '@/i18n/describe-photo';

/** "Left elbow (back)" */
export function describePhotoGroup({ bodyPoint }: PhotoGroup): string {
  return i18n.t('summaryDocument:photos.spot', {
    name: bodyPoint.isPrivate
      ? i18n.t('summaryDocument:photos.privateSpot')
      : describeBodyPoint(bodyPoint),
    side: i18n.t(`photos:sides.${bodyPoint.side}`).toLowerCase(),
  });
}
