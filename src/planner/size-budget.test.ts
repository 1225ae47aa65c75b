import { computeSizeBudget } from './size-budget';

const LIMIT_16_MB = 16_777_216;

describe('computeSizeBudget', () => {
  it('gives video 95% of the limit, less 128 kbps for audio', () => {
    expect(computeSizeBudget(LIMIT_16_MB, 60_000, true)).toEqual({
      tier: 1080,
      videoBitrateBps: 1_997_114,
      audioBitrateBps: 128_000,
    });
  });

  it('reserves no audio bitrate without audio', () => {
    expect(computeSizeBudget(LIMIT_16_MB, 60_000, false)).toMatchObject({
      videoBitrateBps: 2_125_114,
      audioBitrateBps: 0,
    });
  });

  it.each([
    [78_000, 1080],
    [79_000, 720],
    [137_000, 720],
    [138_000, 540],
    [452_000, 540],
    [453_000, 360],
  ])('selects for %i ms at 16 MB the tier %i', (durationMs, expectedTier) => {
    expect(computeSizeBudget(LIMIT_16_MB, durationMs, true).tier).toBe(expectedTier);
  });

  it('takes bitrate from audio to keep video at 250 kbps', () => {
    expect(computeSizeBudget(LIMIT_16_MB, 400_000, true)).toMatchObject({
      videoBitrateBps: 250_000,
      audioBitrateBps: 68_767,
    });
  });

  it('stops audio at 32 kbps and reserves 8 kbps for the container at 360p', () => {
    expect(computeSizeBudget(LIMIT_16_MB, 900_000, true)).toEqual({
      tier: 360,
      videoBitrateBps: 101_674,
      audioBitrateBps: 32_000,
    });
  });
});
