import sharp from 'sharp';

import { exportSingleOutput } from './support/exports';
import {
  buildColorTagProperty,
  buildIccProperty,
  generateHeic,
  HEIC_SIZE,
} from './support/heic-source';
import { createSolidImage, writeImage } from './support/image-sources';
import { getCenterColor, readImage } from './support/pixels';

const SRGB_COLOR = [219, 94, 68];
/** `SRGB_COLOR` in Display P3. */
const DISPLAY_P3_GRAPH = `color=0xcc664d:size=${HEIC_SIZE}`;

const createImage = (color = SRGB_COLOR) => createSolidImage(64, 64, color);

async function exportCenterColor(source) {
  return getCenterColor(await readImage(await exportSingleOutput(source, { mode: 'photo' })));
}

it.each(['jpg', 'png', 'webp', 'avif', 'gif', 'tiff'])(
  'keeps the colour of an sRGB .%s file',
  async (extension) => {
    const source = await writeImage(createImage(), `source.${extension}`);

    expect(await exportCenterColor(source)).toBeNear(SRGB_COLOR, 4);
  },
);

it.each(['jpg', 'avif'])('converts a Display P3 .%s file to sRGB', async (extension) => {
  const source = await writeImage(createImage().withIccProfile('p3'), `source.${extension}`);

  expect(await exportCenterColor(source)).toBeNear(SRGB_COLOR, 4);
});

it('converts a HEIC photo with a Display P3 profile to sRGB', async () => {
  const { icc } = await sharp(await writeImage(createImage().withIccProfile('p3'))).metadata();
  const source = await generateHeic(DISPLAY_P3_GRAPH, [buildIccProperty(icc)]);

  expect(await exportCenterColor(source)).toBeNear(SRGB_COLOR, 4);
});

it('converts a HEIC photo with Display P3 tags to sRGB', async () => {
  const colorTags = buildColorTagProperty({ primariesCode: 12, transferCode: 13 });
  const source = await generateHeic(DISPLAY_P3_GRAPH, [colorTags]);

  expect(await exportCenterColor(source)).toBeNear(SRGB_COLOR, 4);
});

it('tone-maps the reference white of a PQ photo', async () => {
  const colorTags = buildColorTagProperty({ primariesCode: 9, transferCode: 16 });
  const source = await generateHeic(`color=0x949494:size=${HEIC_SIZE}`, [colorTags]);

  expect(await exportCenterColor(source)).toBeNear([228, 228, 228], 5);
});

it('converts CMYK to sRGB', async () => {
  const source = await writeImage(createImage().toColorspace('cmyk').withIccProfile('cmyk'));

  const output = await exportSingleOutput(source, { mode: 'photo' });

  expect(await sharp(output).metadata()).toMatchObject({ space: 'srgb', channels: 3 });
  // The source's own conversion to a print gamut is lossy.
  expect(getCenterColor(await readImage(output))).toBeNear(SRGB_COLOR, 20);
});

it.each(['b-w', 'grey16', 'rgb16'])(
  'keeps the level of a PNG in colour space %s',
  async (space) => {
    const source = await writeImage(createImage([90, 90, 90]).toColorspace(space), 'source.png');

    expect(await exportCenterColor(source)).toBeNear([90, 90, 90], 2);
  },
);

it.each([
  [0, [255, 255, 255]],
  [0.5, [127, 127, 255]],
])('flattens blue with alpha %d on white', async (alpha, expectedColor) => {
  const source = await writeImage(createImage([0, 0, 255, alpha]), 'source.png');

  expect(await exportCenterColor(source)).toBeNear(expectedColor, 2);
});

it('copies no GPS location or other metadata', async () => {
  const gpsTags = { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 30/1' };
  const xmp = '<x:xmpmeta xmlns:x="adobe:ns:meta/"/>';
  const source = await writeImage(createImage().withExif({ IFD3: gpsTags }).withXmp(xmp));

  const metadata = await sharp(await exportSingleOutput(source, { mode: 'photo' })).metadata();

  expect(await sharp(source).metadata()).toHaveProperty('exif');
  expect(metadata).not.toHaveProperty('exif');
  expect(metadata).not.toHaveProperty('xmp');
});
