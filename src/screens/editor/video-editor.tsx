import { Stack } from 'expo-router';

import { EditorLayout } from './editor-layout';
import { ClipOptions } from './options/clip-options';
import { QualityOptions } from './options/quality-options';
import { usePlayback } from './playback/use-playback';
import { PreviewArea } from './preview/preview-area';
import { usePreviewLookup } from './preview/use-preview-lookup';
import { VideoPreview } from './preview/video-preview';
import { TrimPanel } from './trim/trim-panel';
import { useOptions } from './use-options';
import type { VideoInfo } from '../../../modules/transcoder/contract';
import type { EditorSession } from '../../stores/editor-session';

/** From iOS 26 a swipe anywhere goes back by default, which would compete with a handle's drag. */
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

interface VideoEditorProps {
  session: EditorSession;
  source: VideoInfo;
}

export function VideoEditor({ session, source }: VideoEditorProps) {
  const { options } = useOptions(session);
  const { player, playback } = usePlayback(session);
  const findPreviewUri = usePreviewLookup(session, source);
  const sectionProps = { session, source, playback };

  return (
    <EditorLayout session={session}>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <PreviewArea
        session={session}
        selectorDirection="column"
        selectorImageUri={findPreviewUri(options.trimStartMs)}
        renderPreview={(maxSize) => (
          <VideoPreview {...sectionProps} player={player} maxSize={maxSize} />
        )}
      />
      <TrimPanel {...sectionProps} />
      {options.mode === 'clips' ? (
        <ClipOptions {...sectionProps} />
      ) : (
        <QualityOptions {...sectionProps} />
      )}
    </EditorLayout>
  );
}
