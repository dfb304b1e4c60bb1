import { describe, expect, it } from 'vitest';

import { buildBodyPoint } from '../../test/photos';
import { findNearestPoint, isOnBody } from './hit-testing';

describe('isOnBody', () => {
  it.each([
    ['chest', 0.5, 0.25],
    ['elbow', 0.74, 0.36],
    ['fingertip', 0.875, 0.568],
    ['foot', 0.39, 0.96],
  ])('accepts the %s', (_, x, y) => {
    expect(isOnBody({ side: 'front', x, y })).toBe(true);
  });

  it.each([
    ['beside the head', 0.2, 0.08],
    ['above the head', 0.5, 0.005],
    ['between the legs', 0.5, 0.8],
    ['between an arm and the hip', 0.73, 0.48],
  ])('rejects a position %s', (_, x, y) => {
    expect(isOnBody({ side: 'front', x, y })).toBe(false);
  });
});

describe('findNearestPoint', () => {
  const upperPoint = buildBodyPoint({ side: 'front', x: 0.5, y: 0.3 });
  const lowerPoint = buildBodyPoint({ side: 'front', x: 0.5, y: 0.35 });
  const points = [upperPoint, lowerPoint];

  it('returns the nearer of two points within the radius', () => {
    expect(findNearestPoint(points, { side: 'front', x: 0.5, y: 0.33 }, 30)).toBe(lowerPoint);
  });

  it('returns null outside the radius', () => {
    expect(findNearestPoint(points, { side: 'front', x: 0.5, y: 0.42 }, 30)).toBeNull();
  });

  it('ignores points on the other side', () => {
    expect(findNearestPoint(points, { side: 'back', x: 0.5, y: 0.3 }, 30)).toBeNull();
  });
});
