import type { MediaKind, Mode } from '../../model/export-options';
import { formatInteger } from '../formatters';

export const home = {
  title: 'What are you posting?',
  subtitle: 'Get it ready for your status or a chat.',
  privacyNote: 'Everything stays on your phone',
  modeDescriptions: {
    clips: 'Split a long video into parts, in order',
    full: 'Up to 15 minutes, at the size you need',
    photo: 'Keep the fine detail, at up to 4K',
    photoVideo: 'Post a photo as a short HD video',
  } satisfies Record<Mode, string>,
  artworkBadges: { full: '16 MB', photo: '4K', photoVideo: '0:10' },
  openingTitles: {
    video: 'Opening your video',
    image: 'Opening your photo',
  } satisfies Record<MediaKind, string>,
  openingMessage: 'A large file, or one in the cloud, can take a moment.',
  readyHint: 'Tap to share or save',
  formatStepWithQueue: (step: string, queuedCount: number) =>
    queuedCount === 0 ? step : `${step} · ${formatInteger(queuedCount)} more waiting`,
};
