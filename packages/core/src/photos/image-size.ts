export interface Size {
  width: number;
  height: number;
}

/** One side only: given both, the image manipulator does not keep the aspect ratio. */
export type ResizeTarget = { width: number } | { height: number };

/** Returns the resize that limits the longer side, or null when `size` is within the limit. */
export function getDownscaleTarget(size: Size, maxSideLength: number): ResizeTarget | null {
  if (Math.max(size.width, size.height) <= maxSideLength) return null;
  return size.width >= size.height ? { width: maxSideLength } : { height: maxSideLength };
}

/** Returns the largest whole size with the aspect ratio of `size` that fits in `bounds`. */
export function fitSize(size: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
  return { width: Math.round(size.width * scale), height: Math.round(size.height * scale) };
}

/** `degrees` must be a multiple of 90. */
export function rotateSize({ width, height }: Size, degrees: number): Size {
  return degrees % 180 === 0 ? { width, height } : { width: height, height: width };
}
