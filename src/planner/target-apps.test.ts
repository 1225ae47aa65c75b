import { planExport } from './plan-export';
import { createImageInfo, createOptions, createVideoInfo } from '../../test/fakes/media-fixtures';

function planOutputs(source, options) {
  return planExport(source, createOptions(source, options)).outputs;
}

it.each(['whatsapp', 'signal', 'telegram'])('limits %s to 720p', (targetApp) => {
  const [output] = planOutputs(createVideoInfo(), { targetApp });

  expect(output).toMatchObject({ width: 1280, height: 720 });
});

describe('whatsapp', () => {
  it('limits a clip to 16,000,000 bytes', () => {
    const [clip] = planOutputs(createVideoInfo(), { mode: 'clips', targetApp: 'whatsapp' });

    expect(clip).toMatchObject({
      maxSizeBytes: 16_000_000,
      step: { video: { bitrateBps: 1_898_666 } },
    });
  });

  it('does not raise the bitrate of a short clip to fill the limit', () => {
    const clips = planOutputs(createVideoInfo(), { mode: 'clips', targetApp: 'whatsapp' });

    expect(clips[3].step.video.bitrateBps).toBe(8_000_000);
  });

  it('does not limit the size of a full video', () => {
    const [output] = planOutputs(createVideoInfo(), { targetApp: 'whatsapp' });

    expect(output.maxSizeBytes).toBe(Infinity);
  });
});

describe('signal', () => {
  it('shortens clips to 30 s', () => {
    const options = { mode: 'clips', clipLengthS: 90, targetApp: 'signal' };

    expect(planOutputs(createVideoInfo(), options)[0].durationMs).toBe(30_000);
  });

  it.each([
    ['1,650,000 bit/s', 30_000, 'best', 6_187_500],
    ['100 MB', 900_000, 'best', 104_857_600],
    ["the user's smaller limit", 300_000, 16, 16_777_216],
  ])('limits a video to %s', (_description, durationMs, quality, expectedLimitBytes) => {
    const [output] = planOutputs(createVideoInfo({ durationMs }), { quality, targetApp: 'signal' });

    expect(output.maxSizeBytes).toBe(expectedLimitBytes);
  });

  it('lowers the bitrate of a photo video', () => {
    const [output] = planOutputs(createImageInfo(), { mode: 'photoVideo', targetApp: 'signal' });

    expect(output.step.video.bitrateBps).toBe(1_567_500);
  });
});

describe('telegram', () => {
  it('makes both sides divisible by 4', () => {
    const source = createVideoInfo({ width: 1138, height: 642 });

    expect(planOutputs(source, { targetApp: 'telegram' })[0]).toMatchObject({
      width: 1136,
      height: 640,
    });
  });
});
