import { computePhotoLayout, computeVideoLayout } from './frame-layout';

const ORIGINAL_1080 = { frame: 'original', tier: 1080, dimensionMultiple: 2, canUpscale: false };

describe('computeVideoLayout', () => {
  it.each([
    [3840, 2160, 1920, 1080],
    [2160, 3840, 1080, 1920],
    [2160, 2160, 1080, 1080],
    [1080, 2400, 864, 1920],
    [640, 360, 640, 360],
    [405, 721, 404, 720],
    [8192, 2, 1920, 2],
  ])('frames %i×%i as Original at %i×%i', (width, height, canvasWidth, canvasHeight) => {
    const layout = computeVideoLayout({ width, height }, ORIGINAL_1080);

    expect(layout).toMatchObject({ canvasWidth, canvasHeight, backgroundFill: 'none' });
  });

  it('centres a landscape source on the canvas of the tier', () => {
    const layout = computeVideoLayout(
      { width: 1920, height: 1080 },
      { ...ORIGINAL_1080, frame: 'blur' },
    );

    expect(layout).toMatchObject({
      canvasWidth: 1080,
      canvasHeight: 1920,
      contentX: 0,
      contentY: 656,
      contentWidth: 1080,
      contentHeight: 608,
    });
  });

  it.each([
    ['blur', 'blur'],
    ['bars', 'black'],
  ])('fills the frame %s with %s', (frame, expectedFill) => {
    const layout = computeVideoLayout({ width: 1080, height: 1080 }, { ...ORIGINAL_1080, frame });

    expect(layout.backgroundFill).toBe(expectedFill);
  });

  it('plans no fill behind a source that covers the canvas', () => {
    const layout = computeVideoLayout(
      { width: 720, height: 1280 },
      { ...ORIGINAL_1080, frame: 'blur' },
    );

    expect(layout.backgroundFill).toBe('none');
  });
});

describe('computePhotoLayout', () => {
  it.each([
    [6000, 4000, 3840, 2560],
    [12_000, 2000, 3840, 640],
    [801, 601, 801, 601],
    [1, 1, 1, 1],
    [20_000, 1, 3840, 1],
  ])('frames %i×%i as Original at %i×%i', (width, height, canvasWidth, canvasHeight) => {
    const layout = computePhotoLayout({ width, height }, 'original');

    expect(layout).toMatchObject({ canvasWidth, canvasHeight });
  });

  it.each([
    [6000, 4000, 2160, 3840],
    [900, 600, 900, 1600],
    [300, 1600, 900, 1600],
  ])('encloses %i×%i in a 9:16 canvas of %i×%i', (width, height, canvasWidth, canvasHeight) => {
    const layout = computePhotoLayout({ width, height }, 'bars');

    expect(layout).toMatchObject({ canvasWidth, canvasHeight });
  });
});
