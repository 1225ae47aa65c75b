import { planExport } from './plan-export';
import { createOptions, createRemuxableVideoInfo } from '../../test/fakes/media-fixtures';

function planStepKind(sourceOverrides, options) {
  const source = createRemuxableVideoInfo(sourceOverrides);
  return planExport(source, createOptions(source, options)).outputs[0].step.kind;
}

const SIZE_720P = { width: 1280, height: 720 };

it.each([
  ['a conforming source', {}, {}],
  ['a source without audio', { audio: null, audioTrackCount: 0 }, {}],
  ['a source with a rotation tag', { rotationDegrees: 180 }, {}],
  ['a source exactly at its limit', { sizeBytes: 16_777_216 }, { quality: 16 }],
  ['a 720p source for Telegram', SIZE_720P, { targetApp: 'telegram' }],
])('remuxes %s', (_description, source, options) => {
  expect(planStepKind(source, options)).toBe('remux');
});

it.each([
  ['another codec', { codec: 'other' }, {}],
  ['HDR', { isHdr: true }, {}],
  ['10 bits', { bitDepth: 10 }, {}],
  ['non-square pixels', { pixelAspectRatio: 1.42 }, {}],
  ['more than 1080p', { width: 2560, height: 1440 }, {}],
  ['60 fps', { frameRate: 60 }, {}],
  ['an unknown frame rate', { frameRate: null }, {}],
  ['more than 10 Mbps', { bitrateBps: 10_000_001 }, {}],
  ['5.1 audio', { audio: { codec: 'aacLc', channelCount: 6, sampleRateHz: 48_000 } }, {}],
  ['AC-3 audio', { audio: { codec: 'other', channelCount: 2, sampleRateHz: 48_000 } }, {}],
  ['two audio tracks', { audioTrackCount: 2 }, {}],
  ['a trimmed job', {}, { trimStartMs: 1 }],
  ['a muted job', {}, { isMuted: true }],
  ['a framed job', {}, { frame: 'bars' }],
  ['a clip', {}, { mode: 'clips' }],
  ['a source over its limit', { sizeBytes: 16_777_217 }, { quality: 16 }],
  ['1080p for WhatsApp', {}, { targetApp: 'whatsapp' }],
  ['4 Mbps for Signal', SIZE_720P, { targetApp: 'signal' }],
  [
    'a rotation tag for Telegram',
    { ...SIZE_720P, rotationDegrees: 180 },
    { targetApp: 'telegram' },
  ],
])('re-encodes %s', (_description, source, options) => {
  expect(planStepKind(source, options)).toBe('video');
});
