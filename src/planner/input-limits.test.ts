import { findSourceViolation, findTrimViolation } from './input-limits';
import { createImageInfo, createOptions, createVideoInfo } from '../../test/fakes/media-fixtures';

describe('findSourceViolation', () => {
  it.each([
    [{ durationMs: 999 }, 'videoTooShort'],
    [{ durationMs: 1000 }, null],
    [{ durationMs: 21_600_000 }, null],
    [{ durationMs: 21_600_001 }, 'videoTooLong'],
    [{ height: 8192 }, null],
    [{ height: 8193 }, 'videoTooLarge'],
  ])('of a video with %j is %p', (overrides, expectedViolation) => {
    expect(findSourceViolation(createVideoInfo(overrides))).toBe(expectedViolation);
  });

  it.each([
    [{ width: 25_000, height: 10_000 }, null],
    [{ width: 25_000, height: 10_001 }, 'photoTooLarge'],
  ])('of a photo with %j is %p', (overrides, expectedViolation) => {
    expect(findSourceViolation(createImageInfo(overrides))).toBe(expectedViolation);
  });
});

describe('findTrimViolation', () => {
  it.each([
    ['full', 999, { kind: 'tooShort' }],
    ['full', 900_000, null],
    ['full', 900_001, { kind: 'tooLong', maxDurationMs: 900_000 }],
    ['clips', 12_000_999, null],
    ['clips', 12_001_000, { kind: 'tooManyClips', maxDurationMs: 12_000_000 }],
  ])('in mode %s with %i ms kept is %j', (mode, trimEndMs, expectedViolation) => {
    const options = createOptions(createVideoInfo(), { mode, trimEndMs, clipLengthS: 60 });

    expect(findTrimViolation(options)).toEqual(expectedViolation);
  });
});
