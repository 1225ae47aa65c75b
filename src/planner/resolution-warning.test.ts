import { findResolutionWarning } from './resolution-warning';
import { createOptions, createVideoInfo } from '../../test/fakes/media-fixtures';

function findWarning(sourceOverrides, options) {
  const source = createVideoInfo({ durationMs: 300_000, ...sourceOverrides });
  return findResolutionWarning(source, createOptions(source, { quality: 16, ...options }));
}

it('names the length that restores 720p', () => {
  expect(findWarning({}, {}).maxDurationMs).toBe(137_000);
});

it('allows a longer video without sound', () => {
  expect(findWarning({}, { isMuted: true }).maxDurationMs).toBe(159_000);
});

it.each([
  [150_000, 32],
  [300_000, 64],
  [900_000, 'best'],
])('suggests for %i ms the limit %p', (durationMs, expectedQuality) => {
  expect(findWarning({ durationMs }, {}).suggestedQuality).toBe(expectedQuality);
});

it("suggests no limit when the target app's own limit is the cause", () => {
  expect(findWarning({ durationMs: 900_000 }, { targetApp: 'signal' }).suggestedQuality).toBeNull();
});

it('is absent at the length that it names', () => {
  expect(findWarning({}, { trimEndMs: 137_000 })).toBeNull();
});

it('is absent when the source already fits the lower tier', () => {
  expect(findWarning({ width: 854, height: 480 }, {})).toBeNull();
});

it('is present when the lower canvas shrinks a small source', () => {
  expect(findWarning({ width: 854, height: 480 }, { frame: 'bars' })).not.toBeNull();
});

it('is absent when the source fits its limit and is remuxed', () => {
  expect(findWarning({ codec: 'h264', bitrateBps: 200_000, sizeBytes: 12_000_000 }, {})).toBeNull();
});
