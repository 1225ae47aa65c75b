import { formatCount } from './plural';

export const pickFailure = {
  pickAnother: 'Pick another file',
  deniedTitle: 'Allow access to the files you pick',
  deniedMessage:
    "Clearpost opens only the files you choose. Turn on access in your phone's settings.",
  noSpaceTitle: 'Not enough storage',
  noSpaceMessage: 'Clearpost works on a copy of your file. Free up space, then pick it again.',
  loadFailedTitle: "This file couldn't be loaded",
  loadFailedMessage:
    "If it's in the cloud, go online or download it to your phone, then pick it again.",
  unreadableMessage: "It may be damaged, or in a format that your phone can't open.",
  videoTooShortTitle: 'This video is too short',
  videoTooLongTitle: 'This video is too long',
  videoTooLargeTitle: "This video's resolution is too high",
  photoTooLargeTitle: 'This photo is too large',
  formatMinDuration: (seconds: number) =>
    `Pick a video that is at least ${formatCount(seconds, 'second')} long.`,
  formatMaxDuration: (hours: number) =>
    `Clearpost opens videos of up to ${formatCount(hours, 'hour')}. Shorten it in your gallery first.`,
  formatMaxVideoSide: (sidePx: number) =>
    `Clearpost opens videos of up to ${formatCount(sidePx, 'pixel')} on each side.`,
  formatMaxPhotoSize: (megapixels: number) =>
    `Clearpost opens photos of up to ${formatCount(megapixels, 'megapixel')}.`,
};
