import type { AudioEncoding } from '../../../modules/transcoder/contract';
import { MS_PER_SECOND } from '../../../src/model/units';

const SAMPLES_PER_AAC_FRAME = 1024;

/** Selects `durationMs` from `offsetMs` on, with silence wherever the source has no samples. */
export function buildAudioFilters(
  audio: AudioEncoding,
  offsetMs: number,
  durationMs: number,
): string[] {
  // The encoder would pad a partial last frame, which would then end after the video.
  const aacFrameCount = Math.floor(
    (durationMs * audio.sampleRateHz) / MS_PER_SECOND / SAMPLES_PER_AAC_FRAME,
  );
  return [
    `asetpts=PTS-${offsetMs / MS_PER_SECOND}/TB`,
    'atrim=start=0',
    // `rematrix_maxval` keeps a downmix from clipping.
    `aresample=${audio.sampleRateHz}:async=1:first_pts=0:rematrix_maxval=1`,
    `aformat=channel_layouts=${audio.channelCount === 1 ? 'mono' : 'stereo'}`,
    'apad',
    `atrim=end_sample=${aacFrameCount * SAMPLES_PER_AAC_FRAME}`,
    // `apad` gives no timestamps to a range that lies wholly after the end of the track.
    'asetpts=N/SR/TB',
  ];
}
