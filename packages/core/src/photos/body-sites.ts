import { BODY_FIGURE_SIZE } from './body-figure';
import type { BodyPosition, BodySide } from './body-point';

/** Left and right are the patient's. */
export const LATERALITIES = ['left', 'right'] as const;
type Laterality = (typeof LATERALITIES)[number];

/** In view box units. `offset` is the distance from the midline, and 0 for an unpaired site. */
type SiteCoordinates = readonly [side: BodySide, offset: number, y: number];

const SITE_COORDINATES = {
  scalp: ['front', 0, 16],
  backOfScalp: ['back', 0, 36],
  face: ['front', 0, 52],
  ear: ['front', 23, 42],
  neck: ['back', 0, 80],
  chest: ['front', 0, 130],
  stomach: ['front', 0, 200],
  upperBack: ['back', 0, 135],
  lowerBack: ['back', 0, 220],
  hip: ['front', 36, 252],
  buttock: ['back', 25, 260],
  shoulder: ['front', 47, 106],
  upperArm: ['front', 53, 148],
  elbow: ['back', 62, 187],
  forearm: ['back', 71, 218],
  wrist: ['front', 80, 247],
  hand: ['back', 88, 268],
  palm: ['front', 88, 268],
  fingernails: ['back', 96, 293],
  thigh: ['front', 25, 310],
  knee: ['front', 25, 367],
  shin: ['front', 26, 425],
  calf: ['back', 26, 415],
  ankle: ['front', 24, 472],
  foot: ['front', 26, 492],
  toenails: ['front', 35, 508],
  heel: ['back', 24, 490],
  sole: ['back', 31, 508],
  armpit: ['front', 37, 143],
  breastFold: ['front', 20, 162],
  groin: ['front', 19, 251],
  genitals: ['front', 0, 265],
  buttockCrease: ['back', 0, 254],
  kneeCrease: ['back', 25, 363],
} satisfies Record<string, SiteCoordinates>;
export type BodySiteName = keyof typeof SITE_COORDINATES;

export interface BodySite {
  name: BodySiteName;
  /** Null for a site on the midline. */
  laterality: Laterality | null;
}

export const BODY_SITE_GROUPS = [
  { name: 'head', siteNames: ['scalp', 'backOfScalp', 'face', 'ear', 'neck'] },
  {
    name: 'arms',
    siteNames: ['shoulder', 'upperArm', 'elbow', 'forearm', 'wrist', 'hand', 'palm', 'fingernails'],
  },
  { name: 'trunk', siteNames: ['chest', 'stomach', 'upperBack', 'lowerBack', 'hip', 'buttock'] },
  {
    name: 'legs',
    siteNames: ['thigh', 'knee', 'shin', 'calf', 'ankle', 'foot', 'toenails', 'heel', 'sole'],
  },
  {
    name: 'folds',
    siteNames: ['armpit', 'breastFold', 'groin', 'genitals', 'buttockCrease', 'kneeCrease'],
  },
] as const;

const INTIMATE_SITE_NAMES: readonly BodySiteName[] = [
  'breastFold',
  'groin',
  'genitals',
  'buttock',
  'buttockCrease',
];

export function isPairedSite(name: BodySiteName): boolean {
  const [, offset] = SITE_COORDINATES[name];
  return offset > 0;
}

/** A new point at an intimate site starts as private. */
export function isIntimateSite(name: BodySiteName): boolean {
  return INTIMATE_SITE_NAMES.includes(name);
}

/** The front figure faces the viewer, so the patient's left is on the viewer's right. */
export function getLaterality({ side, x }: Pick<BodyPosition, 'side' | 'x'>): Laterality {
  const isOnViewerRight = x > 0.5;
  return isOnViewerRight === (side === 'front') ? 'left' : 'right';
}

export function getSitePosition({ name, laterality }: BodySite): BodyPosition {
  const [side, offset, y] = SITE_COORDINATES[name];
  const x = 0.5 + offset / BODY_FIGURE_SIZE.width;
  return {
    side,
    x: getLaterality({ side, x }) === laterality ? x : 1 - x,
    y: y / BODY_FIGURE_SIZE.height,
  };
}
