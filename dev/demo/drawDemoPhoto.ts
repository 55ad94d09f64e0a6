import {crc32, deflateSync} from 'node:zlib';
import {clamp} from '../../src/domain/clamp';

type Rgb = readonly [number, number, number];

const WIDTH = 900;
const HEIGHT = 600;

const SKY_TOP: Rgb = [120, 180, 240];
const SKY_BOTTOM: Rgb = [255, 214, 170];
const SUN = {x: 620, y: 230, radius: 70, color: [255, 244, 200]} as const;

/** From back to front. */
const HILLS = [
  {y: 320, amplitude: 40, wavelength: 95, color: [126, 164, 204]},
  {y: 400, amplitude: 45, wavelength: -150, color: [64, 128, 160]},
  {y: 490, amplitude: 35, wavelength: 210, color: [17, 77, 91]},
] as const;

function mixColors(from: Rgb, to: Rgb, fraction: number): Rgb {
  const mix = (channel: 0 | 1 | 2): number =>
    from[channel] +
    (to[channel] - from[channel]) * clamp(fraction, {min: 0, max: 1});
  return [mix(0), mix(1), mix(2)];
}

function getPixel(x: number, y: number): Rgb {
  const sky = mixColors(SKY_TOP, SKY_BOTTOM, y / HILLS[0].y);
  return HILLS.reduce(
    (background, hill) =>
      mixColors(
        background,
        hill.color,
        y - hill.y - hill.amplitude * Math.sin(x / hill.wavelength),
      ),
    mixColors(sky, SUN.color, SUN.radius - Math.hypot(x - SUN.x, y - SUN.y)),
  );
}

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodeChunk(type: string, data: Buffer): Buffer {
  const body = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([
    encodeUint32(data.length),
    body,
    encodeUint32(crc32(body)),
  ]);
}

/** A sunrise over hills, as a PNG file. */
export function drawDemoPhoto(): Buffer {
  const filterType = 0;
  const scanlines = Array.from({length: HEIGHT}, (_row, y) =>
    Buffer.from([
      filterType,
      ...Array.from({length: WIDTH}, (_column, x) => getPixel(x, y)).flat(),
    ]),
  );
  const rgb8Format = Buffer.from([8, 2, 0, 0, 0]);
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    encodeChunk(
      'IHDR',
      Buffer.concat([encodeUint32(WIDTH), encodeUint32(HEIGHT), rgb8Format]),
    ),
    encodeChunk('IDAT', deflateSync(Buffer.concat(scanlines))),
    encodeChunk('IEND', Buffer.alloc(0)),
  ]);
}
