import * as fc from 'fast-check';

import { planExport } from './plan-export';
import { createImageInfo, createOptions, createVideoInfo } from '../../test/fakes/media-fixtures';
import { CLIP_LENGTHS_S, FRAMES, QUALITIES, TARGET_APPS } from '../model/export-options';

const RUN_PARAMETERS = { seed: 20_270_109, numRuns: 500 };

const videoArbitrary = fc
  .record({
    width: fc.integer({ min: 16, max: 8192 }),
    height: fc.integer({ min: 16, max: 8192 }),
    durationMs: fc.integer({ min: 1000, max: 900_000 }),
    bitrateBps: fc.option(fc.integer({ min: 1000, max: 200_000_000 })),
    frameRate: fc.option(fc.double({ min: 0.1, max: 960, noNaN: true })),
  })
  .map(createVideoInfo);

/** Calls `checkPlan` with the outputs, the source and the options of many random video jobs. */
function checkVideoPlans(fixedOptions, checkPlan) {
  const jobArbitrary = videoArbitrary.chain((source) =>
    fc
      .record({
        mode: fc.constantFrom('clips', 'full'),
        frame: fc.constantFrom(...FRAMES),
        targetApp: fc.constantFrom(...TARGET_APPS),
        clipLengthS: fc.constantFrom(...CLIP_LENGTHS_S),
        quality: fc.constantFrom(...QUALITIES),
        isMuted: fc.boolean(),
        trimStartMs: fc.nat(source.durationMs - 1000),
      })
      .map((options) => [source, createOptions(source, { ...options, ...fixedOptions })]),
  );
  const property = fc.property(jobArbitrary, ([source, options]) =>
    checkPlan(planExport(source, options).outputs, source, options),
  );
  fc.assert(property, RUN_PARAMETERS);
}

describe('every video plan', () => {
  it('fits the 1080p box', () => {
    checkVideoPlans({}, ([{ width, height }]) => {
      expect(Math.min(width, height)).toBeLessThanOrEqual(1080);
      expect(Math.max(width, height)).toBeLessThanOrEqual(1920);
    });
  });

  it('has even sizes and offsets', () => {
    checkVideoPlans({}, ([{ step, width, height }]) => {
      const { contentX, contentY, contentWidth, contentHeight } = step.layout;
      const values = [width, height, contentX, contentY, contentWidth, contentHeight];

      expect(values.map((value) => value % 2)).toEqual([0, 0, 0, 0, 0, 0]);
    });
  });

  it('keeps the content inside the canvas', () => {
    checkVideoPlans({}, ([{ step, width, height }]) => {
      expect(step.layout.contentX + step.layout.contentWidth).toBeLessThanOrEqual(width);
      expect(step.layout.contentY + step.layout.contentHeight).toBeLessThanOrEqual(height);
    });
  });

  it('never upscales an Original frame', () => {
    checkVideoPlans({ frame: 'original' }, ([output], source) => {
      expect(output.width).toBeLessThanOrEqual(source.width);
      expect(output.height).toBeLessThanOrEqual(source.height);
    });
  });

  it('has a whole, positive bitrate of at most 10 Mbps', () => {
    checkVideoPlans({}, ([{ step }]) => {
      expect(step.video.bitrateBps % 1).toBe(0);
      expect(step.video.bitrateBps).toBeGreaterThan(0);
      expect(step.video.bitrateBps).toBeLessThanOrEqual(10_000_000);
    });
  });

  it('leaves 5% of a size limit free', () => {
    checkVideoPlans({}, ([output]) => {
      expect(output.estimatedSizeBytes).toBeLessThanOrEqual(0.95 * output.maxSizeBytes);
    });
  });
});

describe('every clips plan', () => {
  it('is gapless from the trim start', () => {
    checkVideoPlans({ mode: 'clips' }, (clips, _source, options) => {
      const endTimesMs = clips.slice(0, -1).map((clip) => clip.step.endMs);

      expect(clips.map((clip) => clip.step.startMs)).toEqual([options.trimStartMs, ...endTimesMs]);
    });
  });

  it('ends less than 1 s before the trim end', () => {
    checkVideoPlans({ mode: 'clips' }, (clips, _source, options) => {
      const droppedMs = options.trimEndMs - clips.at(-1).step.endMs;

      expect(droppedMs).toBeGreaterThanOrEqual(0);
      expect(droppedMs).toBeLessThan(1000);
    });
  });

  it('uses one resolution for all clips', () => {
    checkVideoPlans({ mode: 'clips' }, (clips) => {
      expect(new Set(clips.map((clip) => clip.width)).size).toBe(1);
    });
  });
});

describe('every photo plan', () => {
  it('is at most 3840 px and never upscaled', () => {
    const sideArbitrary = fc.integer({ min: 1, max: 30_000 });
    const frameArbitrary = fc.constantFrom(...FRAMES);
    const checkPlan = (width, height, frame) => {
      const source = createImageInfo({ width, height });
      const [output] = planExport(source, createOptions(source, { mode: 'photo', frame })).outputs;

      expect(Math.max(output.width, output.height)).toBeLessThanOrEqual(3840);
      expect(output.step.layout.contentWidth).toBeLessThanOrEqual(Math.min(width, output.width));
      expect(output.step.layout.contentHeight).toBeLessThanOrEqual(Math.min(height, output.height));
    };

    fc.assert(fc.property(sideArbitrary, sideArbitrary, frameArbitrary, checkPlan), RUN_PARAMETERS);
  });
});
