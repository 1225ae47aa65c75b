import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FRAME_CHOICE_WIDTH, FrameSelector } from './frame-selector';
import { computePreviewLayout } from './preview-geometry';
import { FRAMES } from '../../../model/export-options';
import type { Size } from '../../../planner/resolution-tier';
import type { EditorSession } from '../../../stores/editor-session';
import { spacing } from '../../../ui/theme';
import { MeasuredArea } from '../../shared/measured-area';

const MIN_PREVIEW_HEIGHT = 240;
const SELECTOR_ROW_HEIGHT = 124;
const SELECTOR_GAP = spacing.md;

/** The space that the frame selector takes from the preview. */
const SELECTOR_EXTENTS = {
  column: { width: FRAME_CHOICE_WIDTH + SELECTOR_GAP, height: 0 },
  row: { width: 0, height: SELECTOR_ROW_HEIGHT + SELECTOR_GAP },
};

interface PreviewAreaProps {
  session: EditorSession;
  /** A column is beside the preview, and a row is below it. */
  selectorDirection: 'row' | 'column';
  selectorImageUri: string;
  renderPreview: (maxSize: Size) => ReactNode;
}

/** Fills the free height with the preview and the frame selector. */
export function PreviewArea({
  session,
  selectorDirection,
  selectorImageUri,
  renderPreview,
}: PreviewAreaProps) {
  const isSelectorBeside = selectorDirection === 'column';
  const selectorExtent = SELECTOR_EXTENTS[selectorDirection];

  function renderContent(areaSize: Size) {
    const previewSize = computeBoundingSize(session.source, {
      width: Math.max(0, areaSize.width - selectorExtent.width),
      height: Math.max(0, areaSize.height - selectorExtent.height),
    });
    return (
      <View style={[styles.content, isSelectorBeside && styles.sideBySide]}>
        <View style={[styles.preview, previewSize]}>{renderPreview(previewSize)}</View>
        <FrameSelector
          session={session}
          imageUri={selectorImageUri}
          direction={selectorDirection}
          height={isSelectorBeside ? previewSize.height : SELECTOR_ROW_HEIGHT}
        />
      </View>
    );
  }

  return (
    <MeasuredArea minHeight={MIN_PREVIEW_HEIGHT + selectorExtent.height}>
      {renderContent}
    </MeasuredArea>
  );
}

/** Returns the size that holds the preview of every frame, so that changing it moves nothing. */
function computeBoundingSize(source: Size, maxSize: Size): Size {
  const layouts = FRAMES.map((frame) => computePreviewLayout(source, frame, maxSize));
  return {
    width: Math.max(...layouts.map((layout) => layout.canvasWidth)),
    height: Math.max(...layouts.map((layout) => layout.canvasHeight)),
  };
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: SELECTOR_GAP },
  sideBySide: { flexDirection: 'row' },
  preview: { alignItems: 'center', justifyContent: 'center' },
});
