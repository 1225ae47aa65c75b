import { useSnapshot } from 'valtio';

import type { VideoInfo } from '../../../../modules/transcoder/contract';
import { FILMSTRIP_FRAME_COUNT } from '../../../jobs/thumbnails';
import type { EditorSession } from '../../../stores/editor-session';

/** Returns `findPreviewUri`: the loaded frame nearest to `timeMs`, or the thumbnail if none is near. */
export function usePreviewLookup(
  session: EditorSession,
  source: VideoInfo,
): (timeMs: number) => string {
  const { previews } = useSnapshot(session.state);

  return (timeMs) => {
    let nearestUri = session.thumbnailUri;
    let minDistanceMs = source.durationMs / FILMSTRIP_FRAME_COUNT;
    for (const preview of previews) {
      const distanceMs = Math.abs(preview.timeMs - timeMs);
      if (distanceMs < minDistanceMs) {
        nearestUri = preview.uri;
        minDistanceMs = distanceMs;
      }
    }
    return nearestUri;
  };
}
