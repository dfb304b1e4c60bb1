import { randomLcg } from 'd3-random';

export const PLAQUE_BITMAP_SIZE = { width: 300, height: 400 };

/** In the byte order of a BMP pixel: blue, green, red. */
type Color = readonly [number, number, number];

const SKIN_COLOR: Color = [152, 180, 226];
const PLAQUE_COLOR: Color = [92, 92, 198];
const SCALE_COLOR: Color = [214, 220, 240];
const CHANNELS = [0, 1, 2] as const;
const HEADER_BYTE_COUNT = 54;
const LATTICE_SIZE = 64;

function interpolateValue(start: number, end: number, share: number): number {
  return start + (end - start) * Math.max(0, Math.min(1, share));
}

/** Returns value noise from 0 to 1, for non-negative coordinates. */
function createNoise(seed: number): (x: number, y: number) => number {
  const lattice = Array.from({ length: LATTICE_SIZE ** 2 }, randomLcg(seed));
  const getValue = (x: number, y: number): number =>
    lattice[(Math.floor(y) % LATTICE_SIZE) * LATTICE_SIZE + (Math.floor(x) % LATTICE_SIZE)] ?? 0;
  return (x, y) =>
    interpolateValue(
      interpolateValue(getValue(x, y), getValue(x + 1, y), x % 1),
      interpolateValue(getValue(x, y + 1), getValue(x + 1, y + 1), x % 1),
      y % 1,
    );
}

/** Returns a black 24-bit BMP file. `width` must be a multiple of 4, so rows need no padding. */
function createBitmap(width: number, height: number): Uint8Array {
  const bytes = new Uint8Array(HEADER_BYTE_COUNT + width * height * CHANNELS.length);
  const header = new DataView(bytes.buffer);
  bytes.set(new TextEncoder().encode('BM'));
  header.setUint32(2, bytes.length, true);
  header.setUint32(10, HEADER_BYTE_COUNT, true);
  header.setUint32(14, 40, true); // Size of BITMAPINFOHEADER
  header.setInt32(18, width, true);
  header.setInt32(22, height, true);
  header.setUint16(26, 1, true); // Plane count
  header.setUint16(28, 24, true); // Bits per pixel
  return bytes;
}

/** Draws a plaque on skin as a BMP file. `severity`, from 0 to 1, sets size, redness and scaling. */
export function drawPlaqueBitmap(severity: number): Uint8Array {
  const { width, height } = PLAQUE_BITMAP_SIZE;
  const bytes = createBitmap(width, height);
  const getNoise = createNoise(0.42);
  const radius = interpolateValue(0.15, 0.36, severity);

  for (let index = 0; index < width * height; index += 1) {
    const x = (index % width) / width;
    const y = Math.floor(index / width) / width;
    const distance = Math.hypot(x - 0.5, (y - 0.66) * 0.85);
    const edgeOffset = 0.16 * getNoise(x * 5, y * 5) + 0.04 * getNoise(x * 19, y * 19) - 0.1;
    const depth = radius + edgeOffset - distance;
    const texture = 0.5 * getNoise(x * 17, y * 17) + 0.5 * getNoise(x * 70, y * 70);
    const plaqueShare = Math.min(depth * 22, 0.3 + 0.5 * severity + 0.2 * texture);
    const scaleShare = Math.min((depth - 0.04) * 9, (texture - 0.76 + 0.3 * severity) * 4, 0.75);
    const brightness = 1 - 0.3 * distance ** 2 - 0.04 * getNoise(x * 150, y * 110);

    for (const channel of CHANNELS) {
      const skinValue = interpolateValue(SKIN_COLOR[channel], PLAQUE_COLOR[channel], plaqueShare);
      bytes[HEADER_BYTE_COUNT + index * CHANNELS.length + channel] =
        interpolateValue(skinValue, SCALE_COLOR[channel], scaleShare) * brightness;
    }
  }
  return bytes;
}
