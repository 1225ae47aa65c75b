import { Stack } from 'expo-router';
import { useRef } from 'react';
import type { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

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
import { EDGE_ONLY_BACK_SWIPE } from '../shared/navigation';

interface VideoEditorProps {
  session: EditorSession;
  source: VideoInfo;
}

export function VideoEditor({ session, source }: VideoEditorProps) {
  const { options } = useOptions(session);
  const { player, playback } = usePlayback(session);
  const findPreviewUri = usePreviewLookup(session, source);
  const scrollViewRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const sectionProps = { session, source, playback };

  function scrollToEnd(): void {
    scrollViewRef.current?.scrollToEnd({ animated: !isMotionReduced });
  }

  return (
    <EditorLayout session={session} scrollViewRef={scrollViewRef}>
      <Stack.Screen options={EDGE_ONLY_BACK_SWIPE} />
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
        <QualityOptions session={session} source={source} onRevealWarning={scrollToEnd} />
      )}
    </EditorLayout>
  );
}
