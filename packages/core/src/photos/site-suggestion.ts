import { BODY_FIGURE_SIZE } from './body-figure';
import type { BodyPosition, BodySide } from './body-point';
import { type BodySite, type BodySiteName, getLaterality, isPairedSite } from './body-sites';

/** In view box units: the area above `maxY` that is at least `minOffset` from the midline. */
interface Region extends Record<BodySide, BodySiteName> {
  maxY: number;
  minOffset: number;
}

/** The first match applies, so the arms precede the trunk beside them. */
const REGIONS: readonly Region[] = [
  { maxY: 26, minOffset: 0, front: 'scalp', back: 'backOfScalp' },
  { maxY: 52, minOffset: 19, front: 'ear', back: 'ear' },
  { maxY: 62, minOffset: 0, front: 'face', back: 'backOfScalp' },
  { maxY: 72, minOffset: 0, front: 'face', back: 'neck' },
  { maxY: 122, minOffset: 30, front: 'shoulder', back: 'shoulder' },
  { maxY: 94, minOffset: 0, front: 'neck', back: 'neck' },

  { maxY: 168, minOffset: 42, front: 'upperArm', back: 'upperArm' },
  { maxY: 204, minOffset: 44, front: 'elbow', back: 'elbow' },
  { maxY: 238, minOffset: 52, front: 'forearm', back: 'forearm' },
  { maxY: 254, minOffset: 60, front: 'wrist', back: 'wrist' },
  { maxY: 305, minOffset: 60, front: 'palm', back: 'hand' },

  { maxY: 168, minOffset: 0, front: 'chest', back: 'upperBack' },
  { maxY: 180, minOffset: 0, front: 'stomach', back: 'upperBack' },
  { maxY: 238, minOffset: 0, front: 'stomach', back: 'lowerBack' },
  { maxY: 278, minOffset: 27, front: 'hip', back: 'buttock' },
  { maxY: 278, minOffset: 9, front: 'groin', back: 'buttock' },
  { maxY: 278, minOffset: 0, front: 'genitals', back: 'buttockCrease' },

  { maxY: 345, minOffset: 0, front: 'thigh', back: 'thigh' },
  { maxY: 388, minOffset: 0, front: 'knee', back: 'kneeCrease' },
  { maxY: 460, minOffset: 0, front: 'shin', back: 'calf' },
  { maxY: 484, minOffset: 0, front: 'ankle', back: 'ankle' },
];
const LOWEST_SITE_NAMES: Record<BodySide, BodySiteName> = { front: 'foot', back: 'heel' };

/** Returns the named site at `position`, which must be on the body. */
export function suggestBodySite(position: BodyPosition): BodySite {
  const offset = Math.abs(position.x - 0.5) * BODY_FIGURE_SIZE.width;
  const y = position.y * BODY_FIGURE_SIZE.height;
  const region = REGIONS.find(({ maxY, minOffset }) => y <= maxY && offset >= minOffset);
  const name = (region ?? LOWEST_SITE_NAMES)[position.side];
  return { name, laterality: isPairedSite(name) ? getLaterality(position) : null };
}
