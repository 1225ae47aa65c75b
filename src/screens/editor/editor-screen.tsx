import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import { PhotoEditor } from './photo-editor';
import { useSessionLifecycle } from './use-session-lifecycle';
import { VideoEditor } from './video-editor';
import type { EditorSession } from '../../stores/editor-session';
import { useStores } from '../../stores/stores-context';
import { NotFoundScreen } from '../root/not-found-screen';

export function EditorScreen() {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  const { editor } = useStores();
  const session = useMemo(() => editor.findSession(sessionId), [editor, sessionId]);

  return session === null ? <NotFoundScreen /> : <Editor key={session.id} session={session} />;
}

function Editor({ session }: { session: EditorSession }) {
  useSessionLifecycle(session);

  return session.source.kind === 'video' ? (
    <VideoEditor session={session} source={session.source} />
  ) : (
    <PhotoEditor session={session} />
  );
}
