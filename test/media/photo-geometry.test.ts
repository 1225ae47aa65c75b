import { exportSingleOutput } from './support/exports';
import { buildRotationProperty, generateHeic, HEIC_SIZE } from './support/heic-source';
import { createQuadrantImage, createSolidImage, writeImage } from './support/image-sources';
import {
  BLACK,
  BLUE,
  getMaxGradient,
  getPixel,
  getQuadrantColors,
  getRow,
  GREEN,
  readFirstFrame,
  readImage,
  RED,
  WHITE,
} from './support/pixels';
import { buildQuadrants } from './support/video-sources';

async function exportPhoto(source, frame = 'original') {
  return readImage(await exportSingleOutput(source, { mode: 'photo', frame }));
}

it.each([
  [1, [RED, GREEN, BLUE, WHITE], [120, 80]],
  [2, [GREEN, RED, WHITE, BLUE], [120, 80]],
  [3, [WHITE, BLUE, GREEN, RED], [120, 80]],
  [4, [BLUE, WHITE, RED, GREEN], [120, 80]],
  [5, [RED, BLUE, GREEN, WHITE], [80, 120]],
  [6, [BLUE, RED, WHITE, GREEN], [80, 120]],
  [7, [WHITE, GREEN, BLUE, RED], [80, 120]],
  [8, [GREEN, WHITE, RED, BLUE], [80, 120]],
])(
  'applies EXIF orientation %i to the pixels',
  async (orientation, expectedColors, expectedSize) => {
    const source = await writeImage(createQuadrantImage(120, 80).withMetadata({ orientation }));

    const photo = await exportPhoto(source);

    expect([photo.width, photo.height]).toEqual(expectedSize);
    expect(getQuadrantColors(photo)).toBeNear(expectedColors, 8);
  },
);

it('applies the rotation of a HEIC photo once', async () => {
  const source = await generateHeic(buildQuadrants(HEIC_SIZE), [buildRotationProperty(270)]);

  const photo = await exportPhoto(source);

  expect([photo.width, photo.height]).toEqual([64, 128]);
  expect(getQuadrantColors(photo)).toBeNear([BLUE, RED, WHITE, GREEN], 8);
});

it.each([
  [12_000, 2000, 'original', [3840, 640]],
  [12_000, 2000, 'blur', [2160, 3840]],
  [12_000, 1, 'original', [3840, 1]],
  [20_000, 12_500, 'original', [3840, 2400]],
  [1, 1, 'original', [1, 1]],
  [1, 1, 'blur', [1, 2]],
  [1, 1, 'bars', [1, 2]],
])('exports %i×%i with frame %s as %j', async (width, height, frame, expectedSize) => {
  const source = await writeImage(
    createSolidImage(width, height, RED).jpeg({ optimizeCoding: false }),
  );

  const photo = await exportPhoto(source, frame);

  expect([photo.width, photo.height]).toEqual(expectedSize);
});

it('centres a photo between black bars', async () => {
  const source = await writeImage(createSolidImage(900, 600, WHITE));

  const photo = await exportPhoto(source, 'bars');

  const edgeColors = [499, 500, 1099, 1100].map((y) => getPixel(photo, 450, y));
  expect(edgeColors).toBeNear([BLACK, WHITE, WHITE, BLACK], 8);
});

describe('a photo with blurred fill', () => {
  let photo;

  beforeAll(async () => {
    photo = await exportPhoto(await writeImage(createQuadrantImage(900, 600)), 'blur');
  });

  it('has the centre of the photo behind it, at 75% brightness', () => {
    expect(getQuadrantColors(photo)).toBeNear(
      [
        [191, 0, 0],
        [0, 191, 0],
        [0, 0, 191],
        [191, 191, 191],
      ],
      8,
    );
  });

  it('has a blurred background', () => {
    expect(getMaxGradient(getRow(photo, 200))).toBeLessThan(12);
  });

  it('stays sharp', () => {
    expect(getMaxGradient(getRow(photo, 600))).toBeGreaterThan(80);
  });
});

it('turns a small rotated photo into an upright 1080p video with the same colours', async () => {
  const source = await writeImage(createQuadrantImage(120, 80).withMetadata({ orientation: 6 }));

  const output = await exportSingleOutput(source, { mode: 'photoVideo', photoVideoS: 5 });

  const frame = await readFirstFrame(output);
  expect([frame.width, frame.height]).toEqual([1080, 1620]);
  expect(getQuadrantColors(frame)).toBeNear([BLUE, RED, WHITE, GREEN], 8);
});
