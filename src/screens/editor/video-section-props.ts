import type { PlaybackController } from './playback/playback-controller';
import type { VideoInfo } from '../../../modules/transcoder/contract';
import type { EditorSession } from '../../stores/editor-session';

/** What each section of the video editor receives. */
export interface VideoSectionProps {
  session: EditorSession;
  /** `session.source`, narrowed to a video. */
  source: VideoInfo;
  playback: PlaybackController;
}
