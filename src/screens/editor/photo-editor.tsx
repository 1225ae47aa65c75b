import { View } from 'react-native';
import { useSnapshot } from 'valtio';

import { EditorLayout } from './editor-layout';
import { OptionHeader } from './options/option-header';
import { FramedPicture } from './preview/framed-picture';
import { PreviewArea } from './preview/preview-area';
import { useOptions } from './use-options';
import { PHOTO_VIDEO_DURATIONS_S } from '../../model/export-options';
import type { EditorSession } from '../../stores/editor-session';
import { SegmentBar } from '../../ui/components/segment-bar';
import { SegmentedControl } from '../../ui/components/segmented-control';
import { strings } from '../../ui/strings';
import { radius } from '../../ui/theme';

export function PhotoEditor({ session }: { session: EditorSession }) {
  const { options, selectOptions } = useOptions(session);
  const { previews } = useSnapshot(session.state);
  // The source file can be too large to decode for display.
  const previewUri = previews[0]?.uri ?? session.thumbnailUri;
  const isVideoOutput = options.mode === 'photoVideo';

  return (
    <EditorLayout session={session}>
      <PreviewArea
        session={session}
        selectorDirection={isVideoOutput ? 'column' : 'row'}
        selectorImageUri={previewUri}
        renderPreview={(maxSize) => (
          <FramedPicture
            session={session}
            frame={options.frame}
            imageUri={previewUri}
            maxSize={maxSize}
            borderRadius={radius.lg}
            label={strings.editor.preview.formatLabel(options.frame)}
          >
            {isVideoOutput && <SegmentBar segmentCount={1} filledCount={1} />}
          </FramedPicture>
        )}
      />
      {isVideoOutput && (
        <View>
          <OptionHeader title={strings.editor.options.videoLength} />
          <SegmentedControl
            label={strings.editor.options.videoLength}
            values={PHOTO_VIDEO_DURATIONS_S}
            selectedValue={options.photoVideoS}
            formatValue={strings.common.formatSeconds}
            onSelect={(photoVideoS) => selectOptions({ photoVideoS })}
          />
        </View>
      )}
    </EditorLayout>
  );
}
