export const SAMPLE_NAMES = ['landscape', 'portrait', 'square', 'hdr', 'long', 'photo'] as const;

export type SampleName = (typeof SAMPLE_NAMES)[number];

interface SamplePicture {
  title: string;
  illustrationFileName: string;
  width: number;
  height: number;
}

export interface ImageSample extends SamplePicture {
  kind: 'image';
}

export interface VideoSample extends SamplePicture {
  kind: 'video';
  durationS: number;
  /** The camera motion repeats with this period. Without a timecode, it divides `durationS`. */
  panPeriodS: number;
  hasTimecode: boolean;
  isHdr: boolean;
}

export type Sample = ImageSample | VideoSample;

const VIDEO_DEFAULTS = {
  kind: 'video',
  width: 1920,
  height: 1080,
  hasTimecode: false,
  isHdr: false,
} as const;

/** The media that the picker stand-in offers. The host generates each file once. */
export const SAMPLES: Record<SampleName, Sample> = {
  landscape: {
    ...VIDEO_DEFAULTS,
    title: 'Landscape video',
    illustrationFileName: 'lake.svg',
    durationS: 190,
    panPeriodS: 44,
    hasTimecode: true,
  },
  portrait: {
    ...VIDEO_DEFAULTS,
    title: 'Portrait video',
    illustrationFileName: 'balloons.svg',
    width: 1080,
    height: 1920,
    durationS: 42,
    panPeriodS: 14,
  },
  square: {
    ...VIDEO_DEFAULTS,
    title: 'Square video',
    illustrationFileName: 'lake.svg',
    width: 720,
    height: 720,
    durationS: 36,
    panPeriodS: 12,
  },
  hdr: {
    ...VIDEO_DEFAULTS,
    title: 'HDR clip',
    illustrationFileName: 'mountains.svg',
    durationS: 12,
    panPeriodS: 6,
    isHdr: true,
  },
  long: {
    ...VIDEO_DEFAULTS,
    title: 'Long video',
    illustrationFileName: 'mountains.svg',
    width: 1280,
    height: 720,
    durationS: 1200,
    panPeriodS: 16,
  },
  photo: {
    kind: 'image',
    title: 'Large photo',
    illustrationFileName: 'balloons.svg',
    width: 6000,
    height: 4000,
  },
};
