import path from 'node:path';

import { renderIllustration, renderTimecodeRows, TIMECODE_SIZE } from './sample-pictures';
import type { VideoSample } from '../../sample-catalog';
import { runFfmpeg } from '../transcoder/ffmpeg-process';

const FRAME_RATE = 30;
/** The picture exceeds the frame by this fraction per second of the pan, for an even pan speed. */
const OVERSCAN_PER_SECOND = 0.008;
/** A quiet major chord that swells every 4 s. */
const AUDIO_SOURCE =
  'aevalsrc=0.03*(sin(2*PI*220*t)+sin(2*PI*275*t)+sin(2*PI*330*t))*(1.2-cos(PI*t/2))' +
  ':s=48000:d=4,aloop=loop=-1:size=192000';

const SDR_ENCODING = {
  filters: ['scale=out_color_matrix=bt709', 'format=yuv420p'],
  colorTags: 'color_primaries=bt709:color_trc=bt709:colorspace=bt709',
  encoderArguments: ['-c:v', 'libx264', '-preset', 'superfast', '-crf', '23'],
};

/** BT.2408 puts SDR white at 75% of the HLG signal, which is 0.265 of the peak scene light. */
const SCENE_LIGHT = '(0.265*val/maxval)';
const HLG_OETF =
  `maxval*if(lte(${SCENE_LIGHT},1/12),sqrt(3*${SCENE_LIGHT}),` +
  `0.17883277*log(12*${SCENE_LIGHT}-0.28466892)+0.55991073)`;
const BT709_TO_BT2020_MATRIX =
  'rr=0.6274:rg=0.3293:rb=0.0433:gr=0.0691:gg=0.9195:gb=0.0114:br=0.0164:bg=0.0880:bb=0.8956';

const HDR_ENCODING = {
  filters: [
    'format=gbrp16',
    buildLookupFilter('maxval*pow(val/maxval,2)'),
    `colorchannelmixer=${BT709_TO_BT2020_MATRIX}`,
    buildLookupFilter(HLG_OETF),
    'scale=out_color_matrix=bt2020',
    'format=yuv420p10le',
  ],
  colorTags: 'color_primaries=bt2020:color_trc=arib-std-b67:colorspace=bt2020nc',
  encoderArguments: ['-c:v', 'libx265', '-preset', 'ultrafast', '-crf', '20', '-tag:v', 'hvc1'],
};

/**
 * Encodes one period of the pan and repeats it by stream copy, unless a timecode makes every second
 * different. Leaves intermediate files beside `outputPath`.
 */
export async function writeSampleVideo(
  sample: VideoSample,
  outputPath: string,
  signal: AbortSignal,
): Promise<void> {
  const workingDirectory = path.dirname(outputPath);
  const segmentDurationS = sample.hasTimecode ? sample.durationS : sample.panPeriodS;
  await writePictures(sample, workingDirectory);

  await runFfmpeg(
    [
      ...['-filter_complex', buildFilterGraph(sample), ...getEncoding(sample).encoderArguments],
      ...['-r', String(FRAME_RATE), '-g', String(2 * FRAME_RATE), '-bf', '0'],
      ...['-frames:v', String(segmentDurationS * FRAME_RATE), 'segment.mp4'],
    ],
    { signal, workingDirectory },
  );
  await runFfmpeg(
    [
      ...['-stream_loop', String(sample.durationS / segmentDurationS - 1), '-i', 'segment.mp4'],
      ...['-f', 'lavfi', '-t', String(sample.durationS), '-i', AUDIO_SOURCE],
      ...['-c:v', 'copy', '-c:a', 'aac', '-aac_coder', 'fast'],
      ...['-movflags', '+faststart', outputPath],
    ],
    { signal, workingDirectory },
  );
}

async function writePictures(sample: VideoSample, outputDirectory: string): Promise<void> {
  const scale = 1 + OVERSCAN_PER_SECOND * sample.panPeriodS;
  await renderIllustration(sample.illustrationFileName, {
    width: Math.round(sample.width * scale),
    height: Math.round(sample.height * scale),
  }).toFile(path.join(outputDirectory, 'picture.png'));

  if (sample.hasTimecode) {
    await renderTimecodeRows(sample.durationS).toFile(path.join(outputDirectory, 'timecodes.png'));
  }
}

/** Each picture is converted once, before `loop` repeats it. */
function buildFilterGraph(sample: VideoSample): string {
  const { filters, colorTags } = getEncoding(sample);
  const repeatFilters = `loop=loop=-1:size=1,settb=1/${FRAME_RATE},setpts=N`;
  const panOffset = `(iw-ow)*(1+sin(2*PI*t/${sample.panPeriodS}))/2`;
  const pictureChain = [
    'movie=picture.png',
    ...filters,
    `setparams=range=tv:${colorTags}`,
    repeatFilters,
    `crop=${sample.width}:${sample.height}:x=${panOffset}`,
  ].join(',');
  if (!sample.hasTimecode) {
    return pictureChain;
  }

  const timecodeChain = [
    'movie=timecodes.png',
    'format=yuva420p',
    `setparams=range=tv:${colorTags}`,
    repeatFilters,
    `crop=h=${TIMECODE_SIZE.height}:y=oh*floor(n/${FRAME_RATE})`,
  ].join(',');
  return [
    `${pictureChain}[picture]`,
    `${timecodeChain}[timecode]`,
    '[picture][timecode]overlay=x=(W-w)/2:y=H-1.5*h',
  ].join(';');
}

function buildLookupFilter(expression: string): string {
  return `lutrgb=r='${expression}':g='${expression}':b='${expression}'`;
}

function getEncoding(sample: VideoSample) {
  return sample.isHdr ? HDR_ENCODING : SDR_ENCODING;
}
