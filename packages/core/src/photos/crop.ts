import { fitSize, type Size } from './image-size';

/** Edges as fractions of the image's width and height. */
export interface CropRegion {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface CropCorner {
  horizontalEdge: 'left' | 'right';
  verticalEdge: 'top' | 'bottom';
}

/** A clockwise rotation, followed by a crop of the rotated image. */
export interface ImageEdit {
  rotationDegrees: number;
  cropRegion: CropRegion;
}

export interface PixelRectangle extends Size {
  originX: number;
  originY: number;
}

/** A distance as fractions of the image's width and height. */
export interface CropOffset {
  x: number;
  y: number;
}

export const IDENTITY_IMAGE_EDIT: ImageEdit = {
  rotationDegrees: 0,
  cropRegion: { left: 0, top: 0, right: 1, bottom: 1 },
};

const MIN_CROP_FRACTION = 0.15;

function clampValue(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(max, value));
}

export function moveCropRegion(region: CropRegion, offset: CropOffset): CropRegion {
  const x = clampValue(offset.x, -region.left, 1 - region.right);
  const y = clampValue(offset.y, -region.top, 1 - region.bottom);
  return {
    left: region.left + x,
    top: region.top + y,
    right: region.right + x,
    bottom: region.bottom + y,
  };
}

export function moveCropCorner(
  region: CropRegion,
  { horizontalEdge, verticalEdge }: CropCorner,
  offset: CropOffset,
): CropRegion {
  const movedEdges: CropRegion = {
    left: Math.min(region.left + offset.x, region.right - MIN_CROP_FRACTION),
    top: Math.min(region.top + offset.y, region.bottom - MIN_CROP_FRACTION),
    right: Math.max(region.right + offset.x, region.left + MIN_CROP_FRACTION),
    bottom: Math.max(region.bottom + offset.y, region.top + MIN_CROP_FRACTION),
  };
  return {
    ...region,
    [horizontalEdge]: clampValue(movedEdges[horizontalEdge], 0, 1),
    [verticalEdge]: clampValue(movedEdges[verticalEdge], 0, 1),
  };
}

/** Returns the largest centred square of an image of `imageSize`. */
export function getSquareCropRegion(imageSize: Size): CropRegion {
  const square = fitSize({ width: 1, height: 1 }, imageSize);
  const left = (1 - square.width / imageSize.width) / 2;
  const top = (1 - square.height / imageSize.height) / 2;
  return { left, top, right: 1 - left, bottom: 1 - top };
}

/** Adds a clockwise quarter turn. The crop keeps the same pixels. */
export function rotateImageEdit({ rotationDegrees, cropRegion }: ImageEdit): ImageEdit {
  const { left, top, right, bottom } = cropRegion;
  return {
    rotationDegrees: (rotationDegrees + 90) % 360,
    cropRegion: { left: 1 - bottom, top: left, right: 1 - top, bottom: right },
  };
}

/** Returns whole pixels inside the image: Android throws on a rectangle that overflows. */
export function toPixelRectangle(region: CropRegion, { width, height }: Size): PixelRectangle {
  const originX = clampValue(Math.floor(region.left * width), 0, width - 1);
  const originY = clampValue(Math.floor(region.top * height), 0, height - 1);
  return {
    originX,
    originY,
    width: clampValue(Math.round((region.right - region.left) * width), 1, width - originX),
    height: clampValue(Math.round((region.bottom - region.top) * height), 1, height - originY),
  };
}
