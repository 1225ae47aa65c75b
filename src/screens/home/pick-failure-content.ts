import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Expand from 'lucide-react-native/icons/expand';
import FileX from 'lucide-react-native/icons/file-x';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Timer from 'lucide-react-native/icons/timer';

import { MS_PER_HOUR, MS_PER_SECOND } from '../../model/units';
import { MIN_OUTPUT_DURATION_MS } from '../../planner/clip-ranges';
import {
  MAX_PHOTO_PIXEL_COUNT,
  MAX_SOURCE_DURATION_MS,
  MAX_VIDEO_SIDE_PX,
} from '../../planner/input-limits';
import type { PickFailure } from '../../stores/editor-store';
import { strings } from '../../ui/strings';

const PIXELS_PER_MEGAPIXEL = 1_000_000;

interface PickFailureContent {
  icon: LucideIcon;
  title: string;
  message: string;
  actionLabel: string;
}

const { common, pickFailure } = strings;

export const PICK_FAILURE_CONTENT: Record<PickFailure, PickFailureContent> = {
  denied: {
    icon: LockKeyhole,
    title: pickFailure.deniedTitle,
    message: pickFailure.deniedMessage,
    actionLabel: common.openSettings,
  },
  noSpace: {
    icon: HardDrive,
    title: pickFailure.noSpaceTitle,
    message: pickFailure.noSpaceMessage,
    actionLabel: common.pickAgain,
  },
  loadFailed: {
    icon: CloudOff,
    title: pickFailure.loadFailedTitle,
    message: pickFailure.loadFailedMessage,
    actionLabel: common.pickAgain,
  },
  unreadable: {
    icon: FileX,
    title: common.errorMessages.unsupported_codec,
    message: pickFailure.unreadableMessage,
    actionLabel: pickFailure.pickAnother,
  },
  videoTooShort: {
    icon: Timer,
    title: pickFailure.videoTooShortTitle,
    message: pickFailure.formatMinDuration(MIN_OUTPUT_DURATION_MS / MS_PER_SECOND),
    actionLabel: pickFailure.pickAnother,
  },
  videoTooLong: {
    icon: Timer,
    title: pickFailure.videoTooLongTitle,
    message: pickFailure.formatMaxDuration(MAX_SOURCE_DURATION_MS / MS_PER_HOUR),
    actionLabel: pickFailure.pickAnother,
  },
  videoTooLarge: {
    icon: Expand,
    title: pickFailure.videoTooLargeTitle,
    message: pickFailure.formatMaxVideoSide(MAX_VIDEO_SIDE_PX),
    actionLabel: pickFailure.pickAnother,
  },
  photoTooLarge: {
    icon: Expand,
    title: pickFailure.photoTooLargeTitle,
    message: pickFailure.formatMaxPhotoSize(MAX_PHOTO_PIXEL_COUNT / PIXELS_PER_MEGAPIXEL),
    actionLabel: pickFailure.pickAnother,
  },
};
