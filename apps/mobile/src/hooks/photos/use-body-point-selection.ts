import {
  type BodyPoint,
  type BodyPosition,
  type BodySite,
  findNearestPoint,
  getSitePosition,
  isIntimateSite,
  isOnBody,
  suggestBodySite,
} from '@psolace/core/photos';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { createRecordFields } from '@/db/record-fields';
import type { BodyPointSummary } from '@/db/repositories/body-points';
import { useAdapters } from '@/hooks/use-adapters';
import { describeBodySite } from '@/i18n/describe-photo';

/** In view box units. A point this near to a named site is that site's point. */
const SITE_RADIUS = 5;

interface BodyPointSelection {
  /** At most one of the two is set. A new point is stored only with its first photo. */
  storedPoint: BodyPointSummary | undefined;
  newPoint: BodyPoint | undefined;
  selectPoint: (bodyPoint: BodyPoint) => void;
  /** Selects the point within `radius` view box units, or else starts a new one on the body. */
  selectPosition: (position: BodyPosition, radius: number) => void;
  selectSite: (site: BodySite) => void;
}

/** The selection is the route's `bodyPointId`, so other screens can link to a point. */
export function useBodyPointSelection(points: BodyPointSummary[]): BodyPointSelection {
  const { haptics } = useAdapters();
  const { bodyPointId } = useLocalSearchParams();
  const [unsavedPoint, setUnsavedPoint] = useState<BodyPoint>();
  if (points.some(({ id }) => id === unsavedPoint?.id)) setUnsavedPoint(undefined);

  function selectPoint({ id }: BodyPoint): void {
    haptics.playSelection();
    router.setParams({ bodyPointId: id });
  }

  function startPoint(position: BodyPosition, site: BodySite): void {
    const details = { label: describeBodySite(site), isPrivate: isIntimateSite(site.name) };
    const point = { ...createRecordFields(), ...position, ...details };
    setUnsavedPoint(point);
    selectPoint(point);
  }

  const newPoint = unsavedPoint?.id === bodyPointId ? unsavedPoint : undefined;
  const storedPoint =
    points.find(({ id }) => id === bodyPointId) ??
    points.find(({ isPrivate }) => !isPrivate) ??
    points[0];

  return {
    storedPoint: newPoint ? undefined : storedPoint,
    newPoint,
    selectPoint,
    selectPosition(position, radius) {
      const point = findNearestPoint(points, position, radius);
      if (point) selectPoint(point);
      else if (isOnBody(position)) startPoint(position, suggestBodySite(position));
    },
    selectSite(site) {
      const position = getSitePosition(site);
      const siteLabel = describeBodySite(site);
      const point =
        points.find(({ side, label }) => side === position.side && label === siteLabel) ??
        findNearestPoint(points, position, SITE_RADIUS);
      if (point) selectPoint(point);
      else startPoint(position, site);
    },
  };
}
