import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  type CropCorner,
  getSquareCropRegion,
  moveCropCorner,
  moveCropRegion,
  rotateImageEdit,
  toPixelRectangle,
} from './crop';

const REGION = { left: 0.25, top: 0.25, right: 0.75, bottom: 0.5 };
const TOP_LEFT: CropCorner = { horizontalEdge: 'left', verticalEdge: 'top' };

describe('moveCropRegion', () => {
  it('stops at the image edge with its size unchanged', () => {
    const region = moveCropRegion(REGION, { x: 2, y: -2 });

    expect(region).toEqual({ left: 0.5, top: 0, right: 1, bottom: 0.25 });
  });
});

describe('moveCropCorner', () => {
  it("moves only the corner's two edges", () => {
    const region = moveCropCorner(REGION, TOP_LEFT, { x: 0.25, y: -0.125 });

    expect(region).toEqual({ ...REGION, left: 0.5, top: 0.125 });
  });

  it('stops at the image edge', () => {
    expect(moveCropCorner(REGION, TOP_LEFT, { x: -2, y: -2 })).toMatchObject({ left: 0, top: 0 });
  });

  it('stops before the opposite edge', () => {
    expect(moveCropCorner(REGION, TOP_LEFT, { x: 2, y: 0 }).left).toBeCloseTo(0.6);
  });
});

describe('getSquareCropRegion', () => {
  it('selects the centred square', () => {
    const size = { width: 4032, height: 3024 };

    expect(toPixelRectangle(getSquareCropRegion(size), size)).toEqual({
      originX: 504,
      originY: 0,
      width: 3024,
      height: 3024,
    });
  });
});

describe('rotateImageEdit', () => {
  it('moves a top-left crop to the top right', () => {
    const cropRegion = { left: 0, top: 0, right: 0.5, bottom: 0.25 };

    expect(rotateImageEdit({ rotationDegrees: 0, cropRegion })).toEqual({
      rotationDegrees: 90,
      cropRegion: { left: 0.75, top: 0, right: 1, bottom: 0.5 },
    });
  });
});

describe('toPixelRectangle', () => {
  it('returns a non-empty rectangle inside the image', () => {
    const fraction = fc.double({ min: 0, max: 1, noNaN: true });
    const sideLength = fc.integer({ min: 1, max: 12_000 });

    fc.assert(
      fc.property(
        fc.record({ left: fraction, top: fraction, right: fraction, bottom: fraction }),
        fc.record({ width: sideLength, height: sideLength }),
        (region, size) => {
          const { originX, originY, width, height } = toPixelRectangle(region, size);

          expect(Math.min(width, height)).toBeGreaterThan(0);
          expect(originX + width).toBeLessThanOrEqual(size.width);
          expect(originY + height).toBeLessThanOrEqual(size.height);
        },
      ),
    );
  });
});
