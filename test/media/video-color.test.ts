import { generateColorBars, generateHdrBars } from './support/color-bars';
import { exportClip } from './support/exports';
import { getBarColors, getCenterColor, readFirstFrame } from './support/pixels';
import { probeVideo } from './support/probes';

const BT709_TAGS = {
  pix_fmt: 'yuv420p',
  color_range: 'tv',
  color_space: 'bt709',
  color_primaries: 'bt709',
  color_transfer: 'bt709',
};

describe.each([
  ['BT.709', {}],
  ['full-range BT.709', { range: 'pc' }],
  ['BT.601', { matrix: 'smpte170m', primaries: 'smpte170m', transfer: 'smpte170m' }],
  ['full-range BT.601', { matrix: 'smpte170m', primaries: 'bt470bg', range: 'pc' }],
  ['untagged standard-definition', { matrix: 'smpte170m', isTagged: false }],
  ['untagged high-definition', { size: '1280x720', isTagged: false }],
  ['10-bit SDR', { bitDepth: 10 }],
  ['full-range 10-bit SDR', { bitDepth: 10, range: 'pc' }],
  ['full-range 1440p', { size: '2560x1440', range: 'pc' }],
])('a %s source', (_name, format) => {
  const colors = [
    [0, 0, 0],
    [20, 20, 20],
    [128, 128, 128],
    [240, 240, 240],
    [255, 255, 255],
    [200, 40, 40],
    [40, 200, 40],
    [40, 40, 200],
  ];
  let clip;

  beforeAll(async () => {
    const signals = colors.map((color) => color.map((value) => value / 255));
    clip = await exportClip(await generateColorBars(signals, format));
  });

  it('keeps its levels and colours', async () => {
    expect(getBarColors(await readFirstFrame(clip), colors.length)).toBeNear(colors, 4);
  });

  it('becomes limited-range 8-bit BT.709', async () => {
    expect((await probeVideo(clip)).video).toMatchObject(BT709_TAGS);
  });
});

it('converts Display P3 to the BT.709 primaries', async () => {
  const source = await generateColorBars([[0.8, 0.4, 0.3]], { primaries: 'smpte432' });

  const frame = await readFirstFrame(await exportClip(source));

  expect(getCenterColor(frame)).toBeNear([219, 94, 68], 4);
});

// The signals of 26 nits (a grey card), 203 nits (reference white), 400 nits and 1000 nits, and of
// the SDR colours (170, 120, 90) at reference level and (255, 128, 64) at twice that level.
describe.each([
  {
    name: 'HLG',
    transfer: 'arib-std-b67',
    greys: [0.38, 0.75, 0.86, 1],
    skin: [0.548, 0.429, 0.312],
    orange: [0.824, 0.616, 0.333],
  },
  {
    name: 'PQ',
    transfer: 'smpte2084',
    greys: [0.38, 0.58, 0.653, 0.752],
    skin: [0.457, 0.41, 0.353],
    orange: [0.615, 0.508, 0.382],
  },
])('tone mapping of $name', ({ transfer, greys, skin, orange }) => {
  let clip;
  let colors;

  beforeAll(async () => {
    const signals = [...[0, ...greys].map((level) => [level, level, level]), skin, orange];
    clip = await exportClip(await generateHdrBars(signals, transfer));
    const bars = getBarColors(await readFirstFrame(clip), signals.length);
    const [black, greyCard, white, highlight, peak, skinTone, brightOrange] = bars;
    colors = { black, greyCard, white, highlight, peak, skinTone, brightOrange };
  });

  it('writes BT.709 tags', async () => {
    expect((await probeVideo(clip)).video).toMatchObject(BT709_TAGS);
  });

  it('spans black to white', () => {
    expect([colors.black, colors.peak]).toBeNear(
      [
        [0, 0, 0],
        [255, 255, 255],
      ],
      3,
    );
  });

  it('keeps a grey card at mid grey', () => {
    expect(colors.greyCard).toBeNear([108, 108, 108], 5);
  });

  it('keeps reference white bright', () => {
    expect(colors.white).toBeNear([228, 228, 228], 5);
  });

  it('keeps a highlight distinct from reference white and from the peak', () => {
    expect(colors.highlight).toBeNear([245, 245, 245], 5);
  });

  it('keeps the saturation of a skin tone', () => {
    expect(colors.skinTone).toBeNear([170, 120, 90], 5);
  });

  it('keeps the hue of a colour brighter than reference white', () => {
    const [red, green, blue] = colors.brightOrange;

    expect([green / red, blue / red]).toBeNear([0.5, 0.25], 0.03);
  });
});
